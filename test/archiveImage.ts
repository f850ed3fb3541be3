import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MASTER_KEY_NAME } from '@/core/archive/openArchive';
import { ATTACHMENT_DIRECTORY } from '@/core/files/AttachmentStore';
import { SynchronousDatabaseDriver } from '@/dev/fakes/SynchronousDatabaseDriver';
import { createDatabase } from '@/dev/node/createNodeServices';
import { createSessionStore } from '@/store/sessionStore';
import { createTestServices } from './createTestArchive';

/** What a phone stores of an archive. */
export interface ArchiveImage {
  /** In base64, as in secure storage. */
  masterKey: string;
  databaseBytes: Buffer;
  /** Ciphertext by file name. */
  attachments: [string, Uint8Array][];
}

export function getAttachmentDirectory({ fileSystem }): string {
  return `${fileSystem.dataDirectory}/${ATTACHMENT_DIRECTORY}`;
}

export async function createArchiveImage({ database, services }): Promise<ArchiveImage> {
  const directory = mkdtempSync(path.join(tmpdir(), 'duefolio-image-'));
  try {
    const databasePath = path.join(directory, 'database');
    await database.query('VACUUM INTO ?', [databasePath]);
    return {
      masterKey: await services.secureStorage.get(MASTER_KEY_NAME),
      databaseBytes: readFileSync(databasePath),
      attachments: services.fileSystem
        .listFiles(getAttachmentDirectory(services))
        .map((uri) => [path.basename(uri), services.fileSystem.files.get(uri)]),
    };
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** Returns the services of a phone that stores a copy of `image`. */
export function createServicesFromImage({ masterKey, databaseBytes, attachments }: ArchiveImage) {
  const services = createTestServices();
  // A database that is created after an erasure is empty.
  const sources = [databaseBytes];
  services.databaseDriver = new SynchronousDatabaseDriver(() => createDatabase(sources.pop() ?? ':memory:'));
  services.secureStorage.values.set(MASTER_KEY_NAME, masterKey);
  for (const [name, bytes] of attachments)
    services.fileSystem.files.set(`${getAttachmentDirectory(services)}/${name}`, new Uint8Array(bytes));
  return services;
}

/** Opens the archive through the session store, as a launch does. */
export async function launchSession(services) {
  const sessionStore = createSessionStore(services);
  await sessionStore.getState().open();
  const { session } = sessionStore.getState();
  if (session.status !== 'ready')
    throw new Error(`Expected a ready session, received ${JSON.stringify(session)}`);
  return { archive: session.archive, sessionStore };
}
