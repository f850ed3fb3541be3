import type { PageText } from '@/models/pageText';

const MIN_LETTER_COUNT = 20;

/** Returns a usable form of a PDF page's embedded text, or null if the page needs OCR. */
export function repairTextLayer(textLayer: PageText): PageText | null {
  const letters = textLayer.lines.flatMap(({ text }) => text.match(/\p{L}/gu) ?? []);
  return letters.length >= MIN_LETTER_COUNT ? textLayer : null;
}
