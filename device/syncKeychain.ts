import type { SyncKeychain } from '@/core/ports/syncKeychain';

export function createSyncKeychain(): SyncKeychain {
  return {};
}
