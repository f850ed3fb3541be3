import fc from 'fast-check';
import { readCsv } from '@/test/zipInspection';
import { createCsv } from './createCsv';

function writeAndReadCell(cell) {
  return readCsv(createCsv([[cell, ...Array(8).fill(null)]]))[0].Title;
}

test('starts with the UTF-8 byte order mark', () => {
  expect([...createCsv([]).slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test('preserves any text that does not start like a formula', () => {
  const texts = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.string({ unit: fc.constantFrom(...'",;\r\n a') }),
  );
  fc.assert(
    fc.property(texts, (suffix) => {
      expect(writeAndReadCell({ type: 'text', text: `A${suffix}` })).toBe(`A${suffix}`);
    }),
  );
});

test.each(['=1+1', '+49 30 1234', '-2+3', '@SUM(A1)', '\t=1', '  =1', '＝1'])('keeps %j as text', (text) => {
  expect(writeAndReadCell({ type: 'text', text })).toBe(`'${text}`);
});

test.each([
  [-8450, 'GBP', '-84.50'],
  [1200, 'JPY', '1200'],
  [1005, 'KWD', '1.005'],
  [0, 'EUR', '0.00'],
])('writes %i minor units of %s as %s', (amountMinor, currency, expectedText) => {
  expect(writeAndReadCell({ type: 'money', money: { amountMinor, currency } })).toBe(expectedText);
});
