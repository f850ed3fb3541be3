import { decodeUtf8 } from '@/core/bytes';
import { extractZip, readXlsx } from '@/test/zipInspection';
import { createXlsx } from './createXlsx';
import { FILE_SEPARATOR } from './exportTable';

async function writeAndReadCell(cell) {
  return (await readXlsx(await createXlsx([[cell]])))[1][0];
}

async function writeAndReadXml(cells, partPath) {
  return decodeUtf8(extractZip(await createXlsx([cells]))[partPath]);
}

test('writes a date as a date cell without a time of day', async () => {
  expect(await writeAndReadCell({ type: 'date', date: '2026-06-30' })).toEqual({
    date: '2026-06-30T00:00:00.000Z',
  });
});

test('writes a negative amount as a number', async () => {
  expect(await writeAndReadCell({ type: 'money', money: { amountMinor: -8450, currency: 'GBP' } })).toBe(
    -84.5,
  );
});

test('shows the decimals of the currency', async () => {
  const cells = [{ type: 'money', money: { amountMinor: 1000, currency: 'KWD' } }];

  expect(await writeAndReadXml(cells, 'xl/styles.xml')).toContain('formatCode="#,##0.000"');
});

test('writes text that starts like a formula as the same text', async () => {
  expect(await writeAndReadCell({ type: 'text', text: '=1+1 <b> & 税' })).toBe('=1+1 <b> & 税');
});

test('drops characters that XML forbids', async () => {
  expect(await writeAndReadCell({ type: 'text', text: 'a\0b\uffffc\ud800d🏠' })).toBe('abcd🏠');
});

test('ends a list of files that exceeds the cell limit after a complete name', async () => {
  const names = Array.from({ length: 300 }, (_, index) => `${'x'.repeat(150)}-${index}.jpg`);

  const text = await writeAndReadCell({ type: 'text', text: names.join(FILE_SEPARATOR) });

  expect(text.split(FILE_SEPARATOR)).toEqual(names.slice(0, 204));
});

test('freezes the header row', async () => {
  expect(await writeAndReadXml([], 'xl/worksheets/sheet1.xml')).toMatch(
    /<pane ySplit="1"[^>]*state="frozen"/,
  );
});

test('widens a column to its longest text', async () => {
  const cells = [{ type: 'text', text: 'x'.repeat(30) }];

  expect(await writeAndReadXml(cells, 'xl/worksheets/sheet1.xml')).toContain(
    '<col min="1" max="1" width="33"',
  );
});
