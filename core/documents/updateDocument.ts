import { getTimestamp, type Archive } from '@/core/archive/Archive';
import type { SqlExecutor } from '@/core/database/Database';
import { updateRow } from '@/core/database/rows';
import { renameDocumentDeadlines } from '@/core/deadlines/documentDeadlines';
import { moveDueDeadline } from '@/core/deadlines/moveDueDeadline';
import { UserFacingError } from '@/core/errors';
import { toSenderKey } from '@/core/extraction/senderKey';
import { learnSenderRule } from '@/core/filing/senderRules';
import type { Document } from '@/models/document';
import { getDocument } from './documentQueries';
import { validateTitle } from './documentValidation';
import { setDocumentBinder } from './moveDocuments';

export type DocumentChanges = Partial<
  Pick<
    Document,
    'binderId' | 'title' | 'type' | 'sender' | 'docDate' | 'amountMinor' | 'currency' | 'dueDate' | 'notes'
  >
>;

export async function requireDocument(executor: SqlExecutor, documentId: string): Promise<Document> {
  const document = await getDocument(executor, documentId);
  if (!document) throw new UserFacingError(`No document has id ${documentId}`, 'This document was deleted.');
  return document;
}

function normalizeChanges(changes: DocumentChanges): Partial<Document> {
  const columns: Partial<Document> = { ...changes };
  if (changes.title !== undefined) {
    const titleError = validateTitle(changes.title);
    if (titleError) throw new UserFacingError('Document title is empty', titleError);
    columns.title = changes.title.trim();
  }
  if (changes.sender !== undefined) {
    columns.sender = changes.sender?.trim() || null;
    columns.senderKey = columns.sender === null ? null : toSenderKey(columns.sender);
  }
  if (changes.notes !== undefined) columns.notes = changes.notes.trim();
  return columns;
}

/**
 * Writes the fields in `changes`. The linked deadline follows a new `dueDate`, deadlines named after the
 * document follow a new `title`, and a new `binderId` or `type` becomes the rule for the sender.
 */
export function updateDocument(
  archive: Archive,
  documentId: string,
  changes: DocumentChanges,
): Promise<void> {
  return archive.database.write(async (transaction) => {
    const previous = await requireDocument(transaction, documentId);
    const columns = normalizeChanges(changes);
    const updated = { ...previous, ...columns };
    const isMoved = updated.binderId !== previous.binderId;
    if (isMoved) await setDocumentBinder(archive, transaction, [documentId], updated.binderId);
    await updateRow(transaction, 'documents', documentId, { ...columns, updatedAt: getTimestamp(archive) });
    await renameDocumentDeadlines(transaction, documentId, {
      previousTitle: previous.title,
      title: updated.title,
    });
    if (updated.dueDate !== previous.dueDate) await moveDueDeadline(archive, transaction, documentId);
    if (isMoved || updated.type !== previous.type) await learnSenderRule(archive, transaction, updated);
  });
}
