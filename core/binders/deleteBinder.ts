import type { Archive } from '@/core/archive/Archive';
import { updateRow } from '@/core/database/rows';
import { setDocumentBinder } from '@/core/documents/moveDocuments';
import { UserFacingError } from '@/core/errors';
import { getChildBinders, getContentTargetError } from '@/models/binderTree';
import { getNextSortOrder, listBinders, requireBinder } from './binderQueries';
import { throwOnParentError } from './binderValidation';

/** Throws `UserFacingError` if the binder holds a document or a child binder. */
export function deleteEmptyBinder(archive: Archive, binderId: string): Promise<void> {
  return archive.database.write(async (transaction) => {
    const binders = await listBinders(transaction);
    if (requireBinder(binders, binderId).documentCount > 0 || getChildBinders(binders, binderId).length > 0) {
      throw new UserFacingError(
        `Binder ${binderId} has documents or child binders`,
        'This binder isn’t empty. Move its contents first.',
      );
    }
    await transaction.query('DELETE FROM binders WHERE id = ?', [binderId]);
  });
}

/** Moves the binder's documents, child binders and sender rules into `targetId`, and deletes it. */
export function moveContentsAndDeleteBinder(
  archive: Archive,
  binderId: string,
  targetId: string,
): Promise<void> {
  return archive.database.write(async (transaction) => {
    const binders = await listBinders(transaction);
    throwOnParentError(getContentTargetError(binders, binderId, targetId));
    const documents = await transaction.query<{ id: string }>('SELECT id FROM documents WHERE binderId = ?', [
      binderId,
    ]);
    const documentIds = documents.map(({ id }) => id);
    await setDocumentBinder(archive, transaction, documentIds, targetId);
    for (const [index, child] of getChildBinders(binders, binderId).entries()) {
      const sortOrder = getNextSortOrder(binders) + index;
      await updateRow(transaction, 'binders', child.id, { parentId: targetId, sortOrder });
    }
    await transaction.query('UPDATE sender_rules SET binderId = ? WHERE binderId = ?', [targetId, binderId]);
    await transaction.query('DELETE FROM binders WHERE id = ?', [binderId]);
  });
}
