import { getTimestamp, type Archive } from '@/core/archive/Archive';
import { listBinders, requireBinder } from '@/core/binders/binderQueries';
import type { Transaction } from '@/core/database/Database';

/** Open deadlines that have the previous binder's `leadDays` take those of `binderId`. */
export async function setDocumentBinder(
  archive: Archive,
  transaction: Transaction,
  documentIds: string[],
  binderId: string,
): Promise<void> {
  const { leadDays } = requireBinder(await listBinders(transaction), binderId);
  const idsJson = JSON.stringify(documentIds);
  await transaction.query(
    `UPDATE deadlines SET leadDays = ?
     WHERE documentId IN (SELECT value FROM json_each(?)) AND NOT done AND leadDays <> ? AND leadDays = (
       SELECT binders.leadDays FROM documents JOIN binders ON binders.id = documents.binderId
       WHERE documents.id = deadlines.documentId
     )`,
    [leadDays, idsJson, leadDays],
  );
  await transaction.query(
    `UPDATE documents SET binderId = ?, updatedAt = ?
     WHERE id IN (SELECT value FROM json_each(?)) AND binderId <> ?`,
    [binderId, getTimestamp(archive), idsJson, binderId],
  );
}

/** Learns no sender rule, because moving a selection reorganises the archive and corrects no suggestion. */
export function moveDocuments(archive: Archive, documentIds: string[], binderId: string): Promise<void> {
  return archive.database.write((transaction) =>
    setDocumentBinder(archive, transaction, documentIds, binderId),
  );
}
