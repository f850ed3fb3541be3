import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { BackupPicker } from '@/core/ports/backupPicker';
import { fileSystem } from './fileSystem';

export function createBackupPicker(): BackupPicker {
  return {
    async pickBackup() {
      const { result: file } = await File.pickFileAsync();
      if (!file) return null;
      return {
        openReader: () => fileSystem.openReader(file.uri),
        release() {
          // iOS returns a file:// copy in the app's own directory, Android the content:// URI of the original.
          if (Platform.OS === 'ios' && file.exists) file.delete();
        },
      };
    },
  };
}
