import BellOff from 'lucide-react-native/icons/bell-off';
import { Banner } from '@/components/ui/Banner';
import { useSharedStore } from '@/context/ArchiveContext';
import { useServices } from '@/context/ServicesContext';
import { createReminderStore } from '@/store/reminderStore';

/** Explains why upcoming reminders will not arrive. Renders nothing while they will. */
export function NotificationBanner() {
  const { systemSettings } = useServices();
  const { status, hasError, reconcile, requestPermission } = useSharedStore(createReminderStore);
  if (hasError) {
    return (
      <Banner
        icon={BellOff}
        tone="danger"
        message="Couldn’t schedule your reminders. Your deadlines are saved."
        action={{ label: 'Try again', onPress: reconcile }}
      />
    );
  }
  if (!status?.hasUpcomingReminders || status.permission === 'granted') return null;
  return (
    <Banner
      icon={BellOff}
      tone="warning"
      message="Notifications are off. Your deadlines are saved, but you won’t be reminded."
      action={
        status.permission === 'denied'
          ? { label: 'Open Settings', onPress: () => void systemSettings.open() }
          : { label: 'Turn on notifications', onPress: requestPermission }
      }
    />
  );
}
