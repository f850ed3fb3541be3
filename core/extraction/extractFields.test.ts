import fc from 'fast-check';
import { createPageText, extractFromRows } from '@/dev/samples/pageText';
import { toCalendarDate } from '@/models/calendarDate';
import type { TextLine } from '@/models/pageText';

const LOCALES = ['en-GB', 'en-US', 'de-DE', 'de-CH', 'fr-FR', 'es-ES', 'it-IT', 'nl-NL'];
const FRAGMENTS = [
  'Invoice',
  'Total',
  'due',
  'net 30',
  '999 years',
  'warranty',
  '31.02.2027',
  '1 May',
  '9999-12-31',
  '31/12/2099',
  '€',
  '1.234,56',
  '-',
  'Ltd',
  '&',
  'From:',
  '  ',
  '\n',
];

function createLine(text: string, x: number, y: number): TextLine {
  return { text, x, y, width: text.length * 10, height: 20 };
}

test('pairs each label with its value on a skewed scan', () => {
  const slope = 0.025;
  const rows = [
    ['Subtotal', '70.00'],
    ['Delivery', '5.00'],
    ['VAT', '15.00'],
    ['Total', '90.00'],
    ['Cash', '100.00'],
  ];
  const lines = rows.flatMap(([label = '', value = ''], index) => [
    createLine(label, 50 - slope * index * 34, 100 + index * 34),
    createLine(value, 850 - slope * index * 34, 100 + index * 34 + slope * 800),
  ]);

  const { amount } = extractFromRows([], { pages: [{ width: 1000, height: 1400, lines }] });

  expect(amount.value?.amountMinor).toBe(9000);
});

test('pairs labels and values in table rows that arrive as one line each', () => {
  const extraction = extractFromRows([
    'Invoice',
    'Order date Invoice date Due date',
    '01/12/2026 08/12/2026 22/12/2026',
  ]);

  expect(extraction).toMatchObject({ docDate: { value: '2026-12-08' }, dueDate: { value: '2026-12-22' } });
});

test('a region covers the value and not its label', () => {
  const page = { width: 1000, height: 1000, lines: [createLine('Total: £84.50', 100, 500)] };

  const { amount } = extractFromRows([], { pages: [createPageText('Invoice'), page] });

  expect(amount.region).toEqual({ pageIndex: 1, x: 0.17, y: 0.5, width: 0.06, height: 0.02 });
});

test('tolerates the letters that OCR confuses', () => {
  expect(extractFromRows(['Rechnung', 'Gesantbetrag  19,00 €']).amount.confidence).toBeGreaterThanOrEqual(
    0.8,
  );
});

test('never throws, and every confidence is between 0 and 1', () => {
  const text = fc.array(
    fc.oneof(fc.constantFrom(...FRAGMENTS), fc.string({ unit: 'binary', maxLength: 6 })),
    { maxLength: 12 },
  );
  const coordinate = fc.integer({ min: -10, max: 300 });
  const line = fc.record({
    text: text.map((words) => words.join(' ')),
    x: coordinate,
    y: coordinate,
    width: fc.nat(300),
    height: fc.nat(30),
  });
  const page = fc.record({
    width: fc.nat(600),
    height: fc.nat(800),
    lines: fc.array(line, { maxLength: 12 }),
  });

  fc.assert(
    fc.property(fc.array(page, { maxLength: 3 }), (pages) => {
      const { type, sender, docDate, amount, dueDate, expiryDate } = extractFromRows([], { pages });
      return [type, sender, docDate, amount, dueDate, expiryDate].every(
        ({ confidence }) => confidence >= 0 && confidence <= 1,
      );
    }),
  );
});

test('a formatted date parses back', () => {
  const date = fc.date({ min: new Date(1990, 0, 1), max: new Date(2027, 0, 10), noInvalidDate: true });
  const dateStyle = fc.constantFrom('short' as const, 'medium' as const, 'long' as const);

  fc.assert(
    fc.property(date, dateStyle, fc.constantFrom(...LOCALES), (value, style, locale) => {
      const text = value.toLocaleDateString(locale, { dateStyle: style });
      expect(extractFromRows([`Invoice date: ${text}`], { locale }).docDate.value).toBe(
        toCalendarDate(value),
      );
    }),
  );
});

test('a formatted amount parses back', () => {
  const amount = fc.integer({ min: -99_999_999_99, max: 99_999_999_99 }).filter((value) => value !== 0);

  fc.assert(
    fc.property(
      amount,
      fc.constantFrom('EUR', 'GBP', 'CHF', 'USD'),
      fc.constantFrom(...LOCALES),
      (amountMinor, currency, locale) => {
        const text = (amountMinor / 100).toLocaleString(locale, { style: 'currency', currency });
        expect(extractFromRows(['Invoice', `Total  ${text}`], { locale }).amount.value).toEqual({
          amountMinor,
          currency,
        });
      },
    ),
  );
});
