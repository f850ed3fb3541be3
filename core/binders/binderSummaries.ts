import { getToday, type Archive } from '@/core/archive/Archive';
import { getChildBinders, getDescendantBinders } from '@/models/binderTree';
import { addCalendarDays } from '@/models/calendarDate';
import type { Deadline } from '@/models/deadline';
import { listBinders, type CountedBinder } from './binderQueries';

const UPCOMING_DAY_COUNT = 30;

export type NextDeadline = Pick<Deadline, 'at' | 'kind'>;

export interface BinderSummary extends CountedBinder {
  childCount: number;
  /** The earliest open deadline in this binder or a descendant, if it is overdue or within 30 days. */
  nextDeadline: NextDeadline | null;
}

/** Returns every binder with what the shelf and the binder rows show, ordered by `sortOrder`. */
export async function listBinderSummaries(archive: Archive): Promise<BinderSummary[]> {
  const binders = await listBinders(archive.database);
  // With min(), SQLite takes the other columns from the row that has the minimum.
  const deadlines = await archive.database.query<NextDeadline & { binderId: string }>(
    `SELECT documents.binderId, min(deadlines.at) AS at, deadlines.kind
     FROM deadlines CROSS JOIN documents ON documents.id = deadlines.documentId
     WHERE deadlines.done = 0 AND deadlines.at < ? GROUP BY documents.binderId ORDER BY 2`,
    [addCalendarDays(getToday(archive), UPCOMING_DAY_COUNT + 1)],
  );
  return binders.map((binder) => {
    const subtreeIds = [binder, ...getDescendantBinders(binders, binder.id)].map(({ id }) => id);
    return {
      ...binder,
      childCount: getChildBinders(binders, binder.id).length,
      nextDeadline: deadlines.find(({ binderId }) => subtreeIds.includes(binderId)) ?? null,
    };
  });
}
