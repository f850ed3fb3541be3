import { analyzeText, hasKeyword } from '../text/keywords';
import type { Span } from '../text/tokens';
import type { Cell } from './rows';

const MIN_WRAPPED_WORD_COUNT = 5;
const MIN_LONG_LINE_WORD_COUNT = 9;
/** In line heights, between centres. */
const MAX_LINE_PITCH = 2.3;
/** Bounds the work per value, which compares it with everything in its sentence. */
const MAX_SENTENCE_LENGTH = 500;
const MAX_ABBREVIATION_LENGTH = 4;

export const AMOUNT_CELL_PATTERN = /^\D{0,5}[\d.,' ]{1,12}[.,]\d\d\D{0,5}$/;
const LOWER_CASE_WORD_PATTERN = /^\p{Ll}{2}/u;
const OPEN_ENDING_PATTERN = /^(\p{Ll}[\p{L}'’]*|.*,)$/u;
const LABEL_START_PATTERN = /^\p{Lu}\p{L}{1,24}( \p{L}{1,24})? ?:/u;
const SENTENCE_BREAK_PATTERN = /([\p{L}\d€%)]{1,20})[.!?] (?=[\p{Lu}¿¡])/gu;

/** True for the values of a table row that arrived as one line. */
function isValueRow(text: string): boolean {
  const words = text.split(' ');
  const countMatching = (pattern: RegExp) => words.filter((word) => pattern.test(word)).length;
  return countMatching(/\d/) >= 2 && countMatching(/^\p{Ll}{3}/u) === 0 && !text.endsWith('.');
}

/** True if `lower` continues a sentence that wraps at the end of `upper`. */
export function isWrappedLine(upper: Cell, lower: Cell): boolean {
  const height = Math.max(upper.height, lower.height);
  const isAligned = Math.abs(upper.left - lower.left) < 2 * height;
  const isCentred = Math.abs(upper.left + upper.right - lower.left - lower.right) < 2 * height;
  if (!(isAligned || isCentred) || lower.centreY - upper.centreY > MAX_LINE_PITCH * height) return false;
  const words = upper.text.split(' ');
  const lastWord = words.at(-1) ?? '';
  if (words.length < MIN_WRAPPED_WORD_COUNT || /[.!?:]$/.test(lastWord)) return false;
  const lowerCaseWordCount = words.filter((word) => LOWER_CASE_WORD_PATTERN.test(word)).length;
  if (lowerCaseWordCount < 2 || LABEL_START_PATTERN.test(lower.text) || isValueRow(lower.text)) return false;
  if (LOWER_CASE_WORD_PATTERN.test(lower.text)) return true;
  // A short last line of a sentence ends in punctuation; without it, this is the next cell of a table.
  if (lower.text.split(' ').length <= 2 && !/[.,;!?]$/.test(lower.text)) return false;
  if (OPEN_ENDING_PATTERN.test(lastWord)) return true;
  return words.length >= MIN_LONG_LINE_WORD_COUNT && lowerCaseWordCount >= 4;
}

interface RowCell {
  cell: Cell;
  left?: Cell;
  right?: Cell;
}

/** True if `lower` starts a table row: `upper` reaches over its neighbours, or is a label with its amount. */
export function startsTableRow(upper: RowCell, { cell, left, right }: RowCell): boolean {
  if ((left && upper.cell.left < left.right) || (right && right.left < upper.cell.right)) return true;
  const isAmount = (other?: Cell) => AMOUNT_CELL_PATTERN.test(other?.text ?? '');
  return isAmount(upper.right) && (isAmount(right) || /^\p{Lu}/u.test(cell.text));
}

function endsSentence(word: string): boolean {
  if (/^\d{1,2}$/.test(word)) return false;
  if (word.length <= MAX_ABBREVIATION_LENGTH && /^(\p{Lu}|\p{L}$)/u.test(word)) return false;
  return !hasKeyword(analyzeText(word), 'grammar', 'abbreviation');
}

export function splitSentences(text: string): Span[] {
  const ends = Array.from(text.matchAll(SENTENCE_BREAK_PATTERN))
    .filter(([, word = '']) => endsSentence(word))
    .map(({ 0: match, index }) => index + match.length);
  const spans: Span[] = [];
  let start = 0;
  for (const sentenceEnd of [...ends, text.length]) {
    while (start < sentenceEnd) {
      const end = Math.min(sentenceEnd, start + MAX_SENTENCE_LENGTH);
      spans.push({ start, end });
      start = end;
    }
  }
  return spans;
}
