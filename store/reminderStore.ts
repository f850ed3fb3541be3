import { createStore } from 'zustand/vanilla';
import type { Archive } from '@/core/archive/Archive';
import { coalesceCalls } from '@/core/async';
import { reconcileReminders } from '@/core/deadlines/reconcileReminders';

interface ReminderState {
  hasError: boolean;
  reconcile(): Promise<void>;
  /** Call it after saving a deadline. The system shows its prompt only once. */
  requestPermission(): Promise<void>;
}

export function createReminderStore(archive: Archive) {
  return createStore<ReminderState>((set, get) => ({
    hasError: false,
    reconcile: coalesceCalls(() =>
      reconcileReminders(archive).then(
        () => set({ hasError: false }),
        () => set({ hasError: true }),
      ),
    ),
    async requestPermission() {
      await archive.services.notificationScheduler.requestPermission();
      await get().reconcile();
    },
  }));
}
