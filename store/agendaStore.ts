import { getToday, type Archive } from '@/core/archive/Archive';
import { setDeadlineDone } from '@/core/deadlines/completeDeadline';
import {
  listDeadlinesOn,
  listOpenDeadlinesAfter,
  listOverdueDeadlines,
} from '@/core/deadlines/deadlineQueries';
import type { CalendarDate } from '@/models/calendarDate';
import { createQueryStore } from './queryStore';

const OVERDUE_PAGE_SIZE = 20;
const UPCOMING_COUNT = 3;

async function loadAgenda(archive: Archive, date: CalendarDate, overdueLimit: number) {
  const { database } = archive;
  const today = getToday(archive);
  const dayDeadlines = await listDeadlinesOn(database, date);
  const overdueDeadlines = await listOverdueDeadlines(database, today, overdueLimit + 1);
  const hasUpcomingList = dayDeadlines.length === 0 && date >= today;
  return {
    date,
    dayDeadlines,
    overdueDeadlines: overdueDeadlines.slice(0, overdueLimit),
    hasMoreOverdue: overdueDeadlines.length > overdueLimit,
    upcomingDeadlines: hasUpcomingList ? await listOpenDeadlinesAfter(database, date, UPCOMING_COUNT) : [],
  };
}

/** The lists below the month grid. `selectDate` keeps the previous day's data until the next has loaded. */
export function createAgendaStore(archive: Archive) {
  let date = getToday(archive);
  let overdueLimit = OVERDUE_PAGE_SIZE;
  const refresh = (): Promise<void> => store.getState().refresh();
  const store = createQueryStore(() => loadAgenda(archive, date, overdueLimit), {
    selectDate(selectedDate: CalendarDate) {
      date = selectedDate;
      return refresh();
    },
    loadMoreOverdue() {
      overdueLimit += OVERDUE_PAGE_SIZE;
      return refresh();
    },
    setDone: (id: string, done: boolean) => setDeadlineDone(archive, id, done),
  });
  return store;
}
