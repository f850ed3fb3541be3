const MIN_SPLIT_WORD_LENGTH = 4;
const MIN_SPLIT_NUMBER_LENGTH = 6;
const MAX_THREE_WAY_SPLIT_LENGTH = 14;
const MAX_SPLIT_LENGTH = 40;

function splitIntoGroups(text: string, groupLength: number): string[] {
  return text.match(new RegExp(`.{1,${groupLength}}`, 'gu')) ?? [];
}

function splitInTwo(text: string, minLength: number): string[][] {
  const splits: string[][] = [];
  for (let index = minLength; index <= text.length - minLength; index++) {
    splits.push([text.slice(0, index), text.slice(index)]);
  }
  return splits;
}

/** Returns the token sequences in which a document may write `word`: letter-spaced, or hyphenated once. */
export function listWordSplits(word: string): string[][] {
  if (word.length < MIN_SPLIT_WORD_LENGTH || word.length > MAX_SPLIT_LENGTH) return [];
  return [splitIntoGroups(word, 1), ...splitInTwo(word, 1)];
}

/** Returns the token sequences in which a document may group the letters and digits of `reference`. */
export function listReferenceSplits(reference: string): string[][] {
  const splits: string[][] = [reference.match(/\d+|\D+/g) ?? []];
  if (reference.length < MIN_SPLIT_NUMBER_LENGTH || reference.length > MAX_SPLIT_LENGTH) return splits;
  splits.push(...[1, 2, 3, 4].map((groupLength) => splitIntoGroups(reference, groupLength)));
  for (const [head = '', tail = ''] of splitInTwo(reference, 2)) {
    splits.push([head, tail]);
    if (reference.length > MAX_THREE_WAY_SPLIT_LENGTH) continue;
    splits.push(...splitInTwo(tail, 2).map((tailTokens) => [head, ...tailTokens]));
  }
  return splits;
}

/**
 * Returns the token sequences of an amount with and without thousands separators, or null if `term` is not an amount.
 * The tokenizer drops separators, so "7,45" and "7.45" are the same sequence.
 */
export function listAmountSplits(term: string): string[][] | null {
  const [, integer, decimals] =
    /^([1-9]\d{0,2}(?:[.,']\d{3})+|\d+(?=[.,]))(?:[.,](\d{1,2}))?$/.exec(term) ?? [];
  if (integer === undefined) return null;
  const digits = integer.replace(/\D/g, '');
  const endings = decimals === undefined ? [[]] : [[decimals], [decimals.padEnd(2, '0')]];
  return [[digits], digits.split(/(?=(?:\d{3})+$)/)].flatMap((groups) =>
    endings.map((ending) => [...groups, ...ending]),
  );
}
