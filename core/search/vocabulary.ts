import type { SqlExecutor } from '@/core/database/Database';
import { toSpelling } from './spelling';
import { isOcrVariant, isTypingVariant } from './wordSimilarity';

const MAX_ENTRY_COUNT = 2000;
const MIN_SPELLING_PREFIX_LENGTH = 4;
const MIN_FUZZY_LENGTH = 5;
/** From this length on, a containing or near word is seldom an unrelated one. */
const DISTINCTIVE_LENGTH = 8;
const UNSPACED_SCRIPT = /[\u0e00-\u0eff\u3040-\u9fff\uac00-\ud7af]/;

interface VocabularyEntry {
  term: string;
  spelling: string;
}

/** `pattern` is a GLOB over a spelling between two spaces. */
function findEntries(executor: SqlExecutor, pattern: string): Promise<VocabularyEntry[]> {
  return executor.query(
    `SELECT term, trim(spelling) AS spelling
     FROM search_spellings CROSS JOIN search_terms ON search_terms.id = search_spellings.rowid
     WHERE search_spellings.spelling GLOB ? LIMIT ?`,
    [pattern, MAX_ENTRY_COUNT],
  );
}

async function findTerms(executor: SqlExecutor, pattern: string): Promise<string[]> {
  return (await findEntries(executor, pattern)).map(({ term }) => term);
}

export async function selectIndexedTerms(executor: SqlExecutor, terms: string[]): Promise<Set<string>> {
  const rows = await executor.query<{ term: string }>(
    'SELECT term FROM search_terms WHERE term IN (SELECT value FROM json_each(?))',
    [JSON.stringify([...new Set(terms)])],
  );
  return new Set(rows.map(({ term }) => term));
}

/** Returns the terms that are spelled like `word`, or that start with that spelling. */
export function findSpellingVariants(executor: SqlExecutor, word: string): Promise<string[]> {
  const spelling = toSpelling(word);
  return findTerms(
    executor,
    spelling.length < MIN_SPELLING_PREFIX_LENGTH ? ` ${spelling} ` : ` ${spelling}*`,
  );
}

/**
 * Returns the compounds that contain `word` after their start. A shorter word needs more letters before it, so that
 * "lease" does not find "please". `isIndexed` states that a term starts with `word`.
 */
export async function findCompounds(
  executor: SqlExecutor,
  word: string,
  isIndexed: boolean,
): Promise<string[]> {
  const spelling = toSpelling(word);
  if (UNSPACED_SCRIPT.test(word) || spelling.length >= 7) return findTerms(executor, ` ?*${spelling}*`);
  if (spelling.length >= 5) return findTerms(executor, ` ???*${spelling}*`);
  return spelling.length === 4 && !isIndexed ? findTerms(executor, ` ????*${spelling}*`) : [];
}

/** Returns the terms in which `digits` end a reference after letters or leading zeros: "re88213", "0088213". */
export async function findReferences(executor: SqlExecutor, digits: string): Promise<string[]> {
  const terms = await findTerms(executor, `*${digits} `);
  return terms.filter((term) => /(?:^|\D)0*$/.test(term.slice(0, -digits.length)));
}

/**
 * Returns the terms that differ from `word` by one error. If `word` is indexed and not distinctive, its neighbours
 * are probably other words ("water", "later"), so only OCR errors count.
 */
export async function findNearTerms(
  executor: SqlExecutor,
  word: string,
  isIndexed: boolean,
): Promise<string[]> {
  if (word.length < MIN_FUZZY_LENGTH) return [];
  const spelling = toSpelling(word);
  // An error spans at most two neighbouring characters, so it leaves one side of the middle character intact.
  const middleIndex = Math.floor(spelling.length / 2);
  const candidates = [
    ...(await findEntries(executor, ` ${spelling.slice(0, middleIndex)}*`)),
    ...(await findEntries(executor, `*${spelling.slice(middleIndex + 1)} `)),
  ];
  const isDistinctive = spelling.length >= DISTINCTIVE_LENGTH;

  function isNear({ term, spelling: candidate }: VocabularyEntry): boolean {
    if (candidate.length > spelling.length + 2) {
      const lengths = isDistinctive && !isIndexed ? [spelling.length, spelling.length + 1] : [];
      return lengths.some((length) => isTypingVariant(spelling, candidate.slice(0, length)));
    }
    if (isOcrVariant(spelling, candidate)) return true;
    return (
      (isDistinctive || !isIndexed) && (isTypingVariant(spelling, candidate) || isTypingVariant(word, term))
    );
  }

  return candidates.filter(isNear).map(({ term }) => term);
}
