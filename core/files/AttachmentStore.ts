import { concatBytes } from '@/core/bytes';
import type { Database } from '@/core/database/Database';
import { UserFacingError } from '@/core/errors';
import type { Services } from '@/core/ports/services';
import { decryptAttachment, encryptAttachment, getPlaintextByteCount } from './attachmentFormat';
import { readFileChunks, writeFileChunks, type ByteChunks } from './fileChunks';

export const ATTACHMENT_DIRECTORY = 'attachments';

const ATTACHMENT_PATH = new RegExp(`^${ATTACHMENT_DIRECTORY}/[0-9a-f-]{36}$`);

export class DamagedAttachmentError extends UserFacingError {
  constructor(path: string, cause: unknown) {
    super(
      `Attachment ${path} is missing or failed authentication`,
      'This file is damaged and can’t be opened.',
      { cause },
    );
  }
}

/**
 * Immutable encrypted files, addressed by paths relative to the data directory. Write a file first and commit
 * the row that references it last: a file without a reference is deleted at the next launch.
 */
export class AttachmentStore {
  constructor(
    private readonly services: Pick<Services, 'crypto' | 'fileSystem'>,
    private readonly database: Database,
    private readonly key: Uint8Array,
  ) {}

  /** Encrypts `chunks` and returns the path. `path` is given only to recreate a synced or backed-up file. */
  async write(
    chunks: ByteChunks,
    path = `${ATTACHMENT_DIRECTORY}/${this.services.crypto.createUuid()}`,
  ): Promise<string> {
    const { crypto, fileSystem } = this.services;
    const uri = this.getUri(path);
    await this.database.query('INSERT OR REPLACE INTO orphan_candidates VALUES (?, 0)', [path]);
    await writeFileChunks(fileSystem, uri, encryptAttachment(chunks, { crypto, key: this.key, path }));
    return path;
  }

  importFile(plaintextUri: string): Promise<string> {
    return this.write(readFileChunks(this.services.fileSystem, plaintextUri));
  }

  /** Yields plaintext chunks of at most 1 MiB. Throws `DamagedAttachmentError`. */
  async *readChunks(path: string): AsyncGenerator<Uint8Array> {
    const { crypto, fileSystem } = this.services;
    try {
      const reader = fileSystem.openReader(this.getUri(path));
      try {
        yield* decryptAttachment(reader, { crypto, key: this.key, path });
      } finally {
        reader.close();
      }
    } catch (error) {
      throw new DamagedAttachmentError(path, error);
    }
  }

  /** Loads the whole plaintext into memory. */
  async readBytes(path: string): Promise<Uint8Array> {
    const chunks: Uint8Array[] = [];
    for await (const chunk of this.readChunks(path)) chunks.push(chunk);
    return concatBytes(chunks);
  }

  /** `plaintextUri` must be in the temporary directory. */
  decryptToFile(path: string, plaintextUri: string): Promise<void> {
    return writeFileChunks(this.services.fileSystem, plaintextUri, this.readChunks(path));
  }

  /** Returns the plaintext size, or 0 for a missing file. */
  getByteCount(path: string): number {
    return getPlaintextByteCount(this.services.fileSystem.getByteCount(this.getUri(path)));
  }

  /** Deletes those of `paths` that no row references, after a failed or cancelled operation. */
  async discard(paths: string[]): Promise<void> {
    await this.deleteOrphans('path IN (SELECT value FROM json_each(?))', [JSON.stringify(paths)]);
  }

  /** Deletes files whose last reference was removed. Call it after deleting pages or drafts. */
  deleteReleasedFiles(): Promise<void> {
    return this.deleteOrphans('isReleased', []);
  }

  /** Also deletes files of interrupted writes, so it is safe only at launch. */
  deleteAllOrphans(): Promise<void> {
    return this.deleteOrphans('TRUE', []);
  }

  /** Never rejects: the caller's own result stands, and the candidates stay recorded for the next launch. */
  private async deleteOrphans(condition: string, parameters: string[]): Promise<void> {
    const deletion = this.database.writeSilently(async (transaction) => {
      const orphans = await transaction.query<{ path: string }>(
        `SELECT path FROM orphan_candidates candidate WHERE ${condition}
           AND NOT EXISTS (SELECT 1 FROM pages WHERE filePath = candidate.path)
           AND NOT EXISTS (SELECT 1 FROM pages WHERE thumbnailPath = candidate.path)
           AND NOT EXISTS (SELECT 1 FROM draft_files WHERE path = candidate.path)`,
        parameters,
      );
      for (const { path } of orphans) this.services.fileSystem.delete(this.getUri(path));
      await transaction.query(`DELETE FROM orphan_candidates WHERE ${condition}`, parameters);
    });
    await deletion.catch(() => undefined);
  }

  private getUri(path: string): string {
    if (!ATTACHMENT_PATH.test(path))
      throw new RangeError(`path must match ${ATTACHMENT_PATH}, received ${path}`);
    return `${this.services.fileSystem.dataDirectory}/${path}`;
  }
}
