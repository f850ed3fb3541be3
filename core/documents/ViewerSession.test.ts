import { toByteArray } from 'base64-js';
import { decode } from 'jpeg-js';
import { importDraft } from '@/core/capture/importDraft';
import { createLetterPhoto } from '@/dev/node/letterPhoto';
import { createPickedFile } from '@/dev/samples/addDocument';
import { createLetterPdf } from '@/dev/samples/letterPdf';
import type { Page } from '@/models/page';
import { createTestArchive } from '@/test/createTestArchive';
import { getUneditedPdf } from './uneditedPdf';
import { ViewerSession } from './ViewerSession';

const LETTER = { sender: 'Brightwell Energy', heading: 'Invoice', rows: [], pageCount: 2 };

async function importPages(bytes: Uint8Array) {
  const { archive, services } = await createTestArchive();
  const draft = await importDraft(archive, {
    files: [await createPickedFile(services, bytes)],
    source: 'files',
    requestPassword: async () => 'secret',
  });
  services.fileSystem.deletePlaintextFiles();
  const pages = draft.pages.map((page, index) => ({
    ...page,
    id: String(index),
    documentId: draft.id,
    index,
    signedFromPageId: null,
  }));
  const listPlaintextFiles = () => services.fileSystem.listFiles(services.fileSystem.temporaryDirectory);
  return { session: new ViewerSession(archive), pages: pages as [Page, Page], listPlaintextFiles };
}

function isLandscape(dataUri: string): boolean {
  const { width, height } = decode(toByteArray(dataUri.replace('data:image/jpeg;base64,', '')));
  return width > height;
}

test('renders the page at filePageIndex, whatever its index', async () => {
  const { session, pages } = await importPages(await createLetterPdf(LETTER));
  const [firstPage, secondPage] = pages;

  const dataUri = await session.renderPage({ ...firstPage, filePageIndex: 1 });

  expect(dataUri === (await session.renderPage(secondPage))).toBe(true);
  expect(dataUri === (await session.renderPage(firstPage))).toBe(false);
});

test('applies the rotation of a page', async () => {
  const { session, pages } = await importPages(await createLetterPhoto(LETTER));

  expect(isLandscape(await session.renderPage({ ...pages[0], rotation: 90 }))).toBe(true);
});

test('opens a PDF with its stored password', async () => {
  const { session, pages } = await importPages(await createLetterPdf({ ...LETTER, userPassword: 'secret' }));

  expect(await session.renderPage(pages[0])).toMatch(/^data:image\/jpeg/);
});

test('keeps one decrypted copy of a PDF and no page image', async () => {
  const { session, pages, listPlaintextFiles } = await importPages(await createLetterPdf(LETTER));

  await Promise.all(pages.map((page) => session.renderPage({ ...page, rotation: 180 })));

  expect(listPlaintextFiles()).toEqual([await session.getPdfUri(pages[0].filePath)]);
});

test('deletes a file whose decryption was still queued', async () => {
  const { session, pages, listPlaintextFiles } = await importPages(await createLetterPdf(LETTER));

  await Promise.all([session.getPdfUri(pages[0].filePath), session.deletePlaintextFiles()]);

  expect(listPlaintextFiles()).toEqual([]);
});

test('skips a page whose signal was aborted', async () => {
  const { session, pages } = await importPages(await createLetterPdf(LETTER));

  await expect(session.renderPage(pages[0], AbortSignal.abort())).rejects.toThrow('cancelled');
});

test.each<[string, (pages: [Page, Page]) => Page[], boolean]>([
  ['all its pages', (pages) => pages, true],
  ['a password', (pages) => pages.map((page) => ({ ...page, pdfPassword: 'secret' })), true],
  ['a removed page', ([first]) => [first], false],
  ['reordered pages', ([first, second]) => [second, first], false],
  ['a rotated page', ([first, second]) => [first, { ...second, rotation: 90 }], false],
  ['a signed page', ([first, second]) => [first, { ...second, filePath: 'signed' }], false],
])('a PDF with %s is detected correctly as edited or unedited', async (_name, editPages, isUnedited) => {
  const { pages } = await importPages(await createLetterPdf(LETTER));

  expect(getUneditedPdf(editPages(pages)) !== null).toBe(isUnedited);
});
