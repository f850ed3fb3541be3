import type { PageText, TextLine } from '@/models/pageText';

const MIN_LETTER_COUNT = 20;
const MAX_UNREADABLE_RATIO = 0.05;
const MIN_LETTER_RATIO = 0.25;
const MAX_IMPLAUSIBLE_WORD_RATIO = 0.3;
const MAX_SPACED_LINE_RATIO = 0.3;

/** Control, private-use and replacement characters, and the "Ã©" of UTF-8 read as Latin-1. */
const UNREADABLE_PATTERN =
  /[\u0000-\u0008\u000e-\u001f\u0080-\u009f\ue000-\uf8ff\ufffd]|Ã[\u00a0-\u00bf]|\(cid:/g;
const LETTER_SPACED_PATTERN = /(?<!\S)\S(?: \S(?!\S)){3,}/gu;
const LATIN_WORD_PATTERN = /[A-Za-zÀ-ÿ]{4,}/g;
/** No vowel, a run of consonants, or a capital inside a word twice: the result of a wrong font encoding. */
const IMPLAUSIBLE_WORD_PATTERN = /^[^aeiouyà-ÿ]+$|[^aeiouyà-ÿhs]{5}/i;

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

function isGarbled(text: string): boolean {
  const characterCount = countMatches(text, /\S/g);
  const letterCount = countMatches(text, /\p{L}/gu);
  const words = text.match(LATIN_WORD_PATTERN) ?? [];
  return (
    letterCount < Math.max(MIN_LETTER_COUNT, MIN_LETTER_RATIO * characterCount) ||
    countMatches(text, UNREADABLE_PATTERN) > MAX_UNREADABLE_RATIO * letterCount ||
    words.filter((word) => IMPLAUSIBLE_WORD_PATTERN.test(word)).length >
      MAX_IMPLAUSIBLE_WORD_RATIO * words.length
  );
}

/** Joins "I N V O I C E". Wider gaps between such runs become word spaces. */
function joinSpacedLetters(line: TextLine): TextLine {
  if (countMatches(line.text, LETTER_SPACED_PATTERN) === 0 || !/\p{L}/u.test(line.text)) return line;
  const isFullySpaced = !/\S\S/.test(line.text);
  const text = isFullySpaced
    ? line.text.replace(/ ( ?) */g, '$1')
    : line.text.replace(LETTER_SPACED_PATTERN, (run) => run.replace(/ /g, ''));
  return { ...line, text };
}

/** Returns `page` with letter-spaced words joined. */
export function joinLetterSpacing(page: PageText): PageText {
  return { ...page, lines: page.lines.map(joinSpacedLetters) };
}

/** Returns a usable form of a PDF page's embedded text, or null if the page needs OCR. */
export function repairTextLayer(textLayer: PageText): PageText | null {
  const page = joinLetterSpacing(textLayer);
  // Without wider gaps between words, joining the letters also joins the words.
  const mergedLineCount = textLayer.lines.filter(
    (line, index) => line !== page.lines[index] && !line.text.includes('  '),
  ).length;
  if (mergedLineCount > MAX_SPACED_LINE_RATIO * textLayer.lines.length) return null;
  return isGarbled(page.lines.map(({ text }) => text).join('\n')) ? null : page;
}
