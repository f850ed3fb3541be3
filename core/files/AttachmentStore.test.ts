import { randomBytes } from 'node:crypto';
import { addDocument } from '@/dev/samples/addDocument';
import { createLetterPdf } from '@/dev/samples/letterPdf';
import { SAMPLE_BILL } from '@/dev/samples/sampleBill';
import { createTestArchive } from '@/test/createTestArchive';
import { DamagedAttachmentError } from './AttachmentStore';

const MEBIBYTE = 1024 * 1024;

async function storeRandomBytes(byteCount) {
  const { archive, services } = await createTestArchive();
  const plaintext = randomBytes(byteCount);
  const path = await archive.attachments.write([plaintext]);
  return {
    attachments: archive.attachments,
    files: services.fileSystem.files,
    plaintext,
    path,
    uri: `file:///data/${path}`,
  };
}

test.each([0, 1, MEBIBYTE, MEBIBYTE + 1, 2 * MEBIBYTE])('reads back %i bytes', async (byteCount) => {
  const { attachments, plaintext, path } = await storeRandomBytes(byteCount);

  expect(plaintext.equals(await attachments.readBytes(path))).toBe(true);
  expect(attachments.getByteCount(path)).toBe(byteCount);
});

test('detects a flipped byte', async () => {
  const { attachments, files, path, uri } = await storeRandomBytes(100);

  files.get(uri)[50] ^= 1;

  await expect(attachments.readBytes(path)).rejects.toThrow(DamagedAttachmentError);
});

test('detects truncation at a chunk boundary', async () => {
  const { attachments, files, path, uri } = await storeRandomBytes(2 * MEBIBYTE);

  files.set(uri, files.get(uri).subarray(0, -(MEBIBYTE + 28)));

  await expect(attachments.readBytes(path)).rejects.toThrow(DamagedAttachmentError);
});

test('detects a file that was replaced by another attachment', async () => {
  const { attachments, files, path, uri } = await storeRandomBytes(100);
  const otherPath = await attachments.write([randomBytes(100)]);

  files.set(uri, files.get(`file:///data/${otherPath}`));

  await expect(attachments.readBytes(path)).rejects.toThrow(DamagedAttachmentError);
});

test('rejects a path outside the attachment directory', async () => {
  const { archive } = await createTestArchive();

  await expect(archive.attachments.write([], '../SQLite/duefolio.db')).rejects.toThrow(RangeError);
});

test('stores none of the text or bytes of a saved document in plain form', async () => {
  const { archive, services } = await createTestArchive();
  const pdf = Buffer.from(await createLetterPdf(SAMPLE_BILL));
  await addDocument(archive, pdf);

  const storedBytes = Buffer.concat([...services.fileSystem.files.values()]);
  const pdfSlices = Array.from({ length: Math.floor(pdf.length / 16) }, (_, index) =>
    pdf.subarray(index * 16, index * 16 + 16),
  );

  expect(storedBytes.length).toBeGreaterThan(pdf.length);
  expect(
    ['Brightwell', '84.50', 'JFIF\0', ...pdfSlices].filter((plaintext) => storedBytes.includes(plaintext)),
  ).toEqual([]);
});
