import { updateRow } from '@/core/database/rows';
import { addDeadline } from '@/dev/samples/addDeadline';
import type { CalendarDate } from '@/models/calendarDate';
import type { Deadline } from '@/models/deadline';
import { createTestArchive } from '@/test/createTestArchive';
import { listDocumentDeadlines } from './deadlineQueries';
import { moveDueDeadline } from './moveDueDeadline';

/** Returns the document's deadlines after the change. */
async function changeDueDate(values: Partial<Deadline>, dueDate: CalendarDate | null) {
  const { archive } = await createTestArchive();
  const { documentId } = await addDeadline(archive, { at: '2027-01-20T09:00', ...values });
  await archive.database.write(async (transaction) => {
    await updateRow(transaction, 'documents', documentId, { dueDate });
    await moveDueDeadline(archive, transaction, documentId);
  });
  return listDocumentDeadlines(archive.database, documentId);
}

test('moves the deadline and keeps its time and lead time', async () => {
  expect(await changeDueDate({ at: '2027-01-20T17:30', leadDays: 2 }, '2027-02-05')).toMatchObject([
    { at: '2027-02-05T17:30', leadDays: 2 },
  ]);
});

test('deletes the deadline when the due date is removed', async () => {
  expect(await changeDueDate({}, null)).toEqual([]);
});

test('creates a deadline with the binder’s lead time and leaves an unlinked one unchanged', async () => {
  expect(await changeDueDate({ isLinkedToDueDate: false }, '2027-02-05')).toMatchObject([
    { at: '2027-01-20T09:00' },
    { at: '2027-02-05T09:00', kind: 'due', leadDays: 14, isLinkedToDueDate: true },
  ]);
});

test('reopens a done deadline that moves out of the past', async () => {
  expect(await changeDueDate({ at: '2026-02-05T09:00', done: true }, '2027-02-05')).toMatchObject([
    { done: false },
  ]);
});

test('keeps a bill that was paid early done', async () => {
  expect(await changeDueDate({ done: true }, '2027-02-05')).toMatchObject([{ done: true }]);
});
