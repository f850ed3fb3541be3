import { yieldToEventLoop } from '@/core/async';
import { encodeHex } from '@/core/bytes';
import type { FileSystem } from '@/core/ports/fileSystem';
import type { Services } from '@/core/ports/services';

export const CHUNK_LENGTH = 1024 * 1024;

export type ByteChunks = Iterable<Uint8Array> | AsyncIterable<Uint8Array>;

export async function* readFileChunks(fileSystem: FileSystem, uri: string): AsyncGenerator<Uint8Array> {
  const reader = fileSystem.openReader(uri);
  try {
    for (let offset = 0; offset < reader.byteCount; offset += CHUNK_LENGTH) {
      if (offset > 0) await yieldToEventLoop();
      yield reader.read(offset, CHUNK_LENGTH);
    }
  } finally {
    reader.close();
  }
}

/** Loads the whole file into memory. */
export function readFileBytes(fileSystem: FileSystem, uri: string): Uint8Array {
  const reader = fileSystem.openReader(uri);
  try {
    return reader.read(0, reader.byteCount);
  } finally {
    reader.close();
  }
}

/** Deletes the partial file if `chunks`, a write or the close throws. */
export async function writeFileChunks(
  fileSystem: FileSystem,
  uri: string,
  chunks: ByteChunks,
): Promise<void> {
  try {
    const writer = fileSystem.openWriter(uri);
    try {
      for await (const chunk of chunks) writer.write(chunk);
    } finally {
      writer.close();
    }
  } catch (error) {
    fileSystem.delete(uri);
    throw error;
  }
}

/** Returns the SHA-256 of the file, in hex. */
export async function hashFile({ crypto, fileSystem }: Services, uri: string): Promise<string> {
  const hash = crypto.createSha256();
  for await (const chunk of readFileChunks(fileSystem, uri)) hash.update(chunk);
  return encodeHex(hash.digest());
}

/** Returns a unique URI in the temporary directory that ends in `fileName`, a single path segment. */
export function createTemporaryUri(
  services: Pick<Services, 'crypto' | 'fileSystem'>,
  fileName: string,
): string {
  return `${services.fileSystem.temporaryDirectory}/${services.crypto.createUuid()}/${encodeURIComponent(fileName)}`;
}
