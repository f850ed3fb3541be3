import type { Archive } from '@/core/archive/Archive';
import { setDeadlineDone } from '@/core/deadlines/completeDeadline';
import { listDocumentDeadlines } from '@/core/deadlines/deadlineQueries';
import { createQueryStore } from './queryStore';

export function createDocumentDeadlinesStore(archive: Archive, documentId: string) {
  return createQueryStore(() => listDocumentDeadlines(archive.database, documentId), {
    setDone: (id: string, done: boolean) => setDeadlineDone(archive, id, done),
  });
}
