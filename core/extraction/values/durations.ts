import { add } from 'date-fns/add';
import { addBusinessDays } from 'date-fns/addBusinessDays';
import { toCalendarDate, toLocalDate, type CalendarDate } from '@/models/calendarDate';
import type { Duration } from '../extraction';
import { labelMentions, type LabelledMention } from '../layout/labels';
import type { Mention, Segment } from '../layout/segments';
import { getKeywords } from '../text/keywords';

export type DurationMention = LabelledMention<Duration, 'date'>;

/** Digits before a unit, as in "24 ", "12-" and "(10) ". */
const COUNT_PATTERN = /(?<![\d.,/])(\d{1,3})\)?[ -]?$/;
/** The number in "net 30". */
const NET_COUNT_PATTERN = /^[ :]?(7|10|14|15|20|21|28|30|45|60|90)(?![\d%]|[.,]\d| [%€\d])/;

function findUnitDurations(segment: Segment): Mention<Duration>[] {
  return getKeywords(segment, 'unit').flatMap(({ kind: unit, start, end }) => {
    if (unit === 'endOfMonth') return [];
    const digits = COUNT_PATTERN.exec(segment.text.slice(Math.max(0, start - 7), start));
    if (digits)
      return [{ segment, start: start - digits[0].length, end, value: { count: Number(digits[1]), unit } }];
    const word = getKeywords(segment, 'number').find((number) => number.end === start - 1);
    return word ? [{ segment, start: word.start, end, value: { count: Number(word.kind), unit } }] : [];
  });
}

function findDurations(segment: Segment): Mention<Duration>[] {
  const durations = findUnitDurations(segment);
  for (const { end } of getKeywords(segment, 'date', 'net')) {
    const match = NET_COUNT_PATTERN.exec(segment.text.slice(end, end + 6));
    if (!match || durations.some(({ start }) => Math.abs(start - end) <= 1)) continue;
    durations.push({
      segment,
      start: end,
      end: end + match[0].length,
      value: { count: Number(match[1]), unit: 'day' },
    });
  }
  return durations.sort((first, second) => first.start - second.start);
}

export function findDurationMentions(segments: Segment[]): DurationMention[] {
  return labelMentions(segments.flatMap(findDurations), 'date');
}

/** A negative `count` subtracts. */
export function addDuration(date: CalendarDate, { count, unit }: Duration): CalendarDate {
  const start = toLocalDate(date);
  return toCalendarDate(
    unit === 'businessDay' ? addBusinessDays(start, count) : add(start, { [`${unit}s`]: count }),
  );
}
