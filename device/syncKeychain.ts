import type { SyncKeychain } from '@/core/ports/syncKeychain';
import { getICloudModule } from '@/modules/icloud';

export function createSyncKeychain(): SyncKeychain {
  return {
    get: async (account) => (await getICloudModule().getKeychainItem(account)) ?? null,
    set: async (account, value) => getICloudModule().setKeychainItem(account, value),
    delete: async (account) => getICloudModule().deleteKeychainItem(account),
  };
}
