import type { Archive } from '@/core/archive/Archive';
import { listBinders } from '@/core/binders/binderQueries';
import { createBinder } from '@/core/binders/createBinder';
import type { BinderInput } from '@/models/binder';
import { createQueryStore } from './queryStore';

export function createBinderStore(archive: Archive) {
  return createQueryStore(() => listBinders(archive.database), {
    createBinder: (input: BinderInput) => createBinder(archive, input),
  });
}
