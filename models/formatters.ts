import { toLocalDate, type CalendarDate, type LocalDateTime } from './calendarDate';
import { getDecimalCount, toMajorUnits, type Money } from './money';

const DATE_STYLES = {
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthLong: { day: 'numeric', month: 'long' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  weekdayDayMonthLong: { weekday: 'long', day: 'numeric', month: 'long' },
  weekday: { weekday: 'short' },
  month: { month: 'short' },
  monthLong: { month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
  time: { hour: '2-digit', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface Formatters {
  formatDate(value: CalendarDate | LocalDateTime, style: DateStyle): string;
  formatMoney(money: Money, options?: { isRounded: boolean }): string;
}

/** Intl instances are cached because constructing one takes milliseconds on Hermes. */
export function createFormatters(locale: string): Formatters {
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
  const moneyFormats: Record<string, Intl.NumberFormat> = {};
  return {
    formatDate(value, style) {
      // A cached format keeps its time zone when the phone's changes, so wall-clock values are formatted as UTC.
      const format = (dateFormats[style] ??= new Intl.DateTimeFormat(locale, {
        ...DATE_STYLES[style],
        timeZone: 'UTC',
      }));
      const date = toLocalDate(value);
      return format.format(date.getTime() - date.getTimezoneOffset() * 60_000);
    },
    formatMoney(money, options) {
      const decimalCount = options?.isRounded ? 0 : getDecimalCount(money.currency);
      const format = (moneyFormats[`${money.currency}${decimalCount}`] ??= new Intl.NumberFormat(locale, {
        style: 'currency',
        currency: money.currency,
        minimumFractionDigits: decimalCount,
        maximumFractionDigits: decimalCount,
      }));
      return format.format(toMajorUnits(money));
    },
  };
}

/** Returns "1 page" or "2 pages". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatByteCount(byteCount: number): string {
  if (byteCount < 1e6) return `${Math.ceil(byteCount / 1e3)} KB`;
  return byteCount < 1e9
    ? `${(byteCount / 1e6).toFixed(1)} MB`
    : `${Number((byteCount / 1e9).toFixed(1))} GB`;
}
