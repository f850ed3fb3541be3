import { parseQuery } from '@/core/search/parsing/parseQuery';
import { createFormatters } from '@/models/formatters';
import { getFilterLabel } from './filterLabels';

const context = {
  today: '2027-01-10',
  senderIndex: new Map(),
  currency: 'GBP',
  locale: 'en-GB',
  firstWeekday: 1,
};

test.each([
  ['last year', '2026'],
  ['in January', 'January 2027'],
  ['yesterday', '9 Jan 2027'],
  ['Q2', 'April 2026 – June 2026'],
  ['since May', 'From May 2026 on'],
  ['before 2024', 'Up to 2023'],
  ['due next month', 'Due February 2027'],
  ['overdue', 'Overdue'],
  ['over 50', 'Over £50'],
  ['under €19.99', 'Under €19.99'],
  ['up to 500 yen', 'Up to JP¥500'],
  ['between 20 and 80', '£20 – £80'],
  ['gray', 'Grey'],
])('labels "%s" as "%s"', (text, label) => {
  const { filters } = parseQuery(text, context);

  expect(filters.map((filter) => getFilterLabel(filter, 'GBP', createFormatters('en-GB')))).toEqual([label]);
});
