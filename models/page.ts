export const PAGE_MIME_TYPES = ['application/pdf', 'image/jpeg'] as const;
export const ROTATIONS = [0, 90, 180, 270] as const;

/** Clockwise, in degrees. */
export type Rotation = (typeof ROTATIONS)[number];

export interface Size {
  width: number;
  height: number;
}

/** The origin is the top left corner. */
export interface Rectangle extends Size {
  x: number;
  y: number;
}

/** The stored content of a page. `width` and `height` are pixels as displayed, after `rotation`. */
export interface PageContent extends Size {
  /** Attachment path. All pages of an imported PDF share it. */
  filePath: string;
  mime: (typeof PAGE_MIME_TYPES)[number];
  /** Attachment path of a JPEG of the page as displayed. */
  thumbnailPath: string;
  /** Index of the page within `filePath`; 0 for a JPEG. */
  filePageIndex: number;
  filePageCount: number;
  /** Applied on display, in addition to a PDF page's own rotation. The attachment is never modified. */
  rotation: Rotation;
  pdfPassword: string | null;
  /** SHA-256 of the imported file, in hex. */
  sourceHash: string;
}

export interface Page extends PageContent {
  id: string;
  documentId: string;
  index: number;
  /** The page version that this one supersedes. Both rows have the same `index`. */
  signedFromPageId: string | null;
}
