import { PDFDocument, PDFName, PDFString, rgb } from '@cantoo/pdf-lib';
import { createLetterPhoto } from '@/dev/node/letterPhoto';
import { addDocument } from '@/dev/samples/addDocument';
import { createLetterPdf } from '@/dev/samples/letterPdf';
import { addMultiFileDocument } from '@/test/addMultiFileDocument';
import { createTestArchive } from '@/test/createTestArchive';
import { dumpPdfObjects, findInkBounds, readPageTexts, renderPages } from '@/test/pdfInspection';
import { shareDocument } from './shareDocument';

const LETTER = { sender: 'Brightwell Energy', heading: 'Invoice', rows: [] };

let archive;
let services;

beforeEach(async () => {
  ({ archive, services } = await createTestArchive());
});

async function getSharedFile(documentId) {
  await shareDocument(archive, documentId);
  return services.shareSheet.sharedFiles.at(-1);
}

/** `editPdf` receives a PDF with two empty pages. Returns the shared file after the second page is removed. */
async function shareFirstPage(editPdf) {
  const pdf = await PDFDocument.create();
  await editPdf(pdf, pdf.addPage([400, 400]), pdf.addPage([400, 400]));
  const documentId = await addDocument(archive, await pdf.save({ updateFieldAppearances: false }));
  await archive.database.query('DELETE FROM pages WHERE "index" = 1');
  return (await getSharedFile(documentId)).bytes;
}

function registerForm(context, content, entries = {}) {
  return context.register(
    context.flateStream(content, { Subtype: 'Form', BBox: [0, 0, 400, 400], ...entries }),
  );
}

test('shares an unedited PDF byte for byte, named after the title', async () => {
  const bytes = await createLetterPdf({ ...LETTER, pageCount: 2 });

  const file = await getSharedFile(await addDocument(archive, bytes, { title: 'Gas 1/2: März' }));

  expect(file).toEqual({ name: 'Gas 1_2_ März.pdf', mimeType: 'application/pdf', bytes });
});

test('shares a scan as a PDF with the proportions of the photo', async () => {
  const file = await getSharedFile(await addDocument(archive, await createLetterPhoto(LETTER)));

  expect(await renderPages(services, file.bytes)).toMatchObject([{ width: 283, height: 400 }]);
});

test('shares a PDF that needed a password without one', async () => {
  const documentId = await addMultiFileDocument(
    archive,
    [await createLetterPdf({ ...LETTER, userPassword: 'secret' })],
    'secret',
  );

  const file = await getSharedFile(documentId);

  expect(await readPageTexts(services, file.bytes)).toEqual(['Brightwell Energy Invoice']);
});

test('rebuilds an edited PDF that has only an owner password', async () => {
  const documentId = await addMultiFileDocument(archive, [
    await createLetterPdf({ ...LETTER, pageCount: 2, userPassword: '' }),
  ]);
  await archive.database.query('DELETE FROM pages WHERE "index" = 1');

  const file = await getSharedFile(documentId);

  expect(await readPageTexts(services, file.bytes)).toEqual(['Brightwell Energy Invoice']);
});

test('joins pages of several files in their current order', async () => {
  const documentId = await addMultiFileDocument(archive, [
    await createLetterPdf({ ...LETTER, pageCount: 2 }),
    await createLetterPhoto(LETTER),
    await createLetterPdf({ ...LETTER, heading: 'Reminder' }),
  ]);
  await archive.database.query('UPDATE pages SET "index" = 3 - "index"');

  const file = await getSharedFile(documentId);

  expect(await readPageTexts(services, file.bytes)).toEqual([
    'Brightwell Energy Reminder',
    '',
    'Brightwell Energy Terms and conditions, page 2',
    'Brightwell Energy Invoice',
  ]);
});

test('applies the rotation of a page', async () => {
  const documentId = await addDocument(archive, await createLetterPdf(LETTER));
  await archive.database.query('UPDATE pages SET rotation = 90');

  const file = await getSharedFile(documentId);

  expect(await renderPages(services, file.bytes)).toMatchObject([{ width: 400, height: 283 }]);
});

