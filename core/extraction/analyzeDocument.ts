import type { ExtractionInput } from './extraction';
import { buildSegments, type Segment } from './layout/segments';
import { findAmountMentions, type AmountMention } from './values/amountRoles';
import { findDateMentions, type DateMention } from './values/dateRoles';
import { findDurationMentions, type DurationMention } from './values/durations';
import { inferAmountRoles } from './values/inferAmountRoles';

/** The layout and the labelled values that every field's scorer reads. */
export interface AnalyzedDocument {
  segments: Segment[];
  dates: DateMention[];
  durations: DurationMention[];
  amounts: AmountMention[];
}

export function analyzeDocument({ pages, locale, defaultCurrency }: ExtractionInput): AnalyzedDocument {
  const segments = buildSegments(pages);
  const dates = findDateMentions(segments, locale);
  return {
    segments,
    dates,
    durations: findDurationMentions(segments),
    amounts: inferAmountRoles(findAmountMentions(segments, dates, defaultCurrency), dates),
  };
}
