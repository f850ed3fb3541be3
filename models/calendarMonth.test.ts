import { getMonthWeeks } from './calendarMonth';

test.each([
  [0, 5],
  [1, 4],
  [6, 6],
])('with firstWeekday %i, Friday 1 January 2027 is in column %i', (firstWeekday, columnIndex) => {
  expect(getMonthWeeks('2027-01', firstWeekday)[0]?.indexOf('2027-01-01')).toBe(columnIndex);
});

test('February has 29 days in a leap year', () => {
  expect(getMonthWeeks('2028-02', 1).flat().filter(Boolean)).toHaveLength(29);
});
