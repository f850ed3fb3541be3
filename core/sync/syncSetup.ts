import type { Archive } from '@/core/archive/Archive';
import { countDocuments } from '@/core/documents/documentQueries';
import { UserFacingError } from '@/core/errors';
import type { Services } from '@/core/ports/services';
import { runForegroundTransfer, type TransferOptions } from '@/core/records/transferQueue';
import { forgetDamagedBlobs, listJournalBlobIds, resetJournal } from './blobJournal';
import { downloadChanges } from './downloadChanges';
import { deleteBlobs, deleteRemoteCopy } from './remoteCopy';
import { rethrowForUser } from './syncErrors';
import {
  createCredentials,
  findActiveKeyBlobId,
  findCredentials,
  listBlobIds,
  storeCredentials,
  type SyncCredentials,
} from './syncKey';
import { beginSyncRun } from './synchronizeArchive';
import { notifySubscribers } from './syncRun';
import { countDamagedBlobs, getSyncSettings, setSyncEnabled } from './syncState';

export type EnableSyncResult = 'created' | 'joined' | 'codeRequired';

/** Attaches the archive to the copy of `credentials`, and removes what it stored under a previous key. */
async function connectArchive(archive: Archive, credentials: SyncCredentials): Promise<void> {
  const { database, services } = archive;
  const { keyBlobId: previousKeyBlobId } = await getSyncSettings(database);
  const isOtherCopy = previousKeyBlobId !== credentials.keyBlobId;
  if (isOtherCopy && previousKeyBlobId !== null) {
    const storedIds = new Set(await services.syncStore.list());
    const previousIds = [previousKeyBlobId, ...(await listJournalBlobIds(database))];
    await deleteBlobs(
      services.syncStore,
      previousIds.filter((blobId) => storedIds.has(blobId)),
    );
  }
  await storeCredentials(services, credentials);
  await database.write(async (transaction) => {
    if (isOtherCopy) await resetJournal(transaction, credentials.keyBlobId);
    await setSyncEnabled(transaction, true);
  });
}

/** Joins the existing iCloud copy or starts one. Throws `RecoveryCodeError`, changing nothing, if `typedCode` is wrong. */
export function enableSync(archive: Archive, typedCode?: string): Promise<EnableSyncResult> {
  const { database, services } = archive;
  return runForegroundTransfer<EnableSyncResult>(archive, async () => {
    const settings = await getSyncSettings(database);
    if (!settings.isLicensed)
      throw new UserFacingError('isLicensed is false', 'Sync needs the full version.');
    const keyBlobId = findActiveKeyBlobId(await listBlobIds(services.syncStore, settings.keyBlobId));
    const credentials = await (keyBlobId
      ? findCredentials(services, keyBlobId, typedCode)
      : createCredentials(services));
    if (!credentials) return 'codeRequired';
    await connectArchive(archive, credentials);
    return keyBlobId ? 'joined' : 'created';
  }).catch(rethrowForUser);
}

/** Leaves the iCloud copy as it is. */
export function disableSync(archive: Archive): Promise<void> {
  return runForegroundTransfer(archive, () =>
    archive.database.write((transaction) => setSyncEnabled(transaction, false)),
  );
}

/** Replaces the iCloud copy with one of this phone's documents, under a new key. */
export async function resetRemoteCopy(archive: Archive): Promise<EnableSyncResult> {
  if ((await countDocuments(archive.database)) === 0) {
    throw new UserFacingError(
      'documentCount is 0',
      'This phone has no documents. Reset the iCloud copy from a phone that has them.',
    );
  }
  await deleteRemoteCopy(archive);
  return enableSync(archive);
}

/** Returns null if the recovery code is required. It needs no archive and writes nothing. */
export async function findRemoteCopy(
  services: Services,
  typedCode?: string,
): Promise<SyncCredentials | null> {
  const keyBlobId = findActiveKeyBlobId(await services.syncStore.list().catch(rethrowForUser));
  if (keyBlobId) return findCredentials(services, keyBlobId, typedCode);
  throw new UserFacingError(
    'The sync store has no key blob',
    'There is no Duefolio copy in this iCloud account.',
  );
}

/**
 * Downloads the iCloud copy, with or without the licence; with it, the phone then stays in sync.
 * Returns the number of records that were skipped as damaged or incomplete.
 */
export function restoreRemoteCopy(
  archive: Archive,
  credentials: SyncCredentials,
  options: TransferOptions = {},
): Promise<number> {
  return runForegroundTransfer(archive, async () => {
    await connectArchive(archive, credentials);
    await forgetDamagedBlobs(archive.database);
    try {
      const incompleteCount = await downloadChanges(await beginSyncRun(archive, options));
      return incompleteCount + (await countDamagedBlobs(archive.database));
    } finally {
      await notifySubscribers(archive);
    }
  }).catch(rethrowForUser);
}
