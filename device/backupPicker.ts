import { getDocumentAsync } from 'expo-document-picker';
import type { BackupPicker } from '@/core/ports/backupPicker';
import { fileSystem } from './fileSystem';

export function createBackupPicker(): BackupPicker {
  return {
    async pickBackup() {
      // A restore seeks, which the content URI of a cloud provider may not allow, so it reads a local copy.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      const uri = assets?.[0]?.uri;
      if (uri === undefined) return null;
      const reader = fileSystem.openReader(uri);
      return {
        ...reader,
        close() {
          reader.close();
          fileSystem.delete(uri);
        },
      };
    },
  };
}
