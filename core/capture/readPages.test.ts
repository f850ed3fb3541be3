import { degrees, PDFDocument } from '@cantoo/pdf-lib';
import { concatBytes, encodeUtf8 } from '@/core/bytes';
import { createLetterPhoto } from '@/dev/node/letterPhoto';
import { addDraft, createPickedFile } from '@/dev/samples/addDocument';
import { createLetterPdf } from '@/dev/samples/letterPdf';
import { SAMPLE_BILL } from '@/dev/samples/sampleBill';
import { createTestArchive } from '@/test/createTestArchive';
import { importDraft } from './importDraft';

const RECOGNIZED_LINE = { text: 'Recognized', x: 0, y: 0, width: 90, height: 12 };

async function editBill(edit) {
  const pdf = await PDFDocument.load(await createLetterPdf(SAMPLE_BILL));
  edit(pdf);
  return pdf.save();
}

/** Inserts an APP1 segment whose only tag is the orientation. */
function addExifOrientation(jpeg, orientation) {
  const tiff = [
    0x4d,
    0x4d,
    0,
    42,
    0,
    0,
    0,
    8,
    0,
    1,
    1,
    0x12,
    0,
    3,
    0,
    0,
    0,
    1,
    0,
    orientation,
    0,
    0,
    0,
    0,
    0,
    0,
  ];
  const segment = [0xff, 0xe1, 0, tiff.length + 8, ...encodeUtf8('Exif\0\0'), ...tiff];
  return concatBytes([jpeg.subarray(0, 2), Uint8Array.from(segment), jpeg.subarray(2)]);
}

function getPageText({ text }) {
  return text.lines.map((line) => line.text).join('\n');
}

test('imports a rotated PDF page as it is displayed', async () => {
  const { archive } = await createTestArchive();

  const { pages } = await addDraft(archive, await editBill((pdf) => pdf.getPage(0).setRotation(degrees(90))));

  expect(pages[0].width).toBeGreaterThan(pages[0].height);
});

test('imports a PDF with only an owner password without asking', async () => {
  const { archive } = await createTestArchive();

  const { pages } = await addDraft(archive, await editBill((pdf) => pdf.encrypt({ ownerPassword: 'owner' })));

  expect(getPageText(pages[0])).toContain('Brightwell Energy');
});

test('keeps the password of a protected PDF with its pages', async () => {
  const { archive, services } = await createTestArchive();
  const file = await createPickedFile(
    services,
    await createLetterPdf({ ...SAMPLE_BILL, userPassword: 'secret' }),
  );

  const { pages } = await importDraft(archive, {
    files: [file],
    source: 'files',
    requestPassword: async () => 'secret',
  });

  expect(pages[0].pdfPassword).toBe('secret');
});

test('reads an image-only PDF with OCR', async () => {
  const { archive, services } = await createTestArchive();
  services.textRecognizer.recognizeText = async () => [RECOGNIZED_LINE];
  const pdf = await PDFDocument.create();
  const image = await pdf.embedJpg(await createLetterPhoto(SAMPLE_BILL));
  pdf.addPage([595, 842]).drawImage(image, { width: 595, height: 842 });

  const { pages } = await addDraft(archive, await pdf.save());

  expect(getPageText(pages[0])).toBe('Recognized');
});

test('has one rendered page at a time while it imports 100 pages', async () => {
  const { archive, services } = await createTestArchive();
  const { fileSystem, pdfReader } = services;
  const openPdf = pdfReader.open.bind(pdfReader);
  const renderedUris = [];
  const openPageCounts = [];
  pdfReader.open = async (uri, password) => {
    const pdf = await openPdf(uri, password);
    return {
      ...pdf,
      async renderPage(pageIndex) {
        const image = await pdf.renderPage(pageIndex, 64);
        renderedUris.push(image.uri);
        openPageCounts.push(renderedUris.filter((renderedUri) => fileSystem.exists(renderedUri)).length);
        return image;
      },
    };
  };

  await addDraft(archive, await createLetterPdf({ ...SAMPLE_BILL, pageCount: 100 }));

  expect(openPageCounts).toEqual(Array(100).fill(1));
});

test('identifies a file by its content and not its extension', async () => {
  const { archive, services } = await createTestArchive();
  const files = [
    await createPickedFile(services, await createLetterPdf(SAMPLE_BILL), 'scan.jpg'),
    await createPickedFile(services, await createLetterPhoto(SAMPLE_BILL), 'scan.pdf'),
  ];

  const { pages } = await importDraft(archive, { files, source: 'files' });

  expect(pages.map(({ mime }) => mime)).toEqual(['application/pdf', 'image/jpeg']);
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])('applies EXIF orientation %i and stores no EXIF', async (orientation) => {
  const { archive } = await createTestArchive();

  const { pages } = await addDraft(
    archive,
    addExifOrientation(await createLetterPhoto(SAMPLE_BILL), orientation),
  );

  expect(pages[0].width > pages[0].height).toBe(orientation >= 5);
  expect(Buffer.from(await archive.attachments.readBytes(pages[0].filePath)).includes('Exif')).toBe(false);
});

test('passes a HEIC photo to the platform decoder and stores a JPEG', async () => {
  const { archive, services } = await createTestArchive();
  const heic = encodeUtf8('\0\0\0\x18ftypheic');
  const jpeg = await createLetterPhoto(SAMPLE_BILL);
  // Node has no HEIC decoder, so the stand-in decodes a JPEG in its place.
  const { runtime } = services.imageProcessor;
  const { decodeImage } = runtime;
  runtime.decodeImage = (bytes) => decodeImage(bytes.length === heic.length ? jpeg : bytes);

  const { pages } = await addDraft(archive, heic);

  expect([...(await archive.attachments.readBytes(pages[0].filePath)).subarray(0, 2)]).toEqual([0xff, 0xd8]);
});

test('stores only the cropped part of a photo', async () => {
  const { archive, services } = await createTestArchive();
  const files = [await createPickedFile(services, await createLetterPhoto(SAMPLE_BILL))];
  const photoSize = await services.imageProcessor.getSize(files[0].uri);

  const { pages } = await importDraft(archive, {
    files,
    source: 'camera',
    crop: { x: 0, y: 0, width: 1, height: 0.25 },
  });

  expect(pages[0]).toMatchObject({ width: photoSize.width, height: photoSize.height / 4 });
});
