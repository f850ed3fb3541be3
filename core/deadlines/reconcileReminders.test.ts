import fc from 'fast-check';
import type { Archive } from '@/core/archive/Archive';
import { updateRow } from '@/core/database/rows';
import { setSetting } from '@/core/database/settings';
import { LOCK_SETTING } from '@/core/lock/lockSetting';
import { addDeadline } from '@/dev/samples/addDeadline';
import { addCalendarDays, toLocalDate } from '@/models/calendarDate';
import type { Deadline } from '@/models/deadline';
import { createTestArchive } from '@/test/createTestArchive';
import { setDeadlineDone } from './completeDeadline';
import { getDeadline } from './deadlineQueries';
import { deleteDeadline } from './editDeadline';
import { OVERFLOW_CONTENT } from './notificationContent';
import { reconcileReminders } from './reconcileReminders';
import { getReminderTimes } from './reminderTimes';

async function createFixture() {
  const { archive, services } = await createTestArchive();
  const scheduler = services.notificationScheduler;
  scheduler.permission = 'granted';
  return { archive, scheduler, clock: services.clock, listPending: () => [...scheduler.requests.values()] };
}

async function createScheduledFixture(values: Partial<Deadline> = {}) {
  const fixture = await createFixture();
  const deadline = await addDeadline(fixture.archive, { at: '2027-01-20T09:00', ...values });
  await reconcileReminders(fixture.archive);
  return { ...fixture, deadline };
}

async function addDailyDeadlines(archive: Archive, count: number): Promise<void> {
  for (let index = 0; index < count; index++) {
    await addDeadline(archive, { at: `${addCalendarDays('2027-02-01', index)}T09:00`, leadDays: 0 });
  }
}

test('delivers each reminder of 500 deadlines over three years when the app is opened weekly', async () => {
  const { archive, scheduler, clock } = await createFixture();
  const expectedReminders: string[] = [];
  for (let index = 0; index < 500; index++) {
    const date = addCalendarDays('2027-04-15', (index * 7919) % (3 * 365));
    const leadDays = [0, 7, 30, 90][index % 4] ?? 0;
    const { documentId } = await addDeadline(archive, { at: `${date}T09:00`, leadDays });
    for (const reminderDate of new Set([addCalendarDays(date, -leadDays), date])) {
      expectedReminders.push(`${documentId} ${toLocalDate(`${reminderDate}T09:00`).toISOString()}`);
    }
  }

  const deliveredReminders: string[] = [];
  for (let weekIndex = 0; weekIndex < 175; weekIndex++) {
    clock.setNow(new Date(2027, 0, 10 + 7 * weekIndex, 18));
    for (const { id, documentId, fireAt } of scheduler.deliverDueRequests()) {
      deliveredReminders.push(`${documentId} ${fireAt.toISOString()}`);
      await scheduler.dismiss(id);
    }
    await reconcileReminders(archive);
  }

  expect(deliveredReminders.sort()).toEqual(expectedReminders.sort());
});

test('schedules the same times as a scan of all deadlines', async () => {
  const deadlineArbitrary = fc.record({
    dayOffset: fc.integer({ min: -2, max: 120 }),
    time: fc.constantFrom('00:30', '07:00', '09:00', '18:00'),
    leadDays: fc.integer({ min: 0, max: 90 }),
  });
  const inputsArbitrary = fc.array(deadlineArbitrary, { minLength: 70, maxLength: 140 });
  const property = fc.asyncProperty(inputsArbitrary, fc.constantFrom(0, 8, 9, 23), async (inputs, hour) => {
    const { archive, clock, listPending } = await createFixture();
    clock.setNow(new Date(2027, 0, 10, hour, 45));
    const allTimes: string[] = [];
    for (const { dayOffset, time, leadDays } of inputs) {
      const at = `${addCalendarDays('2027-01-10', dayOffset)}T${time}`;
      allTimes.push(...getReminderTimes(await addDeadline(archive, { at, leadDays }), clock.getNow()));
    }

    await reconcileReminders(archive);

    const scheduledTimes = listPending().map(({ fireAt }) => fireAt);
    expect(scheduledTimes.slice(0, 59)).toEqual(allTimes.sort().slice(0, 59).map(toLocalDate));
  });
  await fc.assert(property, { numRuns: 8 });
});

test('asks to open the app in the last slot, before the first reminder that does not fit', async () => {
  const { archive, listPending } = await createFixture();
  await addDailyDeadlines(archive, 61);

  await reconcileReminders(archive);

  expect(listPending()).toHaveLength(60);
  expect(listPending().at(-1)).toMatchObject({ ...OVERFLOW_CONTENT, fireAt: new Date(2027, 2, 31, 9) });
});

