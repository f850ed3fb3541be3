import type { Archive } from '@/core/archive/Archive';
import { getDocument, listCurrentPages } from '@/core/documents/documentQueries';
import { UserFacingError } from '@/core/errors';
import { createTemporaryUri, writeFileChunks } from '@/core/files/fileChunks';
import { toPathSegment } from './fileNames';
import { loadPdfBuilder } from './lazyModules';
import { isUneditedFile } from './uneditedFile';

/** Opens the share sheet with the document's current pages as one PDF, named after its title. */
export async function shareDocument(archive: Archive, documentId: string): Promise<void> {
  const { attachments, database, services } = archive;
  const document = await getDocument(database, documentId);
  const pages = await listCurrentPages(database, documentId);
  const [firstPage] = pages;
  if (!document || !firstPage)
    throw new UserFacingError(`Document ${documentId} has no pages`, 'This document no longer exists.');
  const chunks =
    firstPage.mime === 'application/pdf' && isUneditedFile(pages)
      ? attachments.readChunks(firstPage.filePath)
      : [await loadPdfBuilder().buildPdf(attachments, pages)];
  const uri = createTemporaryUri(services, `${toPathSegment(document.title)}.pdf`);
  await writeFileChunks(services.fileSystem, uri, chunks);
  await services.shareSheet.shareFile(uri, 'application/pdf');
}
