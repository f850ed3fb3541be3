import { createStore } from 'zustand/vanilla';
import type { Archive } from '@/core/archive/Archive';
import { coalesceCalls } from '@/core/async';
import { reconcileReminders, type ReminderStatus } from '@/core/deadlines/reconcileReminders';

interface ReminderState {
  /** Null until the first reconciliation succeeds. */
  status: ReminderStatus | null;
  hasError: boolean;
  reconcile(): Promise<void>;
  /** Call it after saving a deadline. It prompts only while the permission is undetermined, and never rejects. */
  requestPermission(): Promise<void>;
}

export function createReminderStore(archive: Archive) {
  return createStore<ReminderState>((set, get) => ({
    status: null,
    hasError: false,
    reconcile: coalesceCalls(() =>
      reconcileReminders(archive, { shouldRescheduleAll: get().status === null }).then(
        (status) => set({ status, hasError: false }),
        () => set({ hasError: true }),
      ),
    ),
    requestPermission: () =>
      archive.services.notificationScheduler
        .requestPermission()
        .then(get().reconcile, () => set({ hasError: true })),
  }));
}
