import type { SqlExecutor } from '@/core/database/Database';

export interface SnippetPart {
  text: string;
  isMatch: boolean;
}

const MATCH_START = '\u0002';
const MATCH_END = '\u0003';
const EXCERPT_LENGTH = 200;
/** Keeps the first match within the one line that a result row shows. */
const MAX_LEADING_LENGTH = 12;

interface SnippetRow {
  rowNumber: number;
  tags: string;
  notes: string;
  ocrText: string;
}

/** Returns the SQL for the part of a highlighted `column` around its first match. */
function selectExcerpt(column: string): string {
  return `substr(${column}, max(1, instr(${column}, char(2)) - ${EXCERPT_LENGTH / 4}), ${EXCERPT_LENGTH}) AS ${column}`;
}

function shortenLeadingText(text: string): string {
  if (text.length <= MAX_LEADING_LENGTH) return text;
  return `…${text.slice(-MAX_LEADING_LENGTH - 1).replace(/^\S* ?/, '')}`;
}

function toSnippetParts({ tags, notes, ocrText }: SnippetRow): SnippetPart[] {
  const tagList = tags.replaceAll('","', ', ').replace(/\["|"]/g, '');
  const snippet = [notes, tagList, ocrText].find((text) => text.includes(MATCH_START)) ?? '';
  return snippet
    .replace(/\s+/g, ' ')
    .replaceAll(MATCH_END, MATCH_START)
    .split(MATCH_START)
    .map((text, index) => ({ text: index === 0 ? shortenLeadingText(text) : text, isMatch: index % 2 === 1 }))
    .filter(({ text }) => text !== '');
}

/** Returns the snippets by row number. A snippet is empty if only the title or the sender matches. */
export async function loadSnippets(
  executor: SqlExecutor,
  matchExpression: string,
  rowNumbers: number[],
): Promise<Map<number, SnippetPart[]>> {
  // snippet() takes quadratic time in a document's matches, and highlight() linear time.
  // The unary plus keeps the rowid list out of FTS5, which would run the whole query once for each entry.
  const rows = await executor.query<SnippetRow>(
    `WITH highlighted AS MATERIALIZED (
       SELECT rowid AS rowNumber, highlight(document_search, 2, char(2), char(3)) AS tags,
         highlight(document_search, 3, char(2), char(3)) AS notes,
         highlight(document_search, 4, char(2), char(3)) AS ocrText
       FROM document_search WHERE document_search MATCH ? AND +rowid IN (SELECT value FROM json_each(?))
     )
     SELECT rowNumber, tags, ${selectExcerpt('notes')}, ${selectExcerpt('ocrText')} FROM highlighted`,
    [matchExpression, JSON.stringify(rowNumbers)],
  );
  return new Map(rows.map((row) => [row.rowNumber, toSnippetParts(row)]));
}
