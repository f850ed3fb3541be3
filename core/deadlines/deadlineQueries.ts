import type { SqlExecutor } from '@/core/database/Database';
import type { SqlValue } from '@/core/ports/databaseDriver';
import type { CalendarDate } from '@/models/calendarDate';
import type { DeadlineSummary } from '@/models/deadline';

async function queryDeadlines(
  executor: SqlExecutor,
  condition: string,
  parameters: SqlValue[],
): Promise<DeadlineSummary[]> {
  const rows = await executor.query<DeadlineSummary>(
    `SELECT deadlines.*, documents.title AS documentTitle, amountMinor, currency, binderId,
       binders.name AS binderName, binders.colour AS binderColour
     FROM deadlines
       CROSS JOIN documents ON documents.id = deadlines.documentId
       CROSS JOIN binders ON binders.id = documents.binderId
     WHERE ${condition} ORDER BY at`,
    parameters,
  );
  return rows.map((row) => ({
    ...row,
    notify: Boolean(row.notify),
    done: Boolean(row.done),
    isLinkedToDueDate: Boolean(row.isLinkedToDueDate),
    isDirectDebit: Boolean(row.isDirectDebit),
  }));
}

export function listDocumentDeadlines(executor: SqlExecutor, documentId: string): Promise<DeadlineSummary[]> {
  return queryDeadlines(executor, 'documentId = ?', [documentId]);
}

/** Includes overdue deadlines. */
export function listOpenDeadlinesUntil(
  executor: SqlExecutor,
  lastDate: CalendarDate,
): Promise<DeadlineSummary[]> {
  return queryDeadlines(executor, 'done = 0 AND at <= ?', [`${lastDate}T23:59`]);
}

export function listNotifyingDeadlinesFrom(
  executor: SqlExecutor,
  firstDate: CalendarDate,
): Promise<DeadlineSummary[]> {
  return queryDeadlines(executor, 'done = 0 AND notify AND at >= ?', [firstDate]);
}
