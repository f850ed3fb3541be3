import { extractFromRows } from '@/dev/samples/pageText';
import { createTitle } from './title';

test.each([
  [['Kite Water Ltd', 'Invoice'], 'Kite Water invoice'],
  [['Kite Water Ltd', 'Your water bill'], 'Water bill – Kite Water'],
  [['Elbe Gas GmbH & Co. KG', 'JAHRESABRECHNUNG 2026'], 'Jahresabrechnung 2026 – Elbe Gas'],
  [['Tenancy agreement'], 'Tenancy agreement'],
  [[], 'Document'],
])('titles %j as "%s"', (rows, expectedTitle) => {
  const { sender, type, subjectLine } = extractFromRows(rows);

  expect(createTitle({ sender: sender.value, type: type.value }, subjectLine)).toBe(expectedTitle);
});
