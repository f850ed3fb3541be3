import { extractFromRows } from '@/dev/samples/pageText';
import { getExpiryDeadlineDate } from './notice';

test.each([
  ['the end of cover', ['Policy schedule', 'Period of cover  24/05/2026 to 23/05/2027'], '2027-05-23'],
  [
    'a table',
    ['Policy schedule', 'Cover starts         Cover ends', '00:01 on 24/05/2026  23:59 on 23/05/2027'],
    '2027-05-23',
  ],
  ['a sentence', ['Bon de garantie', 'Votre appareil est garanti jusqu’au 2 février 2029.'], '2029-02-02'],
  [
    'a period from purchase',
    ['Guarantee', 'Purchased: 22/11/2026', 'Guaranteed for 24 months from purchase.'],
    '2028-11-22',
  ],
  [
    'a period after installation',
    [
      'Warranty',
      'Installed: 13/03/2026',
      'We replace a tank that leaks within six (6) years after installation.',
    ],
    '2032-03-13',
  ],
  [
    'a minimum term',
    ['Contract', 'Start date  21/09/2026', 'Minimum contract period  18 months'],
    '2028-03-20',
  ],
  ['the next inspection', ['Gas safety record', 'Next check due by 15/10/2027'], '2027-10-15'],
  [
    'a word that also means due date',
    ['Polizza', 'Emessa il 25/06/2026', 'Scadenza: 30/06/2027'],
    '2027-06-30',
  ],
])('reads the expiry date from %s', (_source, rows, expectedDate) => {
  expect(extractFromRows(rows).expiryDate.value).toBe(expectedDate);
});

test('a bill offers the end of its contract without selecting it', () => {
  const { expiryDate } = extractFromRows(['Invoice', 'Total  £30.00', 'Contract end date  17/05/2027']);

  expect(expiryDate).toMatchObject({ value: null, alternativeCandidates: [{ value: '2027-05-17' }] });
});

test.each([
  ['You must give 30 days’ notice.', { period: { count: 30, unit: 'day' } }],
  ['Kündigungsfrist  drei Monate', { period: { count: 3, unit: 'month' } }],
  [
    'Er verlängert sich um ein Jahr, wenn er nicht drei Monate vor Ablauf gekündigt wird.',
    { period: { count: 3, unit: 'month' } },
  ],
  ['Kündigung spätestens am 17.04.2027', { lastDay: '2027-04-17' }],
  ['You may end it by giving one month’s notice.', { period: { count: 1, unit: 'month' } }],
  ['You may cancel within 14 days.', null],
  ['We renew the policy for six months unless we send you notice.', null],
  [
    'Looptijd      12 maanden vanaf de ingangsdatum\nOpzegtermijn  1 maand',
    { period: { count: 1, unit: 'month' } },
  ],
])('reads the notice in "%s"', (row, expectedNotice) => {
  expect(extractFromRows(['Contract', row]).notice).toEqual(expectedNotice);
});

test('the renewal deadline is the last day to give notice', () => {
  expect(getExpiryDeadlineDate('2027-08-31', { period: { count: 3, unit: 'month' } }, '2027-01-10')).toBe(
    '2027-05-31',
  );
});

test('the deadline is the expiry date once the last day to give notice has passed', () => {
  expect(getExpiryDeadlineDate('2027-03-01', { lastDay: '2026-12-01' }, '2027-01-10')).toBe('2027-03-01');
});

test.each([
  ['a distant date with an unknown label', ['Policy schedule', 'Anniversary  23/05/2027']],
  ['a term with an unknown label', ['Contract', 'Start date  24/05/2026', 'You stay with us for 12 months.']],
  [
    'a term whose start has an unknown label',
    ['Contract', 'Switch-on  24/05/2026', 'Minimum term  12 months'],
  ],
  [
    'the end of the new term',
    ['Policy schedule', 'Renewal date  24/05/2026', 'Cover  24/05/2026 to 23/05/2027'],
  ],
  [
    'a label that also names the cover',
    ['Policy schedule', 'Start of cover  24/05/2026', 'End of cover  23/05/2027'],
  ],
  [
    'a warranty named after its duration',
    ['Purchased  23/05/2026', 'Your order comes with a 1 year warranty.'],
  ],
  ['a label that also names the inspection', ['Certificate', 'Expiry of the test  23/05/2027']],
])('finds %s', (_description, rows) => {
  expect(extractFromRows([...rows, 'Date  02/05/2026']).expiryDate.value).toBe('2027-05-23');
});
