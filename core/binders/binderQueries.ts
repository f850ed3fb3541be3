import type { SqlExecutor } from '@/core/database/Database';
import { UserFacingError } from '@/core/errors';
import type { Binder } from '@/models/binder';
import { getDescendantBinders } from '@/models/binderTree';

export interface CountedBinder extends Binder {
  /** Documents directly in this binder. */
  documentCount: number;
  /** Documents in this binder and its descendants. */
  totalDocumentCount: number;
}

/** Returns every binder, ordered by `sortOrder`. */
export async function listBinders(executor: SqlExecutor): Promise<CountedBinder[]> {
  const binders = await executor.query<Omit<CountedBinder, 'totalDocumentCount'>>(
    'SELECT * FROM binders ORDER BY sortOrder, createdAt, id',
  );
  return binders.map((binder) => ({
    ...binder,
    totalDocumentCount: getDescendantBinders(binders, binder.id).reduce(
      (count, descendant) => count + descendant.documentCount,
      binder.documentCount,
    ),
  }));
}

/** Throws `UserFacingError` if the binder was deleted, which sync can do while a screen shows it. */
export function requireBinder(binders: CountedBinder[], binderId: string): CountedBinder {
  const binder = binders.find(({ id }) => id === binderId);
  if (!binder) throw new UserFacingError(`No binder has id ${binderId}`, 'That binder no longer exists.');
  return binder;
}

/** Returns a `sortOrder` after that of every binder. */
export function getNextSortOrder(binders: Binder[]): number {
  return Math.max(-1, ...binders.map(({ sortOrder }) => sortOrder)) + 1;
}
