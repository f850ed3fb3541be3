// These tests run under node:test because Jest gives tests a copy of `process.env`, where `TZ` has no effect.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { reconcileReminders } from '@/core/deadlines/reconcileReminders';
import { addDeadline } from '@/dev/samples/addDeadline';
import { createTestArchive } from '../createTestArchive';

/** Returns a function that reconciles and lists the pending instants in UTC. */
async function createReconciler(at: string) {
  const { archive, services } = await createTestArchive();
  services.notificationScheduler.permission = 'granted';
  await addDeadline(archive, { at, leadDays: 7 });
  return async () => {
    await reconcileReminders(archive);
    const requests = [...services.notificationScheduler.requests.values()];
    return requests.map(({ fireAt }) => fireAt.toISOString().slice(0, 16));
  };
}

/** Where the zone has daylight saving time, its offset changes between the two reminders. */
const CASES = [
  ['Europe/London', '2027-03-28T09:00', '2027-03-21T09:00', '2027-03-28T08:00'],
  ['Europe/Berlin', '2027-10-31T09:00', '2027-10-24T07:00', '2027-10-31T08:00'],
  ['America/Los_Angeles', '2027-03-16T09:00', '2027-03-09T17:00', '2027-03-16T16:00'],
  ['America/Santiago', '2027-09-05T09:00', '2027-08-29T13:00', '2027-09-05T12:00'],
  ['Australia/Lord_Howe', '2027-04-06T09:00', '2027-03-29T22:00', '2027-04-05T22:30'],
  ['Pacific/Kiritimati', '2027-06-30T09:00', '2027-06-22T19:00', '2027-06-29T19:00'],
  ['Pacific/Pago_Pago', '2027-06-30T09:00', '2027-06-23T20:00', '2027-06-30T20:00'],
] as const;

for (const [timeZone, at, ...expectedInstants] of CASES) {
  test(`reminders fire at 09:00 in ${timeZone}`, async () => {
    process.env.TZ = timeZone;
    const reconcile = await createReconciler(at);

    assert.deepEqual(await reconcile(), expectedInstants);
  });
}

test('a deadline just after the clocks go forward is announced an hour before it', async () => {
  process.env.TZ = 'Europe/Berlin';
  const reconcile = await createReconciler('2027-03-28T03:15');

  assert.equal((await reconcile()).at(-1), '2027-03-28T00:15');
});

test('reminders move to 09:00 in a new time zone', async () => {
  process.env.TZ = 'Europe/London';
  const reconcile = await createReconciler('2027-02-10T09:00');
  await reconcile();

  process.env.TZ = 'Asia/Tokyo';

  assert.deepEqual(await reconcile(), ['2027-02-03T00:00', '2027-02-10T00:00']);
});
