import { getDecimalCount, type Money } from '@/models/money';
import type { Mention, Segment } from '../layout/segments';
import { overlapsSpan } from '../text/tokens';
import { createCurrencyResolver, MARKER_SOURCE } from './currencies';

export interface AmountValue extends Mention<Money> {
  hasCurrencyMarker: boolean;
}

/** Whole units, plain or grouped (also in lakhs), then two decimals or the dash of "120.–". */
const NUMBER_PATTERN =
  /(?<![\d.,/]|\d['’:])(\d{1,2}(?:,\d\d){1,3},\d{3}|\d{1,3}(?:[.,'’]\d{3}){1,3}|\d{1,3}(?: \d{3}){1,3}|\d{1,10})(?:(?:[.,]|, (?=\d\d ?€)|€)(\d\d)|([.,][-–—]{1,2}))?(?!\d|\/(?![a-zA-Z])|[.,:]\d)/g;
const PREFIX_PATTERN = new RegExp(`([-−(])?(?:${MARKER_SOURCE}[ :]?)?([-−–])?$`);
const SUFFIX_PATTERN = new RegExp(`^(-(?!\\w))?(?: ?${MARKER_SOURCE}(?! ?\\d))?( ?CR\\b)?`);
const STANDALONE_MARKER_PATTERN = new RegExp(`^${MARKER_SOURCE}$`);
const QUANTITY_UNIT_PATTERN =
  /^ ?(%|(kwh|kg|km|m[²³23]|l|ml|lb|gb|mb|ct|p|h|hrs|std|uhr|am|pm|x)(?![\p{L}\d]))/iu;
/** "$3.199" and "1,799 €/l" have three decimals, not a thousands separator. */
const UNIT_PRICE_PATTERN = /^([$£] ?\d\.\d{3}(?![.,]?\d)|\d,\d{3} ?(€|EUR) ?\/)/;
const AFFIX_LENGTH = 8;

function findSegmentAmounts(segment: Segment, resolveCurrency: (marker?: string) => string): AmountValue[] {
  const { text } = segment;
  return Array.from(text.matchAll(NUMBER_PATTERN)).flatMap(
    ({ 0: number, 1: whole = '', 2: cents, 3: dash, index }) => {
      const textAfter = text.slice(index + number.length, index + number.length + AFFIX_LENGTH);
      const textBefore = text.slice(Math.max(0, index - AFFIX_LENGTH), index);
      const [prefix = '', outerSign, leadingMarker, innerSign] = PREFIX_PATTERN.exec(textBefore) ?? [];
      const [suffix = '', trailingSign, trailingMarker, creditMark] = SUFFIX_PATTERN.exec(textAfter) ?? [];
      const leftMarker =
        index === 0 ? STANDALONE_MARKER_PATTERN.exec(segment.left?.text ?? '')?.[1] : undefined;
      const marker =
        leadingMarker ?? trailingMarker ?? leftMarker ?? (number.includes('€') ? '€' : undefined);
      if (marker === undefined && (!(cents ?? dash) || QUANTITY_UNIT_PATTERN.test(textAfter))) return [];
      if (UNIT_PRICE_PATTERN.test(prefix + number + textAfter)) return [];
      const currency = resolveCurrency(marker);
      const units = Number(`${whole.replace(/\D/g, '')}.${cents ?? 0}`);
      const magnitude = Math.round(units * 10 ** getDecimalCount(currency));
      const isBracketed = outerSign === '(' && textAfter[suffix.length] === ')' && index === prefix.length;
      const hasMinus = (outerSign && outerSign !== '(') || innerSign || trailingSign || creditMark;
      return [
        {
          segment,
          start: index - prefix.length,
          end: index + number.length + suffix.length,
          value: {
            amountMinor: (hasMinus || isBracketed) && magnitude > 0 ? -magnitude : magnitude,
            currency,
          },
          hasCurrencyMarker: marker !== undefined,
        },
      ];
    },
  );
}

/** Returns the numbers that have two decimals or a currency marker and are not part of one of `dates`. */
export function findAmounts(
  segments: Segment[],
  dates: Mention<unknown>[],
  defaultCurrency: string,
): AmountValue[] {
  const resolveCurrency = createCurrencyResolver(segments, defaultCurrency);
  const datesBySegment = new Map<Segment, Mention<unknown>[]>();
  for (const date of dates)
    datesBySegment.set(date.segment, [...(datesBySegment.get(date.segment) ?? []), date]);
  return segments.flatMap((segment) =>
    findSegmentAmounts(segment, resolveCurrency).filter(
      (amount) => !datesBySegment.get(segment)?.some((date) => overlapsSpan(date, amount)),
    ),
  );
}
