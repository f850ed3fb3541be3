import { Platform } from 'react-native';
import type { PdfReader } from '@/core/ports/pdfReader';
import { PageReader } from '@/modules/page-reader';
import { splitColumns } from './splitColumns';

export function createPdfReader(createOutputUri: () => string): PdfReader {
  return {
    async open(uri, password) {
      const result = await PageReader.inspectPdf(uri, password);
      if (result.status !== 'opened') return result.status;
      return {
        pageCount: result.pageCount,
        async renderPage(pageIndex, maxEdge) {
          const outputUri = createOutputUri();
          return {
            uri: outputUri,
            ...(await PageReader.renderPdfPage(uri, password, pageIndex, maxEdge, outputUri)),
          };
        },
        async getTextLayer(pageIndex) {
          if (Platform.OS !== 'ios') return null;
          const { lines, ...size } = await PageReader.getPdfTextLayer(uri, password, pageIndex);
          return { ...size, lines: lines.flatMap(splitColumns) };
        },
        // The native module opens the file for each call and holds no handle.
        close: () => Promise.resolve(),
      };
    },
  };
}
