import type { Archive } from '@/core/archive/Archive';
import { updateRow } from '@/core/database/rows';
import type { BinderInput } from '@/models/binder';
import { getChildBinders, getParentError } from '@/models/binderTree';
import { getNextSortOrder, listBinders, requireBinder } from './binderQueries';
import { assertValidBinder, throwOnParentError } from './binderValidation';

/**
 * A binder with a new parent goes after its new siblings. Open deadlines that have the binder's previous
 * `leadDays` take the new value; a deadline with its own value keeps it.
 */
export function updateBinder(archive: Archive, binderId: string, input: BinderInput): Promise<void> {
  return archive.database.write(async (transaction) => {
    assertValidBinder(input);
    const { name, colour, icon, parentId, leadDays } = input;
    const binders = await listBinders(transaction);
    const binder = requireBinder(binders, binderId);
    const isMoved = parentId !== binder.parentId;
    if (isMoved) throwOnParentError(getParentError(binders, binderId, parentId));
    const sortOrder = isMoved ? getNextSortOrder(binders) : binder.sortOrder;
    await updateRow(transaction, 'binders', binderId, {
      name: name.trim(),
      colour,
      icon,
      parentId,
      leadDays,
      sortOrder,
    });
    if (leadDays === binder.leadDays) return;
    await transaction.query(
      `UPDATE deadlines SET leadDays = ?
       WHERE done = 0 AND leadDays = ? AND documentId IN (SELECT id FROM documents WHERE binderId = ?)`,
      [leadDays, binder.leadDays, binderId],
    );
  });
}

/** Moves the binder to `targetIndex` among its siblings. */
export function reorderBinder(archive: Archive, binderId: string, targetIndex: number): Promise<void> {
  return archive.database.write(async (transaction) => {
    const binders = await listBinders(transaction);
    const binder = requireBinder(binders, binderId);
    const siblings = getChildBinders(binders, binder.parentId).filter(({ id }) => id !== binderId);
    siblings.splice(Math.max(0, targetIndex), 0, binder);
    for (const [sortOrder, sibling] of siblings.entries()) {
      if (sibling.sortOrder !== sortOrder) await updateRow(transaction, 'binders', sibling.id, { sortOrder });
    }
  });
}
