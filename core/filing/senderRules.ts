import type { Archive } from '@/core/archive/Archive';
import type { SqlExecutor, Transaction } from '@/core/database/Database';
import { toSenderKey } from '@/core/extraction/senderKey';
import type { Document, DocumentType } from '@/models/document';

/** Records the binder and type of `document` as the rule for its sender. */
export async function learnSenderRule(
  archive: Archive,
  transaction: Transaction,
  { sender, senderKey, binderId, type }: Pick<Document, 'sender' | 'senderKey' | 'binderId' | 'type'>,
): Promise<void> {
  if (!senderKey) return;
  await transaction.query(
    `INSERT INTO sender_rules (id, senderKey, senderName, binderId, type) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (senderKey) DO UPDATE SET binderId = excluded.binderId, type = excluded.type`,
    [archive.services.crypto.createUuid(), senderKey, sender, binderId, type],
  );
}

/** Returns the type in the rule for `sender`, or null if there is no rule. */
export async function getSenderRuleType(
  executor: SqlExecutor,
  sender: string | null,
): Promise<DocumentType | null> {
  if (sender === null) return null;
  const [rule] = await executor.query<Pick<Document, 'type'>>(
    'SELECT type FROM sender_rules WHERE senderKey = ?',
    [toSenderKey(sender)],
  );
  return rule?.type ?? null;
}
