import type { Setting } from '@/core/database/settings';

export const LOCK_SETTING: Setting<boolean> = { key: 'isLockEnabled', defaultValue: false };

/** The time in the background after which the app locks. */
export const LOCK_TIMEOUT_MS = 60_000;
