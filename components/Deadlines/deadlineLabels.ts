import type { DeadlineKind } from '@/models/deadline';

/** Precedes a date: "Due Wed 13 Jan". */
export const DEADLINE_DATE_PREFIXES: Record<DeadlineKind, string> = {
  due: 'Due',
  expiry: 'Expires',
  renewal: 'Renewal',
  custom: 'On',
};
