import type { Archive } from '@/core/archive/Archive';
import type { Transaction } from '@/core/database/Database';
import { insertRow } from '@/core/database/rows';
import type { CalendarDate } from '@/models/calendarDate';
import { REMINDER_TIME, type Deadline } from '@/models/deadline';

export interface DocumentDeadlineInput extends Pick<
  Deadline,
  'documentId' | 'title' | 'kind' | 'leadDays' | 'done' | 'isDirectDebit'
> {
  date: CalendarDate;
}

/** Inserts the deadline for a document's due date or expiry date. */
export async function insertDocumentDeadline(
  archive: Archive,
  transaction: Transaction,
  { date, ...input }: DocumentDeadlineInput,
): Promise<void> {
  const deadline: Deadline = {
    ...input,
    id: archive.services.crypto.createUuid(),
    at: `${date}T${REMINDER_TIME}`,
    notify: true,
    notificationId: null,
    calendarEventId: null,
    isLinkedToDueDate: input.kind === 'due',
  };
  await insertRow(transaction, 'deadlines', deadline);
}

/** Renames the deadlines that still have the document's previous title. */
export async function renameDocumentDeadlines(
  transaction: Transaction,
  documentId: string,
  { previousTitle, title }: { previousTitle: string; title: string },
): Promise<void> {
  if (title === previousTitle) return;
  await transaction.query('UPDATE deadlines SET title = ? WHERE documentId = ? AND title = ?', [
    title,
    documentId,
    previousTitle,
  ]);
}
