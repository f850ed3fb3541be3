import type { SqlExecutor } from '@/core/database/Database';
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
