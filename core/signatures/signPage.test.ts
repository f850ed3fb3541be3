import { concatTransformationMatrix, degrees, PDFDocument, rgb } from '@cantoo/pdf-lib';
import { encode } from 'jpeg-js';
import { listCurrentPages } from '@/core/documents/documentQueries';
import { shareDocument } from '@/core/export/shareDocument';
import { ROTATIONS } from '@/models/page';
import { toStrokesSvg } from '@/models/signature';
import { addMultiFileDocument } from '@/test/addMultiFileDocument';
import { createTestArchive, listStoredFiles } from '@/test/createTestArchive';
import { decodeJpeg, findInkBounds, renderPages } from '@/test/pdfInspection';
import { restoreOriginalPage, signPage } from './signPage';

/** A line over the left half of the top edge and a dot at the bottom right: no rotation or mirroring preserves it. */
const SIGNATURE = {
  strokesSvg: toStrokesSvg([
    [
      { x: 0, y: 0 },
      { x: 60, y: 0 },
    ],
    [{ x: 120, y: 120 }],
  ]),
};
const PLACEMENT = { x: 0.1, y: 0.5, width: 0.4, height: 0.3 };
const TOLERANCE = 0.01;

let archive;
let services;

beforeEach(async () => {
  ({ archive, services } = await createTestArchive());
});

async function createBlankPdf(editPage = () => undefined) {
  const pdf = await PDFDocument.create();
  editPage(pdf.addPage([500, 700]), pdf);
  return pdf.save();
}

function createBlankJpeg() {
  return new Uint8Array(
    encode({ width: 300, height: 420, data: new Uint8Array(300 * 420 * 4).fill(255) }).data,
  );
}

async function addPage(fileBytes, { rotation = 0, password } = {}) {
  const documentId = await addMultiFileDocument(archive, [fileBytes], password);
  await archive.database.query('UPDATE pages SET rotation = ?', [rotation]);
  return getCurrentPage({ documentId });
}

async function getCurrentPage({ documentId }) {
  return (await listCurrentPages(archive.database, documentId))[0];
}

async function shareBytes({ documentId }) {
  await shareDocument(archive, documentId);
  return services.shareSheet.sharedFiles.at(-1).bytes;
}

async function signAndRender(page) {
  await signPage(archive, page, SIGNATURE, PLACEMENT);
  return (await renderPages(services, await shareBytes(page)))[0];
}

function expectBounds(image, expectedBounds) {
  const bounds = findInkBounds(image);
  for (const [edge, value] of Object.entries(expectedBounds))
    expect(Math.abs(bounds[edge] - value)).toBeLessThan(TOLERANCE);
}

function expectUprightSignatureAtPlacement(image) {
  expectBounds(image, { left: 0.105, top: 0.504, right: 0.495, bottom: 0.796 });
  const rowsAboveDot = image.data.subarray(0, Math.round(image.height * 0.7) * image.width * 4);
  expectBounds({ ...image, data: rowsAboveDot }, { left: 0.105, right: 0.305, bottom: 0.511 });
}

