export type PdfViewer = object;
