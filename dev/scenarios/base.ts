import { MASTER_KEY_NAME } from '@/core/archive/openArchive';
import { refreshLicense } from '@/core/license/entitlement';
import { FREE_DOCUMENT_LIMIT } from '@/core/license/license';
import type { FakeServices } from '../fakes/createFakeServices';
import { seedSampleHousehold } from '../samples/sampleHousehold';
import { withArchive } from '../samples/withArchive';
import type { Scenario } from './scenario';

function prepareHousehold(services: FakeServices, documentCount?: number): Promise<void> {
  services.notificationScheduler.permission = 'granted';
  return seedSampleHousehold(services, documentCount);
}

export const BASE_SCENARIOS: Record<string, Scenario> = {
  empty: () => undefined,
  household: (services) => prepareHousehold(services),
  'twenty-documents': (services) => prepareHousehold(services, FREE_DOCUMENT_LIMIT),
  licensed(services) {
    services.billing.completePurchase();
    return withArchive(services, refreshLicense);
  },
  offline: (services) => services.network.setOnline(false),
  android: (services) => (services.deviceInfo.platform = 'android'),
  'disk-full': (services) => (services.fileSystem.getAvailableByteCount = () => 0),
  'key-missing': (services) => withArchive(services, () => services.secureStorage.delete(MASTER_KEY_NAME)),
  'newer-database': (services) =>
    withArchive(services, ({ database }) => database.query('PRAGMA user_version = 999')),
};
