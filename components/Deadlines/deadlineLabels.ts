import type { CalendarDate, LocalDateTime } from '@/models/calendarDate';
import { MONTHS_PER_YEAR, getYear } from '@/models/calendarMonth';
import type { DeadlineKind, DeadlineSummary } from '@/models/deadline';
import type { Formatters } from '@/models/formatters';

/** No time zone changes its offset on this day. */
const REFERENCE_DATE = '2023-01-10';

export const DEADLINE_KIND_LABELS: Record<DeadlineKind, string> = {
  due: 'Due',
  expiry: 'Expiry',
  renewal: 'Renewal',
  custom: 'Custom',
};

const DEADLINE_PREFIXES: Record<DeadlineKind, string> = {
  due: 'Due',
  expiry: 'Expires',
  renewal: 'Renewal',
  custom: 'Reminder',
};

/** Stands alone or precedes a date: "Due Wed 13 Jan". */
export function getDeadlinePrefix({ kind, isDirectDebit }: DeadlineSummary): string {
  return isDirectDebit ? 'Direct debit' : DEADLINE_PREFIXES[kind];
}

/** Shows the year only if it is not the current one. */
export function formatDeadlineDate(
  value: CalendarDate | LocalDateTime,
  today: CalendarDate,
  style: 'dayMonth' | 'weekdayDayMonth',
  { formatDate }: Formatters,
): string {
  return formatDate(value, getYear(value) === getYear(today) ? style : 'medium');
}

/** `time` is `HH:mm`. */
export function formatTimeOfDay(time: string, { formatDate }: Formatters): string {
  return formatDate(`${REFERENCE_DATE}T${time}`, 'time');
}

const MAX_COUNTDOWN_DAY_COUNT = 365;
const AVERAGE_DAYS_PER_MONTH = 30.44;

/** `dayCount` is not negative. A distant deadline is rounded to months or years. */
export function formatCountdown(dayCount: number): string {
  if (dayCount <= MAX_COUNTDOWN_DAY_COUNT) return ['Today', 'Tomorrow'][dayCount] ?? `In ${dayCount} days`;
  const monthCount = Math.round(dayCount / AVERAGE_DAYS_PER_MONTH);
  if (monthCount < 2 * MONTHS_PER_YEAR) return `In ${monthCount} months`;
  return `In ${Math.round(monthCount / MONTHS_PER_YEAR)} years`;
}
