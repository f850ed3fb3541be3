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

// The lookaheads leave the "and" of "between one hundred and two hundred" to the range.
const HUNDREDS = `(?:(?:a|${BELOW_HUNDRED_WORDS}) )?hundred(?: (?:and )?(?!${BELOW_HUNDRED_WORDS} hundred)${BELOW_HUNDRED_WORDS})?`;
const BELOW_THOUSAND = `(?:${HUNDREDS}|${BELOW_HUNDRED_WORDS})`;
const THOUSANDS = `(?:(?:a|${BELOW_THOUSAND}) )?(?:thousand|grand|million)(?: (?:and )?(?!${BELOW_THOUSAND} (?:thousand|grand|million))${BELOW_THOUSAND})?`;
export const NUMBER_WORDS = `(?:${THOUSANDS}|${BELOW_THOUSAND})`;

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
