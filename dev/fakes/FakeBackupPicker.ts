import type { BackupPicker } from '@/core/ports/backupPicker';
import type { FileReader } from '@/core/ports/fileSystem';
import type { RuntimeServices } from './createFakeServices';

/** Picks `fileUri`; null stands for a cancelled picker. */
export class FakeBackupPicker implements BackupPicker {
  fileUri: string | null = null;

  constructor(private readonly runtime: Pick<RuntimeServices, 'fileSystem'>) {}

  async pickBackup(): Promise<FileReader | null> {
    if (this.fileUri === null) return null;
    const reader = this.runtime.fileSystem.openReader(this.fileUri);
    let isClosed = false;
    return {
      byteCount: reader.byteCount,
      read(offset, length) {
        if (isClosed) throw new Error('The picked file is closed');
        return reader.read(offset, length);
      },
      close() {
        isClosed = true;
        reader.close();
      },
    };
  }
}
