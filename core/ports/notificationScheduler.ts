import type { PermissionStatus, Unsubscribe } from './system';

export interface NotificationContent {
  title: string;
  body: string;
  /** The document that a tap opens. */
  documentId: string | null;
}

export interface NotificationRequest extends NotificationContent {
  id: string;
  fireAt: Date;
}

/** Schedules local notifications with a sound. */
export interface NotificationScheduler {
  /** `undetermined` means that `requestPermission` would show the system's prompt. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  getScheduledIds(): Promise<string[]>;
  /** Replaces a pending request with the same id. `request.fireAt` must be in the future. */
  schedule(request: NotificationRequest): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Returns the notifications that the notification centre shows. */
  getDeliveredIds(): Promise<string[]>;
  dismiss(id: string): Promise<void>;
  /** Cancels pending notifications and dismisses delivered ones. */
  clearAll(): Promise<void>;
  /** A tap that preceded the subscription, such as the one that launched the app, is reported at once. */
  subscribeToTaps(listener: (documentId: string | null) => void): Unsubscribe;
}
