import { createPageText } from '@/dev/samples/pageText';
import { repairOcrErrors } from './ocrRepair';

function repairLine(text: string): string | undefined {
  return repairOcrErrors(createPageText(text)).lines[0]?.text;
}

test.each([
  ['l2.5O', '12.50'],
  ['O2.08.2O26', '02.08.2026'],
  ['T0TAL', 'TOTAL'],
  ['Inv0ice', 'Invoice'],
  ['Summe 9 ,85', 'Summe 9,85'],
  ['Total 12. 50', 'Total 12.50'],
])('repairs "%s"', (text, expectedText) => {
  expect(repairLine(text)).toBe(expectedText);
});

test.each(['1 l.oo', 'Serial AB012', 'Leeds LS10 1AB', 'am 3. 12. 26'])('leaves "%s" unchanged', (text) => {
  expect(repairLine(text)).toBe(text);
});
