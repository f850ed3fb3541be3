import { ATTACHMENT_DIRECTORY } from '@/core/files/AttachmentStore';
import type { Services } from '@/core/ports/services';
import { MASTER_KEY_NAME } from './openArchive';

/** Deletes all stored data, notifications and the key. The database must be closed. */
export async function eraseArchive(services: Services): Promise<void> {
  const { databaseDriver, fileSystem, notificationScheduler, secureStorage } = services;
  await notificationScheduler.clearAll();
  databaseDriver.delete();
  fileSystem.delete(`${fileSystem.dataDirectory}/${ATTACHMENT_DIRECTORY}`);
  fileSystem.deletePlaintextFiles();
  await secureStorage.delete(MASTER_KEY_NAME);
}
