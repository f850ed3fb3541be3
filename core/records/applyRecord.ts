import type { Transaction } from '@/core/database/Database';
import { mergeRecords } from './mergeRecords';
import { createTombstone, type ArchiveRecord, type RecordKey } from './record';
import { listRecordKeys, readRecord, writeRecord } from './recordRepository';
import { repairBinderTree } from './repairBinderTree';
import { ensureBinder, RECOVERY_BINDER_ID, repairReference, withRepairedReference } from './repairs';

async function resolveDocument(transaction: Transaction, record: ArchiveRecord): Promise<ArchiveRecord> {
  if (await ensureBinder(transaction, String(record.values?.binderId))) return record;
  await ensureBinder(transaction, RECOVERY_BINDER_ID);
  return withRepairedReference(record, 'binderId', RECOVERY_BINDER_ID);
}

/** Returns the other rule that this phone has for the sender of `rule`. */
export async function findConflictingRule(transaction: Transaction, rule: ArchiveRecord) {
  const [row] = await transaction.query<{ id: string }>(
    'SELECT id FROM sender_rules WHERE senderKey = ? AND id <> ?',
    [rule.values?.senderKey ?? null, rule.id],
  );
  return row ? readRecord(transaction, { table: 'sender_rules', id: row.id }) : null;
}

/** A rule is deleted with its binder. Of two rules for one sender, the newer is kept. */
async function resolveSenderRule(transaction: Transaction, rule: ArchiveRecord): Promise<ArchiveRecord> {
  const tombstone = createTombstone(rule, rule.clock + 1);
  if (!(await ensureBinder(transaction, String(rule.values?.binderId)))) return tombstone;
  const other = await findConflictingRule(transaction, rule);
  if (!other) return rule;
  if (other.clock > rule.clock || (other.clock === rule.clock && other.id > rule.id)) return tombstone;
  await writeRecord(transaction, createTombstone(other, other.clock + 1), other);
  return rule;
}

/** Moves out whatever the deleting phone did not know to be in the binder. */
async function resolveBinderTombstone(
  transaction: Transaction,
  tombstone: ArchiveRecord,
  local: ArchiveRecord,
) {
  const documentKeys = await transaction.query<RecordKey>(
    `SELECT 'documents' AS "table", id FROM documents WHERE binderId = ?`,
    [tombstone.id],
  );
  if (documentKeys.length > 0) {
    if (tombstone.id === RECOVERY_BINDER_ID) return { ...local, clock: tombstone.clock + 1 };
    await ensureBinder(transaction, RECOVERY_BINDER_ID);
  }
  for (const key of documentKeys) await repairReference(transaction, key, 'binderId', RECOVERY_BINDER_ID);
  const childKeys = await transaction.query<RecordKey>(
    `SELECT 'binders' AS "table", id FROM binders WHERE parentId = ?`,
    [tombstone.id],
  );
  for (const key of childKeys) await repairReference(transaction, key, 'parentId', null);
  return tombstone;
}

/** Returns `merged`, or the variant of it that satisfies the database's constraints. */
function resolveConstraints(transaction: Transaction, merged: ArchiveRecord, local: ArchiveRecord | null) {
  if (merged.values && merged.table === 'documents') return resolveDocument(transaction, merged);
  if (merged.values && merged.table === 'sender_rules') return resolveSenderRule(transaction, merged);
  if (!merged.values && merged.table === 'binders' && local?.values) {
    return resolveBinderTombstone(transaction, merged, local);
  }
  return merged;
}

/** Merges `incoming` into the archive. Its attachments must exist. A binder with values needs `applyBinders`. */
export async function applyRecord(transaction: Transaction, incoming: ArchiveRecord): Promise<void> {
  const local = await readRecord(transaction, incoming);
  const resolved = await resolveConstraints(transaction, mergeRecords(local, incoming), local);
  await writeRecord(transaction, resolved, local);
}

/**
 * Merges the binders that have values together, because one move can depend on another. A binder that a tombstone
 * will delete only leaves its parent: pass the tombstone to `applyRecord` after the documents that moved out of it.
 */
export async function applyBinders(transaction: Transaction, binders: ArchiveRecord[]): Promise<void> {
  const liveBinders = binders.filter(({ values }) => values);
  const existingIds = new Set((await listRecordKeys(transaction, 'binders')).map(({ id }) => id));
  if (liveBinders.some(({ values }) => values?.parentId && !existingIds.has(String(values.parentId)))) {
    // The parent comes later in this batch, or `repairBinderTree` deals with it.
    await transaction.execute('PRAGMA defer_foreign_keys = ON');
  }
  for (const binder of liveBinders) await applyRecord(transaction, binder);
  for (const tombstone of binders.filter(({ values }) => !values)) {
    const merged = mergeRecords(await readRecord(transaction, tombstone), tombstone);
    if (!merged.values) await repairReference(transaction, tombstone, 'parentId', null);
  }
  await repairBinderTree(transaction);
}
