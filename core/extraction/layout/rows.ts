import type { PageText, TextLine } from '@/models/pageText';
import { estimateSlope, getMedian } from './skew';

/** A run of text in one row and one column. Coordinates are deskewed; `line` keeps the page's own. */
export interface Cell {
  text: string;
  line: TextLine;
  page: PageText;
  pageIndex: number;
  left: number;
  right: number;
  centreY: number;
  height: number;
  /** `height` relative to the page's median. */
  fontScale: number;
}

/** Words with single spaces between them. Wider gaps, tabs and table rules separate columns. */
const COLUMN_PATTERN = /[^\s|]+(?:[^\S\t][^\s|]+){0,400}/g;
const CONTENT_PATTERN = /[\p{L}\p{N}€£$¥₹]/u;
/** In line heights. */
const MAX_ROW_OFFSET = 0.55;

function splitColumns(line: TextLine): TextLine[] {
  const characterWidth = line.width / line.text.length;
  return Array.from(line.text.matchAll(COLUMN_PATTERN), ({ 0: text, index }) => ({
    ...line,
    text: text.replace(/\s/g, ' '),
    x: line.x + index * characterWidth,
    width: text.length * characterWidth,
  })).filter(({ text }) => CONTENT_PATTERN.test(text));
}

function createCells(page: PageText, pageIndex: number): Cell[] {
  const lines = page.lines.flatMap(splitColumns);
  const slope = estimateSlope(lines);
  const getHeight = ({ width, height }: TextLine) => Math.max(height - Math.abs(slope) * width, height / 2);
  const medianHeight = getMedian(lines.filter(({ text }) => text.length > 3).map(getHeight));
  return lines.map((line) => ({
    text: line.text,
    line,
    page,
    pageIndex,
    left: line.x + slope * line.y,
    right: line.x + line.width + slope * line.y,
    centreY: line.y + line.height / 2 - slope * (line.x + line.width / 2),
    height: getHeight(line),
    fontScale: medianHeight > 0 ? getHeight(line) / medianHeight : 1,
  }));
}

/** Returns the rows of `page` from top to bottom, each with its cells from left to right. */
export function buildRows(page: PageText, pageIndex: number): Cell[][] {
  const rows: [Cell, ...Cell[]][] = [];
  for (const cell of createCells(page, pageIndex).sort((first, second) => first.centreY - second.centreY)) {
    const row = rows.at(-1);
    const isInRow =
      row && cell.centreY - row[0].centreY < (MAX_ROW_OFFSET * (cell.height + row[0].height)) / 2;
    if (isInRow) row.push(cell);
    else rows.push([cell]);
  }
  return rows.map((row) => row.sort((first, second) => first.left - second.left));
}

/** Rows of other columns can lie between a cell and the one above it. */
const MAX_SKIPPED_ROW_COUNT = 4;
/** In line heights, between centres. */
const MAX_VERTICAL_DISTANCE = 3.6;

/** Returns the nearest cell above `cell` that overlaps it horizontally. */
export function findCellAbove(rows: Cell[][], rowIndex: number, cell: Cell): Cell | undefined {
  const getOverlap = (other: Cell) => Math.min(cell.right, other.right) - Math.max(cell.left, other.left);
  for (const row of rows.slice(Math.max(0, rowIndex - MAX_SKIPPED_ROW_COUNT), rowIndex).reverse()) {
    const above = row.reduce((best, other) => (getOverlap(other) > getOverlap(best) ? other : best));
    const maxDistance = MAX_VERTICAL_DISTANCE * Math.max(cell.height, above.height);
    if (getOverlap(above) > 0) return cell.centreY - above.centreY <= maxDistance ? above : undefined;
  }
  return undefined;
}
