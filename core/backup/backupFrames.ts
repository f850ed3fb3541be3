import { z } from 'zod';
import { decodeUtf8, encodeUtf8 } from '@/core/bytes';
import { sealBytes, unsealBytes, type SealParameters } from '@/core/files/encryption';
import type { CryptoProvider } from '@/core/ports/cryptoProvider';
import type { FileReader, FileWriter } from '@/core/ports/fileSystem';
import { DamagedBackupError, TruncatedBackupError } from './backupErrors';
import { FORMAT_ID, HEADER_LENGTH } from './backupHeader';

// A frame is its type, the length of the sealed payload as a big-endian uint32, and the sealed payload.
const PREFIX_LENGTH = 5;
/** Bounds the memory that a damaged length can claim. */
const MAX_SEALED_LENGTH = 64 * 1024 * 1024;

export const FRAME_TYPES = { record: 1, chunk: 2, end: 3 } as const;

type FrameType = (typeof FRAME_TYPES)[keyof typeof FRAME_TYPES];

export interface BackupCipher {
  crypto: CryptoProvider;
  key: Uint8Array;
}

const trailerSchema = z.object({ createdAt: z.iso.datetime() });

export type BackupTrailer = z.infer<typeof trailerSchema>;

export function encodeTrailer(trailer: BackupTrailer): Uint8Array {
  return encodeUtf8(JSON.stringify(trailer));
}

export function decodeTrailer(bytes: Uint8Array): BackupTrailer {
  return trailerSchema.parse(JSON.parse(decodeUtf8(bytes)));
}

/** The associated data detects a frame that was moved, repeated, removed or given another type. */
function getSealParameters(cipher: BackupCipher, type: number, offset: number): SealParameters {
  return { ...cipher, associatedData: `${FORMAT_ID}:${type}:${offset}` };
}

/** Appends frames to a file that holds only the header. */
export class FrameWriter {
  private offset = HEADER_LENGTH;

  constructor(
    private readonly writer: FileWriter,
    private readonly cipher: BackupCipher,
  ) {}

  writeFrame(type: FrameType, payload: Uint8Array): void {
    const sealedPayload = sealBytes(payload, getSealParameters(this.cipher, type, this.offset));
    if (sealedPayload.length > MAX_SEALED_LENGTH) {
      throw new RangeError(
        `A frame holds at most ${MAX_SEALED_LENGTH} bytes, received ${sealedPayload.length}`,
      );
    }
    const prefix = Uint8Array.of(type, 0, 0, 0, 0);
    new DataView(prefix.buffer).setUint32(1, sealedPayload.length);
    this.writer.write(prefix);
    this.writer.write(sealedPayload);
    this.offset += PREFIX_LENGTH + sealedPayload.length;
  }
}

/** Reads the frame at `offset`. Its methods throw `DamagedBackupError` or `TruncatedBackupError`. */
export class FrameReader {
  offset = HEADER_LENGTH;

  constructor(
    private readonly reader: FileReader,
    private readonly cipher: BackupCipher,
  ) {}

  peekType(): number {
    return this.readPrefix().getUint8(0);
  }

  readFrame<Content>(type: FrameType, decode: (payload: Uint8Array) => Content): Content {
    const { offset } = this;
    const prefix = this.readPrefix();
    const sealedLength = prefix.getUint32(1);
    if (prefix.getUint8(0) !== type || sealedLength > MAX_SEALED_LENGTH) throw new DamagedBackupError(offset);
    const sealedPayload = this.readExactly(offset + PREFIX_LENGTH, sealedLength);
    this.offset += PREFIX_LENGTH + sealedLength;
    try {
      return decode(unsealBytes(sealedPayload, getSealParameters(this.cipher, type, offset)));
    } catch (error) {
      throw new DamagedBackupError(offset, error);
    }
  }

  private readPrefix(): DataView {
    const bytes = this.readExactly(this.offset, PREFIX_LENGTH);
    return new DataView(bytes.buffer, bytes.byteOffset, PREFIX_LENGTH);
  }

  private readExactly(offset: number, length: number): Uint8Array {
    if (offset + length > this.reader.byteCount) throw new TruncatedBackupError(this.reader.byteCount);
    return this.reader.read(offset, length);
  }
}
