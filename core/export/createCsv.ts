import { encodeUtf8 } from '@/core/bytes';
import { toDecimalString } from '@/models/money';
import { COLUMN_HEADERS, type Cell } from './exportTable';

const BYTE_ORDER_MARK = '\ufeff';
/** Spreadsheet programs skip leading white space, and some accept the full-width signs. */
const FORMULA_START = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

function formatCell(cell: Cell): string {
  switch (cell?.type) {
    case undefined:
      return '';
    case 'date':
      return cell.date;
    case 'money':
      return toDecimalString(cell.money);
    case 'text':
      return `"${FORMULA_START.test(cell.text) ? "'" : ''}${cell.text.replaceAll('"', '""')}"`;
  }
}

/** Writes RFC 4180 in UTF-8. Text is always quoted, and gets an apostrophe if it starts like a formula. */
export function createCsv(rows: Cell[][]): Uint8Array {
  const records = [COLUMN_HEADERS, ...rows.map((cells) => cells.map(formatCell))];
  return encodeUtf8(BYTE_ORDER_MARK + records.map((fields) => `${fields.join(',')}\r\n`).join(''));
}
