import type { SqlExecutor } from '@/core/database/Database';
import type { Document, DocumentSummary } from '@/models/document';
import type { Page } from '@/models/page';

/** Selects `DocumentSummary` rows. Append WHERE and ORDER BY clauses over `documents` and `binders`. */
export const SELECT_DOCUMENT_SUMMARIES = `
  SELECT documents.id, documents.binderId, documents.title, documents.type, documents.sender, documents.docDate,
    documents.amountMinor, documents.currency, documents.createdAt,
    binders.name AS binderName, binders.colour AS binderColour,
    (SELECT thumbnailPath FROM current_pages WHERE documentId = documents.id AND "index" = 0) AS thumbnailPath
  FROM documents CROSS JOIN binders ON binders.id = documents.binderId`;

export async function countDocuments(executor: SqlExecutor): Promise<number> {
  const [row] = await executor.query<{ count: number | null }>(
    'SELECT sum(documentCount) AS count FROM binders',
  );
  return row?.count ?? 0;
}

export function listRecentDocuments(executor: SqlExecutor, limit: number): Promise<DocumentSummary[]> {
  return executor.query(
    `${SELECT_DOCUMENT_SUMMARIES} ORDER BY documents.createdAt DESC, documents.rowNumber DESC LIMIT ?`,
    [limit],
  );
}

export async function getDocument(executor: SqlExecutor, documentId: string): Promise<Document | null> {
  const [row] = await executor.query<Omit<Document, 'tags'> & { tags: string }>(
    `SELECT id, binderId, title, type, sender, senderKey, docDate, amountMinor, currency, dueDate, colourTag, ocrText,
       tags, notes, source, sourceUrl, pageCount, createdAt, updatedAt, syncState
     FROM documents WHERE id = ?`,
    [documentId],
  );
  return row ? { ...row, tags: JSON.parse(row.tags) as string[] } : null;
}

/** Returns the current version of each page, in order. */
export function listCurrentPages(executor: SqlExecutor, documentId: string): Promise<Page[]> {
  return executor.query('SELECT * FROM current_pages WHERE documentId = ? ORDER BY "index"', [documentId]);
}
