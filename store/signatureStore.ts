import type { Archive } from '@/core/archive/Archive';
import { listBinders, requireBinder } from '@/core/binders/binderQueries';
import { getDocument, listCurrentPages } from '@/core/documents/documentQueries';
import { loadPageImage, type PageImage } from '@/core/documents/pageImage';
import { addSignature, deleteSignature, listSignatures } from '@/core/signatures/signatures';
import { restoreOriginalPage, signPage } from '@/core/signatures/signPage';
import type { Page } from '@/models/page';
import type { Signature, Stroke } from '@/models/signature';
import type { Placement } from '@/models/signaturePlacement';
import { createQueryStore } from './queryStore';

export function createSignatureStore(archive: Archive) {
  return createQueryStore(() => listSignatures(archive.database), {
    addSignature: (name: string, strokes: Stroke[]) => addSignature(archive, name, strokes),
    deleteSignature: (signatureId: string) => deleteSignature(archive, signatureId),
  });
}

/** Returns null if the document was deleted. */
async function loadSignData({ database }: Archive, documentId: string) {
  const document = await getDocument(database, documentId);
  if (!document) return null;
  return {
    title: document.title,
    binderColour: requireBinder(await listBinders(database), document.binderId).colour,
    pages: await listCurrentPages(database, documentId),
    signatures: await listSignatures(database),
  };
}

export function createSignStore(archive: Archive, documentId: string) {
  return createQueryStore(() => loadSignData(archive, documentId), {
    signPage: (page: Page, signature: Signature, placement: Placement) =>
      signPage(archive, page, signature, placement),
    restoreOriginalPage: (page: Page) => restoreOriginalPage(archive, page),
  });
}

/** Renders the page once, and again only after its thumbnail changes. The data is null if the page was deleted. */
export function createPageImageStore(archive: Archive, pageId: string) {
  let cache: { thumbnailPath: string; image: PageImage } | undefined;
  return createQueryStore(async () => {
    const [page] = await archive.database.query<Page>('SELECT * FROM pages WHERE id = ?', [pageId]);
    if (!page) return null;
    if (cache?.thumbnailPath !== page.thumbnailPath)
      cache = { thumbnailPath: page.thumbnailPath, image: await loadPageImage(archive, page) };
    return cache.image;
  });
}
