import { MAX_LEAD_DAYS } from '@/models/binder';
import type { DeadlineInput } from '@/models/deadline';

const MAX_TITLE_LENGTH = 200;

export type DeadlineErrors = Partial<Record<'title' | 'date' | 'leadDays', string>>;

/** Returns the message to show, or undefined if `leadDays` is valid. */
export function validateLeadDays(leadDays: number): string | undefined {
  const isValid = Number.isInteger(leadDays) && leadDays >= 0 && leadDays <= MAX_LEAD_DAYS;
  return isValid ? undefined : `Choose between 0 and ${MAX_LEAD_DAYS} days.`;
}

/** Returns the message to show beside each invalid field. */
export function validateDeadline({ title, date, leadDays }: DeadlineInput): DeadlineErrors {
  const errors: DeadlineErrors = {};
  const titleLength = [...title.trim()].length;
  if (titleLength === 0) errors.title = 'Give the deadline a title.';
  if (titleLength > MAX_TITLE_LENGTH) errors.title = `Use at most ${MAX_TITLE_LENGTH} characters.`;
  if (date === null) errors.date = 'Choose a date.';
  const leadDaysError = validateLeadDays(leadDays);
  if (leadDaysError) errors.leadDays = leadDaysError;
  return errors;
}
