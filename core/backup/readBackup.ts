import { throwIfCancelled } from '@/core/errors';
import type { CryptoProvider } from '@/core/ports/cryptoProvider';
import type { FileReader } from '@/core/ports/fileSystem';
import { listFilePaths, type RecordFile } from '@/core/records/record';
import { countFileChunks, drainChunks } from '@/core/records/recordFiles';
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

/** An open backup file whose passphrase was accepted. Its frames are not verified yet. */
export interface UnlockedBackup {
  reader: FileReader;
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

/** Throws `WrongPassphraseError`, or another `UserFacingError` if the header is not that of a readable backup. */
export async function unlockBackup(
  crypto: CryptoProvider,
  reader: FileReader,
  passphrase: string,
): Promise<UnlockedBackup> {
  const key = await deriveBackupKey(crypto, readHeader(crypto, reader), passphrase);
  return { reader, cipher: { crypto, key } };
}

/** Authenticates and validates every frame, holding one at a time. Throws if the file is damaged or truncated. */
export async function scanBackup(
  { reader, cipher }: UnlockedBackup,
  { signal, onProgress, onFile }: ScanOptions,
): Promise<BackupIndex> {
  const frames = new FrameReader(reader, cipher);
  const yieldIfDue = createYielder();
  async function reportProgress(): Promise<void> {
    onProgress?.(frames.offset / reader.byteCount);
    await yieldIfDue();
    throwIfCancelled(signal);
  }
  async function* readChunks(file: RecordFile): AsyncGenerator<Uint8Array> {
    for (let chunkIndex = 0; chunkIndex < countFileChunks(file); chunkIndex++) {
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
    for (const file of files) {
      const chunks = readChunks(file);
      await onFile?.(file.path, chunks);
      await drainChunks(chunks);
      storedPaths.add(file.path);
    }
    if (!record.values || !listFilePaths(record).every((path) => storedPaths.has(path))) {
      throw new DamagedBackupError(offset);
    }
    await reportProgress();
  }
  return { ...frames.readFrame(FRAME_TYPES.end, decodeTrailer), binderOffsets, recordOffsets };
}
