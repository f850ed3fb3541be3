import { createStore } from 'zustand/vanilla';
import type { Archive } from '@/core/archive/Archive';
import { isBackupOverdue, LAST_BACKUP_SETTING } from '@/core/backup/backupStatus';
import { writeBackup, type BackupResult } from '@/core/backup/writeBackup';
import { getSetting } from '@/core/database/settings';
import { countDocuments } from '@/core/documents/documentQueries';
import { toCalendarDate } from '@/models/calendarDate';
import { createQueryStore } from './queryStore';
import { createTransferRunner } from './transferProgress';

export function createBackupStatusStore({ database }: Archive) {
  return createQueryStore(async () => {
    const lastBackupAt = await getSetting(database, LAST_BACKUP_SETTING);
    return {
      lastBackupDate: lastBackupAt === null ? null : toCalendarDate(new Date(lastBackupAt)),
      documentCount: await countDocuments(database),
    };
  });
}

export function createBackupHintStore(archive: Archive) {
  return createQueryStore(() => isBackupOverdue(archive));
}

interface BackupState {
  /** Null while no backup is being written. */
  progress: number | null;
  /** Asks for a directory and writes the backup there. Returns null if the user cancels. */
  createBackup(passphrase: string): Promise<BackupResult | null>;
  cancel(): void;
}

export function createBackupStore(archive: Archive) {
  return createStore<BackupState>((set) => {
    const runner = createTransferRunner((progress) => set({ progress }));
    return {
      progress: null,
      cancel: runner.cancel,
      async createBackup(passphrase) {
        const directory = await archive.services.directoryPicker.pickDirectory();
        return (
          directory && runner.run((options) => writeBackup(archive, { ...options, directory, passphrase }))
        );
      },
    };
  });
}
