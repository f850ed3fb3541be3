import { getTimestamp, type Archive } from '@/core/archive/Archive';
import { listBinders } from '@/core/binders/binderQueries';
import { createBinder } from '@/core/binders/createBinder';
import { insertRow } from '@/core/database/rows';
import { BINDER_COLOURS } from '@/models/binder';
import { getCalendarDate } from '@/models/calendarDate';
import type { Deadline } from '@/models/deadline';
import type { Document } from '@/models/document';

/** Stores a bill for £84.50 without pages, in the first binder, with a deadline linked to its due date. */
export async function addDeadline(
  archive: Archive,
  values: Pick<Deadline, 'at'> & Partial<Deadline>,
): Promise<Deadline> {
  const { crypto } = archive.services;
  const binder =
    (await listBinders(archive.database))[0] ??
    (await createBinder(archive, {
      name: 'Utilities',
      colour: BINDER_COLOURS.blue,
      icon: 'zap',
      parentId: null,
      leadDays: 14,
    }));
  const deadline: Deadline = {
    id: crypto.createUuid(),
    documentId: crypto.createUuid(),
    title: 'Electricity',
    kind: 'due',
    notify: true,
    leadDays: 7,
    notificationId: null,
    calendarEventId: null,
    done: false,
    isLinkedToDueDate: true,
    isDirectDebit: false,
    ...values,
  };
  const document: Document = {
    id: deadline.documentId,
    binderId: binder.id,
    title: deadline.title,
    type: 'invoice',
    sender: null,
    senderKey: null,
    docDate: null,
    amountMinor: 8450,
    currency: 'GBP',
    dueDate: getCalendarDate(deadline.at),
    colourTag: null,
    ocrText: '',
    tags: [],
    notes: '',
    source: 'files',
    sourceUrl: null,
    pageCount: 0,
    createdAt: getTimestamp(archive),
    updatedAt: getTimestamp(archive),
    syncState: 'local',
  };
  await archive.database.write(async (transaction) => {
    await insertRow(transaction, 'documents', document);
    await insertRow(transaction, 'deadlines', deadline);
  });
  return deadline;
}
