import type { Archive } from '@/core/archive/Archive';
import { getDaySummaries } from '@/core/deadlines/daySummaries';
import { createQueryStore } from './queryStore';

/** One year serves the month view and the year view, so a swipe between its months needs no query. */
export function createDeadlineCalendarStore(archive: Archive, year: string) {
  return createQueryStore(() => getDaySummaries(archive.database, year));
}
