import type { SqlExecutor } from '@/core/database/Database';
import { SELECT_DOCUMENT_SUMMARIES } from '@/core/documents/documentQueries';
import type { DocumentSummary } from '@/models/document';
import type { SearchMatches } from './findMatches';
import { loadSnippets, type SnippetPart } from './snippets';

export const RESULT_PAGE_SIZE = 50;

export interface SearchResult {
  document: DocumentSummary;
  snippet: SnippetPart[];
}

/** Returns the results of `matches` from index `start` up to, and not including, `end`. */
export async function loadResults(
  executor: SqlExecutor,
  { rowNumbers, matchExpression }: SearchMatches,
  start = 0,
  end = start + RESULT_PAGE_SIZE,
): Promise<SearchResult[]> {
  const pageRowNumbers = rowNumbers.slice(start, end);
  if (pageRowNumbers.length === 0) return [];
  const rows = await executor.query<DocumentSummary & { rowNumber: number }>(
    `SELECT summary.*, matches.value AS rowNumber FROM json_each(?) AS matches
     CROSS JOIN (${SELECT_DOCUMENT_SUMMARIES}) AS summary
       ON summary.id = (SELECT id FROM documents WHERE rowNumber = matches.value)
     ORDER BY matches.key`,
    [JSON.stringify(pageRowNumbers)],
  );
  const snippets =
    matchExpression === null ? null : await loadSnippets(executor, matchExpression, pageRowNumbers);
  return rows.map(({ rowNumber, ...summary }) => ({
    document: summary,
    snippet: snippets?.get(rowNumber) ?? [],
  }));
}

export async function listMatchIds(executor: SqlExecutor, { rowNumbers }: SearchMatches): Promise<string[]> {
  const rows = await executor.query<{ id: string }>(
    `SELECT documents.id FROM json_each(?) AS matches CROSS JOIN documents ON rowNumber = matches.value
     ORDER BY matches.key`,
    [JSON.stringify(rowNumbers)],
  );
  return rows.map(({ id }) => id);
}
