import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A day without a time zone, as `YYYY-MM-DD`. Values sort chronologically as strings. */
export type CalendarDate = string;

/** A wall-clock time without a time zone, as `YYYY-MM-DDTHH:mm`. It follows the phone's current zone. */
export type LocalDateTime = string;

export function toCalendarDate(date: Date): CalendarDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns the instant of `value` in the current time zone; a `CalendarDate` gives local midnight. */
export function toLocalDate(value: CalendarDate | LocalDateTime): Date {
  return parseISO(value);
}

export function getCalendarDate(dateTime: LocalDateTime): CalendarDate {
  return dateTime.slice(0, 10);
}

/** Returns null if the day does not exist. `month` is 1-based. */
export function createCalendarDate(year: number, month: number, day: number): CalendarDate | null {
  const date = new Date(year, month - 1, day);
  const exists = date.getFullYear() === year && date.getMonth() === month - 1 && date.getDate() === day;
  return exists ? toCalendarDate(date) : null;
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toLocalDate(date), dayCount));
}

/** The result is negative if `to` precedes `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return differenceInCalendarDays(toLocalDate(to), toLocalDate(from));
}
