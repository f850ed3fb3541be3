import type { Archive } from '@/core/archive/Archive';
import { listBinders } from '@/core/binders/binderQueries';
import { createBinder } from '@/core/binders/createBinder';
import { deleteEmptyBinder, moveContentsAndDeleteBinder } from '@/core/binders/deleteBinder';
import { updateBinder } from '@/core/binders/updateBinder';
import type { BinderInput } from '@/models/binder';
import { createQueryStore } from './queryStore';

export function createBinderStore(archive: Archive) {
  return createQueryStore(() => listBinders(archive.database), {
    createBinder: (input: BinderInput) => createBinder(archive, input),
    updateBinder: (binderId: string, input: BinderInput) => updateBinder(archive, binderId, input),
    deleteEmptyBinder: (binderId: string) => deleteEmptyBinder(archive, binderId),
    moveContentsAndDeleteBinder: (binderId: string, targetId: string) =>
      moveContentsAndDeleteBinder(archive, binderId, targetId),
  });
}
