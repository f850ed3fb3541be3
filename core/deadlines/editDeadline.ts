import { getTimestamp, type Archive } from '@/core/archive/Archive';
import { insertRow, updateRow } from '@/core/database/rows';
import { UserFacingError } from '@/core/errors';
import { getCalendarDate } from '@/models/calendarDate';
import type { Deadline, DeadlineInput } from '@/models/deadline';
import { getDeadline } from './deadlineQueries';
import { validateDeadline } from './deadlineValidation';

/** Inserts or updates a deadline. A new date of the linked "due" deadline becomes the document's due date. */
export async function saveDeadline(
  archive: Archive,
  { id, documentId }: Pick<Deadline, 'id' | 'documentId'>,
  input: DeadlineInput,
): Promise<void> {
  const [firstError] = Object.entries(validateDeadline(input));
  if (firstError) throw new UserFacingError(`input.${firstError[0]} is invalid`, firstError[1]);
  const { title, kind, date, time, notify, leadDays } = input;
  const values = { title: title.trim(), kind, at: `${date}T${time}`, notify, leadDays };

  await archive.database.write(async (transaction) => {
    const stored = await getDeadline(transaction, id);
    if (!stored) {
      const deadline: Deadline = {
        ...values,
        id,
        documentId,
        notificationId: null,
        calendarEventId: null,
        done: false,
        isLinkedToDueDate: false,
        isDirectDebit: false,
      };
      await insertRow(transaction, 'deadlines', deadline);
      return;
    }
    const isLinkedToDueDate = stored.isLinkedToDueDate && kind === 'due';
    const isDirectDebit = stored.isDirectDebit && kind === 'due';
    await updateRow(transaction, 'deadlines', id, { ...values, isLinkedToDueDate, isDirectDebit });
    if (isLinkedToDueDate && date !== getCalendarDate(stored.at)) {
      const updatedAt = getTimestamp(archive);
      await updateRow(transaction, 'documents', documentId, { dueDate: date, updatedAt });
    }
  });
}

export async function deleteDeadline({ database }: Archive, id: string): Promise<void> {
  await database.write((transaction) => transaction.query('DELETE FROM deadlines WHERE id = ?', [id]));
}
