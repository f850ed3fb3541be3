export interface Span {
  start: number;
  /** Exclusive. */
  end: number;
}

export interface Token extends Span {
  /** `toWordKey` of a word, or the digits of a number. */
  key: string;
  isNumber: boolean;
}

const TOKEN_PATTERN = /(\d+)|[\p{L}\p{M}]+/gu;
const NON_ASCII_PATTERN = /[^ -~]/;

/** Shorter words would collide: "am" and "an", "mai" and "mal". */
export const MIN_OCR_TOLERANT_LENGTH = 5;

/** Returns `text` in lower case, without accents and ligatures. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!NON_ASCII_PATTERN.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText.normalize('NFKD').replace(/\p{M}/gu, '').replace(/ß/g, 'ss');
}

/** Maps the letters that OCR confuses to one letter each. */
export function mergeConfusableLetters(foldedWord: string): string {
  return foldedWord.replace(/rn|m/g, 'n').replace(/l/g, 'i');
}

function toWordKey(word: string): string {
  const foldedWord = foldText(word);
  return foldedWord.length < MIN_OCR_TOLERANT_LENGTH ? foldedWord : mergeConfusableLetters(foldedWord);
}

/** Splits `text` into runs of letters and runs of digits. */
export function tokenizeText(text: string): Token[] {
  return Array.from(text.matchAll(TOKEN_PATTERN), ({ 0: match, 1: digits, index }) => ({
    key: digits ?? toWordKey(match),
    isNumber: digits !== undefined,
    start: index,
    end: index + match.length,
  }));
}

export function containsSpan(outer: Span, inner: Span): boolean {
  return outer.start <= inner.start && inner.end <= outer.end;
}

export function overlapsSpan(first: Span, second: Span): boolean {
  return first.start < second.end && second.start < first.end;
}
