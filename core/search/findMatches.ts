import type { SqlExecutor } from '@/core/database/Database';
import type { Money } from '@/models/money';
import {
  createFilterCondition,
  createMatchCondition,
  joinFragments,
  type SqlFragment,
} from './filterConditions';
import { createMatchExpressions, type MatchExpressions } from './matchExpressions';
import { parseQuery } from './parsing/parseQuery';
import { hasCollectiveNoun } from './parsing/terms';
import type { SearchContext } from './searchContext';
import type { SearchQuery } from './searchQuery';

export interface SearchMatches {
  query: SearchQuery;
  /** `documents.rowNumber` of every match, best first. */
  rowNumbers: number[];
  /** One total for each currency, the most frequent currency first. */
  totals: Money[];
  /** The FTS5 expression of the terms, or null if the query has none. */
  matchExpression: string | null;
}

/** Beside a filter these name the paper, not its content: "the orange letter". */
const GENERIC_TERMS = ['letter', 'letters', 'envelope', 'envelopes', 'mail', 'post'];

/** Ranks by every term in the title or sender, then any term there or in the tags, then no assumed error. */
function listRankConditions({ allTerms, allTermsExactly, anyTerm }: MatchExpressions): SqlFragment[] {
  const expressions = [`{title sender}: (${allTerms})`, `{title sender tags}: (${anyTerm})`, allTermsExactly];
  return expressions.filter((expression) => expression !== null).map(createMatchCondition);
}

async function selectMatches(executor: SqlExecutor, condition: SqlFragment, rankConditions: SqlFragment[]) {
  const order = [...rankConditions.map(({ sql }) => sql), 'sortDate', 'rowNumber'].map(
    (sql) => `${sql} DESC`,
  );
  const [row] = await executor.query<{ rowNumbers: string; totals: string }>(
    `WITH matches AS MATERIALIZED (
       SELECT rowNumber, sortDate, amountMinor, currency FROM documents INDEXED BY documents_for_search
       WHERE ${condition.sql}
     ), totals AS (
       SELECT currency, sum(amountMinor) AS total, count(*) AS documentCount FROM matches
       WHERE currency IS NOT NULL AND amountMinor IS NOT NULL GROUP BY currency
     )
     SELECT
       (SELECT json_group_array(rowNumber ORDER BY ${order.join(', ')}) FROM matches) AS rowNumbers,
       (SELECT json_group_array(json_object('currency', currency, 'amountMinor', total) ORDER BY documentCount DESC)
        FROM totals) AS totals`,
    [condition, ...rankConditions].flatMap(({ parameters }) => parameters),
  );
  return {
    rowNumbers: JSON.parse(row?.rowNumbers ?? '[]') as number[],
    totals: JSON.parse(row?.totals ?? '[]') as Money[],
  };
}

export async function findMatches(
  executor: SqlExecutor,
  text: string,
  context: SearchContext,
): Promise<SearchMatches> {
  const query = parseQuery(text, context);
  const hasFilters = query.filters.length > 0;
  const terms = query.terms.filter((term) => !hasFilters || !GENERIC_TERMS.includes(term));
  if (!hasFilters && terms.length === 0 && !hasCollectiveNoun(query.text)) {
    return { query, rowNumbers: [], totals: [], matchExpression: null };
  }
  const filterCondition = createFilterCondition(query.filters, context);
  if (terms.length === 0) {
    return { query, matchExpression: null, ...(await selectMatches(executor, filterCondition, [])) };
  }
  const expressions = await createMatchExpressions(executor, terms);
  const condition = joinFragments([createMatchCondition(expressions.allTerms), filterCondition], 'AND');
  const matches = await selectMatches(executor, condition, listRankConditions(expressions));
  return { query, matchExpression: expressions.allTerms, ...matches };
}
