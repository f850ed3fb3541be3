import { getCalendarDate, type CalendarDate, type LocalDateTime } from './calendarDate';

export const DEADLINE_KINDS = ['due', 'expiry', 'renewal', 'custom'] as const;
export type DeadlineKind = (typeof DEADLINE_KINDS)[number];

export const REMINDER_TIME = '09:00';

export interface Deadline {
  id: string;
  documentId: string;
  title: string;
  kind: DeadlineKind;
  at: LocalDateTime;
  notify: boolean;
  leadDays: number;
  notificationId: string | null;
  calendarEventId: string | null;
  done: boolean;
  /** True for the deadline that follows `Document.dueDate`. */
  isLinkedToDueDate: boolean;
  /** A direct debit is completed automatically after its date. */
  isDirectDebit: boolean;
}

/** A deadline with the document and binder columns that lists show. */
export interface DeadlineSummary extends Deadline {
  documentTitle: string;
  amountMinor: number | null;
  currency: string | null;
  binderId: string;
  binderName: string;
  binderColour: string;
}

export function isOverdue({ at, done }: Pick<Deadline, 'at' | 'done'>, today: CalendarDate): boolean {
  return !done && getCalendarDate(at) < today;
}
