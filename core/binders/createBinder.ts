import { getTimestamp, type Archive } from '@/core/archive/Archive';
import type { Transaction } from '@/core/database/Database';
import { insertRow } from '@/core/database/rows';
import type { Binder, BinderInput } from '@/models/binder';
import { getParentError } from '@/models/binderTree';
import { getNextSortOrder, listBinders } from './binderQueries';
import { assertValidBinder, throwOnParentError } from './binderValidation';

/** Inserts the binder after its siblings. */
export async function insertBinder(
  archive: Archive,
  transaction: Transaction,
  input: BinderInput,
): Promise<Binder> {
  assertValidBinder(input);
  const binders = await listBinders(transaction);
  throwOnParentError(getParentError(binders, null, input.parentId));
  const binder: Binder = {
    id: archive.services.crypto.createUuid(),
    name: input.name.trim(),
    colour: input.colour,
    icon: input.icon,
    parentId: input.parentId,
    leadDays: input.leadDays,
    sortOrder: getNextSortOrder(binders),
    createdAt: getTimestamp(archive),
  };
  await insertRow(transaction, 'binders', binder);
  return binder;
}

export function createBinder(archive: Archive, input: BinderInput): Promise<Binder> {
  return archive.database.write((transaction) => insertBinder(archive, transaction, input));
}
