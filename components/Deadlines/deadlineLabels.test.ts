import { formatCountdown } from './deadlineLabels';

test.each([
  [0, 'Today'],
  [1, 'Tomorrow'],
  [365, 'In 365 days'],
  [366, 'In 12 months'],
  [707, 'In 23 months'],
  [730, 'In 2 years'],
])('formats a countdown of %i days as %s', (dayCount, expected) => {
  expect(formatCountdown(dayCount)).toBe(expected);
});
