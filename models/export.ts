import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfQuarter } from 'date-fns/endOfQuarter';
import { endOfYear } from 'date-fns/endOfYear';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import { startOfYear } from 'date-fns/startOfYear';
import { subMonths } from 'date-fns/subMonths';
import { toCalendarDate, toLocalDate, type CalendarDate } from './calendarDate';

/** Both days are included. */
export interface ExportPeriod {
  from: CalendarDate;
  to: CalendarDate;
}

export type ExportScope =
  | { kind: 'all' }
  | { kind: 'binder'; binderId: string }
  | ({ kind: 'period' } & ExportPeriod)
  | { kind: 'selection'; documentIds: string[] };

export type ExportFormat = 'csv' | 'xlsx';

export interface ExportOptions {
  format: ExportFormat;
  withFiles: boolean;
}

export interface ExportRequest extends ExportOptions {
  scope: ExportScope;
}

export interface ExportJob extends ExportOptions {
  id: string;
  scope: ExportScope['kind'];
  binderId: string | null;
  from: CalendarDate | null;
  to: CalendarDate | null;
  status: 'running' | 'done' | 'failed';
}

const PERIOD_PRESETS = {
  lastYear: { monthOffset: 12, getStart: startOfYear, getEnd: endOfYear },
  thisYear: { monthOffset: 0, getStart: startOfYear, getEnd: endOfYear },
  lastQuarter: { monthOffset: 3, getStart: startOfQuarter, getEnd: endOfQuarter },
  lastMonth: { monthOffset: 1, getStart: startOfMonth, getEnd: endOfMonth },
};

export type PeriodPreset = keyof typeof PERIOD_PRESETS;

export function getPresetPeriod(preset: PeriodPreset, today: CalendarDate): ExportPeriod {
  const { monthOffset, getStart, getEnd } = PERIOD_PRESETS[preset];
  const date = subMonths(toLocalDate(today), monthOffset);
  return { from: toCalendarDate(getStart(date)), to: toCalendarDate(getEnd(date)) };
}

/** Sets one end of `period`, and moves the other end to the same day if the two would cross. */
export function setPeriodEnd(
  period: ExportPeriod,
  end: keyof ExportPeriod,
  date: CalendarDate,
): ExportPeriod {
  const changedPeriod = { ...period, [end]: date };
  return changedPeriod.from <= changedPeriod.to ? changedPeriod : { from: date, to: date };
}
