import type { Archive } from '@/core/archive/Archive';
import { countDocuments } from '@/core/documents/documentQueries';
import { deleteRemoteCopy, hasRemoteCopy } from '@/core/sync/remoteCopy';
import { createQueryStore } from './queryStore';

export interface EraseSummary {
  documentCount: number;
  hasRemoteCopy: boolean;
}

export function createEraseStore(archive: Archive) {
  return createQueryStore(
    async (): Promise<EraseSummary> => ({
      documentCount: await countDocuments(archive.database),
      hasRemoteCopy: await hasRemoteCopy(archive),
    }),
    { deleteRemoteCopy: () => deleteRemoteCopy(archive) },
  );
}
