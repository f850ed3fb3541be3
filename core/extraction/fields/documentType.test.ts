import { extractFromRows } from '@/dev/samples/pageText';

test.each([
  ['invoice', ['Ardent Plumbing', 'Invoice', 'Total  £90.00']],
  ['receipt', ['Agence Lune', 'Quittance de loyer', 'Total  745,00 €']],
  ['policy', ['Nordwind AG', 'Versicherungsschein', 'Jahresbeitrag  120,00 €']],
  ['warranty', ['Elettra', 'Certificato di garanzia', 'Data di acquisto: 02/03/2026']],
  ['contract', ['Huurovereenkomst', 'De verhuurder en de huurder komen het volgende overeen.']],
  ['certificate', ['Academia Sol', 'Certificado', 'Se hace constar que ha superado el curso.']],
  ['other', ['Elm School', 'Dear parents,', 'The school fair takes place in the hall next week.']],
])('recognises the type %s', (expectedType, rows) => {
  expect(extractFromRows(rows).type.value).toBe(expectedType);
});

test('a till receipt headed "Tax Invoice" is a receipt', () => {
  const rows = [
    'Corner Mart',
    'TAX INVOICE',
    'Cashier: Jo',
    'Total  4.20',
    'Cash  5.00',
    'Change  0.80',
    '03/01/27 14:02',
  ];

  expect(extractFromRows(rows).type.value).toBe('receipt');
});

test('an invoice that mentions insurance is an invoice', () => {
  const rows = [
    'Vale Vets',
    'Invoice',
    'Total  £60.00',
    'Send this to your insurer with your policy number.',
  ];

  expect(extractFromRows(rows).type.value).toBe('invoice');
});

test('a certificate of insurance is a policy', () => {
  expect(extractFromRows(['Kite Mutual', 'Certificate of motor insurance']).type.value).toBe('policy');
});

test('an invoice that refers to its quote is an invoice', () => {
  const rows = ['Toits Morel', 'Facture n° 88', 'Suivant devis du 02/05/2026', 'Total TTC  120,00 €'];

  expect(extractFromRows(rows).type.value).toBe('invoice');
});

test('a notice with an amount and a due date is an invoice', () => {
  const rows = ['Stadt Au', 'Bescheid über Abgaben', 'Jahresbetrag  412,80 €', 'Fälligkeit: 15.02.2027'];

  expect(extractFromRows(rows).type.value).toBe('invoice');
});

test('a certificate whose body is about insurance is a policy', () => {
  const rows = ['Validation certificate', 'Travel insurance', 'Insured persons: Ian Moss', 'Premium  £84.50'];

  expect(extractFromRows(rows).type.value).toBe('policy');
});

test('a bank statement is not an invoice', () => {
  expect(extractFromRows(['Checking account statement', 'Ending balance  $2,601.43']).type.value).toBe(
    'other',
  );
});

test('a line item is not a heading', () => {
  const rows = [
    'Budget de l’immeuble',
    'Votre quote-part  462,30',
    'Montant à régler  462,30 €',
    'Exigible le 01/07/2026',
  ];

  expect(extractFromRows(rows).type.value).toBe('invoice');
});

test('a page with almost no text has no type', () => {
  expect(extractFromRows(['12 B']).type.value).toBeNull();
});

test.each([
  ['invoice', 'Rechnung zu Angebot 311'],
  ['contract', 'Ihr Stromvertrag mit Preisgarantie'],
])('a heading that goes on to name another type is of the type %s', (expectedType, heading) => {
  expect(extractFromRows([heading, 'Gesamt  90,00 €']).type.value).toBe(expectedType);
});

test('reads a heading that is worded as a sentence, above a table', () => {
  const rows = [
    'Hello Priya, here is your water and wastewater bill',
    'What you owed      What is left',
    '£190.12            £218.64',
  ];
  expect(extractFromRows(rows).type.value).toBe('invoice');
});

test('a letter that demands a sum within a term is an invoice', () => {
  const rows = [
    'Dear Ms Doyle',
    'Balance: £263.50',
    'This is unpaid. You must pay in full within the next 7 days.',
  ];
  expect(extractFromRows(rows).type.value).toBe('invoice');
});
