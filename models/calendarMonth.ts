import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { toCalendarDate, toLocalDate, type CalendarDate } from './calendarDate';

/** A month as `YYYY-MM`. */
export type CalendarMonth = string;

export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;

/** 1 January 2023 is a Sunday. */
const MONTH_STARTING_ON_SUNDAY = '2023-01';

export function getCalendarMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

export function getYear(value: CalendarDate | CalendarMonth): string {
  return value.slice(0, 4);
}

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8, 10));
}

export function getDateInMonth(month: CalendarMonth, dayOfMonth = 1): CalendarDate {
  return `${month}-${String(dayOfMonth).padStart(2, '0')}`;
}

export function addCalendarMonths(month: CalendarMonth, monthCount: number): CalendarMonth {
  return getCalendarMonth(toCalendarDate(addMonths(toLocalDate(getDateInMonth(month)), monthCount)));
}

export function listMonthsOfYear(year: string): CalendarMonth[] {
  return Array.from({ length: MONTHS_PER_YEAR }, (_, index) => addCalendarMonths(`${year}-01`, index));
}

/** Returns a date that falls on `weekday`, for formatting its name. 0 is Sunday. */
export function getDateOnWeekday(weekday: number): CalendarDate {
  return getDateInMonth(MONTH_STARTING_ON_SUNDAY, 1 + (weekday % DAYS_PER_WEEK));
}

/** Returns rows of seven cells that start on `firstWeekday` (0 is Sunday). Cells outside `month` are null. */
export function getMonthWeeks(month: CalendarMonth, firstWeekday: number): (CalendarDate | null)[][] {
  const firstDay = toLocalDate(getDateInMonth(month));
  const offset = (firstDay.getDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const dayCount = getDaysInMonth(firstDay);
  return Array.from({ length: Math.ceil((offset + dayCount) / DAYS_PER_WEEK) }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, columnIndex) => {
      const dayOfMonth = weekIndex * DAYS_PER_WEEK + columnIndex - offset + 1;
      return dayOfMonth >= 1 && dayOfMonth <= dayCount ? getDateInMonth(month, dayOfMonth) : null;
    }),
  );
}
