import { useEffect } from 'react';
import { useArchive, useSharedStore } from '@/context/ArchiveContext';
import { createReminderStore } from '@/store/reminderStore';

/** Reconciles the notifications at launch, after each write and on each return to the foreground. */
export function ReminderEffects() {
  const { database, services } = useArchive();
  const { reconcile } = useSharedStore(createReminderStore);
  useEffect(() => {
    void reconcile();
    return database.subscribe(() => void reconcile());
  }, [database, reconcile]);
  useEffect(
    () => services.appLifecycle.subscribe((state) => state === 'active' && void reconcile()),
    [services, reconcile],
  );
  return null;
}
