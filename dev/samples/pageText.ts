import { extractFields } from '@/core/extraction/extractFields';
import type { Extraction, ExtractionInput } from '@/core/extraction/extraction';
import type { PageText } from '@/models/pageText';

const CHARACTER_WIDTH = 6;
const LINE_HEIGHT = 12;
const LINE_PITCH = 16;

/** Positions plain text as monospaced lines on one page. Two or more spaces separate columns. */
export function createPageText(text: string): PageText {
  const rows = text.split(/\r\n?|\n/);
  const lines = rows.map((row, rowIndex) => ({
    text: row,
    x: 0,
    y: rowIndex * LINE_PITCH,
    width: row.length * CHARACTER_WIDTH,
    height: LINE_HEIGHT,
  }));
  return {
    width: lines.reduce((maxWidth, { width }) => Math.max(maxWidth, width), 600),
    height: Math.max(850, rows.length * LINE_PITCH),
    lines: lines.filter((line) => line.text.trim() !== ''),
  };
}

/** Extracts the fields of `rows` as a British phone would on 10 January 2027. */
export function extractFromRows(rows: string[], overrides: Partial<ExtractionInput> = {}): Extraction {
  return extractFields({
    pages: [createPageText(rows.join('\n'))],
    locale: 'en-GB',
    defaultCurrency: 'GBP',
    today: '2027-01-10',
    knownSenders: [],
    ...overrides,
  });
}
