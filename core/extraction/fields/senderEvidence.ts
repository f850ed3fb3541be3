import type { Segment } from '../layout/segments';
import { countWords, getKeywords, hasKeyword, type Kind } from '../text/keywords';
import { containsSpan } from '../text/tokens';
import type { NameMention } from './senderNames';

const POSTCODE_PATTERN = /\b(\d{4,5} \p{Lu}|[A-Z]{2} \d{5}\b|[A-Z]{1,2}\d\d? ?\d[A-Z]{2}\b)/u;
const REGISTRATION_PATTERN = /^\W{0,3}(\p{L}{1,8}[ .:]{1,3}){0,3}\(?[A-Z]{0,3}\d{5}/u;
/** A word that changes case too often to be a name, as OCR makes of ornaments. */
const GARBLED_WORD_PATTERN = /\p{Ll}\p{Lu}\p{Ll}{1,2}\p{Lu}/u;
const MIN_COMPOUND_LENGTH = 11;
const MAX_LABEL_WORD_COUNT = 4;
/** In characters, between a label and its name. */
const MAX_LABEL_GAP = 7;

function isAddress(segment: Segment, start = 0): boolean {
  const text = segment.text.slice(start);
  const hasStreet = getKeywords(segment, 'party', 'street').some((street) => street.start >= start);
  return (
    POSTCODE_PATTERN.test(text) ||
    (hasStreet && /\d/.test(text)) ||
    /^\d{1,5}[a-z]?,? \p{Lu}\p{L}+ \p{Lu}/u.test(text)
  );
}

function isLabelCell(segment: Segment | undefined, kind: Kind<'party'>): boolean {
  if (!segment) return false;
  const label = getKeywords(segment, 'party', kind).at(-1);
  if (!label) return false;
  const endsWithLabel = countWords(segment, label.end) === 0 && !/\d/.test(segment.text.slice(label.end));
  return endsWithLabel && (countWords(segment) <= MAX_LABEL_WORD_COUNT || segment.text.endsWith(':'));
}

/** True if a label of `kind` precedes the name, follows it in brackets, or is in the cell to its left or above. */
function hasPartyLabel({ segment, start, end }: NameMention, kind: Kind<'party'>): boolean {
  const isInline = getKeywords(segment, 'party', kind).some((label) => {
    if (label.start >= end)
      return /^\.?,? \(["“]?(\p{L}{2,3} ["“]?)?$/u.test(segment.text.slice(end, label.start));
    const isPreposition = label.end - label.start <= 4 && label.start > 0;
    return label.end <= start && start - label.end <= MAX_LABEL_GAP && !isPreposition;
  });
  return isInline || (start === 0 && (isLabelCell(segment.left, kind) || isLabelCell(segment.above, kind)));
}

function containsKeyword(name: NameMention, ...kinds: Kind<'party'>[]): boolean {
  return getKeywords(name.segment, 'party', ...kinds).some((keyword) => containsSpan(name, keyword));
}

export function isOrganisation(name: NameMention): boolean {
  return name.hasLegalForm || containsKeyword(name, 'organisation', 'legalForm', 'bank');
}

export function isRecipient(name: NameMention): boolean {
  const { segment, start } = name;
  const { above } = segment;
  const isBelowHonorific =
    start === 0 && !!above && countWords(above) <= 2 && hasKeyword(above, 'party', 'honorific');
  const hasHonorific = getKeywords(segment, 'party', 'honorific').some(
    (honorific) => honorific.start === start,
  );
  return hasPartyLabel(name, 'recipientLabel') || isBelowHonorific || (hasHonorific && !name.hasLegalForm);
}

/** True if the name consists of vocabulary only, as "Car Insurance" and "Landlord" do. */
function isGenericPhrase(name: NameMention): boolean {
  const { segment } = name;
  const keywords = Object.values(segment.keywords).flat();
  const words = segment.tokens.filter((token) => containsSpan(name, token));
  return (
    !name.hasLegalForm &&
    words.every(
      (word) =>
        word.key.length < MIN_COMPOUND_LENGTH && keywords.some((keyword) => containsSpan(keyword, word)),
    )
  );
}

/** True if the name is all that its cell says before an address or a separator. */
export function isStandalone(name: NameMention): boolean {
  const { segment, start, end } = name;
  if (countWords(segment, 0, start) > 0) return false;
  if (name.hasLegalForm) return true;
  const rest = segment.text.slice(end);
  // A text layer can join the letterhead with the column beside it.
  const isJoined = isOrganisation(name) && name.value.includes(' ') && /^ [\p{Lu}\d]/u.test(rest);
  const isStreet = containsKeyword(name, 'street') && !isOrganisation(name);
  if (isStreet || /^\d/.test(segment.text.slice(0, start)) || POSTCODE_PATTERN.test(name.value)) return false;
  return (
    isJoined ||
    /^\W{0,4}$|^ [-–—·•(]/.test(rest) ||
    (segment.text[end - 1] === ',' && !/^ [A-Z]{2}\b/.test(rest) && isAddress(segment, end))
  );
}

function getHeaderScore({ hasLegalForm, segment }: NameMention, rank: number): number {
  const rowPenalty = segment.rowIndex / 200;
  if (rank === 0) return 0.53 - rowPenalty;
  return (rank === 1 || hasLegalForm ? 0.32 : 0.22) - rowPenalty;
}

/** Scores what the position and the neighbours of one mention say. `rank` counts the rows with a name above it. */
export function scoreMention(name: NameMention, rank: number): number {
  const { segment, end, value } = name;
  const { cell, rowFraction, rowIndex, above, below } = segment;
  const isOwnCell = isStandalone(name);
  const isInHeader = isOwnCell && cell.pageIndex === 0 && (rowIndex < 7 || rowFraction < 0.2);
  const isBank = containsKeyword(name, 'bank') || hasPartyLabel(name, 'bank');
  const isSignature = [above, above?.above].some((other) => other && hasKeyword(other, 'party', 'closing'));
  const isBelowAddress = !!above && isAddress(above) && !isOrganisation(name);
  const isLowerCasePhrase = /^\S+( \S+)* \p{Ll}{4}/u.test(value) && !isOrganisation(name);
  const isSentenceFragment =
    !isOrganisation(name) && segment.text !== cell.text && segment.parts.length === 1;
  const startsHeading =
    !name.hasLegalForm && getKeywords(segment, 'heading').some(({ start }) => start === end + 1);
  const startsFooter = countWords(segment, 0, name.start) === 0 && rowFraction > 0.85;
  const isFirstPageSentence = cell.pageIndex === 0 && countWords(segment) > 8;
  const hasAddressBelow = !!below && (isAddress(below) || REGISTRATION_PATTERN.test(below.text));
  const evidence: [boolean, number][] = [
    [name.hasLegalForm, isFirstPageSentence ? 0.5 : 0.42],
    [!name.hasLegalForm && isOrganisation(name), 0.2],
    [hasPartyLabel(name, 'issuerLabel'), segment.isProse ? 0.3 : 0.5],
    [isInHeader, getHeaderScore(name, rank)],
    [isInHeader && cell.fontScale > 1.3, 0.16],
    [isOwnCell && isAddress(segment, end), 0.25],
    [isOwnCell && hasAddressBelow, 0.12],
    [startsFooter, 0.12],
    [isOwnCell && isSignature, isOrganisation(name) ? 0.35 : 0.15],
    [isBank && !isInHeader, -0.45],
    [hasPartyLabel(name, 'thirdPartyLabel'), -0.45],
    [isBelowAddress, -0.15],
    [isSentenceFragment, -0.2],
    [isGenericPhrase(name), -0.25],
    [startsHeading, -0.2],
    [/^[\p{Ll}(]/u.test(value), -0.06],
    [isLowerCasePhrase, -0.12],
    [GARBLED_WORD_PATTERN.test(value), -0.25],
    [value.length <= 3, -0.15],
  ];
  return evidence.reduce((score, [isPresent, weight]) => score + (isPresent ? weight : 0), 0);
}
