import type { TextLine } from '@/models/pageText';
import type { TextLayerLine } from '@/modules/page-reader';

/** In multiples of the word's height. */
const MIN_COLUMN_GAP = 1.2;

/**
 * PDFKit can join the columns of a row into one line, so `line` is split at wide gaps between words. It stays whole
 * if `words` do not spell its text, which happens when a font's encoding shifts PDFKit's character indexes.
 */
export function splitColumns({ words, ...line }: TextLayerLine): TextLine[] {
  const matches = [...line.text.matchAll(/\S+/g)];
  if (matches.join(' ') !== words.map(({ text }) => text).join(' ')) return [line];

  const columns: TextLine[] = [];
  let columnOffset = 0;
  for (const [index, word] of words.entries()) {
    const wordOffset = matches[index]?.index ?? 0;
    const column = columns.at(-1);
    if (column && word.x - column.x - column.width < MIN_COLUMN_GAP * word.height) {
      // The slice keeps repeated spaces, which separate the words of letter-spaced text.
      column.text = line.text.slice(columnOffset, wordOffset + word.text.length);
      column.width = Math.max(column.width, word.x + word.width - column.x);
    } else {
      columns.push({ ...word });
      columnOffset = wordOffset;
    }
  }
  return columns.length > 1 ? columns : [line];
}
