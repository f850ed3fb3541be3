import type { AmountRange, QueryContext } from '../searchQuery';
import { MONTH, TIME_UNIT, YEAR } from './calendar';
import { readMoney, type QueryMoney } from './money';
import { createKeywordReader, createPattern, readPast, skipOptional, type Reading } from './reading';

const APPROXIMATE_TOLERANCE = 0.1;

const MORE =
  '(?:over|above|exceeding|in excess of|(?:more|greater|higher|bigger|larger|dearer|more expensive) than)';
const LESS = '(?:under|below|(?:less|lower|smaller|cheaper|fewer) than)';

const readPrefixComparison = createKeywordReader({
  atLeast: `at least|(?:a )?min(?:imum)?(?: of)?|(?:no|not) ${LESS}|starting (?:at|from)|upwards of|>=|≥`,
  atMost: `at most|up ?to|(?:a )?max(?:imum)?(?: of)?|(?:no|not) ${MORE}|<=|≤`,
  over: `${MORE}|>`,
  under: `${LESS}|<`,
  exactly: 'exactly|precisely|equal to|=',
  around: 'around|about|roughly|approx(?:imately)?|close to|circa|~',
});

const readSuffixComparison = createKeywordReader({
  atLeast: '(?:or|and) (?:more|over|above|higher|greater|up|upwards)|upwards|plus|\\+|minimum|at least',
  atMost: '(?:or|and) (?:less|under|below|lower|cheaper)|max(?:imum)?|at most',
  exactly: 'exactly',
});

type Comparison = NonNullable<ReturnType<typeof readPrefixComparison>>['value'];

const INTRODUCTION = createPattern(
  '(?:(?:with|for) )?(?:an? |the )?(?:amounts?|totals?|values?|price)(?: of| is)?|of|for|worth|costing|costs?|priced(?: at)?|totall?ing',
);
const RANGE_START = createPattern('between|from');
const RANGE_CONNECTOR = createPattern('to|-|up to');
const BETWEEN_CONNECTOR = createPattern('and|&|to|-');
const MONTH_NAME = createPattern(`(?:of )?${MONTH}`);
/** Omits the years that are more often amounts: 2000, "nineteen ninety-nine", "two thousand and fifty". */
const LIKELY_YEAR = createPattern(`(?!2000|nineteen|two thousand)${YEAR}`);
const THAN = createPattern('than');

function createRange(comparison: Comparison, { hundredths, currency }: QueryMoney): AmountRange {
  const tolerance = Math.round(hundredths * APPROXIMATE_TOLERANCE);
  const bounds = {
    over: { minHundredths: hundredths + 1, isExclusive: true },
    atLeast: { minHundredths: hundredths },
    under: { maxHundredths: hundredths - 1, isExclusive: true },
    atMost: { maxHundredths: hundredths },
    exactly: { minHundredths: hundredths, maxHundredths: hundredths },
    around: { minHundredths: hundredths - tolerance, maxHundredths: hundredths + tolerance },
  };
  return { ...bounds[comparison], currency };
}

/** A number before "days" or "years" is a duration. */
function readAmount(text: string, { currency }: QueryContext): Reading<QueryMoney> | null {
  const money = readMoney(text, currency);
  return money && !TIME_UNIT.test(money.rest) ? money : null;
}

function isYear(text: string, { currency }: QueryMoney): boolean {
  return currency === undefined && LIKELY_YEAR.test(text);
}

function readComparedAmount(text: string, context: QueryContext): Reading<AmountRange> | null {
  const comparison = readPrefixComparison(text);
  const money = comparison && readAmount(comparison.rest, context);
  if (!money) return null;
  const canIntroduceYear = comparison.value === 'around' || /^up/i.test(text);
  if (canIntroduceYear && isYear(comparison.rest, money.value)) return null;
  return { value: createRange(comparison.value, money.value), rest: money.rest };
}

function readAmountInterval(text: string, context: QueryContext): Reading<AmountRange> | null {
  const firstText = skipOptional(RANGE_START, text);
  const first = readAmount(firstText, context);
  if (!first) return null;
  const secondText = readPast(/^between/i.test(text) ? BETWEEN_CONNECTOR : RANGE_CONNECTOR, first.rest);
  const second = secondText === null ? null : readAmount(secondText, context);
  if (!second) return null;
  const currency = first.value.currency ?? second.value.currency;
  if (!currency && (isYear(firstText, first.value) || MONTH_NAME.test(second.rest))) return null;
  const bounds = [first.value.hundredths, second.value.hundredths];
  return {
    value: { minHundredths: Math.min(...bounds), maxHundredths: Math.max(...bounds), currency },
    rest: second.rest,
  };
}

/** Reads "50 or more", "for £50" and "fifty euros". Other lone amounts are left to full-text search. */
function readSingleAmount(
  text: string,
  isIntroduced: boolean,
  context: QueryContext,
): Reading<AmountRange> | null {
  const amountText = skipOptional(RANGE_START, text);
  const money = readAmount(amountText, context);
  if (!money || isYear(amountText, money.value)) return null;
  const comparison = readSuffixComparison(money.rest);
  const startsSecondBound =
    comparison && (THAN.test(comparison.rest) || readAmount(comparison.rest, context));
  if (comparison && !startsSecondBound) {
    return { value: createRange(comparison.value, money.value), rest: comparison.rest };
  }
  if (money.value.currency === undefined) return null;
  if (/^from/i.test(text)) return { value: createRange('atLeast', money.value), rest: money.rest };
  const isExact = isIntroduced || money.value.isSpelledOut;
  return isExact ? { value: createRange('exactly', money.value), rest: money.rest } : null;
}

export function readAmountRange(text: string, context: QueryContext): Reading<AmountRange> | null {
  const rest = skipOptional(INTRODUCTION, text);
  return (
    readComparedAmount(rest, context) ??
    readAmountInterval(rest, context) ??
    readSingleAmount(rest, rest !== text, context)
  );
}
