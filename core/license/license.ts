import type { SqlExecutor } from '@/core/database/Database';
import { getSetting, type Setting } from '@/core/database/settings';
import { countDocuments } from '@/core/documents/documentQueries';
import { UserFacingError } from '@/core/errors';

export const FREE_DOCUMENT_LIMIT = 20;

export interface License {
  unlocked: boolean;
  verifiedAt: string | null;
}

export const LICENSE_SETTING: Setting<License> = {
  key: 'license',
  defaultValue: { unlocked: false, verifiedAt: null },
};

export class FreeLimitError extends UserFacingError {
  constructor(documentCount: number) {
    super(
      `documentCount ${documentCount} has reached FREE_DOCUMENT_LIMIT ${FREE_DOCUMENT_LIMIT}`,
      `The free version holds ${FREE_DOCUMENT_LIMIT} documents.`,
    );
  }
}

export async function isLicensed(executor: SqlExecutor): Promise<boolean> {
  return (await getSetting(executor, LICENSE_SETTING)).unlocked;
}

/** Call it in the transaction that inserts the document, so that concurrent saves cannot pass the limit. */
export async function assertDocumentCapacity(transaction: SqlExecutor): Promise<void> {
  if (await isLicensed(transaction)) return;
  const documentCount = await countDocuments(transaction);
  if (documentCount >= FREE_DOCUMENT_LIMIT) throw new FreeLimitError(documentCount);
}
