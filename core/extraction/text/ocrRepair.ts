import type { PageText } from '@/models/pageText';

/** An amount or a numeric date in which OCR may have read letters for digits. */
const NUMBER_PATTERN =
  /(?<![\p{L}\d])(?:[\dOoIl]{1,2}([./])[\dOoIl]{1,2}\1[\dOoIl]{2,4}|[\dOoIl]{1,6}[.,][\dOoIl]{2})(?![\p{L}\d])/gu;
/** "T0TAL" and "Inv0ice". */
const ZERO_IN_WORD_PATTERN = /(?<![\p{L}\d])(\p{L}{1,12})0(\p{L}{2,12})(?![\p{L}\d])/gu;
/** "12. 50" and "12 ,50" at the end of a line. */
const SPLIT_DECIMALS_PATTERN = /(?<![\d.,/]|[\d.] )(\d{1,5})(?: ([.,])|(\.) )(\d\d)(?=(?: ?[A-Z€*])?$)/;
const MIN_DIGIT_COUNT = 2;

function repairNumber(text: string): string {
  if (text.replace(/\D/g, '').length < MIN_DIGIT_COUNT) return text;
  return text.replace(/[Oo]/g, '0').replace(/[Il]/g, '1');
}

function repairText(text: string): string {
  return text
    .replace(NUMBER_PATTERN, repairNumber)
    .replace(SPLIT_DECIMALS_PATTERN, '$1$2$3$4')
    .replace(
      ZERO_IN_WORD_PATTERN,
      (_, head: string, tail: string) => head + (tail === tail.toUpperCase() ? 'O' : 'o') + tail,
    );
}

/** Returns `page` without the confusions of letters and digits that the context resolves. */
export function repairOcrErrors(page: PageText): PageText {
  return { ...page, lines: page.lines.map((line) => ({ ...line, text: repairText(line.text) })) };
}
