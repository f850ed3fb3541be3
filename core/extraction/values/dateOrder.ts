import type { Segment } from '../layout/segments';
import { getKeywords } from '../text/keywords';
import type { DateParts } from './dates';

const MONTH_FIRST_LOCALE_PATTERN = /[-_](US|PH|PR)\b/;
const US_STATES = `A[KLRZ]|C[AOT]|D[CE]|FL|GA|HI|I[ADLN]|K[SY]|LA|M[ADEINOST]|N[CDEHJMVY]|O[HKR]|PA|RI|S[CD]|T[NX]|UT|V[AT]|W[AIVY]`;
const US_ADDRESS_PATTERN = new RegExp(`[A-Za-z]{3},? (${US_STATES}) \\d{5}(-\\d{4})?($|[ ,.](?![A-Z]{3}))`);
/** Pounds, euros, a British postcode or an Australian business number. */
const DAY_FIRST_REGION_PATTERN = /[£€] ?\d|\d ?€|\b[A-Z]{1,2}\d\d? \d[A-Z]{2}\b|\bABN\b/;

function isDayFirstLanguage(segments: Segment[]): boolean {
  const commonWords = segments.flatMap((segment) =>
    // In capitals, short words are mostly abbreviations.
    /\p{Ll}/u.test(segment.text) ? getKeywords(segment, 'grammar', 'commonWord') : [],
  );
  const dayFirstCount = commonWords.filter(({ vocabulary }) => vocabulary.isAlwaysDayFirst).length;
  return dayFirstCount >= 2 && dayFirstCount > commonWords.length / 2;
}

/**
 * Returns the order of day and month in numeric dates. The evidence, in order: dates that allow one order only,
 * dots as separators, the language, the addresses and currency, and last `locale`.
 */
export function isDayFirstDocument(segments: Segment[], dates: DateParts[], locale: string): boolean {
  const numericDates = dates.filter(({ separator, year }) => separator !== null && year !== null);
  const balance = numericDates.reduce(
    (sum, { day, month }) => sum + Number(day > 12) - Number(month > 12),
    0,
  );
  if (balance !== 0) return balance > 0;
  if (numericDates.some(({ separator }) => separator === '.') || isDayFirstLanguage(segments)) return true;
  const hasUsAddress = segments.some(({ text }) => US_ADDRESS_PATTERN.test(text));
  const hasDayFirstRegion = segments.some(({ text }) => DAY_FIRST_REGION_PATTERN.test(text));
  return hasUsAddress === hasDayFirstRegion ? !MONTH_FIRST_LOCALE_PATTERN.test(locale) : hasDayFirstRegion;
}
