import type { AnalyzedDocument } from '../analyzeDocument';
import type { Candidate } from '../extraction';
import { getRegion, type Segment } from '../layout/segments';
import { listNameWords, toSenderKey } from '../senderKey';
import { hasKeyword } from '../text/keywords';
import { isOrganisation, isRecipient, isStandalone, scoreMention } from './senderEvidence';
import { findNames, type NameMention } from './senderNames';

interface ScoredName {
  name: NameMention;
  key: string;
  score: number;
}

/** The issuer is named on the first pages or the last. */
const LEADING_PAGE_COUNT = 2;
/** Bounds the comparisons of names with each other and with the text. */
const MAX_NAME_COUNT = 16;
const DOMAIN_PATTERN =
  /(?:@|www\.)([a-z\d-]{3,40})\.|\b([a-z\d-]{3,40})\.(?:com|co|org|net|de|fr|es|it|nl|ch|at|be)\b/gi;

/** True if the words of one name include those of the other, as a legal name includes its brand. */
export function areRelatedNames(first: string, second: string): boolean {
  const [shorter = [], longer = []] = [first, second].map(listNameWords).sort((a, b) => a.length - b.length);
  return shorter.every((word) => longer.includes(word));
}

/** Returns the best mention of each name, except the recipient's. */
function scoreNames(segments: Segment[]): ScoredName[] {
  const names = segments.flatMap(findNames).map((name) => ({ name, key: toSenderKey(name.value) }));
  const recipientKeys = new Set(names.filter(({ name }) => isRecipient(name)).map(({ key }) => key));
  const greetedWords = new Set(
    segments
      .filter((segment) => hasKeyword(segment, 'party', 'greeting'))
      .flatMap(({ text }) => listNameWords(text).slice(0, 5)),
  );
  const bestByKey = new Map<string, ScoredName>();
  let rank = 0;
  for (const { name, key } of names) {
    const isGreeted = !isOrganisation(name) && greetedWords.has(listNameWords(name.value).at(-1) ?? '');
    if (isRecipient(name) || isGreeted) continue;
    const score = scoreMention(name, rank) - (recipientKeys.has(key) ? 0.5 : 0);
    if (isStandalone(name) && name.value.length > 3) rank++;
    if (score > (bestByKey.get(key)?.score ?? 0)) bestByKey.set(key, { name, key, score });
  }
  return [...bestByKey.values()].sort((first, second) => second.score - first.score).slice(0, MAX_NAME_COUNT);
}

function listDomainKeys(segments: Segment[]): string[] {
  const domains = segments.flatMap(({ text }) =>
    Array.from(text.matchAll(DOMAIN_PATTERN), (match) => match[1] ?? match[2] ?? ''),
  );
  return [...new Set(domains)].map(toSenderKey);
}

export function findSenderCandidates(
  document: AnalyzedDocument,
  knownSenders: string[],
): Candidate<string>[] {
  const lastPageIndex = document.segments.at(-1)?.cell.pageIndex;
  const segments = document.segments.filter(
    ({ cell }) => cell.pageIndex < LEADING_PAGE_COUNT || cell.pageIndex === lastPageIndex,
  );
  const segmentKeys = segments.map(({ text }) => toSenderKey(text));
  const domainKeys = listDomainKeys(segments);
  const knownSenderByKey = new Map(knownSenders.map((sender) => [toSenderKey(sender), sender]));
  const names = scoreNames(segments).map(({ name, key, score }) => {
    const mentionCount =
      key.length > 3 ? segmentKeys.filter((segmentKey) => segmentKey.includes(key)).length : 0;
    const hasDomain = domainKeys.some(
      (domain) => key.startsWith(domain) || (key.length > 3 && domain.includes(key)),
    );
    const support =
      (mentionCount > 1 ? 0.14 : 0) + (hasDomain ? 0.22 : 0) + (knownSenderByKey.has(key) ? 0.35 : 0);
    return { name, key, score: score + support };
  });
  return names.map(({ name, key, score }) => {
    // A legal name confirms the brand in the letterhead and is preferred to it, unless the brand is a known sender.
    const brandScores = names
      .filter((other) => name.hasLegalForm && other.key.length < key.length && !other.name.hasLegalForm)
      .filter((other) => !knownSenderByKey.has(other.key) && areRelatedNames(other.name.value, name.value))
      .map((other) => other.score + 0.05 + score / 10);
    const confidence = Math.max(score, ...(score > 0.25 ? brandScores : []));
    return { value: knownSenderByKey.get(key) ?? name.value, confidence, region: getRegion(name) };
  });
}
