import type { PdfViewer } from '@/core/ports/pdfViewer';

export function createPdfViewer(): PdfViewer {
  return {};
}
