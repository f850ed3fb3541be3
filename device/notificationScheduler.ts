import * as Notifications from 'expo-notifications';
import type { NotificationScheduler } from '@/core/ports/notificationScheduler';
import type { PermissionStatus } from '@/core/ports/system';

const CHANNEL_ID = 'deadlines';

/** Android requires the channel before the permission request. The call does nothing on iOS. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Deadlines',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Android 13 and later report `denied` before the first prompt, so `canAskAgain` tells the two states apart. */
async function getPermission(): Promise<PermissionStatus> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function subscribeToTaps(listener: (documentId: string | null) => void) {
  function handleResponse({ notification }: Notifications.NotificationResponse) {
    Notifications.clearLastNotificationResponse();
    const documentId = notification.request.content.data?.documentId;
    listener(typeof documentId === 'string' ? documentId : null);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const lastResponse = Notifications.getLastNotificationResponse();
  if (lastResponse) handleResponse(lastResponse);
  return () => subscription.remove();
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
    getPermission,
    subscribeToTaps,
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
        content: { title, body, sound: true, data: documentId === null ? {} : { documentId } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    getDeliveredIds: async () =>
      (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => request.identifier),
    dismiss: (id) => Notifications.dismissNotificationAsync(id),
    async clearAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
  };
}
