import { degrees, PDFDocument, PDFPage } from '@cantoo/pdf-lib';
import { UserFacingError } from '@/core/errors';
import type { AttachmentStore } from '@/core/files/AttachmentStore';
import { ROTATIONS, type Page, type Rotation } from '@/models/page';
import { copyIsolatedPages } from './copyIsolatedPages';

const A4_LONG_EDGE_POINTS = 842;
const OBJECTS_PER_TICK = 500;

/** Returns the page's own rotation plus `addedRotation`. Viewers ignore a /Rotate that is no multiple of 90. */
export function getTotalRotation(pdfPage: PDFPage, addedRotation: Rotation): Rotation {
  const { angle } = pdfPage.getRotation();
  const totalAngle = (((angle + addedRotation) % 360) + 360) % 360;
  return ROTATIONS.find((rotation) => rotation === totalAngle) ?? addedRotation;
}

async function createImagePage(pdf: PDFDocument, jpegBytes: Uint8Array): Promise<PDFPage> {
  const image = await pdf.embedJpg(jpegBytes);
  const size = image.scaleToFit(A4_LONG_EDGE_POINTS, A4_LONG_EDGE_POINTS);
  const pdfPage = PDFPage.create(pdf);
  pdfPage.setSize(size.width, size.height);
  pdfPage.drawImage(image, size);
  return pdfPage;
}

/** Loads each attachment once. The result is keyed by `Page.id`. */
async function createPdfPages(pdf: PDFDocument, attachments: AttachmentStore, pages: Page[]) {
  const pdfPages = new Map<string, PDFPage | undefined>();
  for (const { id, filePath, mime, pdfPassword } of pages) {
    if (pdfPages.has(id)) continue;
    const bytes = await attachments.readBytes(filePath);
    if (mime === 'image/jpeg') {
      pdfPages.set(id, await createImagePage(pdf, bytes));
      continue;
    }
    const filePages = pages.filter((page) => page.filePath === filePath);
    const pageIndices = filePages.map(({ filePageIndex }) => filePageIndex);
    const copies = await copyIsolatedPages(pdf, { bytes, password: pdfPassword, pageIndices });
    filePages.forEach((page, index) => pdfPages.set(page.id, copies[index]));
  }
  return pdfPages;
}

/**
 * Returns an unencrypted PDF of `pages`, in order and with their rotation. `editPage` receives each finished page.
 * Throws `UserFacingError` if an attachment is damaged or cannot be parsed.
 */
export async function buildPdf(
  attachments: AttachmentStore,
  pages: Page[],
  editPage?: (pdfPage: PDFPage) => void,
): Promise<Uint8Array> {
  try {
    const pdf = await PDFDocument.create({ updateMetadata: false });
    const pdfPages = await createPdfPages(pdf, attachments, pages);
    for (const { id, rotation } of pages) {
      const pdfPage = pdf.addPage(pdfPages.get(id));
      pdfPage.setRotation(degrees(getTotalRotation(pdfPage, rotation)));
      editPage?.(pdfPage);
    }
    return await pdf.save({ objectsPerTick: OBJECTS_PER_TICK });
  } catch (cause) {
    if (cause instanceof UserFacingError) throw cause;
    throw new UserFacingError(
      `Failed to build a PDF from ${pages.length} pages of document ${pages[0]?.documentId}`,
      'Couldn’t make a PDF from this document. One of its pages can’t be read.',
      { cause },
    );
  }
}
