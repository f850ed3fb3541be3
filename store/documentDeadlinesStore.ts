import type { Archive } from '@/core/archive/Archive';
import { listDocumentDeadlines } from '@/core/deadlines/deadlineQueries';
import { createQueryStore } from './queryStore';

export function createDocumentDeadlinesStore(archive: Archive, documentId: string) {
  return createQueryStore(() => listDocumentDeadlines(archive.database, documentId));
}
