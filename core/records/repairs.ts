import type { Transaction } from '@/core/database/Database';
import { BINDER_COLOURS, DEFAULT_LEAD_DAYS } from '@/models/binder';
import { getFields, type ArchiveRecord, type RecordKey } from './record';
import { readRecord, writeRecord } from './recordRepository';

/** The same on every phone, so that two phones that make the same repair create one binder. */
export const RECOVERY_BINDER_ID = '00000000-0000-4000-8000-000000000000';

const PLACEHOLDER_CLOCK = -1;

/** Returns a binder that loses against every real revision of binder `id`, in each field. */
function createPlaceholderBinder(id: string): ArchiveRecord {
  return {
    table: 'binders',
    id,
    clock: PLACEHOLDER_CLOCK,
    values: {
      name: 'Recovered',
      colour: BINDER_COLOURS.grey,
      icon: 'folder',
      sortOrder: 0,
      parentId: null,
      leadDays: DEFAULT_LEAD_DAYS,
      createdAt: new Date(0).toISOString(),
    },
    fieldClocks: Object.fromEntries(getFields('binders').map(([field]) => [field, PLACEHOLDER_CLOCK])),
    children: [],
  };
}

/** Returns false if binder `id` is deleted. A binder that has not arrived yet is created as a placeholder. */
export async function ensureBinder(transaction: Transaction, id: string): Promise<boolean> {
  const binder = await readRecord(transaction, { table: 'binders', id });
  if (binder?.values) return true;
  if (binder && id !== RECOVERY_BINDER_ID) return false;
  const clock = binder ? binder.clock + 1 : PLACEHOLDER_CLOCK;
  await writeRecord(transaction, { ...createPlaceholderBinder(id), clock }, binder);
  return true;
}

type Reference = 'binderId' | 'parentId';

/** A repair outranks only the value that it replaces, so a user's later edit wins even if it arrives afterwards. */
export function withRepairedReference(
  record: ArchiveRecord,
  field: Reference,
  value: string | null,
): ArchiveRecord {
  return {
    ...record,
    values: { ...record.values, [field]: value },
    fieldClocks: { ...record.fieldClocks, [field]: (record.fieldClocks[field] ?? 0) + 1 },
  };
}

export async function repairReference(
  transaction: Transaction,
  key: RecordKey,
  field: Reference,
  value: string | null,
): Promise<void> {
  const record = await readRecord(transaction, key);
  if (!record?.values || record.values[field] === value) return;
  await writeRecord(transaction, withRepairedReference(record, field, value), record);
}
