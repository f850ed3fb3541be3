import type { SqlExecutor } from '@/core/database/Database';
import type { CalendarDate } from '@/models/calendarDate';

const MAX_MARKER_COUNT = 3;

export interface DaySummary {
  /** Includes done deadlines. */
  deadlineCount: number;
  /** The day's first deadlines, open ones before done ones. */
  markers: { colour: string; done: boolean }[];
}

/** Has an entry for each day with a deadline. */
export type DaySummaries = Map<CalendarDate, DaySummary>;

/** Counts come from the deadlines_by_day index alone, and at most `MAX_MARKER_COUNT` rows a day are joined. */
export async function getDaySummaries(executor: SqlExecutor, year: string): Promise<DaySummaries> {
  const rows = await executor.query<{ day: CalendarDate; deadlineCount: number; markers: string }>(
    `SELECT day, deadlineCount, (
       SELECT json_group_array(json_object('colour', colour, 'done', json(iif(done, 'true', 'false')))) FROM (
         SELECT colour, done FROM deadlines
           CROSS JOIN documents ON documents.id = documentId
           CROSS JOIN binders ON binders.id = binderId
         WHERE substr(at, 1, 10) = day ORDER BY done, at LIMIT ?
       )
     ) AS markers
     FROM (
       SELECT substr(at, 1, 10) AS day, count(*) AS deadlineCount FROM deadlines
       WHERE day BETWEEN ? AND ? GROUP BY day
     )`,
    [MAX_MARKER_COUNT, `${year}-01-01`, `${year}-12-31`],
  );
  return new Map(
    rows.map(({ day, deadlineCount, markers }) => [
      day,
      { deadlineCount, markers: JSON.parse(markers) as DaySummary['markers'] },
    ]),
  );
}

/** `period` is `YYYY` or `YYYY-MM`. */
export function countDeadlinesIn(summaries: DaySummaries, period: string): number {
  return [...summaries]
    .filter(([date]) => date.startsWith(period))
    .reduce((sum, [, { deadlineCount }]) => sum + deadlineCount, 0);
}
