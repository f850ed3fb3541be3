import { getTimestamp, type Archive } from '@/core/archive/Archive';
import { storeThumbnail } from '@/core/capture/storeThumbnail';
import { insertRow, updateRow } from '@/core/database/rows';
import { listCurrentPages } from '@/core/documents/documentQueries';
import { UserFacingError } from '@/core/errors';
import { loadPdfBuilder, loadSignatureRenderer } from '@/core/export/lazyModules';
import type { Page } from '@/models/page';
import type { Signature } from '@/models/signature';
import type { Placement } from '@/models/signaturePlacement';
import { withPageImage } from '@/core/documents/pageImage';

/** Sync can move, rotate, sign or remove the page while its signed version is being made. */
function insertSignedVersion(archive: Archive, signedPage: Page): Promise<void> {
  const { documentId, signedFromPageId, rotation } = signedPage;
  return archive.database.write(async (transaction) => {
    const page = (await listCurrentPages(transaction, documentId)).find(({ id }) => id === signedFromPageId);
    if (page?.rotation !== rotation) {
      throw new UserFacingError(
        `Page ${signedFromPageId} is no longer current with rotation ${rotation}`,
        'This page has just changed. Check it and sign again.',
      );
    }
    await insertRow(transaction, 'pages', { ...signedPage, index: page.index });
    await updateRow(transaction, 'documents', documentId, { updatedAt: getTimestamp(archive) });
  });
}

/** Saves a one-page PDF of `page` with the signature as the page's new version. The earlier versions stay. */
export async function signPage(
  archive: Archive,
  page: Page,
  { strokesSvg }: Signature,
  placement: Placement,
): Promise<void> {
  const { attachments, services } = archive;
  const bytes = await loadPdfBuilder().buildPdf(attachments, [{ ...page, rotation: 0 }], (pdfPage) =>
    loadSignatureRenderer().drawSignature(pdfPage, { strokesSvg, placement, rotation: page.rotation }),
  );
  const signedPage: Page = {
    ...page,
    id: services.crypto.createUuid(),
    signedFromPageId: page.id,
    filePath: await attachments.write([bytes]),
    mime: 'application/pdf',
    filePageIndex: 0,
    filePageCount: 1,
    pdfPassword: null,
  };
  try {
    signedPage.thumbnailPath = await withPageImage(archive, signedPage, ({ uri }) =>
      storeThumbnail(archive, uri),
    );
    await insertSignedVersion(archive, signedPage);
  } catch (error) {
    await attachments.discard([signedPage.filePath, signedPage.thumbnailPath]);
    throw error;
  }
}

/** Deletes every signed version of `page`, which makes the original the current version again. */
export async function restoreOriginalPage(archive: Archive, { id, documentId }: Page): Promise<void> {
  await archive.database.write(async (transaction) => {
    await transaction.query(
      `DELETE FROM pages
       WHERE documentId = ? AND signedFromPageId IS NOT NULL AND "index" = (SELECT "index" FROM pages WHERE id = ?)`,
      [documentId, id],
    );
    await updateRow(transaction, 'documents', documentId, { updatedAt: getTimestamp(archive) });
  });
  await archive.attachments.deleteReleasedFiles();
}
