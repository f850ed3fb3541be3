import { setSetting } from '@/core/database/settings';
import { learnSenderRule } from '@/core/filing/senderRules';
import { LOCK_SETTING } from '@/core/lock/lockSetting';
import type { Document } from '@/models/document';
import type { FakeServices } from '../fakes/createFakeServices';
import { withArchive } from '../samples/withArchive';
import type { Scenario } from './scenario';

export function enableLock(services: FakeServices): Promise<void> {
  return withArchive(services, ({ database }) => setSetting(database, LOCK_SETTING, true));
}

/** Learns a rule from each stored document that has a sender. */
export function learnSenderRules(services: FakeServices): Promise<void> {
  return withArchive(services, (archive) =>
    archive.database.write(async (transaction) => {
      const documents = await transaction.query<Pick<Document, 'sender' | 'senderKey' | 'binderId' | 'type'>>(
        'SELECT sender, senderKey, binderId, type FROM documents',
      );
      for (const document of documents) await learnSenderRule(archive, transaction, document);
    }),
  );
}

export const LOCK_SCENARIOS: Record<string, Scenario> = {
  locked(services) {
    services.authenticator.nextResults = ['cancelled'];
    return enableLock(services);
  },
  'screen-lock-removed'(services) {
    services.authenticator.result = 'noScreenLock';
    return enableLock(services);
  },
  'sender-rules': learnSenderRules,
  'purchase-pending': (services) => (services.billing.outcome = 'pending'),
  'purchase-cancelled': (services) => (services.billing.outcome = 'cancelled'),
  'store-slow': (services) => (services.billing.outcome = 'slow'),
  'store-unreachable': (services) => (services.billing.outcome = 'unreachable'),
};
