import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { BackupPicker } from '@/core/ports/backupPicker';
import { fileSystem } from './fileSystem';
import { createTemporaryFile } from './temporaryFiles';

/** A restore seeks, which the content URI of a cloud provider may not allow, so it reads a local copy. */
async function getLocalCopyUri(pickedUri: string): Promise<string> {
  // The iOS picker returns a copy in the app's own tmp directory.
  if (Platform.OS === 'ios') return pickedUri;
  const outputFile = createTemporaryFile();
  try {
    await new File(pickedUri).copy(outputFile);
  } catch (error) {
    fileSystem.delete(outputFile.uri);
    throw error;
  }
  return outputFile.uri;
}

export function createBackupPicker(): BackupPicker {
  return {
    async pickBackup() {
      // The library copies on the main thread, which a backup of gigabytes would block.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
      const pickedUri = assets?.[0]?.uri;
      if (pickedUri === undefined) return null;
      const uri = await getLocalCopyUri(pickedUri);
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
