import { getToday, type Archive } from '@/core/archive/Archive';
import type { NotificationContent, NotificationRequest } from '@/core/ports/notificationScheduler';
import { toLocalDate } from '@/models/calendarDate';
import { createFormatters } from '@/models/formatters';
import { listReminderCandidates } from './deadlineQueries';
import {
  createDetailedContent,
  createRedactedContent,
  OVERFLOW_CONTENT,
  type Reminder,
} from './notificationContent';
import { createNotificationId } from './notificationId';
import { getReminderTimes } from './reminderTimes';

/** iOS keeps 64 pending notifications and drops the rest without an error. */
const MAX_SCHEDULED_COUNT = 60;

async function listNextReminders(archive: Archive, limit: number): Promise<Reminder[]> {
  const now = archive.services.clock.getNow();
  const deadlines = await listReminderCandidates(archive.database, getToday(archive), limit);
  return deadlines
    .flatMap((deadline) => getReminderTimes(deadline, now).map((time) => ({ deadline, time })))
    .sort((first, second) => Number(first.time > second.time) - Number(first.time < second.time))
    .slice(0, limit);
}

/**
 * Returns the nearest reminders in order. If more exist than fit, the last request asks the user to open the app.
 * It fires with the last reminder that fits, so that the rest can be scheduled before their time.
 */
export async function planNotifications(
  archive: Archive,
  isRedacted: boolean,
): Promise<NotificationRequest[]> {
  const { crypto, deviceInfo } = archive.services;
  const formatters = createFormatters(deviceInfo.locale);

  function createRequest(deadlineId: string, fireAt: Date, content: NotificationContent) {
    const id = createNotificationId(crypto, { deadlineId, fireAt, isRedacted }, content);
    return { ...content, id, fireAt };
  }

  const reminders = await listNextReminders(archive, MAX_SCHEDULED_COUNT + 1);
  const hasOverflow = reminders.length > MAX_SCHEDULED_COUNT;
  const requests = (hasOverflow ? reminders.slice(0, MAX_SCHEDULED_COUNT - 1) : reminders).map((reminder) =>
    createRequest(
      reminder.deadline.id,
      toLocalDate(reminder.time),
      isRedacted ? createRedactedContent(reminder) : createDetailedContent(reminder, formatters),
    ),
  );
  const lastRequest = requests.at(-1);
  if (hasOverflow && lastRequest) requests.push(createRequest('', lastRequest.fireAt, OVERFLOW_CONTENT));
  return requests;
}
