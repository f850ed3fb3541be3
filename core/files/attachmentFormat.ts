import { yieldToEventLoop } from '@/core/async';
import { concatBytes, encodeHex, encodeUtf8 } from '@/core/bytes';
import type { CryptoProvider } from '@/core/ports/cryptoProvider';
import type { FileReader } from '@/core/ports/fileSystem';
import { SEAL_OVERHEAD, sealBytes, unsealBytes, type SealParameters } from './encryption';
import type { ByteChunks } from './fileChunks';

// Format version 1: the header, then sealed chunks. Every chunk but the last has PLAINTEXT_CHUNK_LENGTH bytes.
const FORMAT_ID = 'DFA1';
const HEADER = encodeUtf8(FORMAT_ID);
const PLAINTEXT_CHUNK_LENGTH = 1024 * 1024;
const SEALED_CHUNK_LENGTH = PLAINTEXT_CHUNK_LENGTH + SEAL_OVERHEAD;

export interface AttachmentCipher {
  crypto: CryptoProvider;
  key: Uint8Array;
  path: string;
}

/** The associated data detects a swapped file, reordered chunks and truncation at a chunk boundary. */
function getSealParameters(
  { crypto, key, path }: AttachmentCipher,
  chunkIndex: number,
  isLast: boolean,
): SealParameters {
  return { crypto, key, associatedData: `${FORMAT_ID}:${path}:${chunkIndex}:${isLast ? 'last' : 'more'}` };
}

export async function* encryptAttachment(
  chunks: ByteChunks,
  cipher: AttachmentCipher,
): AsyncGenerator<Uint8Array> {
  yield HEADER;
  let chunkIndex = 0;
  let buffer: Uint8Array = new Uint8Array(0);
  for await (const chunk of chunks) {
    buffer = buffer.length === 0 ? chunk : concatBytes([buffer, chunk]);
    while (buffer.length > PLAINTEXT_CHUNK_LENGTH) {
      yield sealBytes(
        buffer.subarray(0, PLAINTEXT_CHUNK_LENGTH),
        getSealParameters(cipher, chunkIndex++, false),
      );
      buffer = buffer.subarray(PLAINTEXT_CHUNK_LENGTH);
    }
  }
  yield sealBytes(buffer, getSealParameters(cipher, chunkIndex, true));
}

function countChunks(encryptedByteCount: number): number {
  return Math.max(1, Math.ceil((encryptedByteCount - HEADER.length) / SEALED_CHUNK_LENGTH));
}

export async function* decryptAttachment(
  reader: FileReader,
  cipher: AttachmentCipher,
): AsyncGenerator<Uint8Array> {
  const headerHex = encodeHex(reader.read(0, HEADER.length));
  if (headerHex !== encodeHex(HEADER))
    throw new Error(`Expected header ${FORMAT_ID}, received 0x${headerHex}`);
  const chunkCount = countChunks(reader.byteCount);
  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
    if (chunkIndex > 0) await yieldToEventLoop();
    const sealedChunk = reader.read(HEADER.length + chunkIndex * SEALED_CHUNK_LENGTH, SEALED_CHUNK_LENGTH);
    yield unsealBytes(sealedChunk, getSealParameters(cipher, chunkIndex, chunkIndex === chunkCount - 1));
  }
}

export function getPlaintextByteCount(encryptedByteCount: number): number {
  return Math.max(0, encryptedByteCount - HEADER.length - countChunks(encryptedByteCount) * SEAL_OVERHEAD);
}
