import { File } from 'expo-file-system';
import NativeScanner from 'react-native-document-scanner-plugin';
import type { DocumentScanner } from '@/core/ports/documentScanner';
import { moveToTemporaryDirectory } from './temporaryFiles';

export function createDocumentScanner(): DocumentScanner {
  return {
    async scanPages() {
      // An unsupported iPhone and missing Play services reject with the same code as every other failure.
      const response = await NativeScanner.scanDocument().catch(() => null);
      if (response === null) return 'unavailable';
      // On iOS the pages are in the documents directory, which device backups include.
      return Promise.all(
        (response.scannedImages ?? []).map(async (uri, index) => ({
          uri: await moveToTemporaryDirectory(new File(uri)),
          name: `Page ${index + 1}`,
        })),
      );
    },
  };
}
