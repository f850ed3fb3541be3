import type { Segment } from '../layout/segments';
import { countWords, getKeywords, hasKeyword, type Kind } from '../text/keywords';
import { containsSpan } from '../text/tokens';
import type { NameMention } from './senderNames';

const POSTCODE_PATTERN = /\b(\d{4,5} \p{Lu}|[A-Z]{2} \d{5}\b|[A-Z]{1,2}\d\d? ?\d[A-Z]{2}\b)/u;
const MIN_COMPOUND_LENGTH = 11;
const MAX_LABEL_WORD_COUNT = 4;
/** In characters, between a label and its name. */
const MAX_LABEL_GAP = 7;

export function isAddress(segment: Segment, start = 0): boolean {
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
  // In a joined row of labels, such as "Seller Buyer", the first one belongs to the name below it.
  const labels = getKeywords(segment, 'party', 'issuerLabel', 'recipientLabel');
  const isLabelRow =
    labels.length > 1 && labels[0]?.start === 0 && countWords(segment) <= MAX_LABEL_WORD_COUNT;
  if (isLabelRow) return labels[0]?.kind === kind;
  const label = getKeywords(segment, 'party', kind).at(-1);
  if (!label) return false;
  const endsWithLabel = countWords(segment, label.end) === 0 && !/\d/.test(segment.text.slice(label.end));
  return endsWithLabel && (countWords(segment) <= MAX_LABEL_WORD_COUNT || segment.text.endsWith(':'));
}

/** True if a label of `kind` precedes the name, follows it in brackets, or is in the cell to its left or above. */
export function hasPartyLabel({ segment, start, end }: NameMention, kind: Kind<'party'>): boolean {
  const isInline = getKeywords(segment, 'party', kind).some((label) => {
    if (label.start >= end)
      return /^\.?,? \(["“]?(\p{L}{2,3} ["“]?)?$/u.test(segment.text.slice(end, label.start));
    const isPreposition = label.end - label.start <= 4 && label.start > 0;
    return label.end <= start && start - label.end <= MAX_LABEL_GAP && !isPreposition;
  });
  return isInline || (start === 0 && (isLabelCell(segment.left, kind) || isLabelCell(segment.above, kind)));
}

export function containsKeyword(name: NameMention, ...kinds: Kind<'party'>[]): boolean {
  return getKeywords(name.segment, 'party', ...kinds).some((keyword) => containsSpan(name, keyword));
}

export function isOrganisation(name: NameMention): boolean {
  return name.hasLegalForm || containsKeyword(name, 'organisation', 'legalForm', 'bank');
}

export function isRecipient(name: NameMention): boolean {
  const { segment, start } = name;
  const { above } = segment;
  const isBelowHonorific =
    start === 0 &&
    !!above &&
    countWords(above) <= (isOrganisation(name) ? 1 : 2) &&
    hasKeyword(above, 'party', 'honorific');
  const hasHonorific = getKeywords(segment, 'party', 'honorific').some(
    (honorific) => honorific.start === start,
  );
  return hasPartyLabel(name, 'recipientLabel') || isBelowHonorific || (hasHonorific && !name.hasLegalForm);
}

/** True if the name consists of vocabulary only, as "Car Insurance" and "Landlord" do. */
export function isGenericPhrase(name: NameMention): boolean {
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

export function precedesHeading({ segment, end }: NameMention): boolean {
  return getKeywords(segment, 'heading').some(({ start }) => start === end + 1);
}

/** True for "Ada Quill INVOICE", where the change of case separates the name from the heading. */
export function precedesCapitalHeading(name: NameMention): boolean {
  return precedesHeading(name) && /^\p{Ll} \p{Lu}{3}/u.test(name.segment.text.slice(name.end - 1));
}

/** True if the name is all that its cell says before an address or a separator. */
export function isStandalone(name: NameMention): boolean {
  const { segment, start, end } = name;
  if (countWords(segment, 0, start) > 0) return false;
  if (name.hasLegalForm) return true;
  const rest = segment.text.slice(end);
  // A text layer can join the letterhead with the column beside it.
  const isJoined =
    name.value.includes(' ') &&
    (isOrganisation(name) ? /^ [\p{Lu}\d]/u.test(rest) : precedesCapitalHeading(name));
  const isStreet = containsKeyword(name, 'street') && !isOrganisation(name);
  if (isStreet || /^\d/.test(segment.text.slice(0, start)) || POSTCODE_PATTERN.test(name.value)) return false;
  return (
    isJoined ||
    /^\W{0,4}$|^ [-–—·•(]/.test(rest) ||
    (segment.text[end - 1] === ',' && !/^ [A-Z]{2}\b/.test(rest) && isAddress(segment, end))
  );
}
