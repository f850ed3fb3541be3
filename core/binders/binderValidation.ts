import { validateLeadDays } from '@/core/deadlines/deadlineValidation';
import { UserFacingError } from '@/core/errors';
import { MAX_BINDER_NAME_LENGTH, type BinderInput } from '@/models/binder';
import { MAX_BINDER_DEPTH, type ParentError } from '@/models/binderTree';

export type BinderErrors = Partial<Record<'name' | 'leadDays', string>>;

const PARENT_MESSAGES: Record<ParentError, string> = {
  unknownParent: 'That binder no longer exists. Choose another one.',
  cycle: 'A binder can’t go inside itself.',
  tooDeep: `Binders can be at most ${MAX_BINDER_DEPTH} levels deep.`,
};

/** Returns the message to show beside each invalid field. */
export function validateBinder({ name, leadDays }: Pick<BinderInput, 'name' | 'leadDays'>): BinderErrors {
  const errors: BinderErrors = {};
  const nameLength = [...name.trim()].length;
  if (nameLength === 0) errors.name = 'Give the binder a name.';
  if (nameLength > MAX_BINDER_NAME_LENGTH) errors.name = `Use at most ${MAX_BINDER_NAME_LENGTH} characters.`;
  const leadDaysError = validateLeadDays(leadDays);
  if (leadDaysError) errors.leadDays = leadDaysError;
  return errors;
}

export function assertValidBinder(input: BinderInput): void {
  const [firstError] = Object.entries(validateBinder(input));
  if (firstError) throw new UserFacingError(`Binder field ${firstError[0]} is invalid`, firstError[1]);
}

export function throwOnParentError(error: ParentError | null): void {
  if (error) throw new UserFacingError(`Binder parentId rejected: ${error}`, PARENT_MESSAGES[error]);
}
