import { concatBytes, decodeUtf8, encodeHex, encodeUtf8 } from '@/core/bytes';
import { sealBytes, unsealBytes } from '@/core/files/encryption';
import type { CryptoProvider } from '@/core/ports/cryptoProvider';
import { toCanonicalRecord, type ArchiveRecord, type RecordFile } from '@/core/records/record';
import { countFileChunks } from '@/core/records/recordFiles';

const FORMAT_ID = 'DFS1';
const HEADER = encodeUtf8(FORMAT_ID);
const ID_LENGTH = 40;
const DIGEST_LENGTH = 24;
const TAG_LENGTH = ID_LENGTH - DIGEST_LENGTH;

/** `other` is a chunk, a key blob or a blob of another key. */
export type BlobKind = 'binder' | 'record' | 'other';

/** Names and encrypts blobs. Without the sync key, record ids and chunk ids are indistinguishable from random. */
export class BlobCodec {
  private readonly encryptionKey: Uint8Array;
  private readonly idKey: Uint8Array;

  constructor(
    private readonly crypto: CryptoProvider,
    syncKey: Uint8Array,
  ) {
    this.encryptionKey = crypto.deriveKey(syncKey, 'duefolio sync encryption');
    this.idKey = crypto.deriveKey(syncKey, 'duefolio sync ids');
  }

  getFingerprint(): string {
    return this.deriveHex('fingerprint').slice(0, DIGEST_LENGTH);
  }

  /** Equal revisions have equal ids, so two phones that reach the same merge result store one blob. */
  getRecordBlobId(record: ArchiveRecord): string {
    const hash = this.crypto.createSha256();
    hash.update(encodeUtf8(toCanonicalRecord(record)));
    const digest = this.deriveHex(`record:${encodeHex(hash.digest())}`).slice(0, DIGEST_LENGTH);
    return digest + this.getTags(digest)[record.table === 'binders' ? 'binder' : 'record'];
  }

  getChunkBlobIds(file: RecordFile): string[] {
    return Array.from({ length: countFileChunks(file) }, (_, chunkIndex) =>
      this.deriveHex(`chunk:${file.path}:${chunkIndex}`).slice(0, ID_LENGTH),
    );
  }

  getBlobKind(blobId: string): BlobKind {
    const tags = this.getTags(blobId.slice(0, DIGEST_LENGTH));
    const tag = blobId.slice(DIGEST_LENGTH);
    if (tag === tags.binder) return 'binder';
    return tag === tags.record ? 'record' : 'other';
  }

  encryptBlob(blobId: string, plaintext: Uint8Array): Uint8Array {
    return concatBytes([HEADER, sealBytes(plaintext, this.getSealParameters(blobId))]);
  }

  /** Throws if `blob` has another format, is damaged or belongs to another id. */
  decryptBlob(blobId: string, blob: Uint8Array): Uint8Array {
    const formatId = decodeUtf8(blob.subarray(0, HEADER.length));
    if (formatId !== FORMAT_ID) throw new Error(`Expected header ${FORMAT_ID}, received ${formatId}`);
    return unsealBytes(blob.subarray(HEADER.length), this.getSealParameters(blobId));
  }

  private getSealParameters(blobId: string) {
    return { crypto: this.crypto, key: this.encryptionKey, associatedData: `${FORMAT_ID}:${blobId}` };
  }

  private getTags(digest: string) {
    const tags = this.deriveHex(`tag:${digest}`);
    return { binder: tags.slice(0, TAG_LENGTH), record: tags.slice(TAG_LENGTH, 2 * TAG_LENGTH) };
  }

  private deriveHex(info: string): string {
    return encodeHex(this.crypto.deriveKey(this.idKey, info));
  }
}
