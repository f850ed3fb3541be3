import NativeScanner from 'react-native-document-scanner-plugin';
import type { DocumentScanner } from '@/core/ports/documentScanner';

export function createDocumentScanner(): DocumentScanner {
  return {
    scanPages: () =>
      NativeScanner.scanDocument().then(
        ({ scannedImages = [] }) => scannedImages.map((uri, index) => ({ uri, name: `Page ${index + 1}` })),
        // An unsupported iPhone and missing Play services reject with the same code as every other failure.
        () => 'unavailable',
      ),
  };
}
