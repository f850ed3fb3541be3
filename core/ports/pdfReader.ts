import type { PageText } from '@/models/pageText';
import type { ImageFile } from './imageProcessor';

export interface PdfFile {
  readonly pageCount: number;
  /** Renders the crop box, with the page's own rotation, so that the longer edge is `maxEdge` pixels. */
  renderPage(pageIndex: number, maxEdge: number): Promise<ImageFile>;
  /** Returns null where the platform gives no positioned text. */
  getTextLayer(pageIndex: number): Promise<PageText | null>;
  close(): Promise<void>;
}

/** `passwordRequired` also covers a wrong password; `passwordUnsupported` is Android before API 35. */
export type PdfOpenFailure = 'passwordRequired' | 'passwordUnsupported' | 'damaged';

export interface PdfReader {
  open(uri: string, password: string | null): Promise<PdfFile | PdfOpenFailure>;
}
