import { getToday, type Archive } from '@/core/archive/Archive';
import type { Transaction } from '@/core/database/Database';
import { updateRow } from '@/core/database/rows';
import { getCalendarDate, type CalendarDate } from '@/models/calendarDate';
import { getTimeOfDay } from '@/models/deadline';
import { listDocumentDeadlines } from './deadlineQueries';
import { insertDocumentDeadline } from './documentDeadlines';

/**
 * Creates, moves or deletes the linked "due" deadline. Call it after changing the document's stored `dueDate`.
 * A done deadline that moves out of the past is reopened, because its wrong date may be what completed it.
 */
export async function moveDueDeadline(
  archive: Archive,
  transaction: Transaction,
  documentId: string,
): Promise<void> {
  const [row] = await transaction.query<{ title: string; dueDate: CalendarDate | null; leadDays: number }>(
    'SELECT title, dueDate, leadDays FROM documents JOIN binders ON binders.id = binderId WHERE documents.id = ?',
    [documentId],
  );
  if (!row) throw new Error(`No document with id ${documentId}`);
  const { title, dueDate, leadDays } = row;
  if (dueDate === null) {
    await transaction.query('DELETE FROM deadlines WHERE documentId = ? AND isLinkedToDueDate', [documentId]);
    return;
  }

  const deadlines = await listDocumentDeadlines(transaction, documentId);
  const linkedDeadlines = deadlines.filter(({ isLinkedToDueDate }) => isLinkedToDueDate);
  if (linkedDeadlines.length === 0) {
    await insertDocumentDeadline(archive, transaction, {
      documentId,
      title,
      leadDays,
      kind: 'due',
      date: dueDate,
      done: false,
      isDirectDebit: false,
    });
  }
  const today = getToday(archive);
  for (const { id, at, done } of linkedDeadlines) {
    const isReopened = getCalendarDate(at) < today && dueDate >= today;
    await updateRow(transaction, 'deadlines', id, {
      at: `${dueDate}T${getTimeOfDay(at)}`,
      done: done && !isReopened,
    });
  }
}
