import { MAX_BINDER_NAME_LENGTH, MAX_LEAD_DAYS, type BinderInput } from '@/models/binder';

export type BinderErrors = Partial<Record<'name' | 'leadDays', string>>;

/** Returns the message to show beside each invalid field. */
export function validateBinder({ name, leadDays }: BinderInput): BinderErrors {
  const errors: BinderErrors = {};
  const nameLength = [...name.trim()].length;
  if (nameLength === 0) errors.name = 'Give the binder a name.';
  if (nameLength > MAX_BINDER_NAME_LENGTH) errors.name = `Use at most ${MAX_BINDER_NAME_LENGTH} characters.`;
  if (!Number.isInteger(leadDays) || leadDays < 0 || leadDays > MAX_LEAD_DAYS) {
    errors.leadDays = `Choose between 0 and ${MAX_LEAD_DAYS} days.`;
  }
  return errors;
}
