import { CancellationError, getUserMessage, STORAGE_FULL_MESSAGE } from '@/core/errors';
import { encodeUtf8 } from '@/core/bytes';
import { addDraft, createPickedFile } from '@/dev/samples/addDocument';
import { createLetterPdf } from '@/dev/samples/letterPdf';
import { SAMPLE_BILL } from '@/dev/samples/sampleBill';
import { createTestArchive, listStoredFiles } from '@/test/createTestArchive';
import { createLetterPhoto } from '@/dev/node/letterPhoto';
import { importDraft } from './importDraft';

test.each([
  ['an empty file', async () => new Uint8Array(0), 'empty'],
  ['a text file', async () => encodeUtf8('Shopping list'), 'unsupportedType'],
  ['a truncated PDF', async () => (await createLetterPdf(SAMPLE_BILL)).subarray(0, 900), 'truncated'],
  ['a truncated JPEG', async () => (await createLetterPhoto(SAMPLE_BILL)).subarray(0, 9000), 'truncated'],
  ['a PDF without objects', async () => encodeUtf8('%PDF-1.7\n%%EOF'), 'damagedPdf'],
  ['a PDF of 301 pages', () => createLetterPdf({ ...SAMPLE_BILL, pageCount: 301 }), 'tooManyPages'],
  ['a file over 100 MB', async () => new Uint8Array(100_000_001), 'tooManyBytes'],
])('rejects %s and leaves no file', async (_description, createBytes, reason) => {
  const { archive, services } = await createTestArchive();

  await expect(addDraft(archive, await createBytes())).rejects.toMatchObject({ reason });
  expect(listStoredFiles(services)).toEqual([]);
});

test('rejects an image over 100 megapixels', async () => {
  const { archive, services } = await createTestArchive();
  services.imageProcessor.getSize = async () => ({ width: 10_001, height: 10_000 });

  await expect(addDraft(archive, await createLetterPhoto(SAMPLE_BILL))).rejects.toMatchObject({
    reason: 'tooManyPixels',
  });
});

test('says so if the phone cannot open a protected PDF', async () => {
  const { archive, services } = await createTestArchive();
  services.pdfReader.open = async () => 'passwordUnsupported';

  const message = await addDraft(archive, await createLetterPdf(SAMPLE_BILL)).catch(getUserMessage);

  expect(message).toContain('this phone can’t open');
});

test('names a disk that fills during the import and leaves no file', async () => {
  const { archive, services } = await createTestArchive();
  services.imageProcessor.createJpeg = () =>
    Promise.reject(new Error('write failed: ENOSPC (No space left on device)'));

  const message = await addDraft(archive, await createLetterPdf(SAMPLE_BILL)).catch(getUserMessage);

  expect(message).toBe(STORAGE_FULL_MESSAGE);
  expect(listStoredFiles(services)).toEqual([]);
});

test('leaves no file when it is cancelled between pages', async () => {
  const { archive, services } = await createTestArchive();
  const files = [await createPickedFile(services, await createLetterPdf({ ...SAMPLE_BILL, pageCount: 3 }))];
  const controller = new AbortController();

  const draft = importDraft(archive, {
    files,
    source: 'files',
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(draft).rejects.toThrow(CancellationError);
  expect(listStoredFiles(services)).toEqual([]);
});

test('stores a PDF once, byte for byte', async () => {
  const { archive } = await createTestArchive();
  const pdf = await createLetterPdf({ ...SAMPLE_BILL, pageCount: 2 });

  const { pages } = await addDraft(archive, pdf);

  expect(pages[1].filePath).toBe(pages[0].filePath);
  expect(await archive.attachments.readBytes(pages[0].filePath)).toEqual(pdf);
});
