import { extractFromRows } from '@/dev/samples/pageText';

function extractInvoice(...rows: string[]) {
  return extractFromRows(['Invoice', 'Date: 18.12.2026', 'Total  £90.00', ...rows]);
}

test.each([
  ['Due date  15/01/2027', '2027-01-15'],
  ['Zahlbar bis 15.01.', '2027-01-15'],
  ['Please pay by 15 January', '2027-01-15'],
  ['Der Betrag ist am 15.01.2027 fällig.', '2027-01-15'],
  ['Het bedrag moet uiterlijk 15 januari 2027 op onze rekening staan.', '2027-01-15'],
  ['Erste Abbuchung: 15.01.2027', '2027-01-15'],
  ['Terms: Net 30', '2027-01-17'],
  ['Payment is due within 14 days.', '2027-01-01'],
  ['Wir bitten um Ausgleich binnen zwei Wochen.', '2027-01-01'],
  ['Pagamento: 30 gg fine mese', '2027-01-31'],
  ['10 Tage 2% Skonto, 30 Tage netto', '2027-01-17'],
  ['Terms: 2/10 net 30', '2027-01-17'],
])('reads "%s"', (row, expectedDate) => {
  expect(extractInvoice(row).dueDate.value).toBe(expectedDate);
});

test('reads a label that wraps over two rows', () => {
  const { dueDate } = extractInvoice(
    'Vous serez prélevé de    90,00 €',
    'à partir du :            15/01/2027',
  );

  expect(dueDate.value).toBe('2027-01-15');
});

test('reads a direct debit whose date wraps to the next line', () => {
  const extraction = extractInvoice(
    'We will take the amount from your card ending 4471 on 9',
    'January 2027.',
  );

  expect(extraction).toMatchObject({ dueDate: { value: '2027-01-09' }, isDirectDebit: true });
});

test.each([
  'Bei Zahlung bis 28.12.2026 gewähren wir 2 % Skonto.',
  'You may return goods within 28 days.',
  'Next meter reading: 3 February 2027',
])('"%s" is not a due date', (row) => {
  expect(extractInvoice(row).dueDate.value).toBeNull();
});

test.each(['PAID', 'Balance due  £0.00', 'Betrag dankend erhalten.'])(
  'a bill that says "%s" has no due date',
  (row) => {
    const extraction = extractInvoice('Due date  15/01/2027', row);

    expect(extraction).toMatchObject({ dueDate: { value: null }, isDueDateMissing: false });
  },
);

test.each(['If you have paid in full, please ignore this.', 'Your last bill has been paid.'])(
  '"%s" does not make a bill paid',
  (row) => {
    expect(extractInvoice('Due date  15/01/2027', row).dueDate.value).toBe('2027-01-15');
  },
);

test('an unpaid invoice without a due date reports it as missing', () => {
  expect(extractInvoice().isDueDateMissing).toBe(true);
});

test('a due date without a year or a document date is marked for checking', () => {
  const { dueDate } = extractFromRows(['Invoice', 'Total  £90.00', 'due 30.11']);

  expect(dueDate.value).toBe('2026-11-30');
  expect(dueDate.confidence).toBeLessThan(0.8);
});

test.each([
  ['an unknown label', 'Cut-off  15/01/2027', '2027-01-15'],
  ['a noun between the verb and the date', 'Please pay for the service by 15 January 2027.', '2027-01-15'],
  [
    'an unknown verb before a date',
    'Ce montant sera présenté à votre banque à partir du 15/01/2027.',
    '2027-01-15',
  ],
  ['an unknown verb before a term', 'Kindly forward the amount to us within 14 days.', '2027-01-01'],
])('offers a due date with %s for checking', (_description, row, expectedDate) => {
  const { value, confidence } = extractInvoice(row).dueDate;
  expect(value).toBe(expectedDate);
  expect(confidence).toBeLessThan(0.8);
});

test('reads a term that precedes its verb', () => {
  expect(extractInvoice('You have 14 days to pay this to us.').dueDate.value).toBe('2027-01-01');
});

test('a payslip has no due date', () => {
  const rows = ['Payslip', 'Payment date  27/11/2026', 'Gross pay  2,790.00', 'Net pay  2,330.24'];
  expect(extractFromRows(rows).dueDate.value).toBeNull();
});
