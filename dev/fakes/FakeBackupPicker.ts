import type { BackupPicker } from '@/core/ports/backupPicker';
import type { FileReader } from '@/core/ports/fileSystem';
import type { RuntimeServices } from './createFakeServices';

/** Picks `fileUri`; null stands for a cancelled picker. */
export class FakeBackupPicker implements BackupPicker {
  fileUri: string | null = null;

  constructor(private readonly runtime: Pick<RuntimeServices, 'fileSystem'>) {}

  async pickBackup(): Promise<FileReader | null> {
    return this.fileUri === null ? null : this.runtime.fileSystem.openReader(this.fileUri);
  }
}
