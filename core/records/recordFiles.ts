import type { Archive } from '@/core/archive/Archive';
import type { SqlExecutor } from '@/core/database/Database';
import { DamagedAttachmentError } from '@/core/files/AttachmentStore';
import { CHUNK_LENGTH } from '@/core/files/fileChunks';
import { listFilePaths, type ArchiveRecord, type RecordFile } from './record';

export function listRecordFiles({ attachments }: Archive, record: ArchiveRecord): RecordFile[] {
  return listFilePaths(record).map((path) => ({ path, byteCount: attachments.getByteCount(path) }));
}

/** Returns the number of chunks that `AttachmentStore.readChunks` yields for `file`. */
export function countFileChunks({ byteCount }: RecordFile): number {
  return Math.max(1, Math.ceil(byteCount / CHUNK_LENGTH));
}

/** A referenced attachment was written in full. Any other may be the remains of an interrupted write. */
export async function isFileReferenced(executor: SqlExecutor, path: string): Promise<boolean> {
  const rows = await executor.query(
    `SELECT 1 WHERE EXISTS (SELECT 1 FROM pages WHERE filePath = ?)
       OR EXISTS (SELECT 1 FROM pages WHERE thumbnailPath = ?) OR EXISTS (SELECT 1 FROM draft_files WHERE path = ?)`,
    [path, path, path],
  );
  return rows.length > 0;
}

/** Returns the attachments of `record` that are neither referenced on this phone nor in `writtenPaths`. */
export async function listMissingFilePaths(
  executor: SqlExecutor,
  record: ArchiveRecord,
  writtenPaths: ReadonlySet<string>,
): Promise<string[]> {
  const missingPaths: string[] = [];
  for (const path of listFilePaths(record)) {
    if (!writtenPaths.has(path) && !(await isFileReferenced(executor, path))) missingPaths.push(path);
  }
  return missingPaths;
}

/** Reads and discards the remaining chunks, which authenticates them. */
export async function drainChunks(chunks: AsyncIterator<Uint8Array>): Promise<void> {
  let isDone = false;
  while (!isDone) isDone = (await chunks.next()).done ?? false;
}

/** Decrypts the whole attachment, one chunk at a time, to find out whether it is intact. */
export async function isFileReadable({ attachments }: Archive, path: string): Promise<boolean> {
  try {
    await drainChunks(attachments.readChunks(path));
    return true;
  } catch (error) {
    if (error instanceof DamagedAttachmentError) return false;
    throw error;
  }
}
