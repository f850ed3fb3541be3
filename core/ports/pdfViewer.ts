import type { ComponentType, Ref } from 'react';

export interface PdfViewHandle {
  showPage(pageIndex: number): void;
}

export interface PdfViewProps {
  ref?: Ref<PdfViewHandle>;
  /** A local file, which must exist while the view is mounted. */
  uri: string;
  password: string | null;
  initialPageIndex: number;
  onPageChange(pageIndex: number): void;
  onError(error: unknown): void;
}

export interface PdfViewer {
  /** Fills its parent and shows every page of the file, with paging and zoom. */
  PdfView: ComponentType<PdfViewProps>;
}
