import { isUneditedFile } from '@/core/export/uneditedFile';
import type { Page } from '@/models/page';

/** Returns the first page if `pages` are exactly one PDF file as stored, with or without a password; otherwise null. */
export function getUneditedPdf(pages: Page[]): Page | null {
  const [firstPage] = pages;
  if (firstPage?.mime !== 'application/pdf') return null;
  return isUneditedFile(pages.map((page) => ({ ...page, pdfPassword: null }))) ? firstPage : null;
}
