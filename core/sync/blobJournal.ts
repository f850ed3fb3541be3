import type { SqlExecutor, Transaction } from '@/core/database/Database';
import type { RecordKey } from '@/core/records/record';

/** The blobs of one revision of a record. */
export interface Revision {
  key: RecordKey;
  blobId: string;
  chunkIds: string[];
}

/** Records that the blobs may exist. They count as superseded until `commitRevision` names them. */
export async function registerRevision(
  executor: SqlExecutor,
  { key, blobId, chunkIds }: Revision,
): Promise<void> {
  await executor.query(
    'INSERT INTO sync_blobs SELECT value, ?, ?, value <> ?, 0 FROM json_each(?) WHERE TRUE ON CONFLICT DO NOTHING',
    [key.table, key.id, blobId, JSON.stringify([blobId, ...chunkIds])],
  );
}

/** Makes a registered revision the current one, which supersedes the record's other blobs. */
export async function commitRevision(
  transaction: Transaction,
  { key, blobId, chunkIds }: Revision,
): Promise<void> {
  await transaction.query(
    'UPDATE sync_blobs SET isCurrent = id IN (SELECT value FROM json_each(?)) WHERE recordId = ?',
    [JSON.stringify([blobId, ...chunkIds]), key.id],
  );
}

/** Returns the ids in `blobIds` that this phone has not uploaded, merged or skipped as damaged. */
export async function listUnknownBlobIds(executor: SqlExecutor, blobIds: string[]): Promise<string[]> {
  const rows = await executor.query<{ id: string }>(
    `SELECT value AS id FROM json_each(?)
     WHERE value NOT IN (SELECT id FROM sync_blobs) AND value NOT IN (SELECT id FROM damaged_blobs)`,
    [JSON.stringify(blobIds)],
  );
  return rows.map(({ id }) => id);
}

/** Marks pending each record with a current blob that is not in `blobIds`, and forgets damaged blobs that are gone. */
export async function markUnlistedRecordsPending(transaction: Transaction, blobIds: string[]): Promise<void> {
  const listing = JSON.stringify(blobIds);
  await transaction.query(
    `INSERT INTO pending_records SELECT tableName, recordId, 0 FROM sync_blobs
     WHERE isCurrent AND id NOT IN (SELECT value FROM json_each(?)) ON CONFLICT DO NOTHING`,
    [listing],
  );
  await transaction.query('DELETE FROM damaged_blobs WHERE id NOT IN (SELECT value FROM json_each(?))', [
    listing,
  ]);
}

/**
 * Lists the superseded blobs that no current or pending revision needs. Chunks come first, so that after an
 * interruption the record blob still tells another phone which chunks are left.
 */
export async function listDeletableBlobIds(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.query<{ id: string }>(
    `SELECT DISTINCT id, isChunk FROM sync_blobs superseded WHERE NOT isCurrent AND NOT EXISTS (
       SELECT 1 FROM sync_blobs reference WHERE reference.id = superseded.id AND (reference.isCurrent OR EXISTS (
         SELECT 1 FROM pending_records WHERE tableName = reference.tableName AND id = reference.recordId)))
     ORDER BY isChunk DESC`,
  );
  return rows.map(({ id }) => id);
}

/** Drops superseded references to chunks that another record still uses. That record's reference remains. */
export async function forgetSharedChunks(executor: SqlExecutor): Promise<void> {
  await executor.query(
    `DELETE FROM sync_blobs WHERE NOT isCurrent
       AND EXISTS (SELECT 1 FROM sync_blobs reference WHERE reference.id = sync_blobs.id AND reference.isCurrent)`,
  );
}

export async function listJournalBlobIds(executor: SqlExecutor): Promise<string[]> {
  return (await executor.query<{ id: string }>('SELECT DISTINCT id FROM sync_blobs')).map(({ id }) => id);
}

/** Makes the next run download the damaged blobs again. */
export async function forgetDamagedBlobs(executor: SqlExecutor): Promise<void> {
  await executor.query('DELETE FROM damaged_blobs');
}

/** Starts an empty journal for the copy `keyBlobId`, which lacks every record. */
export async function resetJournal(transaction: Transaction, keyBlobId: string | null): Promise<void> {
  await transaction.query('UPDATE sync_state SET keyBlobId = ?, lastSyncedAt = NULL', [keyBlobId]);
  await transaction.query('DELETE FROM sync_blobs');
  await forgetDamagedBlobs(transaction);
  await transaction.query(
    'INSERT INTO pending_records SELECT tableName, id, 0 FROM row_versions WHERE id = recordId ON CONFLICT DO NOTHING',
  );
}
