import type { PermissionStatus } from './system';

export interface CalendarEvent {
  title: string;
  startDate: Date;
  endDate: Date;
}

/** Write-only access to the system calendar. */
export interface Calendar {
  requestPermission(): Promise<PermissionStatus>;
  /** Returns the event's id, or null if the device has no writable calendar. Throws without the permission. */
  createEvent(event: CalendarEvent): Promise<string | null>;
}
