import type { SqlExecutor } from '@/core/database/Database';
import type { SqlValue } from '@/core/ports/databaseDriver';
import { DOCUMENT_TYPES, type DocumentSummary, type DocumentType } from '@/models/document';
import { SELECT_DOCUMENT_SUMMARIES } from './documentQueries';

/** An absent property matches every document. */
export interface DocumentFilter {
  /** Matches the documents directly in the binder. */
  binderId?: string;
  type?: DocumentType;
  /** Four digits. A document without `docDate` belongs to the year in which it was added. */
  year?: string;
}

export interface FilterOptions {
  types: DocumentType[];
  /** Descending. */
  years: string[];
}

function createCondition({ binderId, type, year }: DocumentFilter): { sql: string; parameters: SqlValue[] } {
  const clauses: [string, ...SqlValue[]][] = [['TRUE']];
  if (binderId !== undefined) clauses.push(['documents.binderId = ?', binderId]);
  if (type !== undefined) clauses.push(['documents.type = ?', type]);
  if (year !== undefined)
    clauses.push(['documents.sortDate BETWEEN ? AND ?', `${year}-01-01`, `${year}-12-31`]);
  return {
    sql: clauses.map(([sql]) => sql).join(' AND '),
    parameters: clauses.flatMap(([, ...parameters]) => parameters),
  };
}

/** Returns up to `limit` documents by date descending, starting after the document `afterId`. */
export function listDocuments(
  executor: SqlExecutor,
  filter: DocumentFilter,
  { limit, afterId }: { limit: number; afterId?: string },
): Promise<DocumentSummary[]> {
  const { sql, parameters } = createCondition(filter);
  const cursorSql =
    afterId === undefined
      ? ''
      : 'AND (documents.sortDate, documents.rowNumber) < (SELECT sortDate, rowNumber FROM documents WHERE id = ?)';
  return executor.query(
    `${SELECT_DOCUMENT_SUMMARIES} WHERE ${sql} ${cursorSql}
     ORDER BY documents.sortDate DESC, documents.rowNumber DESC LIMIT ?`,
    [...parameters, ...(afterId === undefined ? [] : [afterId]), limit],
  );
}

export async function listDocumentIds(executor: SqlExecutor, filter: DocumentFilter): Promise<string[]> {
  const { sql, parameters } = createCondition(filter);
  const rows = await executor.query<{ id: string }>(`SELECT id FROM documents WHERE ${sql}`, parameters);
  return rows.map(({ id }) => id);
}

/** Returns the types and years that occur in the binder, with one index seek for each. */
export async function listFilterOptions(executor: SqlExecutor, binderId?: string): Promise<FilterOptions> {
  const { sql, parameters } = createCondition({ binderId });
  const typeRows = await executor.query<{ type: DocumentType }>(
    `SELECT candidate.value AS type FROM json_each(?) candidate
     WHERE EXISTS (SELECT 1 FROM documents WHERE ${sql} AND documents.type = candidate.value)`,
    [JSON.stringify(DOCUMENT_TYPES), ...parameters],
  );
  const yearRows = await executor.query<{ year: string }>(
    `WITH RECURSIVE years (year) AS (
       SELECT substr((SELECT max(sortDate) FROM documents WHERE ${sql}), 1, 4)
       UNION ALL
       SELECT substr((SELECT max(sortDate) FROM documents WHERE ${sql} AND sortDate < years.year), 1, 4)
       FROM years WHERE year IS NOT NULL
     ) SELECT year FROM years WHERE year IS NOT NULL`,
    [...parameters, ...parameters],
  );
  return { types: typeRows.map(({ type }) => type), years: yearRows.map(({ year }) => year) };
}
