import type { Archive } from '@/core/archive/Archive';
import type { SyncStore } from '@/core/ports/syncStore';
import { runForegroundTransfer } from '@/core/records/transferQueue';
import { resetJournal } from './blobJournal';
import { rethrowForUser } from './syncErrors';
import { isKeyBlobId, listBlobIds, SYNC_KEY_NAME } from './syncKey';
import { getSyncSettings, setSyncEnabled } from './syncState';

const CONCURRENT_DELETE_COUNT = 8;

/** Deletes key blobs first, which stops other phones from uploading what they find missing. */
export async function deleteBlobs(syncStore: SyncStore, blobIds: string[]): Promise<void> {
  for (const keyBlobId of blobIds.filter(isKeyBlobId)) await syncStore.delete(keyBlobId);
  const remainingIds = blobIds.filter((blobId) => !isKeyBlobId(blobId));
  while (remainingIds.length > 0) {
    await Promise.all(
      remainingIds.splice(-CONCURRENT_DELETE_COUNT).map((blobId) => syncStore.delete(blobId)),
    );
  }
}

/** Returns whether this phone has put a copy of the archive in iCloud. */
export async function hasRemoteCopy({ database }: Archive): Promise<boolean> {
  return (await getSyncSettings(database)).keyBlobId !== null;
}

/** Turns sync off and deletes the iCloud copy and its key. Throws `UserFacingError` if iCloud is unreachable. */
export function deleteRemoteCopy(archive: Archive): Promise<void> {
  const { database, services } = archive;
  return runForegroundTransfer(archive, async () => {
    const { keyBlobId } = await getSyncSettings(database);
    const blobIds = await listBlobIds(services.syncStore, keyBlobId);
    await database.write((transaction) => setSyncEnabled(transaction, false));
    await deleteBlobs(services.syncStore, blobIds);
    for (const account of [...blobIds.filter(isKeyBlobId), ...(keyBlobId ? [keyBlobId] : [])]) {
      await services.syncKeychain.delete(account);
    }
    await services.secureStorage.delete(SYNC_KEY_NAME);
    await database.write((transaction) => resetJournal(transaction, null));
  }).catch(rethrowForUser);
}
