import type { Archive } from '@/core/archive/Archive';
import { listBinders, requireBinder } from '@/core/binders/binderQueries';
import { deleteDocuments } from '@/core/documents/deleteDocuments';
import { getDocument, listCurrentPages } from '@/core/documents/documentQueries';
import { addTag, listTags, removeTag } from '@/core/documents/tags';
import { updateDocument, type DocumentChanges } from '@/core/documents/updateDocument';
import { shareDocument } from '@/core/export/shareDocument';
import { getBinderPath } from '@/models/binderTree';
import { createQueryStore } from './queryStore';

/** Returns null if the document was deleted. */
async function loadDocumentData({ database }: Archive, documentId: string) {
  const document = await getDocument(database, documentId);
  if (!document) return null;
  const binders = await listBinders(database);
  return {
    document,
    pages: await listCurrentPages(database, documentId),
    binder: requireBinder(binders, document.binderId),
    binderPath: getBinderPath(binders, document.binderId),
  };
}

export function createDocumentStore(archive: Archive, documentId: string) {
  return createQueryStore(() => loadDocumentData(archive, documentId), {
    updateDocument: (changes: DocumentChanges) => updateDocument(archive, documentId, changes),
    addTag: (tag: string) => addTag(archive, documentId, tag),
    removeTag: (tag: string) => removeTag(archive, documentId, tag),
    shareDocument: () => shareDocument(archive, documentId),
    deleteDocument: () => deleteDocuments(archive, [documentId]),
  });
}

export function createTagStore(archive: Archive) {
  return createQueryStore(() => listTags(archive.database));
}

export type DocumentState = ReturnType<ReturnType<typeof createDocumentStore>['getState']>;
export type DocumentData = NonNullable<DocumentState['data']>;
