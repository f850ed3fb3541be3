import { addDeadline } from '@/dev/samples/addDeadline';
import { BINDER_COLOURS } from '@/models/binder';
import { createTestArchive } from '@/test/createTestArchive';
import { getDaySummaries } from './daySummaries';

test('covers the first and the last minute of the year only', async () => {
  const { archive } = await createTestArchive();
  for (const at of ['2026-12-31T23:59', '2027-01-01T00:00', '2027-12-31T23:59', '2028-01-01T00:00']) {
    await addDeadline(archive, { at });
  }

  expect([...(await getDaySummaries(archive.database, '2027')).keys()]).toEqual(['2027-01-01', '2027-12-31']);
});

test('counts all deadlines of a day and marks three, open ones first', async () => {
  const { archive } = await createTestArchive();
  for (const done of [true, true, false, false]) await addDeadline(archive, { at: '2027-03-01T09:00', done });

  expect((await getDaySummaries(archive.database, '2027')).get('2027-03-01')).toEqual({
    deadlineCount: 4,
    markers: [false, false, true].map((done) => ({ colour: BINDER_COLOURS.blue, done })),
  });
});
