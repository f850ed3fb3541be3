import { MIN_CONFIDENCE_THRESHOLD } from '../extraction';
import type { Segment } from '../layout/segments';
import { listNameWords, toSenderKey } from '../senderKey';
import { hasKeyword } from '../text/keywords';
import { isOrganisation, isRecipient, isStandalone } from './nameContext';
import { scoreMention } from './senderEvidence';
import { findNames, type NameMention } from './senderNames';

export interface ScoredName {
  mention: NameMention;
  key: string;
  score: number;
  isKnown: boolean;
}

/** Bounds the comparisons of names with each other and with the text. */
const MAX_NAME_COUNT = 16;
const MAX_KNOWN_NAME_WORD_COUNT = 4;
const MAX_GREETING_WORD_COUNT = 5;

/** Returns the runs of words in `segment` that start with a capital and spell a known sender. */
function findKnownNames(segment: Segment, knownSenderByKey: Map<string, string>): NameMention[] {
  if (knownSenderByKey.size === 0) return [];
  const { tokens, text } = segment;
  return tokens.flatMap(({ start }, index) => {
    if (!/\p{Lu}/u.test(text.charAt(start))) return [];
    const ends = tokens.slice(index, index + MAX_KNOWN_NAME_WORD_COUNT).map(({ end }) => end);
    const end = ends.findLast((candidateEnd) =>
      knownSenderByKey.has(toSenderKey(text.slice(start, candidateEnd))),
    );
    return end === undefined
      ? []
      : [{ segment, start, end, value: text.slice(start, end), hasLegalForm: false }];
  });
}

/** A known sender that is named in passing, such as a shop on a bank statement, ranks below a letterhead. */
function scoreKnownName(mention: NameMention, score: number): number {
  if (isStandalone(mention)) return score + 0.35;
  return score < 0 ? score : Math.max(score, MIN_CONFIDENCE_THRESHOLD);
}

/** A single word in small print is usually a label, and does not push later names down. */
function isProminent(mention: NameMention): boolean {
  const { value, segment } = mention;
  return (
    isStandalone(mention) && (value.includes(' ') || segment.cell.fontScale > 1.2 || segment.rowIndex === 0)
  );
}

/** Returns the best mention of each name that is not the recipient's, best first. */
export function rankNames(segments: Segment[], knownSenders: string[]): ScoredName[] {
  const knownSenderByKey = new Map(knownSenders.map((sender) => [toSenderKey(sender), sender]));
  const mentions = segments.flatMap((segment) => [
    ...findNames(segment),
    ...findKnownNames(segment, knownSenderByKey),
  ]);
  const recipientKeys = new Set(mentions.filter(isRecipient).map(({ value }) => toSenderKey(value)));
  const greetings = segments.filter((segment) => hasKeyword(segment, 'party', 'greeting'));
  const greetedWords = new Set(
    greetings.flatMap(({ text }) => listNameWords(text).slice(0, MAX_GREETING_WORD_COUNT)),
  );
  const bestByKey = new Map<string, ScoredName>();
  const prominentRows: number[] = [];
  for (const mention of mentions) {
    const isGreeted = !isOrganisation(mention) && greetedWords.has(listNameWords(mention.value).at(-1) ?? '');
    if (isRecipient(mention) || isGreeted) continue;
    const { rowIndex } = mention.segment;
    const rank = prominentRows.length - Number(prominentRows.at(-1) === rowIndex);
    if (isProminent(mention) && prominentRows.at(-1) !== rowIndex) prominentRows.push(rowIndex);
    const key = toSenderKey(mention.value);
    const isKnown = knownSenderByKey.has(key);
    const mentionScore = scoreMention(mention, rank) - (recipientKeys.has(key) ? 0.5 : 0);
    const score = isKnown ? scoreKnownName(mention, mentionScore) : mentionScore;
    if (score > (bestByKey.get(key)?.score ?? 0)) bestByKey.set(key, { mention, key, score, isKnown });
  }
  // OCR loses accents but rarely invents them.
  const accentedMentions = mentions.filter(({ value }) => /[À-ÿ]/.test(value));
  const accentedSpellingByKey = new Map(accentedMentions.map(({ value }) => [toSenderKey(value), value]));
  return [...bestByKey.values()]
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_NAME_COUNT)
    .map((name) => {
      const value =
        knownSenderByKey.get(name.key) ?? accentedSpellingByKey.get(name.key) ?? name.mention.value;
      return { ...name, mention: { ...name.mention, value } };
    });
}
