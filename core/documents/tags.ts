import { getTimestamp, type Archive } from '@/core/archive/Archive';
import type { SqlExecutor } from '@/core/database/Database';
import { updateRow } from '@/core/database/rows';
import { UserFacingError } from '@/core/errors';
import { validateTag } from './documentValidation';
import { requireDocument } from './updateDocument';

/** Returns the archive's tags, most used first. */
export async function listTags(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.query<{ tag: string }>(
    `SELECT entry.value AS tag FROM documents, json_each(documents.tags) entry
     WHERE documents.tags <> '[]' GROUP BY entry.value ORDER BY count(*) DESC, entry.value`,
  );
  return rows.map(({ tag }) => tag);
}

function updateTags(
  archive: Archive,
  documentId: string,
  transformTags: (tags: string[]) => string[],
): Promise<void> {
  return archive.database.write(async (transaction) => {
    const tags = transformTags((await requireDocument(transaction, documentId)).tags);
    await updateRow(transaction, 'documents', documentId, { tags, updatedAt: getTimestamp(archive) });
  });
}

/** Adds nothing if the document has the tag in any letter case. */
export async function addTag(archive: Archive, documentId: string, text: string): Promise<void> {
  const tagError = validateTag(text);
  if (tagError) throw new UserFacingError(`Tag of length ${text.length} is empty or too long`, tagError);
  const newTag = text.trim();
  await updateTags(archive, documentId, (tags) =>
    tags.some((tag) => tag.toLowerCase() === newTag.toLowerCase()) ? tags : [...tags, newTag],
  );
}

export function removeTag(archive: Archive, documentId: string, removedTag: string): Promise<void> {
  return updateTags(archive, documentId, (tags) => tags.filter((tag) => tag !== removedTag));
}
