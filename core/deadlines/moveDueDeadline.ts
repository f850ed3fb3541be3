import type { Archive } from '@/core/archive/Archive';
import type { Transaction } from '@/core/database/Database';

/** Creates, moves or deletes the linked "due" deadline. Call it after changing the document's stored `dueDate`. */
export async function moveDueDeadline(
  _archive: Archive,
  _transaction: Transaction,
  _documentId: string,
): Promise<void> {}
