import { addCalendarDays, toLocalDate } from '@/models/calendarDate';
import type { QueryContext } from '../searchQuery';
import { addUnits, getUnitPeriod, UNIT, type ClosedPeriod, type Direction } from './calendar';
import { BELOW_HUNDRED_WORDS, parseNumberWords } from './numberWords';
import { createPattern, readByRules, type Reading, type Rule } from './reading';

export interface PeriodContext extends QueryContext {
  direction: Direction;
}

const WEEKDAYS = 'sunday monday tuesday wednesday thursday friday saturday'.split(' ');
const SOON_DAY_COUNT = 30;

// Regular expression sources without capture groups.
export const COUNT = `(?:\\d{1,3}|${BELOW_HUNDRED_WORDS}|(?:a )?couple(?: of)?|(?:a )?few|an?)`;
export const MODIFIER = '(?:this|current|last|previous|next|coming|following)';

export function parseCount(text = 'one'): number {
  if (text.includes('few')) return 3;
  if (text.includes('couple')) return 2;
  return text.startsWith('a') ? 1 : parseNumberWords(text);
}

/** Returns -1, 0 or 1 for a lower-case `MODIFIER`. */
export function parseModifier(modifier: string): number {
  if (modifier === 'this' || modifier === 'current') return 0;
  return modifier === 'last' || modifier === 'previous' ? -1 : 1;
}

/** Returns the period between today and `count` units from today. */
function getRollingPeriod(unit: string, count: number, { today }: QueryContext): ClosedPeriod {
  const date = addUnits(today, unit, count);
  return count < 0 ? { from: date, to: today } : { from: today, to: date };
}

function getWeekday(name: string, modifier: string | undefined, context: PeriodContext): ClosedPeriod {
  const offset = modifier ? parseModifier(modifier) : 0;
  const daysAhead = (WEEKDAYS.indexOf(name) - toLocalDate(context.today).getDay() + 7) % 7;
  const isPast = offset === 0 ? context.direction === 'past' : offset < 0;
  const dayCount = daysAhead === 0 ? offset * 7 : daysAhead - (isPast ? 7 : 0);
  const date = addCalendarDays(context.today, dayCount);
  return { from: date, to: date };
}

const RULES: Rule<ClosedPeriod, PeriodContext>[] = [
  [createPattern('today|tonight|now'), (_, context) => getUnitPeriod('day', 0, context)],
  [createPattern('yesterday'), (_, context) => getUnitPeriod('day', -1, context)],
  [createPattern('tomorrow'), (_, context) => getUnitPeriod('day', 1, context)],
  [
    createPattern(`(${UNIT}) (?:(before) (?:last|yesterday)|after (?:next|tomorrow))`),
    ([unit = '', before], context) => getUnitPeriod(unit, before ? -2 : 2, context),
  ],
  [
    createPattern('year to date|ytd'),
    (_, context) => ({ ...getUnitPeriod('year', 0, context), to: context.today }),
  ],
  [
    createPattern(`(${MODIFIER}) (?:calendar )?(${UNIT})s?`),
    ([modifier = '', unit = ''], context) => getUnitPeriod(unit, parseModifier(modifier), context),
  ],
  [
    createPattern(`(?:past|last|previous) (?:(${COUNT}) )?(${UNIT})s?`),
    ([count, unit = ''], context) => getRollingPeriod(unit, -parseCount(count), context),
  ],
  [
    createPattern(`(?:next|coming|following) (${COUNT}) (${UNIT})s?`),
    ([count, unit = ''], context) => getRollingPeriod(unit, parseCount(count), context),
  ],
  [
    createPattern(`(${COUNT}) (${UNIT})s? ago`),
    ([count, unit = ''], context) => getUnitPeriod(unit, -parseCount(count), context),
  ],
  [
    createPattern(`(?:(${COUNT}) (${UNIT})s?|soon|shortly)`),
    ([count, unit], context) => {
      if (context.direction === 'past') return null;
      return getRollingPeriod(unit ?? 'day', unit ? parseCount(count) : SOON_DAY_COUNT, context);
    },
  ],
  [
    createPattern(`(?:(${MODIFIER}) )?(${WEEKDAYS.join('|')})`),
    ([modifier, name = ''], context) => getWeekday(name, modifier, context),
  ],
];

/** Reads a period that is defined by today's date, such as "last month" or "the next 30 days". */
export function readRelativePeriod(text: string, context: PeriodContext): Reading<ClosedPeriod> | null {
  return readByRules(RULES, text, context);
}
