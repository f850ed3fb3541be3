import { createPageText } from '@/dev/samples/pageText';
import { repairTextLayer } from './textLayer';

const SENTENCE = 'Please pay the amount below by the end of the month';

function repairText(text: string): string[] | undefined {
  return repairTextLayer(createPageText(text))?.lines.map((line) => line.text);
}

test('keeps a readable text layer', () => {
  expect(repairText(SENTENCE)).toEqual([SENTENCE]);
});

test('joins letter-spaced words', () => {
  expect(repairText(`T a x  I n v o i c e\n${SENTENCE}`)).toEqual(['Tax Invoice', SENTENCE]);
});

test.each([
  ['almost no text', 'Page 1'],
  ['private-use characters', `${SENTENCE} ${'\ue001\ue002\ue003 '.repeat(9)}`],
  ['a shifted font encoding', 'Sohdvh sdb wkh dprxqw ehorz wkh hqg ri wkh prqwk wkdqn brx'],
  ['UTF-8 read as Latin-1', 'Bitte Ã¼berweisen Sie die GebÃ¼hr fÃ¼r MÃ¤rz'],
  ['letter spacing without word gaps', 'P l e a s e p a y t h e a m o u n t b e l o w b y M a y'],
])('requests OCR for %s', (_fault, text) => {
  expect(repairText(text)).toBeUndefined();
});
