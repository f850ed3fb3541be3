import type { Archive } from '@/core/archive/Archive';
import type { Transaction } from '@/core/database/Database';
import { setSetting } from '@/core/database/settings';
import { countDocuments } from '@/core/documents/documentQueries';
import { throwIfCancelled } from '@/core/errors';
import { applyBinders, applyRecord, findConflictingRule } from '@/core/records/applyRecord';
import { advanceClock, raiseClock } from '@/core/records/logicalClock';
import { mergeRecords } from '@/core/records/mergeRecords';
import type { ArchiveRecord } from '@/core/records/record';
import { isFileReadable, isFileReferenced, listMissingFilePaths } from '@/core/records/recordFiles';
import { readRecord } from '@/core/records/recordRepository';
import { decodeEnvelope } from '@/core/records/recordSchema';
import { createYielder, runForegroundTransfer, type TransferOptions } from '@/core/records/transferQueue';
import { FRAME_TYPES, FrameReader } from './backupFrames';
import { LAST_BACKUP_SETTING } from './backupStatus';
import { scanBackup, type BackupIndex, type UnlockedBackup } from './readBackup';

/** The share of the progress bar that the attachments take; the rows take the rest. */
const FILE_PROGRESS_SHARE = 0.8;

interface Restore extends TransferOptions {
  index: BackupIndex;
  frames: FrameReader;
  writtenPaths: Set<string>;
}

/** A record that this phone lacks gets a new clock, so that it outranks its tombstone here and on other phones. */
async function reviveRecord(transaction: Transaction, record: ArchiveRecord, local: ArchiveRecord | null) {
  if (local?.values) return record;
  await raiseClock(transaction, record.clock);
  return { ...record, clock: await advanceClock(transaction) };
}

async function mergeRows(
  transaction: Transaction,
  { index, frames, writtenPaths, signal, onProgress }: Restore,
) {
  function readRecordAt(offset: number): ArchiveRecord {
    frames.offset = offset;
    return frames.readFrame(FRAME_TYPES.record, decodeEnvelope).record;
  }

  const binders: ArchiveRecord[] = [];
  for (const binder of index.binderOffsets.map(readRecordAt)) {
    binders.push(await reviveRecord(transaction, binder, await readRecord(transaction, binder)));
  }
  await applyBinders(transaction, binders);

  const yieldIfDue = createYielder();
  for (const [recordIndex, offset] of index.recordOffsets.entries()) {
    onProgress?.(
      FILE_PROGRESS_SHARE + ((1 - FILE_PROGRESS_SHARE) * recordIndex) / index.recordOffsets.length,
    );
    await yieldIfDue();
    throwIfCancelled(signal);
    const storedRecord = readRecordAt(offset);
    if (storedRecord.table === 'sender_rules' && (await findConflictingRule(transaction, storedRecord)))
      continue;
    const local = await readRecord(transaction, storedRecord);
    const record = await reviveRecord(transaction, storedRecord, local);
    const [missingPath] = await listMissingFilePaths(transaction, mergeRecords(local, record), writtenPaths);
    if (missingPath) throw new Error(`Attachment ${missingPath} was deleted during the restore`);
    await applyRecord(transaction, record);
  }
}

/**
 * Merges `backup` into the archive and returns the number of documents that it added. It deletes no document and
 * ignores the free limit. Rows are written in one transaction after the whole file is verified.
 */
export function restoreBackup(
  archive: Archive,
  backup: UnlockedBackup,
  options: TransferOptions = {},
): Promise<number> {
  const { attachments, database, services } = archive;
  return runForegroundTransfer(archive, async () => {
    const writtenPaths = new Set<string>();
    try {
      const index = await scanBackup(backup, {
        signal: options.signal,
        onProgress: (fraction) => options.onProgress?.(fraction * FILE_PROGRESS_SHARE),
        async onFile(path, chunks) {
          if ((await isFileReferenced(database, path)) && (await isFileReadable(archive, path))) return;
          writtenPaths.add(path);
          await attachments.write(chunks, path);
        },
      });
      const frames = new FrameReader(backup.reader, backup.cipher);
      return await database.write(async (transaction) => {
        const previousCount = await countDocuments(transaction);
        await raiseClock(transaction, services.clock.getNow().getTime());
        await mergeRows(transaction, { ...options, index, writtenPaths, frames });
        if (previousCount === 0) await setSetting(transaction, LAST_BACKUP_SETTING, index.createdAt);
        return (await countDocuments(transaction)) - previousCount;
      });
    } finally {
      await attachments.discard([...writtenPaths]);
      await attachments.deleteReleasedFiles();
    }
  });
}
