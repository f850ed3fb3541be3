import { addDocument } from '@/dev/samples/addDocument';
import { createLetterPdf } from '@/dev/samples/letterPdf';
import { SAMPLE_BILL } from '@/dev/samples/sampleBill';
import { createTestArchive } from '@/test/createTestArchive';
import { getStorageUsage } from './storageUsage';

test('counts the database and a document that was added after the last measurement', async () => {
  const { archive, services } = await createTestArchive();
  await getStorageUsage(archive);
  await addDocument(archive, await createLetterPdf(SAMPLE_BILL));

  const { usedByteCount } = await getStorageUsage(archive);

  const { databaseDriver, fileSystem } = services;
  expect(usedByteCount).toBe(
    databaseDriver.getByteCount() + fileSystem.getByteCount(fileSystem.dataDirectory),
  );
});

test('does not measure unchanged attachments again', async () => {
  const { archive, services } = await createTestArchive();
  await getStorageUsage(archive);
  const getByteCount = jest.spyOn(services.fileSystem, 'getByteCount');

  await getStorageUsage(archive);

  expect(getByteCount).not.toHaveBeenCalled();
});
