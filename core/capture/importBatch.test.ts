import { CancellationError } from '@/core/errors';
import { createPickedFile } from '@/dev/samples/addDocument';
import { createLetterPdf } from '@/dev/samples/letterPdf';
import { SAMPLE_BILL } from '@/dev/samples/sampleBill';
import { createTestArchive, listStoredFiles } from '@/test/createTestArchive';
import { listDraftIds } from './draftRepository';
import { assertBatchSize, importBatch } from './importBatch';

async function createBills(services, letters) {
  const pdfs = await Promise.all(letters.map(createLetterPdf));
  return Promise.all(pdfs.map((pdf, index) => createPickedFile(services, pdf, `bill-${index}.pdf`)));
}

test('skips a file whose password is declined and imports the next', async () => {
  const { archive, services } = await createTestArchive();
  const results = [];

  await importBatch(archive, {
    files: await createBills(services, [{ ...SAMPLE_BILL, userPassword: 'secret' }, SAMPLE_BILL]),
    source: 'files',
    signal: new AbortController().signal,
    requestPassword: () => Promise.reject(new CancellationError()),
    onFileFinished: (failure) => results.push(failure),
  });

  expect(results).toEqual([
    { fileName: 'bill-0.pdf', message: 'Skipped, because it needs a password.' },
    null,
  ]);
});

test('keeps the finished drafts and deletes the remaining plaintext when it is cancelled', async () => {
  const { archive, services } = await createTestArchive();
  const controller = new AbortController();

  await importBatch(archive, {
    files: await createBills(services, [SAMPLE_BILL, SAMPLE_BILL, SAMPLE_BILL]),
    source: 'files',
    signal: controller.signal,
    onFileFinished: () => controller.abort(),
  });

  expect(await listDraftIds(archive.database)).toHaveLength(1);
  expect(services.fileSystem.exists(services.fileSystem.temporaryDirectory)).toBe(false);
});

test('rejects 201 files and deletes them', async () => {
  const { services } = await createTestArchive();
  const files = await Promise.all(
    Array.from({ length: 201 }, () => createPickedFile(services, new Uint8Array(1))),
  );

  expect(() => assertBatchSize(services.fileSystem, files)).toThrow('tooManyFiles');
  expect(listStoredFiles(services)).toEqual([]);
});
