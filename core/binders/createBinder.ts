import { getTimestamp, type Archive } from '@/core/archive/Archive';
import type { Transaction } from '@/core/database/Database';
import { insertRow } from '@/core/database/rows';
import { UserFacingError } from '@/core/errors';
import type { Binder, BinderInput } from '@/models/binder';
import { validateBinder } from './binderValidation';

/** Inserts the binder after its siblings. */
export async function insertBinder(
  archive: Archive,
  transaction: Transaction,
  input: BinderInput,
): Promise<Binder> {
  const [firstError] = Object.entries(validateBinder(input));
  if (firstError) throw new UserFacingError(`Binder field ${firstError[0]} is invalid`, firstError[1]);
  const [row] = await transaction.query<{ sortOrder: number | null }>(
    'SELECT max(sortOrder) + 1 AS sortOrder FROM binders',
  );
  const binder: Binder = {
    id: archive.services.crypto.createUuid(),
    name: input.name.trim(),
    colour: input.colour,
    icon: input.icon,
    parentId: input.parentId,
    leadDays: input.leadDays,
    sortOrder: row?.sortOrder ?? 0,
    createdAt: getTimestamp(archive),
  };
  await insertRow(transaction, 'binders', binder);
  return binder;
}

export function createBinder(archive: Archive, input: BinderInput): Promise<Binder> {
  return archive.database.write((transaction) => insertBinder(archive, transaction, input));
}
