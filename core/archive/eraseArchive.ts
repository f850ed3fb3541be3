import { ATTACHMENT_DIRECTORY } from '@/core/files/AttachmentStore';
import { PURCHASE_TOKEN_NAME } from '@/core/license/entitlement';
import type { Services } from '@/core/ports/services';
import { SYNC_KEY_NAME } from '@/core/sync/syncKey';
import { MASTER_KEY_NAME } from './openArchive';

/** Present in secure storage from the first step of an erasure to the last. */
const ERASE_MARKER_NAME = 'eraseInProgress';

/** Returns whether a crash or failure interrupted `eraseArchive`. The archive must then not be opened. */
export async function isEraseInterrupted({ secureStorage }: Services): Promise<boolean> {
  return (await secureStorage.get(ERASE_MARKER_NAME)) !== null;
}

/**
 * Deletes all stored data, notifications, the purchase token and the keys. The database must be closed. Each step
 * is idempotent, and the master key goes first, so that whatever an interruption leaves is unreadable.
 */
export async function eraseArchive(services: Services): Promise<void> {
  const { databaseDriver, fileSystem, notificationScheduler, secureStorage } = services;
  await secureStorage.set(ERASE_MARKER_NAME, 'true');
  await secureStorage.delete(MASTER_KEY_NAME);
  await secureStorage.delete(PURCHASE_TOKEN_NAME);
  await secureStorage.delete(SYNC_KEY_NAME);
  fileSystem.deletePlaintextFiles();
  await notificationScheduler.clearAll();
  databaseDriver.delete();
  fileSystem.delete(`${fileSystem.dataDirectory}/${ATTACHMENT_DIRECTORY}`);
  await secureStorage.delete(ERASE_MARKER_NAME);
}
