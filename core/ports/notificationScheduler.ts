import type { PermissionStatus } from './system';

export interface NotificationRequest {
  id: string;
  fireAt: Date;
  title: string;
  body: string;
  /** The document that a tap opens. */
  documentId: string | null;
}

/** Schedules local notifications with a sound. */
export interface NotificationScheduler {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  getScheduledIds(): Promise<string[]>;
  /** `request.fireAt` must be in the future. */
  schedule(request: NotificationRequest): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Cancels pending notifications and dismisses delivered ones. */
  clearAll(): Promise<void>;
}
