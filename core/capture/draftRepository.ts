import type { Archive } from '@/core/archive/Archive';
import type { SqlExecutor, Transaction } from '@/core/database/Database';
import { draftSchema, type Draft } from './draft';

export async function getDraft(executor: SqlExecutor, draftId: string): Promise<Draft | null> {
  const [row] = await executor.query<{ content: string }>('SELECT content FROM drafts WHERE id = ?', [
    draftId,
  ]);
  return row ? draftSchema.parse(JSON.parse(row.content)) : null;
}

/** Inserts or replaces `draft` and its references to attachments. */
export async function putDraft(transaction: Transaction, draft: Draft): Promise<void> {
  const paths = draft.pages.flatMap(({ filePath, thumbnailPath }) => [filePath, thumbnailPath]);
  await transaction.query(
    'INSERT INTO drafts (id, createdAt, content) VALUES (?, ?, ?) ON CONFLICT DO UPDATE SET content = excluded.content',
    [draft.id, draft.createdAt, JSON.stringify(draft)],
  );
  await transaction.query('DELETE FROM draft_files WHERE draftId = ?', [draft.id]);
  await transaction.query(
    'INSERT INTO draft_files (draftId, path) SELECT DISTINCT ?, value FROM json_each(?)',
    [draft.id, JSON.stringify(paths)],
  );
}

export async function discardDraft({ attachments, database }: Archive, draftId: string): Promise<void> {
  await database.write((transaction) => transaction.query('DELETE FROM drafts WHERE id = ?', [draftId]));
  await attachments.deleteReleasedFiles();
}
