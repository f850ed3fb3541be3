import type { Archive } from '@/core/archive/Archive';
import { eraseArchive } from '@/core/archive/eraseArchive';
import { openArchive } from '@/core/archive/openArchive';
import { countDocuments } from '@/core/documents/documentQueries';
import { throwIfCancelled } from '@/core/errors';
import type { Services } from '@/core/ports/services';
import type { TransferOptions } from '@/core/records/transferQueue';
import { storeCredentials, type SyncCredentials } from '@/core/sync/syncKey';
import { restoreRemoteCopy } from '@/core/sync/syncSetup';
import { scanBackup, type UnlockedBackup } from './readBackup';
import { restoreBackup } from './restoreBackup';

/** A copy whose passphrase or key was accepted. */
export type RestoreSource = { backup: UnlockedBackup } | { credentials: SyncCredentials };

export interface RestoreResult {
  addedCount: number;
  /** iCloud records that are damaged or incomplete. */
  skippedCount: number;
}

export async function restoreArchive(
  archive: Archive,
  source: RestoreSource,
  options: TransferOptions,
): Promise<RestoreResult> {
  if ('backup' in source)
    return { addedCount: await restoreBackup(archive, source.backup, options), skippedCount: 0 };
  const previousCount = await countDocuments(archive.database);
  const skippedCount = await restoreRemoteCopy(archive, source.credentials, options);
  return { addedCount: Math.max(0, (await countDocuments(archive.database)) - previousCount), skippedCount };
}

/** Replaces stored data whose key is missing. A backup file is verified in full before anything is deleted. */
export async function replaceUnreadableArchive(
  services: Services,
  source: RestoreSource,
  { signal, onProgress }: TransferOptions,
): Promise<RestoreResult> {
  const verificationShare = 'backup' in source ? 0.3 : 0;
  if ('backup' in source) {
    await scanBackup(source.backup, {
      signal,
      onProgress: (fraction) => onProgress?.(fraction * verificationShare),
    });
  } else {
    // The erase deletes secure storage's copy of the sync key, so iCloud Keychain must have it.
    await storeCredentials(services, source.credentials);
  }
  throwIfCancelled(signal);
  await eraseArchive(services);
  const archive = await openArchive(services);
  try {
    return await restoreArchive(archive, source, {
      signal,
      onProgress: (fraction) => onProgress?.(verificationShare + fraction * (1 - verificationShare)),
    });
  } finally {
    await archive.database.close();
  }
}
