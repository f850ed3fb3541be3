import { countDocuments } from '@/core/documents/documentQueries';
import { runExportJob } from '@/core/export/exportJobs';
import { DatabaseKeyError } from '@/core/ports/databaseDriver';
import { addDocument, addDraft } from '@/dev/samples/addDocument';
import { createLetterPdf } from '@/dev/samples/letterPdf';
import { SAMPLE_BILL } from '@/dev/samples/sampleBill';
import { createTestArchive, listStoredFiles } from '@/test/createTestArchive';
import { MASTER_KEY_NAME, openArchive } from './openArchive';

test('reopens stored documents', async () => {
  const { archive, services } = await createTestArchive();
  await addDocument(archive, await createLetterPdf(SAMPLE_BILL));

  const reopenedArchive = await openArchive(services);

  expect(await countDocuments(reopenedArchive.database)).toBe(1);
});

test('creates no new key over existing data', async () => {
  const { services } = await createTestArchive();
  await services.secureStorage.delete(MASTER_KEY_NAME);

  await expect(openArchive(services)).rejects.toThrow(DatabaseKeyError);
  expect(await services.secureStorage.get(MASTER_KEY_NAME)).toBeNull();
});

test('refuses a database with a newer schema version', async () => {
  const { archive, services } = await createTestArchive();
  await archive.database.query('PRAGMA user_version = 999');

  await expect(openArchive(services)).rejects.toMatchObject({
    userMessage: expect.stringContaining('newer version'),
  });
});

test('deletes a file whose row was never committed', async () => {
  const { archive, services } = await createTestArchive();
  await archive.attachments.write([new Uint8Array(10)]);

  await openArchive(services);

  expect(listStoredFiles(services)).toEqual([]);
});

test('keeps the files of a draft', async () => {
  const { archive, services } = await createTestArchive();
  await addDraft(archive, await createLetterPdf(SAMPLE_BILL));

  await openArchive(services);

  expect(listStoredFiles(services)).toHaveLength(2);
});

test('marks an export that a crash interrupted as failed', async () => {
  const { archive, services } = await createTestArchive();
  const request = { scope: { kind: 'all' }, format: 'csv', withFiles: false } as const;
  await new Promise((onStarted) => runExportJob(archive, request, () => new Promise(() => onStarted(null))));

  const { database } = await openArchive(services);

  expect(await database.query('SELECT status FROM export_jobs')).toEqual([{ status: 'failed' }]);
});
