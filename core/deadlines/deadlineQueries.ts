import type { SqlExecutor } from '@/core/database/Database';
import { LEAD_DATE_EXPRESSION } from '@/core/database/version1/deadlines';
import type { SqlValue } from '@/core/ports/databaseDriver';
import { addCalendarDays, type CalendarDate } from '@/models/calendarDate';
import type { DeadlineSummary } from '@/models/deadline';

async function queryDeadlines(
  executor: SqlExecutor,
  condition: string,
  parameters: SqlValue[],
  ordering = 'at',
): Promise<DeadlineSummary[]> {
  const rows = await executor.query<DeadlineSummary>(
    `SELECT deadlines.*, documents.title AS documentTitle, amountMinor, currency, binderId,
       binders.name AS binderName, binders.colour AS binderColour
     FROM deadlines
       CROSS JOIN documents ON documents.id = deadlines.documentId
       CROSS JOIN binders ON binders.id = documents.binderId
     WHERE ${condition} ORDER BY ${ordering}`,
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

function getLastMinute(date: CalendarDate): string {
  return `${date}T23:59`;
}

export async function getDeadline(executor: SqlExecutor, id: string): Promise<DeadlineSummary | null> {
  return (await queryDeadlines(executor, 'deadlines.id = ?', [id]))[0] ?? null;
}

export function listDocumentDeadlines(executor: SqlExecutor, documentId: string): Promise<DeadlineSummary[]> {
  return queryDeadlines(executor, 'documentId = ?', [documentId]);
}

/** Includes overdue deadlines. */
export function listOpenDeadlinesUntil(
  executor: SqlExecutor,
  lastDate: CalendarDate,
): Promise<DeadlineSummary[]> {
  return queryDeadlines(executor, 'done = 0 AND at <= ?', [getLastMinute(lastDate)]);
}

export function listOpenDeadlinesAfter(
  executor: SqlExecutor,
  date: CalendarDate,
  limit: number,
): Promise<DeadlineSummary[]> {
  return queryDeadlines(executor, 'done = 0 AND at > ?', [getLastMinute(date), limit], 'at LIMIT ?');
}

/** Returns the latest first. */
export function listOverdueDeadlines(
  executor: SqlExecutor,
  today: CalendarDate,
  limit: number,
): Promise<DeadlineSummary[]> {
  return queryDeadlines(executor, 'done = 0 AND at < ?', [today, limit], 'at DESC LIMIT ?');
}

/** Includes done deadlines. */
export function listDeadlinesOn(executor: SqlExecutor, date: CalendarDate): Promise<DeadlineSummary[]> {
  return queryDeadlines(executor, 'substr(at, 1, 10) = ?', [date], 'at, deadlines.rowid');
}

/**
 * Returns a superset of the deadlines that own the next `reminderCount` reminders, from two index scans.
 * Rows of today and tomorrow do not count towards the limit, because their reminders may have passed.
 */
export function listReminderCandidates(
  executor: SqlExecutor,
  today: CalendarDate,
  reminderCount: number,
): Promise<DeadlineSummary[]> {
  const endOfTomorrow = getLastMinute(addCalendarDays(today, 1));
  const sortKeys = ['at', LEAD_DATE_EXPRESSION];
  const selections = sortKeys.map(
    (sortKey) =>
      `SELECT id FROM deadlines WHERE done = 0 AND notify = 1 AND ${sortKey} BETWEEN ? AND ?
       UNION SELECT id FROM (
         SELECT id FROM deadlines WHERE done = 0 AND notify = 1 AND ${sortKey} > ? ORDER BY ${sortKey} LIMIT ?
       )`,
  );
  return queryDeadlines(
    executor,
    `deadlines.id IN (${selections.join(' UNION ')})`,
    sortKeys.flatMap(() => [today, endOfTomorrow, endOfTomorrow, reminderCount]),
    'at, deadlines.id',
  );
}
