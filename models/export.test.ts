import { getPresetPeriod, setPeriodEnd } from './export';

test.each([
  ['lastYear', '2027-01-10', '2026-01-01', '2026-12-31'],
  ['thisYear', '2027-01-10', '2027-01-01', '2027-12-31'],
  ['lastQuarter', '2027-01-10', '2026-10-01', '2026-12-31'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
])('%s on %s runs from %s to %s', (preset, today, from, to) => {
  expect(getPresetPeriod(preset, today)).toEqual({ from, to });
});

test('moves the end of a period when its start passes it', () => {
  const period = setPeriodEnd({ from: '2026-01-01', to: '2026-03-31' }, 'from', '2026-06-01');

  expect(period).toEqual({ from: '2026-06-01', to: '2026-06-01' });
});
