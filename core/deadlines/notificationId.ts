import { encodeHex, encodeUtf8 } from '@/core/bytes';
import type { CryptoProvider } from '@/core/ports/cryptoProvider';
import type { NotificationContent } from '@/core/ports/notificationScheduler';

const DIGEST_BYTE_COUNT = 8;

export interface NotificationKey {
  /** Empty for the overflow notification. */
  deadlineId: string;
  fireAt: Date;
  isRedacted: boolean;
}

/** The id contains the instant and a digest of the content, so a change of either makes a new notification. */
export function createNotificationId(
  crypto: CryptoProvider,
  { deadlineId, fireAt, isRedacted }: NotificationKey,
  content: NotificationContent,
): string {
  const hash = crypto.createSha256();
  hash.update(encodeUtf8(JSON.stringify(content)));
  const digest = encodeHex(hash.digest().subarray(0, DIGEST_BYTE_COUNT));
  return [deadlineId, fireAt.getTime(), isRedacted ? 'redacted' : 'detailed', digest].join('_');
}

export function parseNotificationId(id: string): NotificationKey {
  const [deadlineId = '', timestamp, visibility] = id.split('_');
  return { deadlineId, fireAt: new Date(Number(timestamp)), isRedacted: visibility === 'redacted' };
}
