import type { Archive } from '@/core/archive/Archive';
import { getSetting, setSetting, type Setting } from '@/core/database/settings';
import { ATTACHMENT_DIRECTORY } from '@/core/files/AttachmentStore';

export interface StorageUsage {
  usedByteCount: number;
  availableByteCount: number;
}

const ATTACHMENT_SIZE_SETTING: Setting<{ cacheKey: string; byteCount: number }> = {
  key: 'attachmentSize',
  defaultValue: { cacheKey: '', byteCount: 0 },
};

/** Changes when a page or draft file is added or removed. The last path distinguishes a reused rowid. */
const CACHE_KEY_SQL = `SELECT json_array(
  (SELECT count(*) FROM pages), (SELECT filePath FROM pages ORDER BY rowid DESC LIMIT 1),
  (SELECT count(*) FROM draft_files), (SELECT path FROM draft_files ORDER BY rowid DESC LIMIT 1),
  (SELECT count(*) FROM orphan_candidates)
) AS cacheKey`;

/** Cached, because measuring the directory blocks the JavaScript thread for one system call per file. */
async function getAttachmentByteCount({ database, services: { fileSystem } }: Archive): Promise<number> {
  const [row] = await database.query<{ cacheKey: string }>(CACHE_KEY_SQL);
  const cacheKey = String(row?.cacheKey);
  const cachedSize = await getSetting(database, ATTACHMENT_SIZE_SETTING);
  if (cachedSize.cacheKey === cacheKey) return cachedSize.byteCount;
  const byteCount = fileSystem.getByteCount(`${fileSystem.dataDirectory}/${ATTACHMENT_DIRECTORY}`);
  // On a full disk the cache cannot be written, and the measured size is still valid.
  await setSetting(database, ATTACHMENT_SIZE_SETTING, { cacheKey, byteCount }).catch(() => undefined);
  return byteCount;
}

export async function getStorageUsage(archive: Archive): Promise<StorageUsage> {
  const { databaseDriver, fileSystem } = archive.services;
  return {
    usedByteCount: (await getAttachmentByteCount(archive)) + databaseDriver.getByteCount(),
    availableByteCount: fileSystem.getAvailableByteCount(),
  };
}
