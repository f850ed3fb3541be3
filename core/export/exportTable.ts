import type { CalendarDate } from '@/models/calendarDate';
import { DOCUMENT_TYPE_LABELS } from '@/models/document';
import { getMoney, type Money } from '@/models/money';
import type { ExportDocument } from './exportQueries';

export type Cell =
  | { type: 'text'; text: string }
  | { type: 'date'; date: CalendarDate }
  | { type: 'money'; money: Money }
  | null;

export const COLUMN_HEADERS = [
  'Title',
  'Type',
  'Sender',
  'Date',
  'Amount',
  'Currency',
  'Due',
  'Binder',
  'Files',
];

/** No path segment contains a vertical bar. */
export const FILE_SEPARATOR = ' | ';

function createTextCell(text: string | null): Cell {
  return text ? { type: 'text', text } : null;
}

function createDateCell(date: CalendarDate | null): Cell {
  return date ? { type: 'date', date } : null;
}

/** Returns the cells in the order of `COLUMN_HEADERS`. */
export function createTableRow(document: ExportDocument, filePaths: string[]): Cell[] {
  const money = getMoney(document);
  return [
    createTextCell(document.title),
    createTextCell(DOCUMENT_TYPE_LABELS[document.type]),
    createTextCell(document.sender),
    createDateCell(document.docDate),
    money && { type: 'money', money },
    createTextCell(money && money.currency),
    createDateCell(document.dueDate),
    createTextCell(document.binderNames.join(' / ')),
    createTextCell(filePaths.join(FILE_SEPARATOR)),
  ];
}
