import type { CalendarDate } from '@/models/calendarDate';
import type { AnalyzedDocument } from '../analyzeDocument';
import type { Notice } from '../extraction';
import { hasKeyword, includesKind } from '../text/keywords';
import { getSubject } from '../values/dateRoles';
import { addDuration, type DurationMention } from '../values/durations';

/** In characters, from a duration to the word "notice" or "expiry" after it. */
const MAX_KEYWORD_DISTANCE = 16;
const MAX_NOTICE_MONTH_COUNT = 6;

function isNoticePeriod({ label, segment, value, end }: DurationMention): boolean {
  // "Cancel within 14 days" is a cooling-off period, and "renews for 12 months" is a term.
  const isTooLong = value.unit === 'year' || (value.unit === 'month' && value.count > MAX_NOTICE_MONTH_COUNT);
  if (isTooLong || includesKind(label.preceding.slice(0, 1), 'within', 'term')) return false;
  const following = label.following.filter(({ start }) => start - end <= MAX_KEYWORD_DISTANCE);
  const subject = getSubject({ ...label, following });
  if (subject === 'unrelated') return false;
  const countsFromExpiry = includesKind(following, 'end') && hasKeyword(segment, 'date', 'notice');

  return subject === 'notice' || countsFromExpiry || includesKind(following, 'notice');
}

/** Returns the stated last day to give notice, or else the notice period. */
export function findNotice({ dates, durations }: AnalyzedDocument): Notice | null {
  const lastDay = dates.find(
    ({ role, date, label }) => role === 'notice' && date && includesKind(label.preceding, 'until'),
  )?.date;
  if (lastDay) return { lastDay };
  const period = durations.find(isNoticePeriod)?.value;
  return period ? { period } : null;
}

/** Returns the last day to give notice, or `expiryDate` if there is no such day or it precedes `today`. */
export function getExpiryDeadlineDate(
  expiryDate: CalendarDate,
  notice: Notice | null,
  today: CalendarDate,
): CalendarDate {
  if (notice === null) return expiryDate;
  const lastDay =
    'lastDay' in notice
      ? notice.lastDay
      : addDuration(expiryDate, { ...notice.period, count: -notice.period.count });
  return lastDay >= today && lastDay < expiryDate ? lastDay : expiryDate;
}
