import type { Calendar, CalendarEvent } from '@/core/ports/calendar';
import type { PermissionStatus } from '@/core/ports/system';

export class FakeCalendar implements Calendar {
  private permission: PermissionStatus = 'undetermined';
  permissionResponse: PermissionStatus = 'granted';
  hasWritableCalendar = true;
  readonly events: CalendarEvent[] = [];

  async requestPermission(): Promise<PermissionStatus> {
    this.permission = this.permissionResponse;
    return this.permission;
  }

  async createEvent(event: CalendarEvent): Promise<string | null> {
    if (this.permission !== 'granted') throw new Error(`Calendar permission is ${this.permission}`);
    if (!this.hasWritableCalendar) return null;
    this.events.push(event);
    return `event-${this.events.length}`;
  }
}
