import type { SqlExecutor } from '@/core/database/Database';

export interface SnippetPart {
  text: string;
  isMatch: boolean;
}

const MATCH_START = '\u0002';
const MATCH_END = '\u0003';
const SNIPPET_TOKEN_COUNT = 16;
/** Keeps the first match within the one line that a result row shows. */
const MAX_LEADING_LENGTH = 12;

const COLUMN_INDEXES = { tags: 2, notes: 3, ocrText: 4 };
const SNIPPET_COLUMNS = Object.entries(COLUMN_INDEXES).map(
  ([name, index]) =>
    `snippet(document_search, ${index}, char(2), char(3), '…', ${SNIPPET_TOKEN_COUNT}) AS ${name}`,
);

type SnippetRow = Record<keyof typeof COLUMN_INDEXES, string> & { rowNumber: number };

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
  // The unary plus keeps the rowid list out of FTS5, which would run the whole query once for each entry.
  const rows = await executor.query<SnippetRow>(
    `SELECT rowid AS rowNumber, ${SNIPPET_COLUMNS.join(', ')} FROM document_search
     WHERE document_search MATCH ? AND +rowid IN (SELECT value FROM json_each(?))`,
    [matchExpression, JSON.stringify(rowNumbers)],
  );
  return new Map(rows.map((row) => [row.rowNumber, toSnippetParts(row)]));
}
