import type { SqlExecutor, Transaction } from '@/core/database/Database';
import { isLicensed } from '@/core/license/license';
import type { SyncState } from '@/models/document';

export interface SyncSettings {
  /** True if the user turned sync on and has the licence. */
  isActive: boolean;
  isLicensed: boolean;
  wasCopyReplaced: boolean;
  keyBlobId: string | null;
  lastSyncedAt: string | null;
}

export interface SyncSummary extends SyncSettings {
  pendingCount: number;
  errorCount: number;
  damagedCount: number;
}

export async function getSyncSettings(executor: SqlExecutor): Promise<SyncSettings> {
  const [row] = await executor.query<{
    isEnabled: number;
    wasCopyReplaced: number;
    keyBlobId: string | null;
    lastSyncedAt: string | null;
  }>('SELECT isEnabled, wasCopyReplaced, keyBlobId, lastSyncedAt FROM sync_state');
  if (!row) throw new Error('Table sync_state has no row');
  const { isEnabled, wasCopyReplaced, ...settings } = row;
  const hasLicense = await isLicensed(executor);
  return {
    ...settings,
    wasCopyReplaced: wasCopyReplaced === 1,
    isLicensed: hasLicense,
    isActive: hasLicense && isEnabled === 1,
  };
}

export async function countDamagedBlobs(executor: SqlExecutor): Promise<number> {
  return (await executor.query('SELECT id FROM damaged_blobs')).length;
}

export async function getSyncSummary(executor: SqlExecutor): Promise<SyncSummary> {
  const settings = await getSyncSettings(executor);
  const rows = settings.isActive
    ? await executor.query<{ syncState: SyncState; documentCount: number }>(
        `SELECT syncState, count(*) AS documentCount FROM documents WHERE syncState <> 'synced' GROUP BY syncState`,
      )
    : [];
  const countState = (state: SyncState) =>
    rows.find(({ syncState }) => syncState === state)?.documentCount ?? 0;
  return {
    ...settings,
    pendingCount: countState('pending'),
    errorCount: countState('error'),
    damagedCount: await countDamagedBlobs(executor),
  };
}

/** Returns `local` while sync is not active. */
export async function getDocumentSyncState(executor: SqlExecutor, documentId: string): Promise<SyncState> {
  if (!(await getSyncSettings(executor)).isActive) return 'local';
  const [row] = await executor.query<{ syncState: SyncState }>(
    'SELECT syncState FROM documents WHERE id = ?',
    [documentId],
  );
  return row?.syncState ?? 'local';
}

export async function setSyncEnabled(transaction: Transaction, isEnabled: boolean): Promise<void> {
  await transaction.query('UPDATE sync_state SET isEnabled = ?, wasCopyReplaced = 0', [Number(isEnabled)]);
  await transaction.query(
    isEnabled
      ? `UPDATE documents SET syncState =
           iif(id IN (SELECT id FROM pending_records WHERE tableName = 'documents'), 'pending', 'synced')`
      : `UPDATE documents SET syncState = 'local' WHERE syncState <> 'local'`,
  );
}

/** Returns whether a document changed. */
export async function replaceSyncState(
  executor: SqlExecutor,
  from: SyncState,
  to: SyncState,
): Promise<boolean> {
  // The first condition lets SQLite use the partial index documents_unsynced.
  const rows = await executor.query(
    `UPDATE documents SET syncState = ? WHERE syncState <> 'synced' AND syncState = ? RETURNING 1`,
    [to, from],
  );
  return rows.length > 0;
}

/** Returns the clock of the newest change that is not uploaded, or null if there is none. */
export async function getPendingClock(executor: SqlExecutor): Promise<number | null> {
  const [row] = await executor.query<{ clock: number | null }>(
    'SELECT max(clock) AS clock FROM pending_records',
  );
  return row?.clock ?? null;
}
