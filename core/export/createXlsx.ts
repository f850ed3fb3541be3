import type { CellValue } from 'exceljs';
// The documented build without polyfills. The default browser build replaces React Native's global Promise.
import { Workbook } from 'exceljs/dist/exceljs.bare.min.js';
import { yieldToEventLoop } from '@/core/async';
import { getDecimalCount, toMajorUnits } from '@/models/money';
import { COLUMN_HEADERS, FILE_SEPARATOR, type Cell } from './exportTable';

const ROWS_PER_TICK = 500;
/** Widths are in characters. The padding leaves room for the filter button. */
const COLUMN_WIDTH = { min: 12, max: 64, padding: 3 };
/** Excel reports a file with a longer cell as corrupt. */
const MAX_CELL_LENGTH = 32_767;
const INVALID_XML_CHARACTERS = /[\p{Cs}\ufffe\uffff]/gu;
/** Excel decodes `_x0041_` as "A" unless the first underscore is itself encoded. */
const ESCAPE_SEQUENCE_START = /_(?=x[0-9a-f]{4}_)/gi;

/** An overlong list of files ends after its last complete name. */
function encodeText(text: string): string {
  const encodedText = text.replace(INVALID_XML_CHARACTERS, '').replace(ESCAPE_SEQUENCE_START, '_x005F_');
  if (encodedText.length <= MAX_CELL_LENGTH) return encodedText;
  const separatorIndex = encodedText.lastIndexOf(FILE_SEPARATOR, MAX_CELL_LENGTH);
  return encodedText.slice(0, separatorIndex > 0 ? separatorIndex : MAX_CELL_LENGTH);
}

function convertCell(cell: NonNullable<Cell>): { value: CellValue; numFmt?: string; length: number } {
  switch (cell.type) {
    case 'text':
      return { value: encodeText(cell.text), length: cell.text.length };
    case 'date':
      // exceljs derives the day's serial number from the UTC time.
      return { value: new Date(`${cell.date}T00:00:00Z`), numFmt: 'yyyy-mm-dd', length: cell.date.length };
    case 'money': {
      const digitCount = String(cell.money.amountMinor).length;
      const numFmt = `#,##${(0).toFixed(getDecimalCount(cell.money.currency))}`;
      return { value: toMajorUnits(cell.money), numFmt, length: digitCount + Math.ceil(digitCount / 3) };
    }
  }
}

export async function createXlsx(rows: Cell[][]): Promise<Uint8Array> {
  const workbook = new Workbook();
  workbook.creator = workbook.lastModifiedBy = 'Duefolio';
  const sheet = workbook.addWorksheet('Documents', { views: [{ state: 'frozen', ySplit: 1 }] });
  sheet.columns = COLUMN_HEADERS.map((header) => ({ header, width: COLUMN_WIDTH.min }));
  sheet.getRow(1).font = { name: 'Calibri', size: 11, bold: true };
  sheet.autoFilter = {
    from: { row: 1, column: 1 },
    to: { row: rows.length + 1, column: COLUMN_HEADERS.length },
  };
  for (const [rowIndex, cells] of rows.entries()) {
    if (rowIndex % ROWS_PER_TICK === 0) await yieldToEventLoop();
    const row = sheet.addRow([]);
    for (const [columnIndex, cell] of cells.entries()) {
      if (!cell) continue;
      const { length, ...properties } = convertCell(cell);
      Object.assign(row.getCell(columnIndex + 1), properties);
      const column = sheet.getColumn(columnIndex + 1);
      column.width = Math.min(COLUMN_WIDTH.max, Math.max(column.width ?? 0, length + COLUMN_WIDTH.padding));
    }
  }
  return new Uint8Array(await workbook.xlsx.writeBuffer());
}
