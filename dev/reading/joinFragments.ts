import type { TextLine } from '@/models/pageText';

/** Gaps, in multiples of the text height. */
const MIN_SPACE_GAP = 0.12;
const MIN_COLUMN_GAP = 1.2;

/** Joins consecutive words or text runs into lines that end at column gaps, as the phones' engines return them. */
export function joinFragments(fragments: TextLine[]): TextLine[] {
  const lines: TextLine[] = [];
  for (const fragment of fragments) {
    const line = lines.at(-1);
    const gap = line ? (fragment.x - line.x - line.width) / line.height : Infinity;
    if (line && gap > -0.5 && gap < MIN_COLUMN_GAP && Math.abs(fragment.y - line.y) < line.height / 2) {
      line.text += (gap > MIN_SPACE_GAP ? ' ' : '') + fragment.text;
      line.width = fragment.x + fragment.width - line.x;
    } else {
      lines.push({ ...fragment });
    }
  }
  return lines;
}
