import { addCalendarDays } from '@/models/calendarDate';
import type { Period } from '../searchQuery';
import { SEASON } from './annualPeriods';
import { addUnits, UNIT, type ClosedPeriod } from './calendar';
import { readNamedPeriod, resolvePeriod, type NamedPeriod } from './namedPeriods';
import {
  createKeywordReader,
  createPattern,
  readByRules,
  readPast,
  skipOptional,
  type Reading,
  type Rule,
} from './reading';
import { COUNT, parseCount, type PeriodContext } from './relativePeriods';

const START_OF = '(?: (?:the )?(?:start|beginning) of)?';
const END_OF = '(?: (?:the )?end of)?';

const readPreposition = createKeywordReader({
  since: `(?:since|starting(?: from| in)?|as of|on or after|not before)${START_OF}`,
  until: `(?:until|till?|up (?:to|until)|through|by|on or before|no later than)${END_OF}|before (?:the )?end of`,
  after: `(?:after|later than|newer than)${END_OF}`,
  before: `(?:before|prior to|earlier than|older than|pre)${START_OF}`,
  between: `between${START_OF}`,
  within: `(?:from|in|on|at|of|for|during|throughout|within|over|around)${START_OF}${END_OF}(?: (?:early|mid|late))?`,
});

type Preposition = NonNullable<ReturnType<typeof readPreposition>>['value'];

const INTRODUCTION = createPattern(
  'dated|issued|sent|received|from(?= before| after| between)|back|so far|(?:earlier|later)(?= this| in)',
);
const RANGE_CONNECTOR = createPattern(`(?:to|until|till?|through(?: to)?|thru|up to|-)${END_OF}`);
const BETWEEN_CONNECTOR = createPattern(`(?:and|&|to|-)${END_OF}`);
const LIST_CONNECTOR = createPattern('and|&');
const readOpenEnd = createKeywordReader({
  since: 'onwards?|on(?=[.?!]*$)|(?:and|or) (?:later|newer)',
  until: '(?:and|or) (?:earlier|older)',
});

/** Without a preposition these are ordinary words or reference numbers: "summer camp", "12/03/26". */
const REQUIRES_PREPOSITION = createPattern(
  `(?:the )?(?:${SEASON}(?! (?:of )?(?:\\d{4}|last|this))|${UNIT}(?! \\w)|[a-z]{3,6}day(?<!today|yesterday)|now|19\\d\\d(?! (?:to|-) )|\\d+[./-][\\d./-]*\\d)`,
);

const AGE_RULES: Rule<Period, PeriodContext>[] = [
  [
    createPattern(`older than (${COUNT}) (${UNIT})s?|(?:more than|over) (${COUNT}) (${UNIT})s? (?:old|ago)`),
    ([firstCount, firstUnit, count = firstCount, unit = firstUnit], { today }) => ({
      to: addCalendarDays(addUnits(today, unit ?? 'day', -parseCount(count)), -1),
    }),
  ],
  [
    createPattern(`(?:newer than|less than|under|within) (${COUNT}) (${UNIT})s?(?: old| ago)?`),
    ([count, unit = ''], { today, direction }) =>
      direction === 'past' ? { from: addUnits(today, unit, -parseCount(count)), to: today } : null,
  ],
];

/** An end without a year takes it from the other end: "June to August 2025". */
function resolveRange(
  start: NamedPeriod,
  end: NamedPeriod,
  { today, direction }: PeriodContext,
): ClosedPeriod | null {
  const isAnchoredAtStart =
    typeof start !== 'function' || (typeof end === 'function' && direction === 'future');
  const anchor = resolvePeriod(isAnchoredAtStart ? start : end, today, direction);
  if (!anchor) return null;
  const other = isAnchoredAtStart
    ? resolvePeriod(end, anchor.from, 'future')
    : resolvePeriod(start, anchor.to, 'past');
  if (!other) return null;
  return {
    from: anchor.from < other.from ? anchor.from : other.from,
    to: anchor.to > other.to ? anchor.to : other.to,
  };
}

function readRangeEnd(
  start: Reading<NamedPeriod>,
  connector: RegExp,
  context: PeriodContext,
): Reading<ClosedPeriod> | null {
  const endText = readPast(connector, start.rest);
  const end = endText === null ? null : readNamedPeriod(endText, context);
  const range = end && resolveRange(start.value, end.value, context);
  return range && { value: range, rest: end.rest };
}

/** Reads "March and April 2025" as one period. Periods with a gap between them stay separate filters. */
function readAdjacentPair(start: Reading<NamedPeriod>, context: PeriodContext): Reading<ClosedPeriod> | null {
  const pair = readRangeEnd(start, LIST_CONNECTOR, context);
  const end = pair && readNamedPeriod(skipOptional(LIST_CONNECTOR, start.rest), context);
  if (!end) return null;
  const first = resolvePeriod(start.value, pair.value.from, 'future');
  const second = resolvePeriod(end.value, pair.value.to, 'past');
  return first && addCalendarDays(first.to, 1) === second?.from ? pair : null;
}

function applyPreposition(preposition: Preposition, { from, to }: ClosedPeriod): Period {
  if (preposition === 'since') return { from };
  if (preposition === 'until') return { to };
  if (preposition === 'after') return { from: addCalendarDays(to, 1) };
  if (preposition === 'before') return { to: addCalendarDays(from, -1) };
  return { from, to };
}

export function readPeriod(text: string, context: PeriodContext): Reading<Period> | null {
  const phrase = skipOptional(INTRODUCTION, text);
  const age = readByRules(AGE_RULES, phrase, context);
  if (age) return age;

  const preposition = readPreposition(phrase);
  const isUnannounced = !preposition && phrase === text && context.direction === 'past';
  if (isUnannounced && REQUIRES_PREPOSITION.test(text)) return null;
  const start = readNamedPeriod(preposition?.rest ?? phrase, context);
  if (!start) return null;

  const kind = preposition?.value ?? 'within';
  if (kind === 'within' || kind === 'since' || kind === 'between') {
    const connector = kind === 'between' ? BETWEEN_CONNECTOR : RANGE_CONNECTOR;
    const range =
      readRangeEnd(start, connector, context) ?? (kind === 'within' && readAdjacentPair(start, context));
    if (range) return range;
  }
  const period = resolvePeriod(start.value, context.today, context.direction);
  const openEnd = readOpenEnd(start.rest);
  return period && { value: applyPreposition(openEnd?.value ?? kind, period), rest: (openEnd ?? start).rest };
}
