import type { AnalyzedDocument } from '../analyzeDocument';
import { MIN_CONFIDENCE_THRESHOLD, type Candidate } from '../extraction';
import { getRegion, type Segment } from '../layout/segments';
import { listNameWords, toSenderKey } from '../senderKey';
import { isOrganisation } from './nameContext';
import { rankNames, type ScoredName } from './senderRanking';

/** The issuer is named on the first pages or the last. */
const LEADING_PAGE_COUNT = 2;
/** OCR reads a logo beside a name as one or two letters. */
const MIN_WORD_LENGTH = 3;
/** A shorter key occurs inside other words by chance. */
const MIN_SEARCH_KEY_LENGTH = 4;
const MIN_FALLBACK_SCORE = 0.2;
const DOMAIN_PATTERN =
  /(?:@|www\.)([a-z\d-]{3,40})\.|\b([a-z\d-]{3,40})\.(?:com|co|org|net|de|fr|es|it|nl|ch|at|be)\b/gi;

/** True if both names start alike, or one includes the words of the other, as a legal name includes its brand. */
export function areRelatedNames(first: string, second: string): boolean {
  const [shorter = [], longer = []] = [first, second]
    .map((name) => listNameWords(name).filter((word) => word.length >= MIN_WORD_LENGTH))
    .sort((words, otherWords) => words.length - otherWords.length);
  const hasSameStart = shorter.length >= 2 && shorter[0] === longer[0] && shorter[1] === longer[1];
  return hasSameStart || (shorter.length > 0 && shorter.every((word) => longer.includes(word)));
}

function listDomainKeys(segments: Segment[]): string[] {
  const domains = segments.flatMap(({ text }) =>
    Array.from(text.matchAll(DOMAIN_PATTERN), (match) => match[1] ?? match[2] ?? ''),
  );
  return [...new Set(domains)].map(toSenderKey);
}

/** Adds the evidence of the whole document: repetition, and the domains of its web and email addresses. */
function addDocumentEvidence(names: ScoredName[], segments: Segment[]): ScoredName[] {
  const segmentKeys = segments.map(({ text }) => toSenderKey(text));
  const domainKeys = listDomainKeys(segments);
  const hasDomain = ({ key }: ScoredName) =>
    domainKeys.some(
      (domain) => key.startsWith(domain) || (key.length >= MIN_SEARCH_KEY_LENGTH && domain.includes(key)),
    );
  const domainOwner = names.find((name) => name.score > 0.3 && hasDomain(name));
  return names.map((name) => {
    const mentionCount =
      name.key.length < MIN_SEARCH_KEY_LENGTH
        ? 0
        : segmentKeys.filter((key) => key.includes(name.key)).length;
    const repetitionScore = mentionCount > 2 ? 0.2 : mentionCount > 1 ? 0.14 : 0;
    const isOtherParty = domainOwner && !areRelatedNames(domainOwner.mention.value, name.mention.value);
    const domainScore = hasDomain(name) ? 0.28 : isOtherParty ? -0.2 : 0;
    return { ...name, score: name.score + repetitionScore + domainScore };
  });
}

/** True if `name` is the end of another name, whose start OCR lost. */
function isFragment({ key, mention }: ScoredName, names: ScoredName[]): boolean {
  const mayBeCut = /^\p{Ll}/u.test(mention.value) || (mention.hasLegalForm && mention.start > 0);
  return mayBeCut && names.some((other) => other.key.length > key.length + 2 && other.key.endsWith(key));
}

/** A legal name confirms the brand in the letterhead and outranks it, unless the brand is a known sender. */
function getScoreWithBrand(name: ScoredName, names: ScoredName[]): number {
  if (!name.mention.hasLegalForm || name.score < 0.25) return name.score;
  const brandScores = names
    .filter(
      ({ mention, isKnown }) =>
        !mention.hasLegalForm && !isKnown && areRelatedNames(mention.value, name.mention.value),
    )
    .map(({ score }) => Math.max(score, name.score) + 0.1 + Math.min(score, name.score) / 10);
  return Math.max(name.score, ...brandScores);
}

export function findSenderCandidates(
  document: AnalyzedDocument,
  knownSenders: string[],
): Candidate<string>[] {
  const lastPageIndex = document.segments.at(-1)?.cell.pageIndex;
  const segments = document.segments.filter(
    ({ cell }) => cell.pageIndex < LEADING_PAGE_COUNT || cell.pageIndex === lastPageIndex,
  );
  const names = addDocumentEvidence(rankNames(segments, knownSenders), segments);
  // Nearly every document has a sender, so the best organisation is worth checking even without a letterhead.
  const fallback = names.find(({ mention, score }) => isOrganisation(mention) && score >= MIN_FALLBACK_SCORE);
  return names
    .filter((name) => !isFragment(name, names))
    .map((name) => ({
      value: name.mention.value,
      confidence: Math.max(getScoreWithBrand(name, names), name === fallback ? MIN_CONFIDENCE_THRESHOLD : 0),
      region: getRegion(name.mention),
    }));
}
