import type { CalendarDate } from '@/models/calendarDate';
import type { QueryContext } from '../searchQuery';
import {
  createDayPeriod,
  createMonthPeriod,
  DAY,
  getYear,
  MONTH,
  parseMonth,
  type ClosedPeriod,
  type Direction,
} from './calendar';
import { parseNumberWords } from './numberWords';
import { createPattern, readByRules, type Reading, type Rule } from './reading';

/** A period that recurs every year. It returns null for a year in which it does not exist. */
export type AnnualPeriod = (year: number) => ClosedPeriod | null;

const LEAP_YEAR = 2024;
const YEAR_OFFSETS = [-1, 0, 1, 2, 3, 4];
const SEASON_START_MONTHS: Record<string, number> = { spring: 3, summer: 6, autumn: 9, fall: 9, winter: 12 };
const SOUTHERN_HEMISPHERE_LOCALE = /-(AU|NZ|ZA|AR|CL|BR|UY)\b/;

export const SEASON = `(?:${Object.keys(SEASON_START_MONTHS).join('|')})`;

function createDays(month: string, firstDay: string, lastDay = firstDay): AnnualPeriod | null {
  const getPeriod: AnnualPeriod = (year) => {
    const first = createDayPeriod(year, parseMonth(month), parseNumberWords(firstDay));
    const last = createDayPeriod(year, parseMonth(month), parseNumberWords(lastDay));
    return first && last && first.from <= last.to ? { from: first.from, to: last.to } : null;
  };
  return getPeriod(LEAP_YEAR) && getPeriod;
}

function createMonths(firstMonth: number, monthCount: number): AnnualPeriod {
  return (year) => createMonthPeriod(year, firstMonth, monthCount);
}

const RULES: Rule<AnnualPeriod, QueryContext>[] = [
  [
    createPattern(`(${DAY})(?: (?:to|and|until|-) (?:the )?(${DAY}))? (?:of )?(${MONTH})`),
    ([firstDay = '', lastDay, month = '']) => createDays(month, firstDay, lastDay),
  ],
  [createPattern(`(${MONTH}) (?:the )?(${DAY})`), ([month = '', day = '']) => createDays(month, day)],
  [createPattern(`(?:month of )?(${MONTH})`), ([month = '']) => createMonths(parseMonth(month), 1)],
  [
    createPattern(
      '(?:q|quarter) ?([1-4]|one|two|three|four)|(first|second|third|fourth|1st|2nd|3rd|4th) quarter',
    ),
    ([cardinal, ordinal = '']) => createMonths(parseNumberWords(cardinal ?? ordinal) * 3 - 2, 3),
  ],
  [createPattern('(?:last|final) quarter(?= of)'), () => createMonths(10, 3)],
  [
    createPattern('h([12])(?= \\d{4})|(first|second|1st|2nd) half'),
    ([cardinal, ordinal = '']) => createMonths(parseNumberWords(cardinal ?? ordinal) * 6 - 5, 6),
  ],
  [
    createPattern(`(${SEASON})`),
    ([season = ''], { locale }) => {
      const monthOffset = SOUTHERN_HEMISPHERE_LOCALE.test(locale) ? 6 : 0;
      return createMonths(((SEASON_START_MONTHS[season] ?? 0) + monthOffset) % 12 || 12, 3);
    },
  ],
];

export function readAnnualPeriod(text: string, context: QueryContext): Reading<AnnualPeriod> | null {
  return readByRules(RULES, text, context);
}

/** Returns the first occurrence that `isAccepted`, going from the year of `anchor` in `direction`. */
export function findOccurrence(
  annualPeriod: AnnualPeriod,
  anchor: CalendarDate,
  direction: Direction,
  isAccepted = ({ from, to }: ClosedPeriod) => (direction === 'past' ? from <= anchor : to >= anchor),
): ClosedPeriod | null {
  for (const offset of YEAR_OFFSETS) {
    const period = annualPeriod(getYear(anchor) + (direction === 'past' ? -offset : offset));
    if (period && isAccepted(period)) return period;
  }
  return null;
}
