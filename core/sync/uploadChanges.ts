import { ZodError } from 'zod';
import { repairThumbnails } from '@/core/documents/repairThumbnails';
import { throwIfCancelled } from '@/core/errors';
import { DamagedAttachmentError } from '@/core/files/AttachmentStore';
import type { RecordFile, RecordKey } from '@/core/records/record';
import { listRecordFiles } from '@/core/records/recordFiles';
import { readRecord } from '@/core/records/recordRepository';
import { encodeEnvelope } from '@/core/records/recordSchema';
import { commitRevision, forgetSharedChunks, listDeletableBlobIds, registerRevision } from './blobJournal';
import { reportProgress, toRevision, type SyncRun } from './syncRun';

interface PendingRecord extends RecordKey {
  clock: number;
}

interface Upload extends SyncRun {
  /** The listed blobs and those that this run has put. */
  storedIds: Set<string>;
}

async function putBlob(upload: Upload, blobId: string, plaintext: Uint8Array): Promise<void> {
  throwIfCancelled(upload.signal);
  if (upload.storedIds.has(blobId)) return;
  await upload.archive.services.syncStore.put(blobId, upload.codec.encryptBlob(blobId, plaintext));
  upload.storedIds.add(blobId);
}

async function uploadFile(upload: Upload, file: RecordFile): Promise<void> {
  const chunkIds = upload.codec.getChunkBlobIds(file);
  if (chunkIds.every((chunkId) => upload.storedIds.has(chunkId))) return;
  for await (const chunk of upload.archive.attachments.readChunks(file.path)) {
    const chunkId = chunkIds.shift();
    if (!chunkId)
      throw new RangeError(`${file.path} has more chunks than byteCount ${file.byteCount} allows`);
    await putBlob(upload, chunkId, chunk);
  }
}

/** The record stays pending if it has changed since `pending.clock`. */
async function uploadRecord(upload: Upload, pending: PendingRecord): Promise<void> {
  const { archive, codec } = upload;
  const { envelope, revision } = await archive.database.writeSilently(async (transaction) => {
    const record = await readRecord(transaction, pending);
    if (!record) throw new Error(`Pending record ${pending.id} of ${pending.table} has no version`);
    const envelope = { record, files: listRecordFiles(archive, record) };
    const revision = toRevision(upload, codec.getRecordBlobId(record), envelope);
    await registerRevision(transaction, revision);
    return { envelope, revision };
  });
  for (const file of envelope.files) await uploadFile(upload, file);
  await putBlob(upload, revision.blobId, encodeEnvelope(envelope));
  await archive.database.writeSilently(async (transaction) => {
    await commitRevision(transaction, revision);
    await transaction.query('DELETE FROM pending_records WHERE tableName = ? AND id = ? AND clock = ?', [
      pending.table,
      pending.id,
      pending.clock,
    ]);
  });
}

/** Uploads binders before the records in them, and a binder's tombstone after the records that left it. */
export async function uploadChanges(run: SyncRun): Promise<void> {
  const { database } = run.archive;
  // Deleted documents come first, so that a nearly full iCloud takes their small tombstones and frees their chunks.
  const pendingRecords = await database.query<PendingRecord>(
    `SELECT tableName AS "table", id, clock FROM pending_records ORDER BY CASE
       WHEN tableName = 'documents' AND id NOT IN (SELECT id FROM documents) THEN 0
       WHEN tableName <> 'binders' THEN 2
       WHEN id IN (SELECT id FROM binders) THEN 1
       ELSE 3 END, clock`,
  );
  if (pendingRecords.length === 0) return;
  const upload = { ...run, storedIds: new Set(run.listedIds) };
  for (const [index, pending] of pendingRecords.entries()) {
    try {
      await uploadRecord(upload, pending);
    } catch (error) {
      // One record that cannot be read or encoded must not hold back the others.
      if (!(error instanceof DamagedAttachmentError || error instanceof ZodError)) throw error;
      // A repair is an edit, which the next run uploads.
      if (!(await repairThumbnails(run.archive, pending.id)))
        await database.query(`UPDATE documents SET syncState = 'error' WHERE id = ?`, [pending.id]);
    }
    await reportProgress(run, index + 1, pendingRecords.length);
  }
}

export async function deleteSupersededBlobs({
  archive: { database, services },
  signal,
}: SyncRun): Promise<void> {
  for (const blobId of await listDeletableBlobIds(database)) {
    throwIfCancelled(signal);
    await services.syncStore.delete(blobId);
    await database.query('DELETE FROM sync_blobs WHERE id = ?', [blobId]);
  }
  await forgetSharedChunks(database);
}
