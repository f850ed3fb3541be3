import { getCalendarDate, type CalendarDate, type LocalDateTime } from './calendarDate';
import { getMoney, type Money } from './money';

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
  /** The next pending notification on this phone. */
  notificationId: string | null;
  /** The latest event created in this phone's calendar. */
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

/** The values that the editor changes. */
export interface DeadlineInput extends Pick<Deadline, 'title' | 'kind' | 'notify' | 'leadDays'> {
  date: CalendarDate | null;
  /** `HH:mm`. */
  time: string;
}

/** Returns `HH:mm`. */
export function getTimeOfDay(at: LocalDateTime): string {
  return at.slice(11);
}

export function hasCustomTime(at: LocalDateTime): boolean {
  return getTimeOfDay(at) !== REMINDER_TIME;
}

export function toDeadlineInput({ title, kind, at, notify, leadDays }: Deadline): DeadlineInput {
  return { title, kind, date: getCalendarDate(at), time: getTimeOfDay(at), notify, leadDays };
}

/** Returns the document's amount if `deadline` is a payment. A credit is not a payment. */
export function getAmountDue(deadline: DeadlineSummary): Money | null {
  const money = getMoney(deadline);
  return deadline.kind === 'due' && money && money.amountMinor > 0 ? money : null;
}
