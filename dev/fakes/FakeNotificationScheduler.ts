import type { NotificationRequest, NotificationScheduler } from '@/core/ports/notificationScheduler';
import type { Clock, PermissionStatus, Unsubscribe } from '@/core/ports/system';

const IOS_PENDING_LIMIT = 64;

type TapListener = (documentId: string | null) => void;

export class FakeNotificationScheduler implements NotificationScheduler {
  permission: PermissionStatus = 'undetermined';
  permissionResponse: PermissionStatus = 'granted';
  /** Pending requests by id. */
  readonly requests = new Map<string, NotificationRequest>();
  /** The contents of the notification centre by id. */
  readonly deliveredRequests = new Map<string, NotificationRequest>();
  private tapListener: TapListener | null = null;
  private unhandledTap: { documentId: string | null } | null = null;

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
    if (this.permission !== 'granted') throw new Error(`Notification permission is ${this.permission}`);
    if (request.fireAt <= this.clock.getNow())
      throw new RangeError(`fireAt must be in the future, received ${request.fireAt}`);
    if (this.requests.size >= IOS_PENDING_LIMIT && !this.requests.has(request.id))
      throw new RangeError(`More than ${IOS_PENDING_LIMIT} pending notifications`);
    this.requests.set(request.id, request);
  }

  async cancel(id: string): Promise<void> {
    this.requests.delete(id);
  }

  async getDeliveredIds(): Promise<string[]> {
    return [...this.deliveredRequests.keys()];
  }

  async dismiss(id: string): Promise<void> {
    this.deliveredRequests.delete(id);
  }

  async clearAll(): Promise<void> {
    this.requests.clear();
    this.deliveredRequests.clear();
  }

  subscribeToTaps(listener: TapListener): Unsubscribe {
    this.tapListener = listener;
    if (this.unhandledTap) listener(this.unhandledTap.documentId);
    this.unhandledTap = null;
    return () => (this.tapListener = null);
  }

  /** Moves the requests whose time has come to the notification centre, and returns them. */
  deliverDueRequests(): NotificationRequest[] {
    const dueRequests = [...this.requests.values()].filter(({ fireAt }) => fireAt <= this.clock.getNow());
    for (const request of dueRequests) {
      this.requests.delete(request.id);
      this.deliveredRequests.set(request.id, request);
    }
    return dueRequests;
  }

  emitTap(documentId: string | null): void {
    if (this.tapListener) this.tapListener(documentId);
    else this.unhandledTap = { documentId };
  }
}
