import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useArchive, useSharedStore } from '@/context/ArchiveContext';
import { useToday } from '@/context/TodayContext';
import { createReminderStore } from '@/store/reminderStore';

/**
 * Reconciles the notifications at launch, after each write, at midnight and on each return to the foreground.
 * Opens the document of a tapped notification, so it must mount after the root navigator.
 */
export function ReminderEffects() {
  const navigation = useNavigation();
  const today = useToday();
  const { database, services } = useArchive();
  const { reconcile } = useSharedStore(createReminderStore);
  useEffect(() => {
    void reconcile();
    return database.subscribe(() => void reconcile());
  }, [database, reconcile, today]);
  useEffect(
    () => services.appLifecycle.subscribe((state) => state === 'active' && void reconcile()),
    [services, reconcile],
  );
  useEffect(
    () =>
      services.notificationScheduler.subscribeToTaps((documentId) => {
        if (documentId === null) navigation.navigate('Tabs', { screen: 'Deadlines' }, { pop: true });
        else navigation.navigate('Document', { documentId });
      }),
    [services, navigation],
  );
  return null;
}
