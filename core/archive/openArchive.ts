import { fromByteArray, toByteArray } from 'base64-js';
import { encodeHex } from '@/core/bytes';
import { Database } from '@/core/database/Database';
import { migrateDatabase } from '@/core/database/migrate';
import { failInterruptedExportJobs } from '@/core/export/exportJobs';
import { ATTACHMENT_DIRECTORY, AttachmentStore } from '@/core/files/AttachmentStore';
import { ThumbnailCache } from '@/core/files/thumbnailCache';
import { KEY_LENGTH } from '@/core/ports/cryptoProvider';
import { DatabaseKeyError } from '@/core/ports/databaseDriver';
import type { Services } from '@/core/ports/services';
import type { Archive } from './Archive';

export const MASTER_KEY_NAME = 'masterKey';

async function getOrCreateMasterKey(services: Services): Promise<Uint8Array> {
  const { crypto, databaseDriver, fileSystem, secureStorage } = services;
  const storedKey = await secureStorage.get(MASTER_KEY_NAME);
  if (storedKey !== null) return toByteArray(storedKey);
  if (databaseDriver.exists() || fileSystem.exists(`${fileSystem.dataDirectory}/${ATTACHMENT_DIRECTORY}`)) {
    throw new DatabaseKeyError(`Stored data exists, but secure storage has no ${MASTER_KEY_NAME}`);
  }
  const masterKey = crypto.getRandomBytes(KEY_LENGTH);
  await secureStorage.set(MASTER_KEY_NAME, fromByteArray(masterKey));
  return masterKey;
}

/** Rejects with `DatabaseKeyError`, and changes nothing, if stored data exists without its key. */
export async function openArchive(services: Services): Promise<Archive> {
  const { crypto, databaseDriver } = services;
  const masterKey = await getOrCreateMasterKey(services);
  const database = new Database(
    await databaseDriver.open(encodeHex(crypto.deriveKey(masterKey, 'duefolio database'))),
  );
  try {
    await migrateDatabase(database);
  } catch (error) {
    await database.close();
    throw error;
  }
  const attachments = new AttachmentStore(
    services,
    database,
    crypto.deriveKey(masterKey, 'duefolio attachments'),
  );
  await attachments.deleteAllOrphans();
  // A full disk must not prevent reading.
  await failInterruptedExportJobs(database).catch(() => undefined);
  return { services, database, attachments, thumbnails: new ThumbnailCache(attachments) };
}
