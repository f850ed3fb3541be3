import type { Archive } from '@/core/archive/Archive';
import type { Transaction } from '@/core/database/Database';
import type { Document } from '@/models/document';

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
