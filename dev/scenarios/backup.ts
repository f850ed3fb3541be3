import { addDays } from 'date-fns/addDays';
import { eraseArchive } from '@/core/archive/eraseArchive';
import { synchronizeArchive } from '@/core/sync/synchronizeArchive';
import { enableSync } from '@/core/sync/syncSetup';
import { createBackupBytes, offerBackupFile } from '../samples/sampleBackup';
import { withArchive } from '../samples/withArchive';
import type { Scenario } from './scenario';

/** They apply in order: `household,licensed,synced,new-phone,no-keychain` asks for the recovery code. */
export const BACKUP_SCENARIOS: Record<string, Scenario> = {
  'sync-on': (services) => withArchive(services, (archive) => enableSync(archive)),
  synced: (services) =>
    withArchive(services, (archive) => enableSync(archive).then(() => synchronizeArchive(archive))),
  'icloud-slow': ({ syncStore }) => (syncStore.delayMs = 400),
  'icloud-full': ({ syncStore }) => (syncStore.failure = 'quotaExceeded'),
  'icloud-signed-out': ({ syncStore }) => (syncStore.failure = 'notSignedIn'),
  'no-keychain': ({ syncKeychain }) => syncKeychain.values.clear(),
  'backed-up': (services) =>
    withArchive(services, async (archive) => offerBackupFile(services, await createBackupBytes(archive))),
  'backup-overdue': ({ clock }) => clock.setNow(addDays(clock.getNow(), 31)),
  'new-phone': eraseArchive,
};
