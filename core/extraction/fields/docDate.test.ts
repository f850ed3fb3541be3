import { extractFromRows } from '@/dev/samples/pageText';

test.each([
  ['a birth date', ['Patientin: Ida Lenz, geb. 17.05.1984', 'Rechnungsdatum: 08.12.2026']],
  ['an order date', ['Order date  01/12/2026', 'Date  08/12/2026']],
  ['a due date', ['Payment due: 28 December 2026', 'Bill date: 8 December 2026']],
  ['a service period', ['Période du 01/11/2026 au 30/11/2026', 'Lyon, le 8 décembre 2026']],
  [
    'a birth date after a name',
    ['Patient  Lenz Ida, 09.10.1979', 'Bern,  8. Dezember 2026', 'Termin  03.11.2026'],
  ],
  ['a reminder’s invoice date', ['Mahnung', 'Rechnungsdatum: 02.11.2026', 'Datum: 08.12.2026']],
  ['a quoted document’s date', ['Ihr Antrag vom 01.12.2026', 'Votre facture d’eau du 8 décembre 2026']],
])('prefers the issue date to %s', (_other, rows) => {
  expect(extractFromRows(rows).docDate.value).toBe('2026-12-08');
});

test.each([
  '8th December 2026',
  'Dec 8, 2026',
  '08-DEC-26',
  '2026-12-08',
  '8 de diciembre de 2026',
  'the 8th day of December 2026',
])('reads "%s"', (text) => {
  expect(extractFromRows([`Date: ${text}`]).docDate.value).toBe('2026-12-08');
});

test.each([
  ['another date', 'en-GB', ['Date: 04/09/2026', 'Due: 04/23/2026'], '2026-04-09'],
  ['a US address', 'en-GB', ['Dayton, OH 45402', 'Date: 04/09/2026'], '2026-04-09'],
  [
    'the language',
    'en-US',
    ['Merci de régler votre facture par virement', 'Date : 04/09/2026'],
    '2026-09-04',
  ],
  ['the locale', 'en-US', ['Date: 04/09/2026'], '2026-04-09'],
])('takes the order of day and month from %s', (_evidence, locale, rows, expectedDate) => {
  expect(extractFromRows(rows, { locale }).docDate.value).toBe(expectedDate);
});

test('offers the other order of an ambiguous date', () => {
  const { alternativeCandidates } = extractFromRows(['Date: 04/09/2026']).docDate;

  expect(alternativeCandidates.map(({ value }) => value)).toEqual(['2026-04-09']);
});

test.each([
  ['a label that mentions a notice', ['Date of this notice: 08/12/2026']],
  ['a place name below a heading about payment', ['Avviso di pagamento', 'Roccalta, 08/12/2026']],
  ['another label and its value', ['Submitted to: Beth Crane     8 December 2026']],
])('reads a date after %s', (_context, rows) => {
  expect(extractFromRows(rows).docDate.value).toBe('2026-12-08');
});

test('a serial number is not a date', () => {
  expect(extractFromRows(['Garantiekarte', 'Seriennummer 12-04-2021-7788']).docDate.value).toBeNull();
});

test.each([
  ['after a place, beside another label', ['Verbale di accertamento     Roccalta, lì 08/12/2026']],
  ['after a place in a joined row', ['Appel de fonds de la résidence des Cèdres Lyon, le 08/12/2026']],
  ['of a credit note that quotes its invoice', ['Avoir', 'Sur facture 87 du 12/11/2026', '08/12/2026']],
  [
    'of an invoice that cites its quote',
    ['Facture', '08/12/2026', 'Selon devis 118 du 02/11/2026', 'Total TTC  90,00 €'],
  ],
  ['at the end of a statement period', ['Statement', 'Opening/Closing Date  09/11/2026 - 08/12/2026']],
  ['of a payslip’s payment', ['Payslip', 'Payment date  08/12/2026', 'Net pay  2,330.24']],
  [
    'of a reminder that lists invoices',
    ['Mahnung', 'Kiel, 08.12.2026', 'Belegdatum    Betrag', '10.08.2026    89,90 €'],
  ],
])('reads the date %s', (_description, rows) => {
  expect(extractFromRows(rows).docDate.value).toBe('2026-12-08');
});
