import type { Archive } from '@/core/archive/Archive';
import { updateRow } from '@/core/database/rows';
import { getSetting } from '@/core/database/settings';
import { LOCK_SETTING } from '@/core/lock/lockSetting';
import type { NotificationRequest } from '@/core/ports/notificationScheduler';
import type { PermissionStatus } from '@/core/ports/system';
import { completePastDirectDebits } from './completeDeadline';
import { parseNotificationId } from './notificationId';
import { planNotifications } from './planNotifications';

/** Without the exact-alarm permission, Android delivers a notification up to an hour late. */
const MAX_DELIVERY_DELAY_MS = 60 * 60 * 1000;

export interface ReminderStatus {
  permission: PermissionStatus;
  hasUpcomingReminders: boolean;
}

/** True if the deadline is done or deleted, or if the notification shows details that the lock must hide. */
async function isObsolete({ database }: Archive, id: string, isLockEnabled: boolean): Promise<boolean> {
  const { deadlineId, isRedacted } = parseNotificationId(id);
  if (isLockEnabled && !isRedacted) return true;
  const rows = await database.query('SELECT 1 FROM deadlines WHERE id = ? AND done = 0', [deadlineId]);
  return rows.length === 0;
}

async function removeNotifications(archive: Archive, unplannedIds: string[], isLockEnabled: boolean) {
  const { notificationScheduler, clock } = archive.services;
  for (const id of unplannedIds) {
    const delayMs = clock.getNow().getTime() - parseNotificationId(id).fireAt.getTime();
    const isAwaitingDelivery = delayMs >= 0 && delayMs < MAX_DELIVERY_DELAY_MS;
    if (!isAwaitingDelivery || (await isObsolete(archive, id, isLockEnabled))) {
      await notificationScheduler.cancel(id);
    }
  }
  for (const id of await notificationScheduler.getDeliveredIds()) {
    if (await isObsolete(archive, id, isLockEnabled)) await notificationScheduler.dismiss(id);
  }
}

/** Sets each deadline's `notificationId` to the first of its `requests`, or to null. */
async function storeNotificationIds({ database }: Archive, requests: NotificationRequest[]): Promise<void> {
  const rows = await database.query<{ id: string; notificationId: string }>(
    'SELECT id, notificationId FROM deadlines WHERE notificationId IS NOT NULL',
  );
  const storedIds = new Map(rows.map(({ id, notificationId }) => [id, notificationId]));
  const expectedIds = new Map<string, string | null>(rows.map(({ id }) => [id, null]));
  for (const { id } of [...requests].reverse()) expectedIds.set(parseNotificationId(id).deadlineId, id);
  const changes = [...expectedIds].filter(
    ([id, expectedId]) => id !== '' && storedIds.get(id) !== expectedId,
  );
  if (changes.length === 0) return;
  await database.writeSilently(async (transaction) => {
    for (const [id, notificationId] of changes)
      await updateRow(transaction, 'deadlines', id, { notificationId });
  });
}

/**
 * Completes past direct debits and makes the system's notifications equal to the nearest reminders.
 * `shouldRescheduleAll` is for launch: a force-stop on Android cancels the alarms but leaves them listed.
 */
export async function reconcileReminders(
  archive: Archive,
  { shouldRescheduleAll = false } = {},
): Promise<ReminderStatus> {
  const { notificationScheduler, clock } = archive.services;
  await completePastDirectDebits(archive);
  const isLockEnabled = await getSetting(archive.database, LOCK_SETTING);
  const requests = await planNotifications(archive, isLockEnabled);
  const plannedIds = new Set(requests.map(({ id }) => id));
  const scheduledIds = await notificationScheduler.getScheduledIds();
  const unplannedIds = scheduledIds.filter((id) => !plannedIds.has(id));
  await removeNotifications(archive, unplannedIds, isLockEnabled);

  const permission = await notificationScheduler.getPermission();
  const permittedRequests = permission === 'granted' ? requests : [];
  for (const request of permittedRequests) {
    const isMissing = shouldRescheduleAll || !scheduledIds.includes(request.id);
    if (isMissing && request.fireAt > clock.getNow()) await notificationScheduler.schedule(request);
  }
  await storeNotificationIds(archive, permittedRequests);
  return { permission, hasUpcomingReminders: requests.length > 0 };
}
