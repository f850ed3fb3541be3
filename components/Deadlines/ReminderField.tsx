import { useState } from 'react';
import { LeadDaysField } from '@/components/ui/LeadDaysField';
import { useFormatters } from '@/context/FormattersContext';
import { useServices } from '@/context/ServicesContext';
import { validateLeadDays } from '@/core/deadlines/deadlineValidation';
import { getReminderTimes } from '@/core/deadlines/reminderTimes';
import type { DeadlineInput } from '@/models/deadline';
import type { Formatters } from '@/models/formatters';

function formatReminderHint({ date, time, leadDays }: DeadlineInput, now: Date, { formatDate }: Formatters) {
  if (date === null || validateLeadDays(leadDays))
    return 'You are reminded this many days before, and on the day.';
  const reminders = getReminderTimes({ at: `${date}T${time}`, leadDays }, now).map(
    (reminderTime) => `${formatDate(reminderTime, 'dayMonth')} at ${formatDate(reminderTime, 'time')}`,
  );
  if (reminders.length === 0) return 'The time for a reminder has already passed.';
  return `You are reminded on ${reminders.join(' and ')}.`;
}

interface ReminderFieldProps {
  input: DeadlineInput;
  isDone: boolean;
  error: string | undefined;
  onChange(leadDays: number): void;
}

/** The lead time, with the reminders that result from it. */
export function ReminderField({ input, isDone, error, onChange }: ReminderFieldProps) {
  const formatters = useFormatters();
  const { clock } = useServices();
  // A native text input replaces its text when `defaultValue` changes.
  const [initialLeadDays] = useState(input.leadDays);
  const hint = isDone
    ? 'This deadline is done, so you won’t be reminded.'
    : formatReminderHint(input, clock.getNow(), formatters);
  return <LeadDaysField initialValue={initialLeadDays} hint={hint} error={error} onChange={onChange} />;
}
