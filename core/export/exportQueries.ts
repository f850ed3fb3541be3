import { listBinders } from '@/core/binders/binderQueries';
import type { SqlExecutor } from '@/core/database/Database';
import { getBinderPath, getDescendantBinders } from '@/models/binderTree';
import type { Document } from '@/models/document';
import type { ExportScope } from '@/models/export';
import type { Page } from '@/models/page';

type DocumentColumns = Pick<
  Document,
  'id' | 'binderId' | 'title' | 'type' | 'sender' | 'docDate' | 'amountMinor' | 'currency' | 'dueDate'
>;

export interface ExportDocument extends DocumentColumns {
  /** From the root binder down. */
  binderNames: string[];
}

export interface ExportPage extends Page {
  /** The attachment of the imported PDF that the page or its unsigned version belongs to; null for a scan. */
  importedPdfPath: string | null;
}

/** Returns a condition over `documents`. A list of ids is bound as one JSON parameter. */
async function createCondition(executor: SqlExecutor, scope: ExportScope): Promise<[string, string[]]> {
  switch (scope.kind) {
    case 'all':
      return ['TRUE', []];
    case 'period':
      return ['docDate IS NOT NULL AND sortDate BETWEEN ? AND ?', [scope.from, scope.to]];
    case 'selection':
      return ['documents.id IN (SELECT value FROM json_each(?))', [JSON.stringify(scope.documentIds)]];
    case 'binder': {
      const descendants = getDescendantBinders(await listBinders(executor), scope.binderId);
      const binderIds = [scope.binderId, ...descendants.map(({ id }) => id)];
      return ['binderId IN (SELECT value FROM json_each(?))', [JSON.stringify(binderIds)]];
    }
  }
}

async function countMatches(
  executor: SqlExecutor,
  condition: string,
  parameters: string[] = [],
): Promise<number> {
  const sql = `SELECT count(*) AS count FROM documents WHERE ${condition}`;
  const [row] = await executor.query<{ count: number }>(sql, parameters);
  return row?.count ?? 0;
}

export async function countExportDocuments(executor: SqlExecutor, scope: ExportScope): Promise<number> {
  return countMatches(executor, ...(await createCondition(executor, scope)));
}

export function countUndatedDocuments(executor: SqlExecutor): Promise<number> {
  return countMatches(executor, 'docDate IS NULL');
}

/** Returns the documents of `scope`, oldest first and undated ones last. */
export async function listExportDocuments(
  executor: SqlExecutor,
  scope: ExportScope,
): Promise<ExportDocument[]> {
  const [condition, parameters] = await createCondition(executor, scope);
  const rows = await executor.query<DocumentColumns>(
    `SELECT id, binderId, title, type, sender, docDate, amountMinor, currency, dueDate
     FROM documents WHERE ${condition} ORDER BY docDate NULLS LAST, createdAt, rowNumber`,
    parameters,
  );
  const binders = await listBinders(executor);
  const namesByBinderId = new Map(
    binders.map(({ id }) => [id, getBinderPath(binders, id).map(({ name }) => name)]),
  );
  return rows.map((row) => ({ ...row, binderNames: namesByBinderId.get(row.binderId) ?? [] }));
}

/** Returns each attachment that a current page of `scope` uses, once. */
export async function listExportAttachmentPaths(
  executor: SqlExecutor,
  scope: ExportScope,
): Promise<string[]> {
  const [condition, parameters] = await createCondition(executor, scope);
  const rows = await executor.query<{ filePath: string }>(
    `SELECT DISTINCT filePath FROM current_pages WHERE documentId IN (SELECT id FROM documents WHERE ${condition})`,
    parameters,
  );
  return rows.map(({ filePath }) => filePath);
}

export function listExportPages(executor: SqlExecutor, documentId: string): Promise<ExportPage[]> {
  return executor.query(
    `SELECT page.*, (
       SELECT filePath FROM pages original
       WHERE original.documentId = page.documentId AND original."index" = page."index"
         AND original.signedFromPageId IS NULL AND original.mime = 'application/pdf'
     ) AS importedPdfPath
     FROM current_pages page WHERE documentId = ? ORDER BY "index"`,
    [documentId],
  );
}
