import type { Archive } from '@/core/archive/Archive';
import { listBinders } from '@/core/binders/binderQueries';
import { addDeadlineToCalendar, shareDeadlineAsEvent } from '@/core/deadlines/calendarEvents';
import { setDeadlineDone } from '@/core/deadlines/completeDeadline';
import { getDeadline } from '@/core/deadlines/deadlineQueries';
import { deleteDeadline, saveDeadline } from '@/core/deadlines/editDeadline';
import { getDocument } from '@/core/documents/documentQueries';
import { REMINDER_TIME, toDeadlineInput, type DeadlineInput } from '@/models/deadline';
import { createQueryStore } from './queryStore';
import { createReminderStore } from './reminderStore';
import { getSharedStore } from './sharedStores';

export interface DeadlineTarget {
  documentId: string;
  /** Undefined for a new deadline. */
  deadlineId?: string;
}

/** Returns null if the document, or the deadline that `target` names, was deleted. */
async function loadEditorData({ database }: Archive, target: DeadlineTarget, id: string) {
  const document = await getDocument(database, target.documentId);
  const binder = (await listBinders(database)).find((candidate) => candidate.id === document?.binderId);
  const deadline = await getDeadline(database, id);
  if (!document || !binder || (target.deadlineId !== undefined && !deadline)) return null;
  const defaultInput: DeadlineInput = {
    title: document.title,
    kind: 'custom',
    date: null,
    time: REMINDER_TIME,
    notify: true,
    leadDays: binder.leadDays,
  };
  return {
    documentTitle: document.title,
    binderColour: binder.colour,
    deadline,
    storedInput: deadline ? toDeadlineInput(deadline) : defaultInput,
  };
}

export type DeadlineEditorData = NonNullable<Awaited<ReturnType<typeof loadEditorData>>>;

export function createDeadlineEditorStore(archive: Archive, target: DeadlineTarget) {
  const id = target.deadlineId ?? archive.services.crypto.createUuid();
  return createQueryStore(() => loadEditorData(archive, target, id), {
    async save(input: DeadlineInput) {
      await saveDeadline(archive, { id, documentId: target.documentId }, input);
      if (input.notify) await getSharedStore(archive, createReminderStore).getState().requestPermission();
    },
    setDone: (done: boolean) => setDeadlineDone(archive, id, done),
    remove: () => deleteDeadline(archive, id),
    addToCalendar: () => addDeadlineToCalendar(archive, id),
    shareAsEvent: () => shareDeadlineAsEvent(archive, id),
  });
}

export type DeadlineEditorState = ReturnType<ReturnType<typeof createDeadlineEditorStore>['getState']>;
