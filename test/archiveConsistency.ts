import { listStoredFiles } from './createTestArchive';

/** Each query returns the rows that violate the invariant. */
const INVARIANT_QUERIES = {
  databaseIntegrity: `SELECT * FROM pragma_integrity_check WHERE integrity_check <> 'ok'`,
  foreignKeys: 'SELECT * FROM pragma_foreign_key_check',
  documentCounts: `SELECT name FROM binders
    WHERE documentCount <> (SELECT count(*) FROM documents WHERE binderId = binders.id)`,
  pageCounts: `SELECT title FROM documents
    WHERE pageCount <> (SELECT count(*) FROM current_pages WHERE documentId = documents.id)`,
  savedDrafts: 'SELECT id FROM drafts WHERE id IN (SELECT id FROM documents)',
  searchTerms: `SELECT term FROM (
      SELECT term, documentCount FROM search_terms UNION ALL SELECT term, doc FROM indexed_terms
    ) GROUP BY term, documentCount HAVING count(*) <> 2`,
  recordVersions: 'SELECT title FROM documents WHERE id NOT IN (SELECT id FROM row_versions)',
};

async function expectConsistentRows({ database }) {
  await database.query(
    'CREATE VIRTUAL TABLE IF NOT EXISTS temp.indexed_terms USING fts5vocab (main, document_search, row)',
  );
  for (const [invariant, sql] of Object.entries(INVARIANT_QUERIES))
    expect({ invariant, violations: await database.query(sql) }).toEqual({ invariant, violations: [] });
  // It throws if the full-text index differs from the documents table.
  await database.query(`INSERT INTO document_search (document_search, rank) VALUES ('integrity-check', 1)`);
}

/** The stored files are exactly the referenced attachments, so there is no orphan and no plaintext. */
async function expectReferencedFiles({ attachments, database, services }) {
  const rows = await database.query(
    'SELECT filePath AS path FROM pages UNION SELECT thumbnailPath FROM pages UNION SELECT path FROM draft_files',
  );
  const expectedUris = rows.map(({ path }) => `${services.fileSystem.dataDirectory}/${path}`);
  expect(listStoredFiles(services).sort()).toEqual(expectedUris.sort());
  for (const { path } of rows) await attachments.readBytes(path);
}

export async function expectConsistentArchive(archive) {
  await expectConsistentRows(archive);
  await expectReferencedFiles(archive);
}
