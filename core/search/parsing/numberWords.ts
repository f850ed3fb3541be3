import { createPattern, skipOptional, type Reading } from './reading';

const UNITS = 'one two three four five six seven eight nine'.split(' ');
const TEENS = 'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(' ');
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const ORDINALS = `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth
  fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`.split(/\s+/);

const WORD_VALUES = new Map([
  ...[...UNITS, ...TEENS].map((word, index) => [word, index + 1] as const),
  ...TENS.map((word, index) => [word, (index + 2) * 10] as const),
  ...ORDINALS.map((word, index) => [word, index + 1] as const),
  ['thirtieth', 30],
]);
const MULTIPLIERS = new Map(Object.entries({ thousand: 1e3, grand: 1e3, k: 1e3, million: 1e6 }));

// Regular expression sources without capture groups.
export const UNIT_WORD = `(?:${UNITS.join('|')})`;
export const TWO_DIGIT_WORDS = `(?:(?:${TENS.join('|')})(?:[ -]${UNIT_WORD})?|${TEENS.join('|')})`;
export const BELOW_HUNDRED_WORDS = `(?:${TWO_DIGIT_WORDS}|${UNIT_WORD})`;
export const ORDINAL_WORDS = `(?:(?:twenty[ -]|thirty[ -])?(?:${ORDINALS.join('|')})|thirtieth)`;

const BELOW_HUNDRED = createPattern(`(${BELOW_HUNDRED_WORDS}|a(?= (?:hundred|thousand|grand|million)))`);
const SCALE = createPattern('(hundred|thousand|grand|million)');
const CONJUNCTION = createPattern('and');

/** Returns the value of a lower-case cardinal or ordinal in words, digits or both: "2.5 thousand", "3rd". */
export function parseNumberWords(text: string): number {
  let total = 0;
  let group = 0;
  for (const word of text.match(/[a-z]+|[\d.]+/g) ?? []) {
    const multiplier = MULTIPLIERS.get(word);
    if (multiplier) {
      total += (group || 1) * multiplier;
      group = 0;
    } else if (word === 'hundred') {
      group = (group || 1) * 100;
    } else {
      group += WORD_VALUES.get(word) ?? (Number(word) || 0);
    }
  }
  return total + group;
}

function readWords(pattern: RegExp, text: string): Reading<number> | null {
  const [match, words = ''] = pattern.exec(text) ?? [];
  if (match === undefined) return null;
  return { value: parseNumberWords(words.toLowerCase()) || 1, rest: text.slice(match.length) };
}

/** Reads a cardinal number in words, such as "two thousand and fifty". */
export function readNumberWords(text: string): Reading<number> | null {
  let number = readWords(BELOW_HUNDRED, text);
  let scale = readWords(SCALE, number?.rest ?? text);
  while (scale) {
    const value: number = (number?.value ?? 1) * scale.value;
    // A remainder as large as the scale is the next number, as in "between one hundred and two hundred".
    const remainder =
      scale.value === 100
        ? readRemainder(scale.rest)
        : readNumberWords(skipOptional(CONJUNCTION, scale.rest));
    number =
      remainder && remainder.value < scale.value
        ? { ...remainder, value: value + remainder.value }
        : { value, rest: scale.rest };
    scale = readWords(SCALE, number.rest);
  }
  return number;
}

/** Reads the "and fifty" after "hundred". */
function readRemainder(text: string): Reading<number> | null {
  const remainder = readWords(BELOW_HUNDRED, skipOptional(CONJUNCTION, text));
  return remainder && !/^hundred/i.test(remainder.rest) ? remainder : null;
}
