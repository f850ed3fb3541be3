import { getToday, type Archive } from '@/core/archive/Archive';
import type { NotificationRequest } from '@/core/ports/notificationScheduler';
import { getCalendarDate, toLocalDate } from '@/models/calendarDate';
import { createFormatters } from '@/models/formatters';
import { listNotifyingDeadlinesFrom } from './deadlineQueries';
import { getReminderTimes } from './reminderTimes';

/** iOS keeps 64 pending notifications. */
const MAX_SCHEDULED_COUNT = 60;

async function planNotifications(archive: Archive): Promise<NotificationRequest[]> {
  const { clock, deviceInfo } = archive.services;
  const { formatDate } = createFormatters(deviceInfo.locale);
  const deadlines = await listNotifyingDeadlinesFrom(archive.database, getToday(archive));
  return deadlines
    .flatMap((deadline) =>
      getReminderTimes(deadline, clock.getNow()).map((reminderTime) => ({
        id: `${deadline.id}:${toLocalDate(reminderTime).getTime()}`,
        fireAt: toLocalDate(reminderTime),
        title: deadline.title,
        body: `Due ${formatDate(getCalendarDate(deadline.at), 'weekdayDayMonthLong')}`,
        documentId: deadline.documentId,
      })),
    )
    .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime())
    .slice(0, MAX_SCHEDULED_COUNT);
}

/** Makes the scheduled notifications equal to the nearest reminders in the database. */
export async function reconcileReminders(archive: Archive): Promise<void> {
  const { notificationScheduler } = archive.services;
  if ((await notificationScheduler.getPermission()) !== 'granted') return;
  const requests = await planNotifications(archive);
  const scheduledIds = await notificationScheduler.getScheduledIds();
  for (const id of scheduledIds) {
    if (!requests.some((request) => request.id === id)) await notificationScheduler.cancel(id);
  }
  for (const request of requests) {
    if (!scheduledIds.includes(request.id)) await notificationScheduler.schedule(request);
  }
}
