import { createLetterPhoto } from '@/dev/node/letterPhoto';
import { addDraft, createPickedFile } from '@/dev/samples/addDocument';
import { createLetterPdf } from '@/dev/samples/letterPdf';
import { SAMPLE_BILL } from '@/dev/samples/sampleBill';
import { createTestArchive, listStoredFiles } from '@/test/createTestArchive';
import { getPageKey } from './draft';
import { discardDrafts, getDraft, listDraftIds } from './draftRepository';
import { createReviewLoader } from './draftReview';
import { movePage, removePage, rotatePage, splitDraft } from './editPages';
import { importDraft } from './importDraft';
import { saveDraft } from './saveDraft';

async function createPdfDraft(pageCount) {
  const { archive, services } = await createTestArchive();
  const draft = await addDraft(archive, await createLetterPdf({ ...SAMPLE_BILL, pageCount }));
  return { archive, services, draft, pageKeys: draft.pages.map(getPageKey) };
}

async function listPageIndexes(archive) {
  const draftIds = await listDraftIds(archive.database);
  const drafts = await Promise.all(draftIds.map((id) => getDraft(archive.database, id)));
  return drafts.map(({ pages }) => pages.map(({ filePageIndex }) => filePageIndex));
}

test('appends imported pages to the target draft', async () => {
  const { archive, services, draft } = await createPdfDraft(2);
  const files = [await createPickedFile(services, await createLetterPhoto(SAMPLE_BILL))];

  await importDraft(archive, { files, source: 'photos', targetDraftId: draft.id });

  expect(await listPageIndexes(archive)).toEqual([[0, 1, 0]]);
});

test.each([
  [2, -1, [0, 2, 1]],
  [0, 1, [1, 0, 2]],
  [0, -1, [0, 1, 2]],
  [2, 1, [0, 1, 2]],
])('moves page %i by %i', async (pageIndex, offset, expectedOrder) => {
  const { archive, draft, pageKeys } = await createPdfDraft(3);

  await movePage(archive, draft.id, pageKeys[pageIndex], offset);

  expect(await listPageIndexes(archive)).toEqual([expectedOrder]);
});

test('removes a page and its thumbnail', async () => {
  const { archive, services, draft, pageKeys } = await createPdfDraft(2);

  await removePage(archive, draft.id, pageKeys[0]);

  expect(await listPageIndexes(archive)).toEqual([[1]]);
  expect(listStoredFiles(services).join()).not.toContain(draft.pages[0].thumbnailPath);
});

test('keeps the only page', async () => {
  const { archive, draft, pageKeys } = await createPdfDraft(1);

  await removePage(archive, draft.id, pageKeys[0]);

  expect(await listPageIndexes(archive)).toEqual([[0]]);
});

test.each([
  ['PDF page', createLetterPdf],
  ['photo', createLetterPhoto],
])('reads a rotated %s again from the rotated image', async (_description, createBytes) => {
  const { archive, services } = await createTestArchive();
  const draft = await addDraft(archive, await createBytes(SAMPLE_BILL));
  services.textRecognizer.recognizeText = async ({ width, height }) => [
    { text: width > height ? 'landscape' : 'portrait', x: 0, y: 0, width: 90, height: 12 },
  ];

  await rotatePage(archive, draft.id, getPageKey(draft.pages[0]));

  expect((await getDraft(archive.database, draft.id)).pages).toMatchObject([
    { rotation: 90, filePath: draft.pages[0].filePath, text: { lines: [{ text: 'landscape' }] } },
  ]);
});

test('returns to the text layer after four rotations and leaves no other file', async () => {
  const { archive, services, draft, pageKeys } = await createPdfDraft(1);

  for (let turnCount = 0; turnCount < 4; turnCount++) await rotatePage(archive, draft.id, pageKeys[0]);

  const { pages } = await getDraft(archive.database, draft.id);
  expect(pages).toEqual([{ ...draft.pages[0], thumbnailPath: pages[0].thumbnailPath }]);
  expect(listStoredFiles(services)).toHaveLength(2);
});

test('splits a draft at page boundaries, in order', async () => {
  const { archive, draft, pageKeys } = await createPdfDraft(4);

  await splitDraft(archive, draft.id, [pageKeys[3], pageKeys[1]]);

  expect(await listPageIndexes(archive)).toEqual([[0], [1, 2], [3]]);
});

test('keeps the shared file when one part of a split is discarded', async () => {
  const { archive, draft, pageKeys } = await createPdfDraft(2);
  await splitDraft(archive, draft.id, [pageKeys[1]]);

  await discardDrafts(archive, [draft.id]);

  expect(archive.attachments.getByteCount(draft.pages[1].filePath)).toBeGreaterThan(0);
});

test('does not flag one part of a split as a duplicate of another', async () => {
  const { archive, draft, pageKeys } = await createPdfDraft(2);
  await splitDraft(archive, draft.id, [pageKeys[1]]);
  const [firstId, secondId] = await listDraftIds(archive.database);
  const loadReview = createReviewLoader(archive);
  const firstReview = await loadReview(firstId);

  await saveDraft(archive, firstReview.draft, firstReview.proposal);

  expect((await loadReview(secondId)).duplicate).toBeNull();
});
