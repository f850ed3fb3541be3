import type { Archive } from '@/core/archive/Archive';
import { listBinderSummaries } from '@/core/binders/binderSummaries';
import { reorderBinder } from '@/core/binders/updateBinder';
import { getBinderPath, getChildBinders } from '@/models/binderTree';
import { createQueryStore } from './queryStore';

/** Holds the children of `parentId`, or the root binders. `path` is empty if `parentId` was deleted. */
export function createShelfStore(archive: Archive, parentId: string | undefined) {
  return createQueryStore(
    async () => {
      const binders = await listBinderSummaries(archive);
      const childBinders = getChildBinders(binders, parentId ?? null);
      const path = getBinderPath(binders, parentId ?? null);
      const documentCount = childBinders.reduce(
        (count, binder) => count + binder.totalDocumentCount,
        path.at(-1)?.documentCount ?? 0,
      );
      return { childBinders, path, documentCount };
    },
    {
      reorderBinder: (binderId: string, targetIndex: number) => reorderBinder(archive, binderId, targetIndex),
    },
  );
}
