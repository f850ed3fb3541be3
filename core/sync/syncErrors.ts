import { getUserMessage, UserFacingError } from '@/core/errors';
import { SyncStoreError, type SyncStoreFailure } from '@/core/ports/syncStore';

const FAILURE_MESSAGES: Record<SyncStoreFailure, string> = {
  offline: 'You’re offline. Connect to the internet to reach iCloud.',
  notSignedIn: 'You’re not signed in to iCloud. Sign in at the top of the Settings app.',
  quotaExceeded: 'iCloud is full. Free up iCloud storage in the Settings app, or add more.',
  unavailable: 'iCloud can’t be reached at the moment. Please try again later.',
};

export const COPY_REPLACED_MESSAGE =
  'Sync stopped because the iCloud copy was deleted or replaced. Your documents are still on this phone.';

export class RecoveryCodeError extends UserFacingError {}

export class RemoteCopyReplacedError extends UserFacingError {
  constructor(keyBlobId: string | null) {
    super(
      `Key blob ${keyBlobId} is not the active key blob, or its key is not in secure storage`,
      COPY_REPLACED_MESSAGE,
    );
  }
}

export function getSyncMessage(error: unknown): string {
  return error instanceof SyncStoreError
    ? FAILURE_MESSAGES[error.reason]
    : getUserMessage(error, 'Couldn’t sync. Your documents are safe on this phone.');
}

/** For `catch`: rethrows a `SyncStoreError` as a `UserFacingError`, and any other error as it is. */
export function rethrowForUser(error: unknown): never {
  if (!(error instanceof SyncStoreError)) throw error;
  throw new UserFacingError(error.message, getSyncMessage(error), { cause: error });
}
