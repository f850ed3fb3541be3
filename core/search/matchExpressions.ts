import type { SqlExecutor } from '@/core/database/Database';
import { removeAccents, toSpelling } from './spelling';
import { listAmountSplits, listReferenceSplits, listWordSplits } from './tokenSplits';
import {
  findCompounds,
  findNearTerms,
  findReferences,
  findSpellingVariants,
  selectIndexedTerms,
} from './vocabulary';

const MIN_NUMBER_PREFIX_LENGTH = 4;
const TOKEN = /[\p{L}\p{N}]+/gu;
const WORD_WITH_OCR_DIGIT = /^\p{L}{2,}\d\p{L}{2,}$/u;

/** FTS5 phrases, any of which matches a term. `approximate` ones assume a typing or OCR error. */
interface Alternatives {
  exact: string[];
  approximate: string[];
}

/** FTS5 query expressions. */
export interface MatchExpressions {
  allTerms: string;
  /** Null if it would equal `allTerms`. */
  allTermsExactly: string | null;
  anyTerm: string;
}

/** Tokens hold only letters and digits, so no input can end the quoted string. */
function toPhrase(tokens: string | string[]): string {
  return `"${[tokens].flat().join(' ')}"`;
}

function toPrefixPhrase(tokens: string | string[]): string {
  return `${toPhrase(tokens)}*`;
}

/** Omits the terms that a prefix phrase for `prefix` already matches. */
function toPhrasesWithoutPrefix(prefix: string, terms: string[]): string[] {
  return terms.filter((term) => !term.startsWith(prefix)).map(toPhrase);
}

async function selectIndexedSplits(executor: SqlExecutor, splits: string[][]): Promise<string[]> {
  const indexedTerms = await selectIndexedTerms(executor, splits.flat());
  return splits.filter((tokens) => tokens.every((token) => indexedTerms.has(token))).map(toPhrase);
}

function listSingulars(word: string): string[] {
  if (word.length > 5 && word.endsWith('ies')) return [word.replace(/ies$/, 'y')];
  return word.length > 3 && /[^s]s$/.test(word) ? [word.slice(0, -1), word.replace(/(?<=[sxh])es$/, '')] : [];
}

async function expandWord(executor: SqlExecutor, word: string): Promise<Alternatives> {
  if (/^[a-z]$/.test(word)) return { exact: [toPrefixPhrase(word)], approximate: [] };
  const spellings = await findSpellingVariants(executor, word);
  const isIndexed = spellings.length > 0;
  const compounds = await findCompounds(executor, word, isIndexed);
  return {
    exact: [
      toPrefixPhrase(word),
      ...toPhrasesWithoutPrefix(word, [...spellings, ...listSingulars(word), ...compounds]),
      ...(await selectIndexedSplits(executor, [word, toSpelling(word)].flatMap(listWordSplits))),
    ],
    approximate: toPhrasesWithoutPrefix(word, await findNearTerms(executor, word, isIndexed)),
  };
}

/** A short number matches only whole tokens, so that "K-1" does not find "K-12". */
async function expandReference(executor: SqlExecutor, tokens: string[]): Promise<Alternatives> {
  const reference = tokens.join('');
  const isLong = reference.length >= MIN_NUMBER_PREFIX_LENGTH;
  const toReferencePhrase = isLong ? toPrefixPhrase : toPhrase;
  const exact = [
    toReferencePhrase(tokens),
    toReferencePhrase(reference),
    ...(await selectIndexedSplits(executor, listReferenceSplits(reference))),
  ];
  const variants = await (/^\d{4,}$/.test(reference) ? findReferences : findSpellingVariants)(
    executor,
    reference,
  );
  return { exact: [...exact, ...toPhrasesWithoutPrefix(reference, variants)], approximate: [] };
}

/** Words joined by a hyphen or quotes match in sequence, or as one compound. */
async function expandPhrase(executor: SqlExecutor, tokens: string[]): Promise<Alternatives> {
  const compound = await expandWord(executor, tokens.join(''));
  const spelledTokens = await Promise.all(
    tokens.map(async (token) => {
      const spellings = await findSpellingVariants(executor, token);
      return spellings.includes(token) ? token : (spellings[0] ?? token);
    }),
  );
  return { ...compound, exact: [toPrefixPhrase(tokens), toPhrase(spelledTokens), ...compound.exact] };
}

async function expandTerm(executor: SqlExecutor, term: string): Promise<Alternatives> {
  const amountSplits = listAmountSplits(term);
  if (amountSplits) return { exact: amountSplits.map(toPhrase), approximate: [] };
  const foldedTerm = removeAccents(term);
  const tokens = foldedTerm.match(TOKEN) ?? [];
  if (/\d/.test(term) && !WORD_WITH_OCR_DIGIT.test(term)) return expandReference(executor, tokens);
  return tokens.length > 1 ? expandPhrase(executor, tokens) : expandWord(executor, tokens.join(''));
}

function joinAlternatives(phrases: string[]): string {
  return `(${[...new Set(phrases)].join(' OR ')})`;
}

/** Looks up each term's variants in the vocabulary. Every term must contain a letter or a digit. */
export async function createMatchExpressions(
  executor: SqlExecutor,
  terms: string[],
): Promise<MatchExpressions> {
  const alternatives = await Promise.all(terms.map((term) => expandTerm(executor, term)));
  const groups = alternatives.map(({ exact, approximate }) => joinAlternatives([...exact, ...approximate]));
  const allTerms = groups.join(' AND ');
  const allTermsExactly = alternatives.map(({ exact }) => joinAlternatives(exact)).join(' AND ');
  return {
    allTerms,
    allTermsExactly: allTermsExactly === allTerms ? null : allTermsExactly,
    anyTerm: groups.join(' OR '),
  };
}
