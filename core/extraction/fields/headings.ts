import type { DocumentType } from '@/models/document';
import type { Mention, Segment } from '../layout/segments';
import { countWords, getKeywords, hasKeyword } from '../text/keywords';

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
const MAX_HEADING_WORD_COUNT = 9;
const MAX_FONT_BONUS = 2.5;

/** True for "Policy number" or "Contract: 4471", which any type of document can quote. */
function isReference(segment: Segment, end: number): boolean {
  const isNumbered = getKeywords(segment, 'grammar', 'numberMarker').some(
    (marker) => Math.abs(marker.start - end) <= 2 || marker.start === 0,
  );
  const hasValue =
    segment.cell.fontScale < 1.2 && segment.right !== undefined && /\d/.test(segment.right.text);
  return (
    isNumbered ||
    hasValue ||
    /^(\.? ?#|:)/.test(segment.text.slice(end)) ||
    /nummer$/i.test(segment.text.slice(0, end))
  );
}

function findHeading(segment: Segment): Heading[] {
  const wordCount = countWords(segment);
  if (wordCount > MAX_HEADING_WORD_COUNT || hasKeyword(segment, 'status', 'notInvoice')) return [];
  const recipientLabels = getKeywords(segment, 'party', 'recipientLabel');
  const [keyword] = getKeywords(segment, 'heading')
    .filter(({ start }) => !recipientLabels.some((label) => label.start === start))
    .sort((first, second) => TYPE_PRECEDENCE.indexOf(first.kind) - TYPE_PRECEDENCE.indexOf(second.kind));
  if (!keyword) return [];
  const { kind, start, end } = keyword;
  const isInsurance =
    (kind === 'contract' || kind === 'certificate') && hasKeyword(segment, 'topic', 'insurance');
  const { fontScale, pageIndex } = segment.cell;
  const isSentence =
    (segment.isProse && fontScale < 1.2) || (wordCount > 2 && /\p{L}{3}[.,]$/u.test(segment.text));
  const baseWeight = isSentence ? 0.5 : isReference(segment, end) ? 2 : wordCount <= 5 ? 4 : 3;
  const fontBonus = isSentence ? 0 : Math.min(MAX_FONT_BONUS, Math.max(0, (fontScale - 1.1) * 4));
  const isNearTop = segment.rowIndex < 6 || segment.rowFraction < 0.5;
  const positionFactor = (isNearTop ? 1 - segment.rowFraction / 4 : 0.5) * (pageIndex === 0 ? 1 : 0.5);
  return [
    {
      segment,
      start,
      end,
      value: isInsurance ? 'policy' : kind,
      weight: (baseWeight + fontBonus) * positionFactor,
    },
  ];
}

/** Returns the segments that name a type of document, most prominent first. */
export function findHeadings(segments: Segment[]): Heading[] {
  return segments
    .filter(({ cell }) => cell.pageIndex < 3)
    .flatMap(findHeading)
    .sort((first, second) => second.weight - first.weight);
}

const MAX_SUBJECT_LENGTH = 48;
const MIN_SUBJECT_WEIGHT = 3;
const MIN_COMPOUND_LENGTH = 12;

/** Returns the heading's text if it says more than the type's name, as "Your electricity bill" does. */
export function getSubjectLine({ segment, start, end, weight }: Heading): string | null {
  const possessive = getKeywords(segment, 'grammar', 'possessive').find((keyword) => keyword.start === 0);
  const [suffix] = [
    ...getKeywords(segment, 'grammar', 'numberMarker'),
    ...getKeywords(segment, 'date', 'dated'),
  ]
    .filter((keyword) => keyword.start >= end)
    .sort((first, second) => first.start - second.start);
  const text = segment.text.slice(possessive?.end ?? 0, suffix?.start).trim();
  const isSpecific = text.includes(' ') || end - start >= MIN_COMPOUND_LENGTH;
  const isClean =
    /^[\p{L} '’:&-]+( 20\d\d(\/\d\d)?)?$/u.test(text) && !hasKeyword(segment, 'party', 'legalForm');
  if (weight < MIN_SUBJECT_WEIGHT || !isSpecific || !isClean || text.length > MAX_SUBJECT_LENGTH) return null;
  const rest = text === text.toUpperCase() ? text.slice(1).toLowerCase() : text.slice(1);
  return text.charAt(0).toUpperCase() + rest;
}
