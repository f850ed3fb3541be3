import type { PageText } from '@/models/pageText';

const CHARACTER_WIDTH = 6;
const LINE_HEIGHT = 12;
const LINE_PITCH = 16;

/** Positions plain text as monospaced lines on one page. */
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
    width: 600,
    height: Math.max(850, rows.length * LINE_PITCH),
    lines: lines.filter((line) => line.text.trim() !== ''),
  };
}
