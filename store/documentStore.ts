import type { Archive } from '@/core/archive/Archive';
import { listBinders } from '@/core/binders/binderQueries';
import { getDocument, listCurrentPages } from '@/core/documents/documentQueries';
import { getBinderPath } from '@/models/binderTree';
import { createQueryStore } from './queryStore';

/** Returns null if the document was deleted. */
async function loadDocumentData({ database }: Archive, documentId: string) {
  const document = await getDocument(database, documentId);
  if (!document) return null;
  return {
    document,
    pages: await listCurrentPages(database, documentId),
    binderPath: getBinderPath(await listBinders(database), document.binderId),
  };
}

export function createDocumentStore(archive: Archive, documentId: string) {
  return createQueryStore(() => loadDocumentData(archive, documentId));
}
