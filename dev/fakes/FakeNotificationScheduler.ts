import type { NotificationRequest, NotificationScheduler } from '@/core/ports/notificationScheduler';
import type { Clock, PermissionStatus } from '@/core/ports/system';

const IOS_PENDING_LIMIT = 64;

export class FakeNotificationScheduler implements NotificationScheduler {
  permission: PermissionStatus = 'undetermined';
  permissionResponse: PermissionStatus = 'granted';
  readonly requests = new Map<string, NotificationRequest>();

  constructor(private readonly clock: Clock) {}

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permission === 'undetermined') this.permission = this.permissionResponse;
    return this.permission;
  }

  async getScheduledIds(): Promise<string[]> {
    return [...this.requests.keys()];
  }

  async schedule(request: NotificationRequest): Promise<void> {
    if (request.fireAt <= this.clock.getNow())
      throw new RangeError(`fireAt must be in the future, received ${request.fireAt}`);
    if (this.requests.size >= IOS_PENDING_LIMIT)
      throw new RangeError(`More than ${IOS_PENDING_LIMIT} pending notifications`);
    this.requests.set(request.id, request);
  }

  async cancel(id: string): Promise<void> {
    this.requests.delete(id);
  }

  async clearAll(): Promise<void> {
    this.requests.clear();
  }
}
