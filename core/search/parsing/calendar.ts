import { addMonths } from 'date-fns/addMonths';
import {
  addCalendarDays,
  createCalendarDate,
  toCalendarDate,
  toLocalDate,
  type CalendarDate,
} from '@/models/calendarDate';
import type { Period, QueryContext } from '../searchQuery';
import {
  BELOW_HUNDRED_WORDS,
  ORDINAL_WORDS,
  parseNumberWords,
  TWO_DIGIT_WORDS,
  UNIT_WORD,
} from './numberWords';
import { createPattern } from './reading';

export type ClosedPeriod = Required<Period>;

/** Where a date without a year is looked for: documents lie in the past, deadlines in the future. */
export type Direction = 'past' | 'future';

const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTHS_PER_UNIT: Record<string, number> = { month: 1, quarter: 3, year: 12 };
const DAYS_PER_UNIT: Record<string, number> = { day: 1, week: 7, fortnight: 14 };

// Regular expression sources without capture groups.
export const MONTH =
  '(?:january|february|march|april|may|june|july|august|september|october|november|december|(?:jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)\\.?)';
export const DAY = `(?:\\d{1,2}(?:st|nd|rd|th|\\.)?|${ORDINAL_WORDS})`;
export const YEAR = `(?:19\\d\\d|20\\d\\d|(?:nineteen|twenty)[ -](?:${TWO_DIGIT_WORDS}|oh ${UNIT_WORD})|two thousand (?:and )?${BELOW_HUNDRED_WORDS})`;
export const UNIT = '(?:day|week|fortnight|month|quarter|year)';

export const TIME_UNIT = createPattern(`${UNIT}s?`);

/** Returns the 1-based number of a lower-case `MONTH`. */
export function parseMonth(name: string): number {
  return MONTH_PREFIXES.indexOf(name.slice(0, 3)) + 1;
}

/** Returns the value of a lower-case `YEAR`. */
export function parseYear(text: string): number {
  const [, century, remainder = ''] = /^(nineteen|twenty)[ -](.+)/.exec(text) ?? [];
  return century ? parseNumberWords(century) * 100 + parseNumberWords(remainder) : parseNumberWords(text);
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

/** `firstMonth` is 1-based, and may lie outside 1 to 12. */
export function createMonthPeriod(year: number, firstMonth: number, monthCount: number): ClosedPeriod {
  return {
    from: toCalendarDate(new Date(year, firstMonth - 1, 1)),
    to: toCalendarDate(new Date(year, firstMonth - 1 + monthCount, 0)),
  };
}

/** Returns null if the day does not exist. */
export function createDayPeriod(year: number, month: number, day: number): ClosedPeriod | null {
  const date = createCalendarDate(year, month, day);
  return date === null ? null : { from: date, to: date };
}

/** `unit` is a lower-case `UNIT`. */
export function addUnits(date: CalendarDate, unit: string, count: number): CalendarDate {
  const monthCount = MONTHS_PER_UNIT[unit];
  if (monthCount) return toCalendarDate(addMonths(toLocalDate(date), count * monthCount));
  return addCalendarDays(date, count * (DAYS_PER_UNIT[unit] ?? 1));
}

/** Returns the whole calendar unit that lies `offset` units from the current one. */
export function getUnitPeriod(
  unit: string,
  offset: number,
  { today, firstWeekday }: QueryContext,
): ClosedPeriod {
  const date = addUnits(today, unit, offset);
  const monthCount = MONTHS_PER_UNIT[unit];
  if (monthCount) {
    const monthIndex = toLocalDate(date).getMonth();
    return createMonthPeriod(getYear(date), monthIndex - (monthIndex % monthCount) + 1, monthCount);
  }
  if (unit === 'day') return { from: date, to: date };
  const from = addCalendarDays(date, -((toLocalDate(date).getDay() - firstWeekday + 7) % 7));
  return { from, to: addCalendarDays(addUnits(from, unit, 1), -1) };
}
