import Bell from 'lucide-react-native/icons/bell';
import { Footnote } from '@/components/ui/Footnote';
import { useFormatters } from '@/context/FormattersContext';
import { useToday } from '@/context/TodayContext';
import type { LocalDateTime } from '@/models/calendarDate';

/** Names the first two of `reminderTimes`. */
export function ReminderNote({ reminderTimes }: { reminderTimes: LocalDateTime[] }) {
  const { formatDate } = useFormatters();
  const currentYear = useToday().slice(0, 4);
  const [firstTime] = reminderTimes;
  if (!firstTime) return null;
  const dates = reminderTimes
    .slice(0, 2)
    .map((time) => formatDate(time, time.startsWith(currentYear) ? 'dayMonth' : 'medium'));
  return (
    <Footnote
      icon={Bell}
      text={`${dates.length > 1 ? 'Reminders' : 'Reminder'} on ${dates.join(' and ')} at ${formatDate(firstTime, 'time')}`}
    />
  );
}
