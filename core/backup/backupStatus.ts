import { subDays } from 'date-fns/subDays';
import type { Archive } from '@/core/archive/Archive';
import { getSetting, type Setting } from '@/core/database/settings';

export const UNCOPIED_DAY_LIMIT = 30;

/** The time at which the last complete backup started. */
export const LAST_BACKUP_SETTING: Setting<string | null> = { key: 'lastBackupAt', defaultValue: null };

/** Returns whether a document has been in neither a backup nor iCloud for `UNCOPIED_DAY_LIMIT` days. */
export async function isBackupOverdue({ database, services }: Archive): Promise<boolean> {
  const rows = await database.query(
    `SELECT 1 FROM documents INDEXED BY documents_unsynced
     WHERE syncState <> 'synced' AND createdAt > ? AND createdAt <= ? AND NOT EXISTS (
       SELECT 1 FROM sync_blobs WHERE recordId = documents.id AND isCurrent) LIMIT 1`,
    [
      (await getSetting(database, LAST_BACKUP_SETTING)) ?? '',
      subDays(services.clock.getNow(), UNCOPIED_DAY_LIMIT).toISOString(),
    ],
  );
  return rows.length > 0;
}
