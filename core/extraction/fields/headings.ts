import type { DocumentType } from '@/models/document';
import { clampNumber } from '@/models/numbers';
import type { Mention, Segment } from '../layout/segments';
import { AMOUNT_CELL_PATTERN } from '../layout/sentences';
import { countWords, getKeywords, hasKeyword, type Keyword } from '../text/keywords';
import type { Span } from '../text/tokens';

export interface Heading extends Mention<DocumentType> {
  weight: number;
}

/** A heading that names two types is the earlier one: a "warranty certificate" is a warranty. */
const TYPE_PRECEDENCE: DocumentType[] = [
  'other',
  'receipt',
  'invoice',
  'warranty',
  'policy',
  'contract',
  'certificate',
];
/** A lighter heading is a reference or a section's heading. */
export const MIN_TITLE_WEIGHT = 2.5;
const MAX_HEADING_WORD_COUNT = 9;
const MIN_LARGE_FONT_SCALE = 1.2;
const MAX_FONT_BONUS = 2.5;

/** True for "Here is your gas bill" or "Bill for the month of May", which have the words of a sentence but no punctuation. */
function isTitlePhrase(segment: Segment, { start }: Span): boolean {
  return (
    segment.parts.length === 1 &&
    !/[.,:?]$/.test(segment.text) &&
    (start === 0 ||
      getKeywords(segment, 'grammar', 'possessive').some(
        ({ end }) => end < start && countWords(segment, end, start) <= 3,
      )) &&
    !hasKeyword(segment, 'grammar', 'condition')
  );
}

/** True for a sentence or a line item that merely mentions a type. */
function isMention(segment: Segment, keyword: Span): boolean {
  const isSentence =
    (segment.isProse && segment.cell.fontScale < MIN_LARGE_FONT_SCALE && !isTitlePhrase(segment, keyword)) ||
    (countWords(segment) > 2 && /\p{L}{3}[.,]$/u.test(segment.text));
  return isSentence || AMOUNT_CELL_PATTERN.test(segment.right?.text ?? '');
}

/** True for "As per quote dated ...", which names another document. */
function isQuotation(segment: Segment, { start }: Span): boolean {
  return (
    countWords(segment, 0, start) > 0 &&
    segment.cell.fontScale < MIN_LARGE_FONT_SCALE &&
    hasKeyword(segment, 'date', 'dated') &&
    !hasKeyword(segment, 'grammar', 'possessive')
  );
}

/** True for "Policy number" or "Contract: 4471", which any type of document can state. */
function isReference(segment: Segment, { end }: Span): boolean {
  const isNumbered = getKeywords(segment, 'grammar', 'numberMarker').some(
    (marker) => marker.start === 0 || (marker.end >= end && marker.start <= end + 2),
  );
  const hasValue = segment.cell.fontScale < MIN_LARGE_FONT_SCALE && /\d/.test(segment.right?.text ?? '');
  return isNumbered || hasValue || /^(\.? ?#|:)/.test(segment.text.slice(end));
}

function getWordingWeight(segment: Segment, keyword: Keyword<'heading'>): number {
  if (isQuotation(segment, keyword)) return 2;
  // "Invoice no. 12" on a line of its own is the usual title of an invoice.
  if (isReference(segment, keyword)) return keyword.kind === 'invoice' && !segment.right ? 3 : 2;
  return countWords(segment) <= 5 ? 4 : 3;
}

function getWeight(segment: Segment, keyword: Keyword<'heading'>): number {
  const { cell, rowIndex, rowFraction } = segment;
  const fontBonus = clampNumber((cell.fontScale - 1.1) * 4, 0, MAX_FONT_BONUS);
  const weight = isMention(segment, keyword) ? 0.5 : getWordingWeight(segment, keyword) + fontBonus;
  const rowFactor = rowIndex < 6 || rowFraction < 0.5 ? 1 - rowFraction / 4 : 0.5;
  return weight * rowFactor * (cell.pageIndex === 0 ? 1 : 0.5);
}

/** In "Invoice for order confirmation 12", the name after a preposition is another document's. */
function selectTypeKeyword(segment: Segment, keywords: Keyword<'heading'>[]): Keyword<'heading'> | undefined {
  const [leading] = keywords;
  const isAdjacent = ({ start }: Span) =>
    !leading || leading.kind === 'certificate' || countWords(segment, leading.end, start) === 0;
  return keywords
    .filter(isAdjacent)
    .sort((first, second) => TYPE_PRECEDENCE.indexOf(first.kind) - TYPE_PRECEDENCE.indexOf(second.kind))[0];
}

function findHeading(segment: Segment): Heading[] {
  if (countWords(segment) > MAX_HEADING_WORD_COUNT || hasKeyword(segment, 'status', 'notInvoice')) return [];
  const recipientLabels = getKeywords(segment, 'party', 'recipientLabel');
  const keyword = selectTypeKeyword(
    segment,
    getKeywords(segment, 'heading').filter(
      ({ start }) => !recipientLabels.some((label) => label.start === start),
    ),
  );
  if (!keyword) return [];
  const { kind, start, end } = keyword;
  const isInsurance =
    (kind === 'contract' || kind === 'certificate') && hasKeyword(segment, 'topic', 'insurance');
  return [{ segment, start, end, value: isInsurance ? 'policy' : kind, weight: getWeight(segment, keyword) }];
}

/** Returns the segments that name a type of document, most prominent first. */
export function findHeadings(segments: Segment[]): Heading[] {
  return segments
    .filter(({ cell }) => cell.pageIndex < 3)
    .flatMap(findHeading)
    .sort((first, second) => second.weight - first.weight);
}
