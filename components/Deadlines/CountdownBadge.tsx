import { Badge } from '@/components/ui/Badge';
import { useToday } from '@/context/TodayContext';
import { countDaysBetween, getCalendarDate } from '@/models/calendarDate';
import type { Deadline } from '@/models/deadline';
import { formatCount } from '@/models/formatters';
import { formatCountdown } from './deadlineLabels';

const WARNING_DAY_COUNT = 7;

export function CountdownBadge({ deadline }: { deadline: Pick<Deadline, 'at' | 'done'> }) {
  const dayCount = countDaysBetween(useToday(), getCalendarDate(deadline.at));
  if (deadline.done) return <Badge tone="accent" label="Done" />;
  if (dayCount < 0) return <Badge tone="danger" label={`${formatCount(-dayCount, 'day')} late`} />;
  return (
    <Badge tone={dayCount <= WARNING_DAY_COUNT ? 'warning' : 'neutral'} label={formatCountdown(dayCount)} />
  );
}