test('omits a removed page that a link points to', async () => {
  const bytes = await shareFirstPage(({ context }, keptPage, removedPage) => {
    removedPage.node.addContentStream(context.register(context.flateStream('% confidential')));
    const link = { Subtype: 'Link', Rect: [0, 0, 9, 9], Dest: [removedPage.ref, 'Fit'] };
    keptPage.node.addAnnot(context.register(context.obj(link)));
  });

  expect(await dumpPdfObjects(bytes)).not.toContain('confidential');
});

test('omits the resources of a removed page from a dictionary that pages and forms share', async () => {
  const bytes = await shareFirstPage(({ context }, keptPage, removedPage) => {
    const resources = context.nextRef();
    const forms = {
      Outer: registerForm(context, '/Inner Do', { Resources: resources }),
      Inner: registerForm(context, '% letterhead'),
      Removed: registerForm(context, '% confidential'),
    };
    context.assign(resources, context.obj({ XObject: forms }));
    keptPage.node.set(PDFName.Contents, context.register(context.flateStream('/Outer Do')));
    removedPage.node.set(PDFName.Contents, context.register(context.flateStream('/Removed Do')));
    for (const { node } of [keptPage, removedPage]) node.set(PDFName.Resources, resources);
  });

  const objects = await dumpPdfObjects(bytes);
  expect(objects).toContain('letterhead');
  expect(objects).not.toContain('confidential');
});

test('keeps the form values of a kept page and omits those of a removed page', async () => {
  const bytes = await shareFirstPage((pdf, keptPage, removedPage) => {
    const keptField = pdf.getForm().createTextField('applicant.name');
    keptField.setText('Ada');
    keptField.addToPage(keptPage);
    const removedField = pdf.getForm().createTextField('applicant.salary');
    removedField.addToPage(removedPage);
    removedField.acroField.setValue(PDFString.of('confidential'));
  });

  expect(await readPageTexts(services, bytes)).toEqual(['Ada']);
  expect(await dumpPdfObjects(bytes)).not.toContain('confidential');
});

test('draws a form field at its own position', async () => {
  const bytes = await shareFirstPage((pdf, keptPage) => {
    const options = {
      x: 100,
      y: 200,
      width: 200,
      height: 100,
      borderWidth: 0,
      backgroundColor: rgb(0, 0, 0),
    };
    pdf.getForm().createTextField('name').addToPage(keptPage, options);
  });

  const [image] = await renderPages(services, bytes);
  expect(findInkBounds(image)).toEqual({ left: 0.25, top: 0.25, right: 0.75, bottom: 0.5 });
});

test('keeps a hidden layer hidden', async () => {
  const bytes = await shareFirstPage(({ catalog, context }, keptPage) => {
    const layer = context.register(context.obj({ Type: 'OCG', Name: PDFString.of('Draft') }));
    catalog.set(PDFName.of('OCProperties'), context.obj({ OCGs: [layer], D: { OFF: [layer] } }));
    keptPage.node.set(PDFName.Resources, context.obj({ Properties: { Draft: layer } }));
    keptPage.node.set(
      PDFName.Contents,
      context.register(context.flateStream('/OC /Draft BDC 0 0 99 99 re f EMC')),
    );
  });

  const [image] = await renderPages(services, bytes);
  expect(findInkBounds(image)).toBeNull();
});

test('shares nothing and leaves no plaintext if an attachment is damaged', async () => {
  const documentId = await addDocument(archive, await createLetterPdf(LETTER));
  for (const bytes of services.fileSystem.files.values()) bytes[20] ^= 1;

  await expect(shareDocument(archive, documentId)).rejects.toMatchObject({
    userMessage: 'This file is damaged and can’t be opened.',
  });
  expect(services.fileSystem.exists(services.fileSystem.temporaryDirectory)).toBe(false);
});
