import type { Setting } from '@/core/database/settings';

export const LOCK_SETTING: Setting<boolean> = { key: 'isLockEnabled', defaultValue: false };
