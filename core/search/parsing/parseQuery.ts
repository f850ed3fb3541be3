import {
  MAX_QUERY_LENGTH,
  type Filter,
  type QueryContext,
  type QueryFilter,
  type SearchQuery,
} from '../searchQuery';
import { readAmountRange } from './amounts';
import { MONTH } from './calendar';
import { readDeadlineFilter } from './deadlines';
import { readColour, readType } from './keywords';
import { readPeriod } from './periods';
import { createPattern, readPast, type Reading } from './reading';
import { readSender } from './senders';
import { hasCollectiveNoun, selectTerms } from './terms';

const COURTESY_PHRASE = createPattern('may i|(?:pull|bring|look|dig) (?:up|out)|thank you');
/** A quoted phrase, a number written in groups (an IBAN, a phone number), or one word. */
const TEXT_UNIT =
  /^(?:"[^" ][^"]*"|(?:[a-z]{2}\d\d(?: [a-z]{4})?|\d{2,})(?: \d{3,})+(?: \d{1,2})?(?= |$)|[^ ]*) ?/i;

/** Separates the symbols that the grammar treats as words: "March-May", ">50", "50+". */
const SPACING_RULES: [RegExp, string][] = [
  [new RegExp(`\\b(${MONTH}|q[1-4])-(?=(?:${MONTH}|q[1-4])\\b)`, 'gi'), '$1 - '],
  [/(^| )(20\d\d)-(?=20\d\d[.,?!]?(?: |$))/g, '$1$2 - '],
  [/([£€$]\d[\d.,]*)-(?=[£€$]?\d)|(\d[£€$]?)-(?=[\d.,]+ ?(?:[£€$]|euros?|pounds|dollars))/gi, '$1$2 - '],
  [/([<>]=?|[≤≥~])(?=[£€$\d])/g, ' $1 '],
  [/(\d)\+(?= |$)/g, '$1 +'],
  [/([a-z]{3}[,;])(?=[a-z])/gi, '$1 '],
];

function normalizeText(input: string): string {
  const text = input
    .slice(0, MAX_QUERY_LENGTH)
    .normalize('NFKC')
    .replace(/[\u00ad\u200b\u2060\ufeff]/g, '')
    .replace(/[\s\p{Cc}\p{Cs}]/gu, ' ')
    .replace(/[‘’]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/[‐-―−]/g, '-');
  return SPACING_RULES.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text)
    .replace(/ +/g, ' ')
    .trim();
}

function readPeriodFilter(
  text: string,
  precedingText: string,
  context: QueryContext,
): Reading<Filter> | null {
  const reading = readPeriod(text, { ...context, direction: 'past' });
  if (!reading) return null;
  const year = /^(\d{4})\W*$/.exec(text.slice(0, text.length - reading.rest.length))?.[1];
  const yearLabel = year ? { year, precedingWord: /(\p{L}+) $/u.exec(precedingText)?.[1] } : undefined;
  return { value: { kind: 'period', period: reading.value, yearLabel }, rest: reading.rest };
}

function mapReading<Value>(reading: Reading<Value> | null, createFilter: (value: Value) => Filter) {
  return reading && { value: createFilter(reading.value), rest: reading.rest };
}

/** The order resolves overlaps: a sender may be named after a month or a colour, and an amount may look like a year. */
function readFilter(text: string, precedingText: string, context: QueryContext): Reading<Filter> | null {
  return (
    mapReading(readSender(text, context.senderIndex), (sender) => ({ kind: 'sender', sender })) ??
    readDeadlineFilter(text, context) ??
    mapReading(readAmountRange(text, context), (range) => ({ kind: 'amount', range })) ??
    readPeriodFilter(text, precedingText, context) ??
    mapReading(readType(text), (type) => ({ kind: 'type', type })) ??
    mapReading(readColour(text), (colour) => ({ kind: 'colour', colour }))
  );
}

/** Reads filters from left to right. Words in double quotes are never read as a filter. */
export function parseQuery(input: string, context: QueryContext): SearchQuery {
  const text = normalizeText(input);
  const filters: QueryFilter[] = [];
  const words: string[] = [];
  let rest = text;
  while (rest !== '') {
    const afterCourtesy = readPast(COURTESY_PHRASE, rest);
    const start = text.length - rest.length;
    const filter = rest.startsWith('"') ? null : readFilter(rest, text.slice(0, start), context);
    if (afterCourtesy !== null) {
      rest = afterCourtesy;
    } else if (filter) {
      filters.push({ ...filter.value, start, end: text.length - filter.rest.length });
      rest = filter.rest;
    } else {
      const word = TEXT_UNIT.exec(rest)?.[0] ?? rest;
      words.push(word.trim());
      rest = rest.slice(word.length);
    }
  }
  const terms = selectTerms(words, { keepsStopWords: false });
  const hasOnlyStopWords = filters.length === 0 && terms.length === 0 && !hasCollectiveNoun(text);
  return { text, filters, terms: hasOnlyStopWords ? selectTerms(words, { keepsStopWords: true }) : terms };
}
