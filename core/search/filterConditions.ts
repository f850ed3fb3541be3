import { toSenderKey } from '@/core/extraction/senderKey';
import type { SqlValue } from '@/core/ports/databaseDriver';
import type { CalendarDate } from '@/models/calendarDate';
import { getDecimalCount } from '@/models/money';
import { listBinderColours } from './colours';
import type { AmountRange, DeadlineCondition, Filter, Period } from './searchQuery';

/** An SQL expression with its positional parameters. */
export interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

export interface FilterContext {
  today: CalendarDate;
  /** Every currency in the archive. */
  currencies: string[];
}

const EARLIEST_DATE = '0000-01-01';
const LATEST_DATE = '9999-12-31';

export function joinFragments(fragments: SqlFragment[], operator: 'AND' | 'OR'): SqlFragment {
  const identity = operator === 'AND' ? 'true' : 'false';
  return {
    sql: fragments.map(({ sql }) => `(${sql})`).join(` ${operator} `) || identity,
    parameters: fragments.flatMap(({ parameters }) => parameters),
  };
}

export function createMatchCondition(expression: string): SqlFragment {
  return {
    sql: 'rowNumber IN (SELECT rowid FROM document_search WHERE document_search MATCH ?)',
    parameters: [expression],
  };
}

function createPeriodCondition(
  column: string,
  { from = EARLIEST_DATE, to = LATEST_DATE }: Period,
): SqlFragment {
  return { sql: `${column} BETWEEN ? AND ?`, parameters: [from, to] };
}

function createAmountCondition(range: AmountRange, currencies: string[]): SqlFragment {
  const { minHundredths = Number.MIN_SAFE_INTEGER, maxHundredths = Number.MAX_SAFE_INTEGER } = range;
  const conditions = (range.currency ? [range.currency] : currencies).map((currency) => ({
    sql: 'currency = ? AND amountMinor * 100.0 / ? BETWEEN ? AND ?',
    parameters: [currency, 10 ** getDecimalCount(currency), minHundredths, maxHundredths],
  }));
  return joinFragments(conditions, 'OR');
}

/** A deadline that is done is no longer due, unless the query asks about days that have passed. */
function createDeadlineCondition(
  condition: DeadlineCondition,
  period: Period,
  today: CalendarDate,
): SqlFragment {
  const isHistorical = period.from !== undefined || (period.to !== undefined && period.to < today);
  const states: Record<DeadlineCondition, SqlFragment> = {
    due: { sql: 'NOT done OR at < ?', parameters: [isHistorical ? today : EARLIEST_DATE] },
    expiring: { sql: "kind IN ('expiry', 'renewal')", parameters: [] },
    overdue: { sql: 'NOT done', parameters: [] },
    unpaid: { sql: "NOT done AND kind = 'due'", parameters: [] },
  };
  const { sql, parameters } = joinFragments(
    [states[condition], createPeriodCondition('substr(at, 1, 10)', period)],
    'AND',
  );
  return {
    sql: `rowNumber IN (
      SELECT (SELECT rowNumber FROM documents WHERE documents.id = documentId) FROM deadlines WHERE ${sql})`,
    parameters,
  };
}

function createCondition(filter: Filter, { today, currencies }: FilterContext): SqlFragment {
  switch (filter.kind) {
    case 'type':
      return { sql: 'type = ?', parameters: [filter.type] };
    case 'sender':
      return { sql: 'senderKey = ?', parameters: [toSenderKey(filter.sender)] };
    case 'colour':
      return {
        sql: 'colourTag = ? OR binderId IN (SELECT id FROM binders WHERE colour IN (SELECT value FROM json_each(?)))',
        parameters: [filter.colour, JSON.stringify(listBinderColours(filter.colour))],
      };
    case 'period': {
      const dateCondition = createPeriodCondition('sortDate', filter.period);
      if (!filter.yearLabel) return dateCondition;
      const { year, precedingWord } = filter.yearLabel;
      const phrase = precedingWord ? ` OR "${precedingWord} ${year}"` : '';
      return joinFragments([dateCondition, createMatchCondition(`{title tags}: "${year}"${phrase}`)], 'OR');
    }
    case 'deadline':
      return createDeadlineCondition(filter.condition, filter.period, today);
    case 'amount':
      return createAmountCondition(filter.range, currencies);
  }
}

/** Filters with the same key are alternatives ("March or May"). Others narrow each other ("over 20 under 50"). */
function getGroupKey(filter: Filter): string {
  switch (filter.kind) {
    case 'period':
      return [filter.kind, 'from' in filter.period, 'to' in filter.period].join();
    case 'amount':
      return [filter.kind, 'minHundredths' in filter.range, 'maxHundredths' in filter.range].join();
    case 'deadline':
      return [filter.kind, filter.condition === 'unpaid'].join();
    default:
      return filter.kind;
  }
}

/** Returns the condition on `documents` that `filters` state together. */
export function createFilterCondition(filters: Filter[], context: FilterContext): SqlFragment {
  const groups = new Map<string, SqlFragment[]>();
  for (const filter of filters) {
    const key = getGroupKey(filter);
    groups.set(key, [...(groups.get(key) ?? []), createCondition(filter, context)]);
  }
  return joinFragments(
    [...groups.values()].map((conditions) => joinFragments(conditions, 'OR')),
    'AND',
  );
}
