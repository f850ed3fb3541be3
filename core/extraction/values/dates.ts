import { createCalendarDate, type CalendarDate } from '@/models/calendarDate';
import type { Mention, Segment } from '../layout/segments';
import { getKeywords, type Keyword } from '../text/keywords';
import { overlapsSpan, type Token } from '../text/tokens';

/** A date as written. In a numeric date, `day` is the first number and `month` the second. */
export interface DateParts {
  day: number;
  month: number;
  year: number | null;
  /** Set if the month is a number that could also be the day. */
  separator: string | null;
}

// The lookarounds reject digits inside a serial, account or phone number.
const YEAR_FIRST_PATTERN = /(?<![\d.-])((?:19|20)\d\d)([-/.])(\d\d?)\2(\d\d?)(?![\d]|[-/.]\d|t\d{6})/g;
const YEAR_LAST_PATTERN =
  /(?<!\d|\d[.,-])(\d\d?) ?([-/.]) ?(\d\d?) ?\2(?: ?((?:19|20)\d\d)|(\d\d))(?!\d|\2\d{1,2}(?![\d./])|-\d{3}|,\d\d\b)/g;
/** The second date of "01.01.26-31.12.26". */
const RANGE_END_PATTERN = /(?<=[./]\d{2,4}-)(\d\d?)([/.])(\d\d?)\2(?:((?:19|20)\d\d)|(\d\d))(?!\d)/g;
const YEARLESS_PATTERN = /(?<![\d.,/-])(\d\d?)([./])(\d\d?)(?![\d/%]|[.,]\d| ?[€%])/g;
export const TIME_PATTERN = /\b[012]?\d[:h][0-5]\d/;
const GAP_PATTERN = /^[ .,/°'’-]{0,3}$/;
const TWO_DIGIT_YEAR_PIVOT = 70;

function parseYear(digits: string): number {
  const year = Number(digits);
  if (digits.length === 4) return year;
  return year + (year < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900);
}

function matchDates(
  segment: Segment,
  pattern: RegExp,
  parse: (groups: string[]) => DateParts,
): Mention<DateParts>[] {
  return Array.from(segment.text.matchAll(pattern), ({ 0: text, index, ...groups }) => ({
    segment,
    start: index,
    end: index + text.length,
    value: parse(Array.from({ length: 5 }, (_, groupIndex) => groups[groupIndex + 1] ?? '')),
  }));
}

function parseYearLast([day, separator = '', month, longYear, shortYear]: string[]): DateParts {
  const year = longYear || shortYear;
  return { day: Number(day), month: Number(month), year: year ? parseYear(year) : null, separator };
}

function parseYearFirst([year, , month, day]: string[]): DateParts {
  return { day: Number(day), month: Number(month), year: Number(year), separator: null };
}

/** Returns the index of the number next to the token at `index`, skipping fillers such as "th of". */
function findAdjacentNumber(segment: Segment, index: number, step: 1 | -1): number {
  const { tokens, text } = segment;
  const fillers = getKeywords(segment, 'grammar', 'dateFiller');
  for (let current = index; ; current += step) {
    const [token, next] = [tokens[current], tokens[current + step]];
    if (!token || !next) return -1;
    if (!GAP_PATTERN.test(step > 0 ? text.slice(token.end, next.start) : text.slice(next.end, token.start)))
      return -1;
    if (next.isNumber) return current + step;
    if (!fillers.some(({ start }) => start === next.start)) return -1;
  }
}

function parseNamedDate(segment: Segment, month: Keyword<'month'>): Mention<DateParts>[] {
  const { tokens, text } = segment;
  const monthIndex = tokens.findIndex(({ start }) => start === month.start);
  const before = tokens[findAdjacentNumber(segment, monthIndex, -1)];
  const afterIndex = findAdjacentNumber(segment, monthIndex, 1);
  const after = tokens[afterIndex];
  const last = after && tokens[findAdjacentNumber(segment, afterIndex, 1)];
  const isDay = (token?: Token): token is Token => !!token && token.key.length <= 2;
  const isYear = (token?: Token): token is Token => !!token && /^(19|20)\d\d$/.test(token.key);
  const createMention = (day: Token, year?: Token) => ({
    segment,
    start: Math.min(day.start, month.start),
    end: Math.max(day.end, month.end, year?.end ?? 0),
    value: {
      day: Number(day.key),
      month: Number(month.kind),
      year: year ? parseYear(year.key) : null,
      separator: null,
    },
  });
  if (isDay(after) && isYear(last)) return [createMention(after, last)];
  if (isDay(before)) {
    const isShortYear = after?.key.length === 2 && !/^[:.,]\d/.test(text.slice(after.end, after.end + 2));
    return [createMention(before, isYear(after) || isShortYear ? after : undefined)];
  }
  return isDay(after) ? [createMention(after)] : [];
}

/** "30.06" is a date only after a label or a preposition; elsewhere it is an amount or a fraction. */
function isAfterDateKeyword({ segment, start }: Mention<DateParts>): boolean {
  const source = start === 0 ? segment.left : segment;
  const end = start === 0 ? (source?.text.length ?? 0) : start;
  const isAmountLabel = (keywordEnd: number) =>
    !!source &&
    getKeywords(source, 'amount').some((other) => other.end === keywordEnd && other.kind !== 'generic');
  return (
    !!source &&
    getKeywords(source, 'date', 'due', 'until', 'on').some(
      (keyword) => keyword.end <= end && end - keyword.end <= 2 && !isAmountLabel(keyword.end),
    )
  );
}

export function toDate({ day, month }: DateParts, year: number, isDayFirst: boolean): CalendarDate | null {
  return isDayFirst ? createCalendarDate(year, month, day) : createCalendarDate(year, day, month);
}

const LEAP_YEAR = 2000;

function isExistingDate({ value }: Mention<DateParts>): boolean {
  const year = value.year ?? LEAP_YEAR;
  return (
    toDate(value, year, true) !== null || (value.separator !== null && toDate(value, year, false) !== null)
  );
}

/** Returns the dates of `segment` in text order. */
export function findDates(segment: Segment): Mention<DateParts>[] {
  if (!segment.tokens.some(({ isNumber }) => isNumber)) return [];
  const candidates = [
    ...matchDates(segment, YEAR_FIRST_PATTERN, parseYearFirst),
    ...matchDates(segment, YEAR_LAST_PATTERN, parseYearLast),
    ...matchDates(segment, RANGE_END_PATTERN, parseYearLast),
    ...getKeywords(segment, 'month').flatMap((month) => parseNamedDate(segment, month)),
    ...matchDates(segment, YEARLESS_PATTERN, parseYearLast).filter(isAfterDateKeyword),
  ];
  const dates: Mention<DateParts>[] = [];
  for (const candidate of candidates.filter(isExistingDate))
    if (!dates.some((date) => overlapsSpan(date, candidate))) dates.push(candidate);
  return dates.sort((first, second) => first.start - second.start);
}
