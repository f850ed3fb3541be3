import type { Archive } from '@/core/archive/Archive';
import { writeBackup } from '@/core/backup/writeBackup';
import { readFileBytes, writeFileChunks } from '@/core/files/fileChunks';
import type { FakeServices } from '../fakes/createFakeServices';
import { FakeDirectoryPicker } from '../fakes/FakeDirectoryPicker';
import { MemoryFileSystem } from '../fakes/MemoryFileSystem';

export const SAMPLE_PASSPHRASE = 'correct horse battery';

/** Returns a backup of `archive` under `SAMPLE_PASSPHRASE`. */
export async function createBackupBytes(archive: Archive): Promise<Uint8Array> {
  const fileSystem = new MemoryFileSystem();
  const directory = await new FakeDirectoryPicker(fileSystem).pickDirectory();
  if (!directory) throw new Error('FakeDirectoryPicker returned no directory');
  await writeBackup(archive, { directory, passphrase: SAMPLE_PASSPHRASE });
  const [uri = ''] = fileSystem.files.keys();
  return readFileBytes(fileSystem, uri);
}

/** Makes `bytes` the file that the backup picker returns. */
export function offerBackupFile(
  services: Pick<FakeServices, 'backupPicker' | 'fileSystem'>,
  bytes: Uint8Array,
): Promise<void> {
  services.backupPicker.fileUri = `${services.fileSystem.dataDirectory}-external/picked.duefolio`;
  return writeFileChunks(services.fileSystem, services.backupPicker.fileUri, [bytes]);
}
