/** An expected failure. `message` is technical; `userMessage` is shown on screen. */
export class UserFacingError extends Error {
  constructor(
    message: string,
    readonly userMessage: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export class CancellationError extends Error {
  constructor() {
    super('Operation cancelled through its AbortSignal');
  }
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new CancellationError();
}

export const STORAGE_FULL_MESSAGE = 'This phone is out of storage. Free up some space and try again.';

const STORAGE_FULL_PATTERN = /ENOSPC|no space left|disk is full|enough space|out of space/i;

export function isStorageFullError(error: unknown): boolean {
  return STORAGE_FULL_PATTERN.test(String(error));
}

/** Returns the text to show for `error`, never the exception's own message. */
export function getUserMessage(
  error: unknown,
  fallbackMessage = 'Something went wrong. Please try again.',
): string {
  if (error instanceof UserFacingError) return error.userMessage;
  return isStorageFullError(error) ? STORAGE_FULL_MESSAGE : fallbackMessage;
}
