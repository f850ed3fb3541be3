import type { CalendarDate } from '@/models/calendarDate';
import type { DocumentType } from '@/models/document';
import type { SearchColour } from './colours';

export const MAX_QUERY_LENGTH = 500;

/** Bounds are inclusive. An absent bound is open. */
export interface Period {
  from?: CalendarDate;
  to?: CalendarDate;
}

/** Bounds are inclusive, in hundredths of the major unit whatever the currency. An absent bound is open. */
export interface AmountRange {
  minHundredths?: number;
  maxHundredths?: number;
  /** True if the query states the amount just outside the bound, as "over 50" does. */
  isExclusive?: boolean;
  /** Absent if the query names no currency. */
  currency?: string;
}

/** A year without a preposition. It may be part of a document's name, not its date: "tax return 2025". */
interface YearLabel {
  year: string;
  /** Letters only. */
  precedingWord?: string;
}

export type DeadlineCondition = 'due' | 'expiring' | 'overdue' | 'unpaid';

export type Filter =
  | { kind: 'type'; type: DocumentType }
  | { kind: 'sender'; sender: string }
  | { kind: 'colour'; colour: SearchColour }
  | { kind: 'period'; period: Period; yearLabel?: YearLabel }
  | { kind: 'deadline'; condition: DeadlineCondition; period: Period }
  | { kind: 'amount'; range: AmountRange };

/** A filter with the offsets in `SearchQuery.text` of the words that state it. `end` is exclusive. */
export type QueryFilter = Filter & { start: number; end: number };

export interface SearchQuery {
  /** The input with normalised characters and spacing. */
  text: string;
  filters: QueryFilter[];
  /** Lower-case words and quoted phrases for full-text search. */
  terms: string[];
}

export interface QueryContext {
  today: CalendarDate;
  /** Known senders by `toSenderKey`. */
  senderIndex: Map<string, string>;
  /** Decides which dollar "$" means. */
  currency: string;
  /** Decides whether 03/04/2026 is in March or April. */
  locale: string;
  /** 0 is Sunday. */
  firstWeekday: number;
}

export function selectFilters<Kind extends Filter['kind']>({ filters }: SearchQuery, kind: Kind) {
  return filters.filter((filter): filter is Extract<QueryFilter, { kind: Kind }> => filter.kind === kind);
}

/** Returns the text of `query` without the words that state `filter`. */
export function removeFilter({ text }: SearchQuery, { start, end }: QueryFilter): string {
  return `${text.slice(0, start)}${text.slice(end)}`.replace(/^(?:and|or) |[ ,]+(?:(?:and|or) *)?$/gi, '');
}