test('uses the last slot for a reminder when all fit', async () => {
  const { archive, listPending } = await createFixture();
  await addDailyDeadlines(archive, 60);

  await reconcileReminders(archive);

  expect(listPending().at(-1)).toMatchObject({ title: 'Electricity', fireAt: new Date(2027, 3, 1, 9) });
});

test('names the deadline, its date and its amount', async () => {
  const { listPending } = await createScheduledFixture();

  expect(listPending()).toMatchObject([
    { title: 'Electricity', body: expect.stringMatching(/^Due in 7 days · Wed,? 20 Jan · £84\.50$/) },
    { title: 'Electricity', body: expect.stringMatching(/^Due today · /) },
  ]);
});

test('stores the id of the next notification in the deadline', async () => {
  const { archive, deadline, listPending } = await createScheduledFixture();

  expect(await getDeadline(archive.database, deadline.id)).toMatchObject({
    notificationId: listPending()[0]?.id,
  });
});

test.each<[string, (archive: Archive, deadline: Deadline) => Promise<unknown>]>([
  ['a done deadline', (archive, { id }) => setDeadlineDone(archive, id, true)],
  ['a deleted deadline', (archive, { id }) => deleteDeadline(archive, id)],
  [
    'a deleted document',
    ({ database }, { documentId }) => database.query('DELETE FROM documents WHERE id = ?', [documentId]),
  ],
])('%s leaves no pending or delivered notification', async (_name, applyChange) => {
  const { archive, scheduler, clock, deadline } = await createScheduledFixture();
  clock.setNow(new Date(2027, 0, 14));
  scheduler.deliverDueRequests();

  await applyChange(archive, deadline);
  await reconcileReminders(archive);

  expect([...scheduler.requests.keys(), ...scheduler.deliveredRequests.keys()]).toEqual([]);
});

test('schedules nothing for a deadline whose notification is off', async () => {
  const { listPending } = await createScheduledFixture({ notify: false });

  expect(listPending()).toEqual([]);
});

test('cancels while the permission is revoked', async () => {
  const { archive, scheduler, deadline, listPending } = await createScheduledFixture();
  scheduler.permission = 'denied';

  await deleteDeadline(archive, deadline.id);
  await reconcileReminders(archive);

  expect(listPending()).toEqual([]);
});

test('reschedules when the amount changes', async () => {
  const { archive, deadline, listPending } = await createScheduledFixture({ leadDays: 0 });

  await updateRow(archive.database, 'documents', deadline.documentId, { amountMinor: 9900 });
  await reconcileReminders(archive);

  expect(listPending()).toMatchObject([{ body: expect.stringContaining('£99.00') }]);
});

test('turning the lock on removes the title and amount from pending and delivered notifications', async () => {
  const { archive, scheduler, clock, listPending } = await createScheduledFixture();
  clock.setNow(new Date(2027, 0, 14));
  scheduler.deliverDueRequests();

  await setSetting(archive.database, LOCK_SETTING, true);
  await reconcileReminders(archive);

  expect([...listPending(), ...scheduler.deliveredRequests.values()]).toMatchObject([
    { title: 'You have a deadline today', body: 'Open Duefolio to see it.' },
  ]);
});

test('turning the lock off restores the title', async () => {
  const { archive, listPending } = await createScheduledFixture({ leadDays: 0 });

  for (const isLockEnabled of [true, false]) {
    await setSetting(archive.database, LOCK_SETTING, isLockEnabled);
    await reconcileReminders(archive);
  }

  expect(listPending()).toMatchObject([{ title: 'Electricity' }]);
});

test('keeps a notification that the system delivers late', async () => {
  const { archive, clock, listPending } = await createScheduledFixture({ leadDays: 0 });
  clock.setNow(new Date(2027, 0, 20, 9, 10));

  await reconcileReminders(archive);

  expect(listPending()).toHaveLength(1);
});

test.each([
  [false, 0],
  [true, 2],
])(
  'with shouldRescheduleAll %s, an unchanged plan makes %i schedule calls',
  async (shouldRescheduleAll, callCount) => {
    const { archive, scheduler } = await createScheduledFixture();
    const schedule = jest.spyOn(scheduler, 'schedule');

    await reconcileReminders(archive, { shouldRescheduleAll });

    expect(schedule).toHaveBeenCalledTimes(callCount);
  },
);
