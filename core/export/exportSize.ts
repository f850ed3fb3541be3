import type { Archive } from '@/core/archive/Archive';
import { yieldToEventLoop } from '@/core/async';
import type { ExportScope } from '@/models/export';
import { listExportAttachmentPaths } from './exportQueries';

const FILES_PER_TICK = 200;
const TYPICAL_ROW_BYTE_COUNT = 200;
const EMPTY_TABLE_BYTE_COUNT = { csv: 200, xlsx: 7000 };

/** Returns the plaintext size of the attachments of `scope`. `byteCountsByPath` caches the sizes between calls. */
export async function measureAttachments(
  { attachments, database }: Archive,
  scope: ExportScope,
  byteCountsByPath: Map<string, number>,
): Promise<number> {
  let totalByteCount = 0;
  for (const path of await listExportAttachmentPaths(database, scope)) {
    if (!byteCountsByPath.has(path)) {
      byteCountsByPath.set(path, attachments.getByteCount(path));
      if (byteCountsByPath.size % FILES_PER_TICK === 0) await yieldToEventLoop();
    }
    totalByteCount += byteCountsByPath.get(path) ?? 0;
  }
  return totalByteCount;
}

export function estimateTableByteCount(
  format: keyof typeof EMPTY_TABLE_BYTE_COUNT,
  rowCount: number,
): number {
  return EMPTY_TABLE_BYTE_COUNT[format] + rowCount * TYPICAL_ROW_BYTE_COUNT;
}
