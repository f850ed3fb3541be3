import { throwIfCancelled } from '@/core/errors';
import type { PickedBackup } from '@/core/ports/backupPicker';
import type { CryptoProvider } from '@/core/ports/cryptoProvider';
import type { FileReader } from '@/core/ports/fileSystem';
import { listFilePaths, type RecordFile } from '@/core/records/record';
import { countFileChunks } from '@/core/records/recordFiles';
import { decodeEnvelope } from '@/core/records/recordSchema';
import { createYielder, type TransferOptions } from '@/core/records/transferQueue';
import { DamagedBackupError } from './backupErrors';
import {
  decodeTrailer,
  FRAME_TYPES,
  FrameReader,
  type BackupCipher,
  type BackupTrailer,
} from './backupFrames';
import { deriveBackupKey, readHeader } from './backupHeader';

/** A backup file whose passphrase was accepted. Its frames are not verified yet. */
export interface UnlockedBackup {
  file: PickedBackup;
  cipher: BackupCipher;
}

export interface BackupIndex extends BackupTrailer {
  binderOffsets: number[];
  /** The offsets of the record frames of all other tables. */
  recordOffsets: number[];
}

interface ScanOptions extends TransferOptions {
  /** Receives each attachment. It reads either all of `chunks` or none. */
  onFile?(path: string, chunks: AsyncIterable<Uint8Array>): Promise<void>;
}

export async function withReader<Result>(
  file: PickedBackup,
  read: (reader: FileReader) => Result | Promise<Result>,
) {
  const reader = file.openReader();
  try {
    return await read(reader);
  } finally {
    reader.close();
  }
}

/** Throws `UserFacingError` if `file` is not a backup that this release can read. */
export function readBackupHeader(crypto: CryptoProvider, file: PickedBackup): Promise<Uint8Array> {
  return withReader(file, (reader) => readHeader(crypto, reader));
}

/** Throws `WrongPassphraseError`. */
export async function unlockBackup(
  crypto: CryptoProvider,
  file: PickedBackup,
  passphrase: string,
): Promise<UnlockedBackup> {
  const key = await deriveBackupKey(crypto, await readBackupHeader(crypto, file), passphrase);
  return { file, cipher: { crypto, key } };
}

/** Authenticates and validates every frame, holding one at a time. Throws if the file is damaged or truncated. */
export function scanBackup({ file, cipher }: UnlockedBackup, { signal, onProgress, onFile }: ScanOptions) {
  return withReader(file, async (reader): Promise<BackupIndex> => {
    const frames = new FrameReader(reader, cipher);
    const yieldIfDue = createYielder();
    async function reportProgress(): Promise<void> {
      onProgress?.(frames.offset / reader.byteCount);
      await yieldIfDue();
      throwIfCancelled(signal);
    }
    async function* readChunks(recordFile: RecordFile): AsyncGenerator<Uint8Array> {
      for (let chunkIndex = 0; chunkIndex < countFileChunks(recordFile); chunkIndex++) {
        yield frames.readFrame(FRAME_TYPES.chunk, (chunk) => chunk);
        await reportProgress();
      }
    }

    const binderOffsets: number[] = [];
    const recordOffsets: number[] = [];
    const storedPaths = new Set<string>();
    while (frames.peekType() !== FRAME_TYPES.end) {
      const { offset } = frames;
      const { record, files } = frames.readFrame(FRAME_TYPES.record, decodeEnvelope);
      (record.table === 'binders' ? binderOffsets : recordOffsets).push(offset);
      for (const recordFile of files) {
        const chunks = readChunks(recordFile);
        await onFile?.(recordFile.path, chunks);
        while (!(await chunks.next()).done);
        storedPaths.add(recordFile.path);
      }
      if (!record.values || !listFilePaths(record).every((path) => storedPaths.has(path))) {
        throw new DamagedBackupError(offset);
      }
      await reportProgress();
    }
    return { ...frames.readFrame(FRAME_TYPES.end, decodeTrailer), binderOffsets, recordOffsets };
  });
}
