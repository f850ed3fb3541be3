import type { NotificationContent } from '@/core/ports/notificationScheduler';
import { countDaysBetween, getCalendarDate, type LocalDateTime } from '@/models/calendarDate';
import { getAmountDue, hasCustomTime, type DeadlineKind, type DeadlineSummary } from '@/models/deadline';
import type { Formatters } from '@/models/formatters';

export interface Reminder {
  deadline: DeadlineSummary;
  time: LocalDateTime;
}

const KIND_PREFIXES: Record<DeadlineKind, string> = {
  due: 'Due',
  expiry: 'Expires',
  renewal: 'Renews',
  custom: 'Coming up',
};

export const OVERFLOW_CONTENT: NotificationContent = {
  title: 'More deadlines are coming up',
  body: 'Open Duefolio to see them and to keep your reminders coming.',
  documentId: null,
};

function formatRelativeDay({ deadline, time }: Reminder): string {
  const dayCount = countDaysBetween(getCalendarDate(time), getCalendarDate(deadline.at));
  return ['today', 'tomorrow'][dayCount] ?? `in ${dayCount} days`;
}

/** Shows no title, amount or kind. */
export function createRedactedContent(reminder: Reminder): NotificationContent {
  return {
    title: `You have a deadline ${formatRelativeDay(reminder)}`,
    body: 'Open Duefolio to see it.',
    documentId: reminder.deadline.documentId,
  };
}

export function createDetailedContent(
  reminder: Reminder,
  { formatDate, formatMoney }: Formatters,
): NotificationContent {
  const { deadline } = reminder;
  const { title, kind, at, isDirectDebit, documentId } = deadline;
  const amount = getAmountDue(deadline);
  const parts = [
    `${isDirectDebit ? 'Direct debit' : KIND_PREFIXES[kind]} ${formatRelativeDay(reminder)}`,
    formatDate(at, 'weekdayDayMonth'),
    hasCustomTime(at) && formatDate(at, 'time'),
    amount && formatMoney(amount),
  ];
  return { title, body: parts.filter(Boolean).join(' · '), documentId };
}
