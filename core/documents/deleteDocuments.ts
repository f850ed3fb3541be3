import type { Archive } from '@/core/archive/Archive';

/** Foreign keys and triggers delete the pages, deadlines and search index rows. */
export async function deleteDocuments(archive: Archive, documentIds: string[]): Promise<void> {
  await archive.database.write((transaction) =>
    transaction.query('DELETE FROM documents WHERE id IN (SELECT value FROM json_each(?))', [
      JSON.stringify(documentIds),
    ]),
  );
  await archive.attachments.deleteReleasedFiles();
}
