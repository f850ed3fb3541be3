import { addCalendarDays, getCalendarDate, toLocalDate, type LocalDateTime } from '@/models/calendarDate';
import { REMINDER_TIME, type Deadline } from '@/models/deadline';

/** Returns 09:00 local time `leadDays` before `at` and on its day, omitting times up to `now`. */
export function getReminderTimes(
  { at, leadDays }: Pick<Deadline, 'at' | 'leadDays'>,
  now: Date,
): LocalDateTime[] {
  const date = getCalendarDate(at);
  return [...new Set([addCalendarDays(date, -leadDays), date])]
    .map((reminderDate) => `${reminderDate}T${REMINDER_TIME}`)
    .filter((reminderTime) => toLocalDate(reminderTime) > now);
}
