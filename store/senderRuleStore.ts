import type { Archive } from '@/core/archive/Archive';
import { deleteSenderRule, listSenderRules } from '@/core/filing/senderRuleQueries';
import { createQueryStore } from './queryStore';

export function createSenderRuleStore(archive: Archive) {
  return createQueryStore(() => listSenderRules(archive.database), {
    deleteRule: (ruleId: string) => deleteSenderRule(archive, ruleId),
  });
}
