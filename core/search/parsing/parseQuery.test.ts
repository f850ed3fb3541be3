import fc from 'fast-check';
import { MAX_QUERY_LENGTH, removeFilter, type QueryContext } from '../searchQuery';
import { parseQuery } from './parseQuery';
import { createSenderIndex } from './senders';

// A Wednesday.
const context: QueryContext = {
  today: '2027-06-16',
  senderIndex: createSenderIndex([
    'Red Kite Gas Ltd',
    'April & Sons',
    'Teal',
    'Next',
    'Bäckerei Höfl',
    'Milo’s',
  ]),
  currency: 'GBP',
  locale: 'en-GB',
  firstWeekday: 1,
};

function parseFilters(text: string, overrides: Partial<QueryContext> = {}) {
  return parseQuery(text, { ...context, ...overrides }).filters.map(
    ({ start: _start, end: _end, ...filter }) => filter,
  );
}

test.each([
  ['bill', 'invoice'],
  ['proof of purchase', 'receipt'],
  ['insurance policies', 'policy'],
  ['Guarantees.', 'warranty'],
  ['agreement', 'contract'],
  ['reciepts', 'receipt'],
  ['insurance bills', 'invoice'],
])('reads "%s" as the type %s', (text, type) => {
  expect(parseFilters(text)).toEqual([{ kind: 'type', type }]);
});

test.each([
  ['in February', '2027-02-01', '2027-02-28'],
  ['from July', '2026-07-01', '2026-07-31'],
  ['last June', '2026-06-01', '2026-06-30'],
  ['Feb. 2024', '2024-02-01', '2024-02-29'],
  ['May last year', '2026-05-01', '2026-05-31'],
  ['last week', '2027-06-07', '2027-06-13'],
  ['last quarter', '2027-01-01', '2027-03-31'],
  ['the last ten days', '2027-06-06', '2027-06-16'],
  ['two years ago', '2025-01-01', '2025-12-31'],
  ['second quarter of 2024', '2024-04-01', '2024-06-30'],
  ['2024 Q4', '2024-10-01', '2024-12-31'],
  ['last winter', '2026-12-01', '2027-02-28'],
  ['in twenty twenty-four', '2024-01-01', '2024-12-31'],
  ['on the third of May', '2027-05-03', '2027-05-03'],
  ['on Monday', '2027-06-14', '2027-06-14'],
  ['on 29 February', '2024-02-29', '2024-02-29'],
  ['on 03/04/2026', '2026-04-03', '2026-04-03'],
  ['November to February', '2026-11-01', '2027-02-28'],
  ['between November and February 2025', '2024-11-01', '2025-02-28'],
  ['between 2021 and 2023', '2021-01-01', '2023-12-31'],
  ['Jan-Mar', '2027-01-01', '2027-03-31'],
  ['March and April 2024', '2024-03-01', '2024-04-30'],
  ['from 1 to 15 May', '2027-05-01', '2027-05-15'],
  ['since May', '2027-05-01', undefined],
  ['from 2024 onwards', '2024-01-01', undefined],
  ['after May', '2027-06-01', undefined],
  ['before May', undefined, '2027-04-30'],
  ['up to 2024', undefined, '2024-12-31'],
  ['older than two years', undefined, '2025-06-15'],
])('reads "%s" as the period %s to %s', (text, from, to) => {
  expect(parseFilters(text)).toEqual([{ kind: 'period', period: { from, to } }]);
});

test('reads a numeric date month first in the United States', () => {
  expect(parseFilters('on 03/04/2026', { locale: 'en-US' })).toMatchObject([
    { period: { from: '2026-03-04' } },
  ]);
});

test.each([
  ['due in February', 'due', '2028-02-01', '2028-02-29'],
  ['was due in February', 'due', '2027-02-01', '2027-02-28'],
  ['due by Friday', 'due', undefined, '2027-06-18'],
  ['due within two weeks', 'due', '2027-06-16', '2027-06-30'],
  ['that expire next year', 'expiring', '2028-01-01', '2028-12-31'],
  ['up for renewal soon', 'expiring', '2027-06-16', '2027-07-16'],
  ['expired', 'expiring', undefined, '2027-06-15'],
  ['overdue', 'overdue', undefined, '2027-06-15'],
  ['unpaid', 'unpaid', undefined, undefined],
])('reads "%s" as a deadline that is %s', (text, condition, from, to) => {
  expect(parseFilters(text)).toEqual([{ kind: 'deadline', condition, period: { from, to } }]);
});