describe('position', () => {
  test.each(ROTATIONS)('on a scan rotated by %i degrees', async (rotation) => {
    expectUprightSignatureAtPlacement(await signAndRender(await addPage(createBlankJpeg(), { rotation })));
  });

  test.each([
    [0, 0],
    [90, 0],
    [180, 0],
    [-90, 0],
    [0, 270],
    [90, 90],
    [270, 180],
  ])('on a cropped PDF page with /Rotate %i, rotated by %i degrees', async (ownRotation, rotation) => {
    const bytes = await createBlankPdf((pdfPage) => {
      pdfPage.setRotation(degrees(ownRotation));
      pdfPage.setCropBox(120, 60, 300, 450);
    });

    expectUprightSignatureAtPlacement(await signAndRender(await addPage(bytes, { rotation })));
  });

  test('on a page whose crop box extends beyond an offset media box', async () => {
    const bytes = await createBlankPdf((pdfPage) => {
      pdfPage.setMediaBox(-50, 100, 500, 700);
      pdfPage.setCropBox(0, 0, 900, 600);
    });

    expectUprightSignatureAtPlacement(await signAndRender(await addPage(bytes)));
  });

  test('on a page whose content leaves the coordinate system transformed', async () => {
    const bytes = await createBlankPdf((pdfPage) =>
      pdfPage.pushOperators(concatTransformationMatrix(2, 0, 0, -2, 9, 700)),
    );

    expectUprightSignatureAtPlacement(await signAndRender(await addPage(bytes)));
  });

  test('on a page whose content saves the graphics state more often than it restores it', async () => {
    const bytes = await createBlankPdf(({ node }, { context }) =>
      node.addContentStream(context.register(context.flateStream('2 0 0 -2 9 700 cm q q'))),
    );

    expectUprightSignatureAtPlacement(await signAndRender(await addPage(bytes)));
  });

  test('above a form field with an opaque background', async () => {
    const bytes = await createBlankPdf((pdfPage, pdf) => {
      const options = { x: 0, y: 0, width: 500, height: 700, borderWidth: 0, backgroundColor: rgb(1, 1, 1) };
      pdf.getForm().createTextField('signature').addToPage(pdfPage, options);
    });

    expectUprightSignatureAtPlacement(await signAndRender(await addPage(bytes)));
  });

  test('on a PDF that needs a password', async () => {
    const bytes = await createBlankPdf((_, pdf) => pdf.encrypt({ userPassword: 'secret' }));

    expectUprightSignatureAtPlacement(await signAndRender(await addPage(bytes, { password: 'secret' })));
  });

  test('on the thumbnail of a rotated page', async () => {
    const page = await addPage(await createBlankPdf(), { rotation: 90 });

    await signPage(archive, page, SIGNATURE, PLACEMENT);

    const { thumbnailPath } = await getCurrentPage(page);
    expectUprightSignatureAtPlacement(decodeJpeg(await archive.attachments.readBytes(thumbnailPath)));
  });
});

describe('versions', () => {
  let originalBytes;
  let originalPage;

  beforeEach(async () => {
    originalBytes = await createBlankPdf();
    originalPage = await addPage(originalBytes);
  });

  test('the signed version supersedes the original, which stays', async () => {
    await signPage(archive, originalPage, SIGNATURE, PLACEMENT);

    expect(await getCurrentPage(originalPage)).toMatchObject({ index: 0, signedFromPageId: originalPage.id });
    expect(await archive.attachments.readBytes(originalPage.filePath)).toEqual(originalBytes);
  });

  test('a second signature is added to the first', async () => {
    await signPage(archive, originalPage, SIGNATURE, { ...PLACEMENT, x: 0.5, y: 0.1 });

    const image = await signAndRender(await getCurrentPage(originalPage));

    expectBounds(image, { left: 0.105, top: 0.104, right: 0.895, bottom: 0.796 });
  });

  test('restoring removes every signed version and its files', async () => {
    const originalFiles = listStoredFiles(services);
    await signPage(archive, originalPage, SIGNATURE, PLACEMENT);
    await signPage(archive, await getCurrentPage(originalPage), SIGNATURE, PLACEMENT);

    await restoreOriginalPage(archive, await getCurrentPage(originalPage));

    expect(listStoredFiles(services)).toEqual(originalFiles);
    expect(await shareBytes(originalPage)).toEqual(originalBytes);
  });

  test('signing a page that is no longer current fails and leaves no file', async () => {
    await signPage(archive, originalPage, SIGNATURE, PLACEMENT);
    const storedFiles = listStoredFiles(services);

    await expect(signPage(archive, originalPage, SIGNATURE, PLACEMENT)).rejects.toThrow('no longer current');
    expect(listStoredFiles(services)).toEqual(storedFiles);
  });
});
