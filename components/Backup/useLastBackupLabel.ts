import { useFormatters } from '@/context/FormattersContext';
import type { CalendarDate } from '@/models/calendarDate';

/** `lastBackupDate` is undefined while it loads. */
export function useLastBackupLabel(lastBackupDate: CalendarDate | null | undefined): string | undefined {
  const { formatDate } = useFormatters();
  if (lastBackupDate === null) return 'No backup yet';
  return lastBackupDate && `Last backup ${formatDate(lastBackupDate, 'medium')}`;
}
