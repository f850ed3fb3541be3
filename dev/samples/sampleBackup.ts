import type { Archive } from '@/core/archive/Archive';
import { writeBackup } from '@/core/backup/writeBackup';
import { concatBytes } from '@/core/bytes';
import { writeFileChunks } from '@/core/files/fileChunks';
import type { FileReader } from '@/core/ports/fileSystem';
import type { FakeServices } from '../fakes/createFakeServices';

export const SAMPLE_PASSPHRASE = 'correct horse battery';

/** Returns a backup of `archive` under `SAMPLE_PASSPHRASE`. */
export async function createBackupBytes(archive: Archive): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const file = { write: (bytes: Uint8Array) => void chunks.push(bytes), close() {}, delete() {} };
  await writeBackup(archive, { directory: { createFile: () => file }, passphrase: SAMPLE_PASSPHRASE });
  return concatBytes(chunks);
}

export function toFileReader(bytes: Uint8Array): FileReader {
  return {
    byteCount: bytes.length,
    read: (offset, length) => bytes.subarray(offset, offset + length),
    close() {},
  };
}

/** Makes `bytes` the file that the backup picker returns. */
export function offerBackupFile(
  services: Pick<FakeServices, 'backupPicker' | 'fileSystem'>,
  bytes: Uint8Array,
): Promise<void> {
  services.backupPicker.fileUri = `${services.fileSystem.dataDirectory}-external/picked.duefolio`;
  return writeFileChunks(services.fileSystem, services.backupPicker.fileUri, [bytes]);
}
