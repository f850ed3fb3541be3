import type { Archive } from '@/core/archive/Archive';
import { encodeHex } from '@/core/bytes';
import type { ReplicatedTable, RowValues } from '@/core/records/record';

export const LOCAL_COLUMNS = ['rowNumber', 'syncState', 'addedDate', 'notificationId', 'calendarEventId'];

export type ArchiveSnapshot = Record<ReplicatedTable, RowValues[]> & { fileHashes: Record<string, string> };

/** Returns every row of the replicated tables without `LOCAL_COLUMNS`, and the SHA-256 of every attachment. */
export async function createSnapshot({ attachments, database, services }: Archive): Promise<ArchiveSnapshot> {
  async function listRows(table: ReplicatedTable): Promise<RowValues[]> {
    const rows = await database.query<RowValues>(`SELECT * FROM ${table} ORDER BY id`);
    return rows.map((row) =>
      Object.fromEntries(Object.entries(row).filter(([column]) => !LOCAL_COLUMNS.includes(column))),
    );
  }
  const pages = await listRows('pages');
  const fileHashes: Record<string, string> = {};
  for (const path of pages.flatMap(({ filePath, thumbnailPath }) => [
    String(filePath),
    String(thumbnailPath),
  ])) {
    const hash = services.crypto.createSha256();
    hash.update(await attachments.readBytes(path));
    fileHashes[path] = encodeHex(hash.digest());
  }
  return {
    binders: await listRows('binders'),
    documents: await listRows('documents'),
    deadlines: await listRows('deadlines'),
    signatures: await listRows('signatures'),
    sender_rules: await listRows('sender_rules'),
    pages,
    fileHashes,
  };
}
