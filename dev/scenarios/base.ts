import { MASTER_KEY_NAME } from '@/core/archive/openArchive';
import { setSetting } from '@/core/database/settings';
import { FREE_DOCUMENT_LIMIT, LICENSE_SETTING } from '@/core/license/license';
import { seedSampleHousehold } from '../samples/sampleHousehold';
import { withArchive } from '../samples/withArchive';
import type { Scenario } from './scenario';

export const BASE_SCENARIOS: Record<string, Scenario> = {
  empty: () => undefined,
  household: (services) => seedSampleHousehold(services),
  'twenty-documents': (services) => seedSampleHousehold(services, FREE_DOCUMENT_LIMIT),
  licensed: (services) =>
    withArchive(services, ({ database }) =>
      setSetting(database, LICENSE_SETTING, {
        unlocked: true,
        verifiedAt: services.clock.getNow().toISOString(),
      }),
    ),
  offline: (services) => services.network.setOnline(false),
  android: (services) => (services.deviceInfo.platform = 'android'),
  'disk-full': (services) => (services.fileSystem.getAvailableByteCount = () => 0),
  'key-missing': (services) => withArchive(services, () => services.secureStorage.delete(MASTER_KEY_NAME)),
  'newer-database': (services) =>
    withArchive(services, ({ database }) => database.query('PRAGMA user_version = 999')),
};
