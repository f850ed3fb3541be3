import { lightFormat } from 'date-fns/lightFormat';
import { subHours } from 'date-fns/subHours';
import { addCalendarDays, getCalendarDate, toLocalDate, type LocalDateTime } from '@/models/calendarDate';
import { getTimeOfDay, REMINDER_TIME, type Deadline } from '@/models/deadline';

const EARLY_DEADLINE_NOTICE_HOURS = 1;

function getFinalReminderTime(at: LocalDateTime): LocalDateTime {
  if (getTimeOfDay(at) >= REMINDER_TIME) return `${getCalendarDate(at)}T${REMINDER_TIME}`;
  return lightFormat(subHours(toLocalDate(at), EARLY_DEADLINE_NOTICE_HOURS), "yyyy-MM-dd'T'HH:mm");
}

/**
 * Returns 09:00 local time `leadDays` before `at` and on its day, omitting times up to `now`.
 * If `at` is earlier than 09:00, the final reminder is an hour before `at`.
 */
export function getReminderTimes(
  { at, leadDays }: Pick<Deadline, 'at' | 'leadDays'>,
  now: Date,
): LocalDateTime[] {
  const leadTime = `${addCalendarDays(getCalendarDate(at), -leadDays)}T${REMINDER_TIME}`;
  const finalTime = getFinalReminderTime(at);
  return (leadDays === 0 ? [finalTime] : [leadTime, finalTime]).filter((time) => toLocalDate(time) > now);
}
