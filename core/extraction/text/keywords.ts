import type { KeywordKinds, Vocabulary } from '../vocabulary/vocabulary';
import { getLexicon, type LexiconEntry, type TrieNode } from './lexicon';
import { MIN_OCR_TOLERANT_LENGTH, tokenizeText, type Span, type Token } from './tokens';

/** The `kind` of a month or a number word is its value in digits. */
type Kinds = KeywordKinds & { month: string; number: string };
export type Group = keyof Kinds;
export type Kind<G extends Group> = Kinds[G];

export interface Keyword<G extends Group> extends Span {
  kind: Kind<G>;
  vocabulary: Vocabulary;
}

export interface AnalyzedText {
  text: string;
  tokens: Token[];
  /** In text order. */
  keywords: { [G in Group]?: Keyword<G>[] };
}

const MIN_AFFIX_LENGTH = 3;
const MAX_AFFIX_LENGTH = 16;
const MIN_STEM_LENGTH = 2;

/** These groups hold independent word classes, so a longer phrase hides nothing. */
const OVERLAPPING_GROUPS = ['grammar', 'cue'];

interface Match {
  entry: LexiconEntry;
  end: number;
}

/** Returns the phrases that start at `tokenIndex`, longest first. */
function matchPhrases(tokens: Token[], tokenIndex: number): Match[] {
  const matches: Match[] = [];
  let node: TrieNode | undefined = getLexicon().root;
  for (let index = tokenIndex; node; index++) {
    const token = tokens[index];
    if (!token) break;
    node = node.children.get(token.key);
    for (const entry of node?.entries ?? []) matches.unshift({ entry, end: token.end });
  }
  return matches;
}

function matchAffixes({ key, end, isNumber }: Token): Match[] {
  if (isNumber || key.length < MIN_OCR_TOLERANT_LENGTH) return [];
  const { prefixes, suffixes } = getLexicon();
  const matches: Match[] = [];
  const maxLength = Math.min(MAX_AFFIX_LENGTH, key.length - MIN_STEM_LENGTH);
  for (let length = maxLength; length >= MIN_AFFIX_LENGTH; length--) {
    suffixes.get(key.slice(-length))?.forEach((entry) => matches.push({ entry, end }));
    prefixes.get(key.slice(0, length))?.forEach((entry) => matches.push({ entry, end }));
  }
  return matches;
}

export function analyzeText(text: string): AnalyzedText {
  const tokens = tokenizeText(text);
  const keywords: Record<string, (Span & LexiconEntry)[]> = {};
  tokens.forEach((token, tokenIndex) => {
    const { start } = token;
    for (const { entry, end } of matchPhrases(tokens, tokenIndex)) {
      const groupKeywords = (keywords[entry.group] ??= []);
      const previous = groupKeywords.at(-1);
      const isHidden = previous && previous.end >= end && previous.end - previous.start > end - start;
      if (!isHidden || OVERLAPPING_GROUPS.includes(entry.group)) groupKeywords.push({ ...entry, start, end });
    }
    const compoundMatches = matchAffixes(token).filter(
      ({ entry }) => (keywords[entry.group]?.at(-1)?.end ?? 0) < token.end,
    );
    for (const { entry, end } of compoundMatches)
      (keywords[entry.group] ??= []).push({ ...entry, start, end });
  });
  return { text, tokens, keywords };
}

/** Returns the keywords of `group`, limited to `kinds` if any are given. */
export function getKeywords<G extends Group>(
  source: AnalyzedText,
  group: G,
  ...kinds: Kind<G>[]
): Keyword<G>[] {
  const keywords: Keyword<G>[] = source.keywords[group] ?? [];
  return kinds.length === 0 ? keywords : keywords.filter(({ kind }) => kinds.includes(kind));
}

export function hasKeyword<G extends Group>(source: AnalyzedText, group: G, ...kinds: Kind<G>[]): boolean {
  return getKeywords(source, group, ...kinds).length > 0;
}

export function includesKind<G extends Group>(keywords: Keyword<G>[], ...kinds: NoInfer<Kind<G>>[]): boolean {
  return keywords.some(({ kind }) => kinds.includes(kind));
}

/** Counts the words of two or more letters between the offsets `start` and `end`. */
export function countWords({ tokens }: AnalyzedText, start = 0, end = Infinity): number {
  return tokens.filter(
    (token) => !token.isNumber && token.key.length > 1 && token.start >= start && token.end <= end,
  ).length;
}
