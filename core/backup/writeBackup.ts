import { getTimestamp, getToday, type Archive } from '@/core/archive/Archive';
import { setSetting } from '@/core/database/settings';
import { repairThumbnails } from '@/core/documents/repairThumbnails';
import { throwIfCancelled } from '@/core/errors';
import type { PickedDirectory } from '@/core/ports/directoryPicker';
import type { ArchiveRecord, RecordKey } from '@/core/records/record';
import { isFileReadable, listRecordFiles } from '@/core/records/recordFiles';
import { listRecordKeys, readRecord } from '@/core/records/recordRepository';
import { encodeEnvelope } from '@/core/records/recordSchema';
import { createYielder, runForegroundTransfer, type TransferOptions } from '@/core/records/transferQueue';
import { encodeTrailer, FRAME_TYPES, FrameWriter } from './backupFrames';
import { createHeader } from './backupHeader';
import { LAST_BACKUP_SETTING } from './backupStatus';

/** Binders come first, so that a reader has them before the records that name them. */
const TABLE_ORDER = ['binders', 'documents', 'signatures', 'sender_rules'] as const;

interface BackupOptions extends TransferOptions {
  directory: PickedDirectory;
  passphrase: string;
}

export interface BackupResult {
  documentCount: number;
  /** The titles of the documents that were left out because a file of theirs is damaged. */
  skippedTitles: string[];
}

async function writeRecords(archive: Archive, frames: FrameWriter, { signal, onProgress }: TransferOptions) {
  const { attachments, database } = archive;
  const writtenPaths = new Set<string>();

  /** Returns false, having written nothing, if an attachment is damaged. */
  async function writeRecordFrames(record: ArchiveRecord): Promise<boolean> {
    const files = listRecordFiles(archive, record).filter(({ path }) => !writtenPaths.has(path));
    for (const { path } of files) {
      if (!(await isFileReadable(archive, path))) return false;
    }
    frames.writeFrame(FRAME_TYPES.record, encodeEnvelope({ record, files }));
    for (const { path } of files) {
      for await (const chunk of attachments.readChunks(path)) {
        throwIfCancelled(signal);
        frames.writeFrame(FRAME_TYPES.chunk, chunk);
      }
      writtenPaths.add(path);
    }
    return true;
  }

  const result: BackupResult = { documentCount: 0, skippedTitles: [] };

  async function backUpRecord(key: RecordKey): Promise<void> {
    const record = await database.writeSilently((transaction) => readRecord(transaction, key));
    if (!record?.values) return;
    if (await writeRecordFrames(record)) result.documentCount += Number(record.table === 'documents');
    else if (await repairThumbnails(archive, record.id)) await backUpRecord(key);
    else result.skippedTitles.push(String(record.values.title));
  }

  const keys = (await Promise.all(TABLE_ORDER.map((table) => listRecordKeys(database, table)))).flat();
  const yieldIfDue = createYielder();
  for (const [index, key] of keys.entries()) {
    await yieldIfDue();
    throwIfCancelled(signal);
    await backUpRecord(key);
    onProgress?.((index + 1) / keys.length);
  }
  return result;
}

/** Streams the archive to a new file in `directory`. After a failure or cancellation no file remains. */
export function writeBackup(archive: Archive, options: BackupOptions): Promise<BackupResult> {
  const { crypto } = archive.services;
  return runForegroundTransfer(archive, async () => {
    const createdAt = getTimestamp(archive);
    const { header, key } = await createHeader(crypto, options.passphrase);
    const file = options.directory.createFile(
      `Duefolio ${getToday(archive)}.duefolio`,
      'application/octet-stream',
    );
    let result: BackupResult;
    try {
      try {
        file.write(header);
        const frames = new FrameWriter(file, { crypto, key });
        result = await writeRecords(archive, frames, options);
        frames.writeFrame(FRAME_TYPES.end, encodeTrailer({ createdAt }));
      } finally {
        file.close();
      }
    } catch (error) {
      file.delete();
      throw error;
    }
    if (result.skippedTitles.length === 0) {
      await archive.database.write((transaction) => setSetting(transaction, LAST_BACKUP_SETTING, createdAt));
    }
    return result;
  });
}
