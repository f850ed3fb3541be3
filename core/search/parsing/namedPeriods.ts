import type { CalendarDate } from '@/models/calendarDate';
import { findOccurrence, readAnnualPeriod, type AnnualPeriod } from './annualPeriods';
import {
  createDayPeriod,
  createMonthPeriod,
  getUnitPeriod,
  getYear,
  parseYear,
  UNIT,
  YEAR,
  type ClosedPeriod,
  type Direction,
} from './calendar';
import { CURRENCY } from './money';
import { ARTICLE, createPattern, readByRules, skipOptional, type Reading, type Rule } from './reading';
import { MODIFIER, parseModifier, readRelativePeriod, type PeriodContext } from './relativePeriods';

/** One period in a query. It is an `AnnualPeriod` if the query gives no year for it. */
export type NamedPeriod = ClosedPeriod | AnnualPeriod;

const MONTH_FIRST_LOCALE = /-(US|PH)\b/;
const YEAR_CONNECTOR = createPattern('of|in');

const MODIFIER_RULES: Rule<number, null>[] = [
  [createPattern(`(${MODIFIER})`), ([modifier = '']) => parseModifier(modifier)],
];

const YEAR_RULES: Rule<number, PeriodContext>[] = [
  [
    createPattern(`(?:year )?(${YEAR})(?! ${CURRENCY}(?: |$))`),
    ([text = ''], { direction, today }) => {
      const year = parseYear(text);
      return direction === 'future' || year <= getYear(today) + 1 ? year : null;
    },
  ],
  [
    createPattern(`(${MODIFIER}|the) year`),
    ([modifier = ''], { today }) => getYear(today) + (modifier === 'the' ? 0 : parseModifier(modifier)),
  ],
];

const NUMERIC_DATE_RULES: Rule<ClosedPeriod, PeriodContext>[] = [
  [
    createPattern('(19\\d\\d|20\\d\\d)-(\\d\\d)-(\\d\\d)'),
    ([year, month, day]) => createDayPeriod(Number(year), Number(month), Number(day)),
  ],
  [
    createPattern('(\\d{1,2})([./-])(\\d{1,2})\\2((?:19|20)?\\d\\d)'),
    ([first, separator, second, yearText = ''], { locale }) => {
      const year = Number(yearText.padStart(4, '20'));
      const dayFirst = createDayPeriod(year, Number(second), Number(first));
      const monthFirst = createDayPeriod(year, Number(first), Number(second));
      const isMonthFirst = separator !== '.' && MONTH_FIRST_LOCALE.test(locale);
      return isMonthFirst ? (monthFirst ?? dayFirst) : (dayFirst ?? monthFirst);
    },
  ],
  [
    createPattern('(0?[1-9]|1[0-2])[./](20\\d\\d)'),
    ([month, year]) => createMonthPeriod(Number(year), Number(month), 1),
  ],
  [
    createPattern('(20\\d\\d)-(0[1-9]|1[0-2])'),
    ([year, month]) => createMonthPeriod(Number(year), Number(month), 1),
  ],
  [createPattern(`(${UNIT})(?= ?$)`), ([unit = ''], context) => getUnitPeriod(unit, 0, context)],
];

function createReading(value: NamedPeriod | null, rest: string): Reading<NamedPeriod> | null {
  return value && { value, rest };
}

/** Reads "March", "March 2026", "March last year" and "last March". */
function readAnnualPeriodWithYear(text: string, context: PeriodContext): Reading<NamedPeriod> | null {
  const { today } = context;
  const modifier = readByRules(MODIFIER_RULES, text, null);
  const annual = readAnnualPeriod(text, context) ?? (modifier && readAnnualPeriod(modifier.rest, context));
  if (!annual) return null;
  const year = readByRules(YEAR_RULES, skipOptional(YEAR_CONNECTOR, annual.rest), context);
  if (year) return createReading(annual.value(year.value), year.rest);
  if (!modifier) return annual;
  const period =
    modifier.value < 0
      ? findOccurrence(annual.value, today, 'past', ({ to }) => to < today)
      : findOccurrence(annual.value, today, 'future', ({ from, to }) =>
          modifier.value > 0 ? from > today : to >= today || getYear(from) === getYear(today),
        );
  return createReading(period, annual.rest);
}

/** Reads "2026", "2026 Q3" and "last year in March". */
function readYearWithAnnualPeriod(text: string, context: PeriodContext): Reading<NamedPeriod> | null {
  const year = readByRules(YEAR_RULES, text, context);
  if (!year) return null;
  const annual = readAnnualPeriod(skipOptional(YEAR_CONNECTOR, year.rest), context);
  if (annual) return createReading(annual.value(year.value), annual.rest);
  return { value: createMonthPeriod(year.value, 1, 12), rest: year.rest };
}

export function readNamedPeriod(text: string, context: PeriodContext): Reading<NamedPeriod> | null {
  const rest = skipOptional(ARTICLE, text);
  return (
    readAnnualPeriodWithYear(rest, context) ??
    readYearWithAnnualPeriod(rest, context) ??
    readRelativePeriod(rest, context) ??
    readByRules(NUMERIC_DATE_RULES, rest, context)
  );
}

export function resolvePeriod(
  period: NamedPeriod,
  anchor: CalendarDate,
  direction: Direction,
): ClosedPeriod | null {
  return typeof period === 'function' ? findOccurrence(period, anchor, direction) : period;
}
