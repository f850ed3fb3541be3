import { getTimestamp, type Archive } from '@/core/archive/Archive';
import { throwIfCancelled } from '@/core/errors';
import { SyncStoreError } from '@/core/ports/syncStore';
import { raiseClock } from '@/core/records/logicalClock';
import { runBackgroundTransfer, type TransferOptions } from '@/core/records/transferQueue';
import { BlobCodec } from './BlobCodec';
import { markUnlistedRecordsPending, resetJournal } from './blobJournal';
import { downloadChanges } from './downloadChanges';
import { RemoteCopyReplacedError } from './syncErrors';
import { findActiveKeyBlobId, findCredentials, listBlobIds } from './syncKey';
import { notifySubscribers, type SyncRun } from './syncRun';
import { getSyncSettings, setSyncEnabled } from './syncState';
import { deleteSupersededBlobs, uploadChanges } from './uploadChanges';

/** Lists the store. Turns sync off and throws `RemoteCopyReplacedError` if it no longer holds this phone's copy. */
export async function beginSyncRun(archive: Archive, options: TransferOptions): Promise<SyncRun> {
  const { database, services } = archive;
  const { keyBlobId } = await getSyncSettings(database);
  const listedIds = await listBlobIds(services.syncStore, keyBlobId);
  const credentials =
    keyBlobId === findActiveKeyBlobId(listedIds) && (await findCredentials(services, keyBlobId));
  if (!credentials) {
    await database.write(async (transaction) => {
      await setSyncEnabled(transaction, false);
      await transaction.query('UPDATE sync_state SET wasCopyReplaced = 1');
      if (!listedIds.some((blobId) => blobId === keyBlobId)) await resetJournal(transaction, null);
    });
    throw new RemoteCopyReplacedError(keyBlobId);
  }
  return { ...options, archive, listedIds, codec: new BlobCodec(services.crypto, credentials.syncKey) };
}

async function exchangeChanges(run: SyncRun): Promise<void> {
  const { database } = run.archive;
  const incompleteCount = await downloadChanges(run);
  await database.writeSilently((transaction) => markUnlistedRecordsPending(transaction, run.listedIds));
  try {
    await uploadChanges(run);
  } finally {
    // Also after a refused upload: these deletions are what frees space in a full iCloud.
    await deleteSupersededBlobs(run);
  }
  if (incompleteCount > 0) {
    throw new SyncStoreError('unavailable', { cause: new Error(`${incompleteCount} records lack a chunk`) });
  }
  await database.query('UPDATE sync_state SET lastSyncedAt = ?', [getTimestamp(run.archive)]);
}

/**
 * Downloads, merges, uploads and removes superseded blobs, once. It does nothing while sync is not active, and
 * the next run continues an interrupted one. Rejects with `CancellationError` if a foreground transfer starts.
 */
export function synchronizeArchive(
  archive: Archive,
  onProgress?: TransferOptions['onProgress'],
): Promise<void> {
  return runBackgroundTransfer(archive, async (signal) => {
    throwIfCancelled(signal);
    if (!(await getSyncSettings(archive.database)).isActive) return;
    await raiseClock(archive.database, archive.services.clock.getNow().getTime());
    const run = await beginSyncRun(archive, { signal, onProgress });
    try {
      await exchangeChanges(run);
    } finally {
      await notifySubscribers(archive);
    }
  });
}
