import { distance } from 'fastest-levenshtein';

const MIN_LENGTH_FOR_FIRST_LETTER_ERROR = 6;

/** Character sequences that OCR mistakes for one another, with the one that stands for each group. */
const OCR_CONFUSIONS: [RegExp, string][] = [
  [/rn/g, 'm'],
  [/vv/g, 'w'],
  [/cl/g, 'd'],
  [/[1i]/g, 'l'],
  [/0/g, 'o'],
  [/[3c]/g, 'e'],
  [/4/g, 'a'],
  [/5/g, 's'],
  [/[68]/g, 'b'],
  [/9/g, 'g'],
];

function toShape(word: string): string {
  return OCR_CONFUSIONS.reduce((shape, [pattern, replacement]) => shape.replace(pattern, replacement), word);
}

/** Returns true if the words differ only in characters that look alike, as "boiler" and "boi1er" do. */
export function isOcrVariant(first: string, second: string): boolean {
  return distance(first, second) <= 2 && toShape(first) === toShape(second);
}

function isTransposition(first: string, second: string): boolean {
  let index = 0;
  while (index < first.length && first[index] === second[index]) index++;
  return (
    second === first.slice(0, index) + first.charAt(index + 1) + first.charAt(index) + first.slice(index + 2)
  );
}

/** Returns true if one insertion, deletion, substitution or swap of neighbours turns `typed` into `word`. */
export function isTypingVariant(typed: string, word: string): boolean {
  if (typed.length < MIN_LENGTH_FOR_FIRST_LETTER_ERROR && typed[0] !== word[0]) return false;
  const editCount = distance(typed, word);
  return editCount <= 1 || (editCount === 2 && isTransposition(typed, word));
}
