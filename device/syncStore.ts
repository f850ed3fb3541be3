import type { SyncStore } from '@/core/ports/syncStore';

export function createSyncStore(): SyncStore {
  return {};
}
