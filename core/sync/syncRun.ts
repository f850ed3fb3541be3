import type { Archive } from '@/core/archive/Archive';
import type { RecordEnvelope } from '@/core/records/record';
import type { TransferOptions } from '@/core/records/transferQueue';
import type { BlobCodec } from './BlobCodec';
import type { Revision } from './blobJournal';

/** The state that the phases of one sync run share. */
export interface SyncRun extends TransferOptions {
  archive: Archive;
  codec: BlobCodec;
  /** The listing from the start of the run. */
  listedIds: string[];
}

const RECORDS_PER_NOTIFICATION = 25;

export function toRevision({ codec }: SyncRun, blobId: string, { record, files }: RecordEnvelope): Revision {
  return { key: record, blobId, chunkIds: files.flatMap((file) => codec.getChunkBlobIds(file)) };
}

/** Makes screens and reminders reload after silent writes. */
export function notifySubscribers({ database }: Archive): Promise<void> {
  return database.write(async () => undefined);
}

/** Reports progress after each record, and notifies in batches, so that a large run does not reload screens for each. */
export async function reportProgress(
  run: SyncRun,
  completedCount: number,
  totalCount: number,
): Promise<void> {
  run.onProgress?.(completedCount / totalCount);
  if (completedCount % RECORDS_PER_NOTIFICATION === 0) await notifySubscribers(run.archive);
}
