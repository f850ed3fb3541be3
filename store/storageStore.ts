import type { Archive } from '@/core/archive/Archive';
import { getStorageUsage } from '@/core/settings/storageUsage';
import { createQueryStore } from './queryStore';

export function createStorageStore(archive: Archive) {
  return createQueryStore(() => getStorageUsage(archive));
}
