import { setSetting } from '@/core/database/settings';
import { countDocuments } from '@/core/documents/documentQueries';
import { addDocument } from '@/dev/samples/addDocument';
import { createLetterPdf } from '@/dev/samples/letterPdf';
import { SAMPLE_BILL } from '@/dev/samples/sampleBill';
import { seedSampleHousehold } from '@/dev/samples/sampleHousehold';
import { createTestArchive, createTestServices } from '@/test/createTestArchive';
import { FREE_DOCUMENT_LIMIT, FreeLimitError, LICENSE_SETTING } from './license';

async function createArchiveWithDocuments(documentCount: number) {
  const services = createTestServices();
  await seedSampleHousehold(services, documentCount);
  const { archive } = await createTestArchive(services);
  const addBill = async () => addDocument(archive, await createLetterPdf(SAMPLE_BILL));
  return { database: archive.database, addBill };
}

test('concurrent saves cannot pass the free limit', async () => {
  const { database, addBill } = await createArchiveWithDocuments(FREE_DOCUMENT_LIMIT - 1);

  await Promise.allSettled([addBill(), addBill(), addBill()]);

  expect(await countDocuments(database)).toBe(FREE_DOCUMENT_LIMIT);
});

test('a blocked save keeps its draft', async () => {
  const { database, addBill } = await createArchiveWithDocuments(FREE_DOCUMENT_LIMIT);

  await expect(addBill()).rejects.toThrow(FreeLimitError);

  expect(await database.query('SELECT id FROM drafts')).toHaveLength(1);
});

test('deleting a document frees a slot', async () => {
  const { database, addBill } = await createArchiveWithDocuments(FREE_DOCUMENT_LIMIT);
  await database.query('DELETE FROM documents WHERE rowNumber = 1');

  await addBill();

  expect(await countDocuments(database)).toBe(FREE_DOCUMENT_LIMIT);
});

test('a licence removes the limit', async () => {
  const { database, addBill } = await createArchiveWithDocuments(FREE_DOCUMENT_LIMIT);
  await setSetting(database, LICENSE_SETTING, { unlocked: true, verifiedAt: null });

  await addBill();

  expect(await countDocuments(database)).toBe(FREE_DOCUMENT_LIMIT + 1);
});
