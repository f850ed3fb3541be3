import type { PageText } from '@/models/pageText';
import type { PageRegion } from '../extraction';
import { analyzeText, countWords, getKeywords, type AnalyzedText } from '../text/keywords';
import type { Span } from '../text/tokens';
import { buildRows, findCellAbove, type Cell } from './rows';
import { isWrappedLine, splitSentences, startsTableRow } from './sentences';

/** A cell and the offset of its text in a longer text. */
interface CellPart {
  cell: Cell;
  offset: number;
}

/** A table cell, or one sentence of running text, with its neighbours on the page. */
export interface Segment extends AnalyzedText {
  /** The cell in which the segment starts. */
  cell: Cell;
  parts: CellPart[];
  /** 0 for the page's first row, 1 for its last. */
  rowFraction: number;
  rowIndex: number;
  isProse: boolean;
  left?: Segment;
  right?: Segment;
  above?: Segment;
  below?: Segment;
}

/** A value and the characters of `segment` that state it. */
export interface Mention<Value> extends Span {
  segment: Segment;
  value: Value;
}

interface Paragraph {
  text: string;
  parts: CellPart[];
}

interface Position {
  rowIndex: number;
  paragraph: Paragraph;
  left?: Cell;
  right?: Cell;
  above?: Cell;
}

const MIN_PROSE_WORD_COUNT = 5;

function createPositions(rows: Cell[][]): Map<Cell, Position> {
  const positions = new Map<Cell, Position>();
  rows.forEach((row, rowIndex) =>
    row.forEach((cell, columnIndex) => {
      const above = findCellAbove(rows, rowIndex, cell);
      const neighbours = { left: row[columnIndex - 1], right: row[columnIndex + 1] };
      const upperParagraph = above && positions.get(above)?.paragraph;
      const isContinuation =
        above &&
        upperParagraph?.parts.at(-1)?.cell === above &&
        isWrappedLine(above, cell) &&
        !startsTableRow({ cell: above, right: positions.get(above)?.right }, { cell, ...neighbours });
      const paragraph = isContinuation ? upperParagraph : { text: '', parts: [] };
      if (isContinuation) paragraph.text += ' ';
      paragraph.parts.push({ cell, offset: paragraph.text.length });
      paragraph.text += cell.text;
      positions.set(cell, {
        rowIndex,
        paragraph,
        above,
        ...neighbours,
      });
    }),
  );
  return positions;
}

function splitParagraph({ text, parts }: Paragraph): Pick<Segment, keyof AnalyzedText | 'parts'>[] {
  let partIndex = 0;
  return splitSentences(text).map(({ start, end }) => {
    while ((parts[partIndex + 1]?.offset ?? Infinity) <= start) partIndex++;
    let endIndex = partIndex + 1;
    while ((parts[endIndex]?.offset ?? Infinity) < end) endIndex++;
    return {
      ...analyzeText(text.slice(start, end).trimEnd()),
      parts: parts.slice(partIndex, endIndex).map(({ cell, offset }) => ({ cell, offset: offset - start })),
    };
  });
}

function buildPageSegments(page: PageText, pageIndex: number): Segment[] {
  const rows = buildRows(page, pageIndex);
  const positions = createPositions(rows);
  const lastSegmentByCell = new Map<Cell | undefined, Segment>();
  const segments: Segment[] = [];
  for (const paragraph of new Set(Array.from(positions.values(), (position) => position.paragraph))) {
    splitParagraph(paragraph).forEach((sentence, sentenceIndex) => {
      const cell = sentence.parts[0]?.cell;
      const position = cell && positions.get(cell);
      if (!cell || !position) return;
      const { rowIndex } = position;
      const segment: Segment = {
        ...sentence,
        cell,
        rowIndex,
        rowFraction: rowIndex / Math.max(1, rows.length - 1),
        isProse:
          countWords(sentence) >= MIN_PROSE_WORD_COUNT &&
          getKeywords(sentence, 'grammar', 'commonWord').length >= 2,
      };
      if (sentenceIndex === 0) {
        segment.left = lastSegmentByCell.get(position.left);
        segment.above = lastSegmentByCell.get(position.above);
        if (segment.left) segment.left.right = segment;
        if (segment.above) segment.above.below ??= segment;
      }
      for (const part of segment.parts) lastSegmentByCell.set(part.cell, segment);
      segments.push(segment);
    });
  }
  return segments;
}

/** Returns the segments of all pages in reading order. */
export function buildSegments(pages: PageText[]): Segment[] {
  return pages.flatMap(buildPageSegments);
}

/** Returns the rectangle of `span`, up to the end of its first line. Characters count as equally wide. */
export function getRegion({ segment, start, end }: Span & { segment: Segment }): PageRegion {
  const { cell, offset } = segment.parts.findLast((part) => part.offset <= start) ?? {
    cell: segment.cell,
    offset: 0,
  };
  const { line, page, pageIndex } = cell;
  const characterWidth = line.width / line.text.length;
  const characterCount = Math.min(end - offset, line.text.length) - (start - offset);
  return {
    pageIndex,
    x: (line.x + (start - offset) * characterWidth) / page.width,
    y: line.y / page.height,
    width: (characterCount * characterWidth) / page.width,
    height: line.height / page.height,
  };
}
