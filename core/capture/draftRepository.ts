import type { Archive } from '@/core/archive/Archive';
import type { SqlExecutor, Transaction } from '@/core/database/Database';
import { draftSchema, type Draft, type DraftPage } from './draft';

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

/** Returns the ids in the order of capture. */
export async function listDraftIds(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.query<{ id: string }>('SELECT id FROM drafts ORDER BY createdAt, rowid');
  return rows.map(({ id }) => id);
}

/** Does nothing if the draft was saved or discarded. */
export function updateDraft(
  { database }: Archive,
  draftId: string,
  getUpdatedDraft: (draft: Draft) => Draft,
): Promise<void> {
  return database.write(async (transaction) => {
    const draft = await getDraft(transaction, draftId);
    if (draft) await putDraft(transaction, getUpdatedDraft(draft));
  });
}

/** Also deletes the files of the pages that `getPages` drops. */
export async function updatePages(
  archive: Archive,
  draftId: string,
  getPages: (pages: DraftPage[]) => DraftPage[],
): Promise<void> {
  await updateDraft(archive, draftId, (draft) => ({ ...draft, pages: getPages(draft.pages) }));
  await archive.attachments.deleteReleasedFiles();
}

export async function discardDrafts({ attachments, database }: Archive, draftIds: string[]): Promise<void> {
  await database.write((transaction) =>
    transaction.query('DELETE FROM drafts WHERE id IN (SELECT value FROM json_each(?))', [
      JSON.stringify(draftIds),
    ]),
  );
  await attachments.deleteReleasedFiles();
}
