import { extractFromRows } from '@/dev/samples/pageText';

test.each([
  ['£1,234.50', 123450, 'GBP'],
  ['1.234,50 €', 123450, 'EUR'],
  ['1 234,50 EUR', 123450, 'EUR'],
  ["CHF 1'234.50", 123450, 'CHF'],
  ['Fr. 120.–', 12000, 'CHF'],
  ['US$ 1,234', 123400, 'USD'],
  ['¥12,000', 12000, 'JPY'],
  ['₹1,23,450.00', 12345000, 'INR'],
  ['12€50', 1250, 'EUR'],
  ['12.50', 1250, 'GBP'],
])('reads "%s"', (text, amountMinor, currency) => {
  expect(extractFromRows(['Invoice', `Total  ${text}`]).amount.value).toEqual({ amountMinor, currency });
});

test.each([
  ['a subtotal', ['Subtotal  90.00', 'Discount  -40.00', 'Total  50.00']],
  ['the cash tendered', ['Summe  50,00', 'Gegeben bar  100,00', 'Rückgeld  50,00']],
  ['a previous balance', ['Previous balance  £203.18', 'Amount due  £50.00']],
  ['the sum insured', ['Policy schedule', 'Total sum insured  £90,000.00', 'Total premium  £50.00']],
  ['the total before a deposit', ['Total  £150.00', 'Deposit  -£100.00', 'Balance due  £50.00']],
  ['the total before cash rounding', ['Total  50.02', 'Rounding  -0.02', 'Total  50.00']],
  [
    'a late payment',
    ['Pay by 02/02/2027     After 02/02/2027 pay', '£50.00                £55.00', 'Total  £50.00'],
  ],
  ['an assessed value', ['Assessed value  $284,000.00', 'Total tax due  $50.00']],
])('does not take %s', (_other, rows) => {
  expect(extractFromRows(['Invoice', ...rows]).amount.value?.amountMinor).toBe(5000);
});

test('a total that includes tax is not a tax', () => {
  const rows = ['Invoice', 'Total excl. VAT  50.00', 'Total VAT  10.00', 'Total incl. VAT  60.00'];

  expect(extractFromRows(rows).amount.value?.amountMinor).toBe(6000);
});

test('without a total keyword, the largest amount of a bill is marked for checking', () => {
  const { amount } = extractFromRows(['Invoice', 'Paint  £20.00', 'Labour and paint  £90.00']);

  expect(amount).toMatchObject({ value: { amountMinor: 9000 }, confidence: 0.5 });
});

test('a refund outranks the total cost and is negative', () => {
  const rows = ['Jahresabrechnung', 'Gesamtbetrag  895,80', 'Abschläge  960,00', 'Ihr Guthaben  64,20'];

  expect(extractFromRows(rows).amount.value?.amountMinor).toBe(-6420);
});

test('a credit note is negative', () => {
  expect(extractFromRows(['Credit note', 'Total  £89.99']).amount.value?.amountMinor).toBe(-8999);
});

test('net plus tax raises the confidence', () => {
  const getConfidence = (tax: string) =>
    extractFromRows(['Invoice', 'Net  50.00', `VAT  ${tax}`, 'Total  60.00']).amount.confidence;

  expect(getConfidence('10.00')).toBeGreaterThan(getConfidence('11.00'));
});

test('two equally likely totals are marked for checking and both offered', () => {
  const { amount } = extractFromRows(['Invoice', 'Amount due  £40.00', 'Amount due  £40.02']);

  expect(amount.confidence).toBeLessThan(0.8);
  expect(amount.alternativeCandidates).toHaveLength(1);
});

test.each([
  ['a total that includes another charge', ['Goods  £80.00', 'Total including postage  £50.00']],
  ['a total that counts its items', ['Gift card  £80.00', 'Total 3 items  £50.00', 'Van  £70.00']],
  [
    'the gross column of a row',
    ['Van  70.00', 'Excl. VAT    VAT      Incl. VAT', '40.00        10.00    50.00'],
  ],
  [
    'a label above a sentence',
    ['Balance to be paid this year  £50.00', 'Your instalments will be collected as follows:', '£90.00'],
  ],
  [
    'a label with a deadline',
    ['Amount due on or before 15 January  £50.00', 'Amount due after 15 January  £55.00'],
  ],
  ['net plus tax under an unknown label', ['Labour  40.00', 'VAT  10.00', 'All in  50.00', 'Van  £70.00']],
  ['a balance under an unknown label', ['Total  £90.00', 'On account  -£40.00', 'Remainder  £50.00']],
  ['the balance after a deduction', ['Amount payable  £90.00', 'Relief  -£40.00', 'To pay  £50.00']],
  ['the amount payable beside a larger total', ['Pay this amount  £50.00', 'Total charges  £490.00']],
  ['the last sum without a total keyword', ['Sessions  £90.00', 'Grant  -£40.00', 'September  £50.00']],
  ['the amount beside a deadline', ['Meter  £90.00', 'Please make sure £50.00 is with us by 1 May 2027.']],
  [
    'the amount in its own clause',
    ['Van  £90.00', 'With the deposit taken off, you owe us £50.00 for this.'],
  ],
  ['an amount beside a price with three decimals', ['Price/gal  £3.199', 'Diesel  £50.00']],
])('reads %s', (_description, rows) => {
  expect(extractFromRows(['Invoice', ...rows]).amount.value?.amountMinor).toBe(5000);
});

test('keeps the long labels of consecutive rows apart', () => {
  const rows = [
    'Invoice',
    'Refund of plan paid in advance  -£30.00',
    'You are in credit by            £22.50',
  ];
  expect(extractFromRows(rows).amount.value?.amountMinor).toBe(-2250);
});

test.each(['Plan  £19.99/month', 'It will be £19.99 each month by Direct Debit.'])(
  'reads "%s" as recurring',
  (row) => {
    expect(extractFromRows(['Mobile contract', row, 'SIM  £30.00']).amount.value?.amountMinor).toBe(1999);
  },
);

test.each([
  ['the amount paid for a policy', ['Policy schedule', 'You paid £50.00 for this, thank you.']],
  ['the premium payable', ['Policy schedule', 'Gross premium  £90.00', 'Premium payable  £50.00']],
  ['the sum received', ['Quittance', 'Loyer  40,00', 'Charges  10,00', 'Reçu la somme de 50,00 €']],
])('reads %s', (_description, rows) => {
  expect(extractFromRows(rows).amount.value?.amountMinor).toBe(5000);
});
