import type { Transaction } from '@/core/database/Database';
import { throwIfCancelled } from '@/core/errors';
import { applyBinders, applyRecord } from '@/core/records/applyRecord';
import { mergeRecords } from '@/core/records/mergeRecords';
import type { RecordEnvelope, RecordFile } from '@/core/records/record';
import { listMissingFilePaths } from '@/core/records/recordFiles';
import { readRecord } from '@/core/records/recordRepository';
import { decodeEnvelope } from '@/core/records/recordSchema';
import { commitRevision, listUnknownBlobIds, registerRevision } from './blobJournal';
import { reportProgress, toRevision, type SyncRun } from './syncRun';

interface RecordBlob extends RecordEnvelope {
  id: string;
}

class DamagedBlobError extends Error {}
class MissingChunkError extends Error {}

/** Returns null if the blob does not exist. Throws `DamagedBlobError`. */
async function getBlob<Content>(run: SyncRun, blobId: string, decode: (plaintext: Uint8Array) => Content) {
  throwIfCancelled(run.signal);
  const blob = await run.archive.services.syncStore.get(blobId);
  throwIfCancelled(run.signal);
  try {
    return blob && decode(run.codec.decryptBlob(blobId, blob));
  } catch (error) {
    throw new DamagedBlobError(`Blob ${blobId} failed authentication or validation`, { cause: error });
  }
}

async function* downloadChunks(run: SyncRun, file: RecordFile): AsyncGenerator<Uint8Array> {
  for (const chunkId of run.codec.getChunkBlobIds(file)) {
    const chunk = await getBlob(run, chunkId, (plaintext) => plaintext);
    if (!chunk) throw new MissingChunkError(`Chunk ${chunkId} of ${file.path} does not exist`);
    yield chunk;
  }
}

/** Journals a merged blob. If the local record now equals it, nothing is left to upload. */
async function journalBlob(run: SyncRun, transaction: Transaction, blob: RecordBlob): Promise<void> {
  const revision = toRevision(run, blob.id, blob);
  await registerRevision(transaction, revision);
  const local = await readRecord(transaction, blob.record);
  if (!local || run.codec.getRecordBlobId(local) !== blob.id) return;
  await commitRevision(transaction, revision);
  await transaction.query('DELETE FROM pending_records WHERE tableName = ? AND id = ?', [
    local.table,
    local.id,
  ]);
}

/** Merges `blob` once every attachment of the merge result is on this phone. */
async function mergeBlob(run: SyncRun, blob: RecordBlob): Promise<void> {
  const { attachments, database } = run.archive;
  const writtenPaths = new Set<string>();
  const mergeIfComplete = async (transaction: Transaction) => {
    const merged = mergeRecords(await readRecord(transaction, blob.record), blob.record);
    const missingPaths = await listMissingFilePaths(transaction, merged, writtenPaths);
    if (missingPaths.length > 0) return missingPaths;
    await applyRecord(transaction, blob.record);
    await journalBlob(run, transaction, blob);
    return [];
  };
  try {
    // The user can delete a document that shares a file with this one while another file downloads.
    for (let paths; (paths = await database.writeSilently(mergeIfComplete)).length > 0;) {
      for (const path of paths) {
        const file = blob.files.find((candidate) => candidate.path === path);
        if (!file) throw new DamagedBlobError(`Blob ${blob.id} does not list file ${path}`);
        writtenPaths.add(await attachments.write(downloadChunks(run, file), path));
      }
    }
  } finally {
    if (writtenPaths.size > 0) await attachments.discard([...writtenPaths]);
  }
}

/** Merges every record blob that this phone has not seen. Returns the number that wait for a missing chunk. */
export async function downloadChanges(run: SyncRun): Promise<number> {
  const { attachments, database } = run.archive;
  const unknownBlobs = (await listUnknownBlobIds(database, run.listedIds))
    .map((id) => ({ id, kind: run.codec.getBlobKind(id) }))
    .filter(({ kind }) => kind !== 'other');
  if (unknownBlobs.length === 0) return 0;
  let completedCount = 0;
  let incompleteCount = 0;

  async function downloadBlobs(kind: 'binder' | 'record', handleBlob: (blob: RecordBlob) => unknown) {
    for (const { id } of unknownBlobs.filter((blob) => blob.kind === kind)) {
      try {
        const envelope = await getBlob(run, id, decodeEnvelope);
        if (envelope) await handleBlob({ ...envelope, id });
      } catch (error) {
        if (error instanceof DamagedBlobError)
          await database.query('INSERT INTO damaged_blobs VALUES (?)', [id]);
        else if (error instanceof MissingChunkError) incompleteCount++;
        else throw error;
      }
      await reportProgress(run, ++completedCount, unknownBlobs.length);
    }
  }

  const binderBlobs: RecordBlob[] = [];
  await downloadBlobs('binder', (blob) => binderBlobs.push(blob));
  await database.writeSilently(async (transaction) => {
    if (binderBlobs.length === 0) return;
    await applyBinders(
      transaction,
      binderBlobs.map(({ record }) => record),
    );
    for (const blob of binderBlobs.filter(({ record }) => record.values))
      await journalBlob(run, transaction, blob);
  });
  await downloadBlobs('record', (blob) => mergeBlob(run, blob));
  for (const blob of binderBlobs.filter(({ record }) => !record.values)) await mergeBlob(run, blob);
  await attachments.deleteReleasedFiles();
  return incompleteCount;
}