test.each([
  ['above 75', 7501, undefined, undefined],
  ['over 2024', 202401, undefined, undefined],
  ['>1.5k', 150001, undefined, undefined],
  ['no less than €1.250,50', 125050, undefined, 'EUR'],
  ['40 or more', 4000, undefined, undefined],
  ['cheaper than $9.99', undefined, 998, 'USD'],
  ['at most two thousand three hundred and five pounds', undefined, 230500, 'GBP'],
  ['up to nineteen ninety-nine', undefined, 1999, undefined],
  ['between one hundred and two hundred euros', 10000, 20000, 'EUR'],
  ['£15-£60', 1500, 6000, 'GBP'],
  ['from 1000 to 2000', 100000, 200000, undefined],
  ['for £12.40', 1240, 1240, 'GBP'],
  ['twelve euros and forty cents', 1240, 1240, 'EUR'],
  ['around 200', 18000, 22000, undefined],
])('reads "%s" as an amount from %s to %s', (text, minHundredths, maxHundredths, currency) => {
  const [filter, ...otherFilters] = parseFilters(text);

  expect(filter?.kind === 'amount' && { ...filter.range, isExclusive: undefined }).toEqual({
    minHundredths,
    maxHundredths,
    currency,
  });
  expect(otherFilters).toEqual([]);
});

test.each([
  ['from RED KITE GAS', 'Red Kite Gas Ltd'],
  ['april and sons', 'April & Sons'],
  ['baeckerei hoefl', 'Bäckerei Höfl'],
  ['milos', 'Milo’s'],
  ['from Teal', 'Teal'],
  ['from Next', 'Next'],
])('reads "%s" as the sender %s', (text, sender) => {
  expect(parseFilters(text)).toEqual([{ kind: 'sender', sender }]);
});

test('leaves a comparison sign after a sender to the amount', () => {
  expect(parseFilters("Red Kite Gas's > 50")).toMatchObject([
    { kind: 'sender' },
    { range: { minHundredths: 5001 } },
  ]);
});

test.each([
  ['the teal letter', 'colour'],
  ['red', 'colour'],
  ['from April', 'period'],
  ['from next month', 'period'],
])('reads "%s" as a %s although a sender has that word', (text, kind) => {
  expect(parseFilters(text)).toMatchObject([{ kind }]);
});

test.each([
  ['Could you find my passport, please?', ['passport']],
  ['summer camp', ['summer', 'camp']],
  ['"blue cross" 2024/17', ['blue cross', '2024/17']],
  ['12,90 EUR', ['12,90']],
  ['NL91 ABNA 0417 2019 00', ['nl91 abna 0417 2019 00']],
  ['the', ['the']],
  ['show me everything', []],
])('leaves the terms of "%s"', (text, terms) => {
  expect(parseQuery(text, context)).toMatchObject({ filters: [], terms });
});

test('ignores the text after MAX_QUERY_LENGTH', () => {
  expect(parseQuery(`${'passport'.padEnd(MAX_QUERY_LENGTH)}receipts`, context)).toMatchObject({
    filters: [],
    terms: ['passport'],
  });
});

const PHRASES = [
  'receipts',
  'from April & Sons',
  'purple',
  'in May 2026',
  'over fifty euros',
  'due next week',
];
const shuffledPhrases = fc.shuffledSubarray(PHRASES, { minLength: PHRASES.length });

test('reads the same filters in any order', () => {
  const expected = PHRASES.flatMap((phrase) => parseFilters(phrase));

  fc.assert(
    fc.property(shuffledPhrases, (phrases) => {
      const filters = parseFilters(phrases.join(' '));

      expect(filters).toHaveLength(PHRASES.length);
      expect(filters).toEqual(expect.arrayContaining(expected));
    }),
  );
});

test('removing a filter removes exactly its words', () => {
  fc.assert(
    fc.property(shuffledPhrases, (phrases) => {
      const query = parseQuery(phrases.join(' '), context);

      expect(query.filters.map((filter) => removeFilter(query, filter))).toEqual(
        phrases.map((removed) => phrases.filter((phrase) => phrase !== removed).join(' ')),
      );
    }),
  );
});
