import type { Page } from '@/models/page';

/** Returns whether `pages` are all pages of one attachment, in order, unrotated and without a password. */
export function isUneditedFile(pages: Page[]): boolean {
  return pages.every(
    (page, index) =>
      page.filePath === pages[0]?.filePath &&
      page.filePageIndex === index &&
      page.filePageCount === pages.length &&
      page.rotation === 0 &&
      page.pdfPassword === null,
  );
}
