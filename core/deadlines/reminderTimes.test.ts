import { getReminderTimes } from './reminderTimes';

const NOW = new Date(2027, 0, 10, 8);

test('returns 09:00 leadDays before and on the day', () => {
  expect(getReminderTimes({ at: '2027-06-30T17:00', leadDays: 7 }, NOW)).toEqual([
    '2027-06-23T09:00',
    '2027-06-30T09:00',
  ]);
});

test('returns one time when leadDays is 0', () => {
  expect(getReminderTimes({ at: '2027-06-30T09:00', leadDays: 0 }, NOW)).toEqual(['2027-06-30T09:00']);
});

test('omits a time in the past', () => {
  expect(getReminderTimes({ at: '2027-01-13T09:00', leadDays: 7 }, NOW)).toEqual(['2027-01-13T09:00']);
});

test.each([
  ['2027-06-30T07:30', '2027-06-30T06:30'],
  ['2027-06-30T00:00', '2027-06-29T23:00'],
])('announces the early deadline %s at %s', (at, expectedTime) => {
  expect(getReminderTimes({ at, leadDays: 0 }, NOW)).toEqual([expectedTime]);
});
