import { extractFromRows } from '@/dev/samples/pageText';
import { toSenderKey } from '../senderKey';

test.each([
  ['the letterhead', 'Malerbetrieb Kunz', ['Malerbetrieb Kunz', 'Rechnung', 'Bankverbindung: Ost Bank AG']],
  [
    'the return address',
    'Elbe Gas GmbH & Co. KG',
    ['Elbe Gas GmbH & Co. KG · Postfach 12 · 01067 Dresden', 'Herrn', 'Ole Witt'],
  ],
  [
    'the signature',
    'Heizbau Roth GmbH',
    ['Frau', 'Ida Lenz', 'Rechnung', 'Mit freundlichen Grüßen', 'Heizbau Roth GmbH'],
  ],
  ['a label', 'Finch Design', ['Invoice', 'Bill to:          From:', 'Oak Foods Ltd     Finch Design']],
  [
    'the footer that extends the brand',
    'Kite Water Supply Ltd',
    ['Kite', 'Your bill', 'Kite is a trading name of Kite Water Supply Ltd, Hull.'],
  ],
  ['a wrapped letterhead', 'THE TEA ROOM & BAKERY LTD', ['THE TEA ROOM', '& BAKERY LTD', 'Receipt']],
  [
    'a sentence, without its article',
    'Klang Audio GmbH',
    ['Garantie', 'Die Klang Audio GmbH übernimmt für das Gerät eine Garantie.'],
  ],
  [
    'a line that includes the heading',
    'Marsh Borough Council',
    ['Marsh Borough Council ANNUAL BILL', 'Total  £10.00'],
  ],
  ['a name with a title', 'Dr. med. Ida Krull', ['Dr. med. Ida Krull', 'Rechnung']],
  [
    'a name that starts with its legal form',
    'SCI Les Pins',
    ['Contrat de location', 'Entre les soussignés :', 'SCI Les Pins, ci-après le bailleur'],
  ],
  [
    'the name that matches the email domain',
    'Finch Design',
    ['Oak Foods Ltd     Finch Design', 'Invoice', 'hello@finchdesign.com'],
  ],
  ['a name joined with a heading', 'Ada Quill', ['Ada Quill INVOICE', 'Total  £10.00']],
  ['joined columns of two parties', 'Finch GmbH', ['Invoice', 'Seller Buyer', 'Finch GmbH Oak AG']],
  ['a line with a logo read as characters', 'Verity College', ['<4 Verity College', 'Diploma']],
])('reads the sender from %s', (_source, expectedSender, rows) => {
  expect(extractFromRows(rows).sender.value).toBe(expectedSender);
});

test('the recipient is not the sender', () => {
  expect(extractFromRows(['Mrs Ada Quill', '3 Elm Road', 'Invoice', 'Total  £5.00']).sender.value).toBeNull();
});

test('a known sender outranks an earlier name and keeps its spelling', () => {
  const rows = ['Ada Quill          HARBOUR DENTAL', 'Invoice'];

  expect(extractFromRows(rows, { knownSenders: ['Harbour Dental'] }).sender.value).toBe('Harbour Dental');
});

test('a known sender is found inside a sentence', () => {
  const rows = ['Invoice', 'We hope that you enjoy your year with Pebblenet and the new router.'];

  expect(extractFromRows(rows, { knownSenders: ['Pebblenet'] }).sender.value).toBe('Pebblenet');
});

test.each([
  ['Müller & Söhne GmbH', 'MUELLER UND SOEHNE'],
  ['The Hartley Co.', 'Hartley'],
  ['Lumen S.p.A.', 'lumen spa'],
])('"%s" and "%s" share a sender key', (first, second) => {
  expect(toSenderKey(first)).toBe(toSenderKey(second));
});

test('names in other scripts keep distinct sender keys', () => {
  expect(toSenderKey('東京電力')).not.toBe(toSenderKey('東京ガス'));
});

test('offers an organisation in the text for checking when there is no letterhead', () => {
  const { sender } = extractFromRows([
    'Huurovereenkomst',
    'Woonstichting De Sleutel, gevestigd te Leiden, verhuurt de woning met ingang van deze maand.',
  ]);
  expect(sender).toMatchObject({ value: 'Woonstichting De Sleutel', confidence: 0.5 });
});

test('an organisation below the recipient’s name is not the recipient', () => {
  const rows = ['Eastbrook Council', 'Revenues, 1 Mill Road', 'Mr Pritchard', 'Eastbrook Council  £1,402.11'];
  expect(extractFromRows(rows).sender.value).toBe('Eastbrook Council');
});
