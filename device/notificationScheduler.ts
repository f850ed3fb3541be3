import * as Notifications from 'expo-notifications';
import type { NotificationScheduler } from '@/core/ports/notificationScheduler';

const CHANNEL_ID = 'deadlines';

/** Android requires the channel before the permission request. The call does nothing on iOS. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Deadlines',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createNotificationScheduler(): NotificationScheduler {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    getPermission: async () => (await Notifications.getPermissionsAsync()).status,
    async requestPermission() {
      await createChannel();
      return (await Notifications.requestPermissionsAsync()).status;
    },
    getScheduledIds: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    async schedule({ id, fireAt, title, body, documentId }) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { documentId } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async clearAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
  };
}
