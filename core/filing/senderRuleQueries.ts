import type { Archive } from '@/core/archive/Archive';
import type { SqlExecutor } from '@/core/database/Database';
import type { Binder } from '@/models/binder';
import type { DocumentType } from '@/models/document';

export interface SenderRuleSummary extends Pick<Binder, 'colour' | 'icon'> {
  id: string;
  senderName: string;
  type: DocumentType;
  binderName: string;
}

export function listSenderRules(executor: SqlExecutor): Promise<SenderRuleSummary[]> {
  return executor.query<SenderRuleSummary>(
    `SELECT rule.id, rule.senderName, rule.type, binder.name AS binderName, binder.colour, binder.icon
     FROM sender_rules rule JOIN binders binder ON binder.id = rule.binderId
     ORDER BY rule.senderKey`,
  );
}

export async function deleteSenderRule({ database }: Archive, ruleId: string): Promise<void> {
  await database.write((transaction) => transaction.query('DELETE FROM sender_rules WHERE id = ?', [ruleId]));
}
