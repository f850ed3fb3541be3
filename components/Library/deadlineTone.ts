import type { NextDeadline } from '@/core/binders/binderSummaries';
import { countDaysBetween, getCalendarDate, type CalendarDate } from '@/models/calendarDate';

const DAYS_PER_WEEK = 7;

/** Returns `danger` if overdue, and `warning` if near enough for the weekday alone to identify the date. */
export function getDeadlineTone({ at }: NextDeadline, today: CalendarDate): 'danger' | 'warning' | 'neutral' {
  const dayCount = countDaysBetween(today, getCalendarDate(at));
  if (dayCount < 0) return 'danger';
  return dayCount < DAYS_PER_WEEK ? 'warning' : 'neutral';
}
