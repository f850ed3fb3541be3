import type { BackupPicker, PickedBackup } from '@/core/ports/backupPicker';
import type { RuntimeServices } from './createFakeServices';

/** Picks `fileUri`; null stands for a cancelled picker. */
export class FakeBackupPicker implements BackupPicker {
  fileUri: string | null = null;

  constructor(private readonly runtime: Pick<RuntimeServices, 'fileSystem'>) {}

  async pickBackup(): Promise<PickedBackup | null> {
    const { fileUri } = this;
    if (fileUri === null) return null;
    let isReleased = false;
    return {
      openReader: () => {
        if (isReleased) throw new Error(`The picked copy of ${fileUri} was released`);
        return this.runtime.fileSystem.openReader(fileUri);
      },
      release: () => void (isReleased = true),
    };
  }
}
