import { getPageKey } from '@/core/capture/draft';
import { discardDrafts } from '@/core/capture/draftRepository';
import { createReviewLoader } from '@/core/capture/draftReview';
import { removePage, rotatePage } from '@/core/capture/editPages';
import { saveDraft } from '@/core/capture/saveDraft';
import { deleteDocuments } from '@/core/documents/deleteDocuments';
import { getDocument } from '@/core/documents/documentQueries';
import { expectConsistentArchive } from '../archiveConsistency';
import { createHousehold, launchHousehold, readContent, signFirstPage } from './household';
import { OPERATIONS } from './operations';

/** An import consumes its files, and the capture store ignores a second tap. */
const REPEATABLE_OPERATIONS = Object.entries(OPERATIONS).filter(([name]) => !name.startsWith('importing'));

let household;

beforeAll(async () => {
  household = await createHousehold();
});

test.each(REPEATABLE_OPERATIONS)(
  'a double tap on %s has the effect of one',
  async (_name, prepareOperation) => {
    const expectedPhone = await launchHousehold(household);
    await (
      await prepareOperation(expectedPhone)
    )();
    const phone = await launchHousehold(household);
    const runOperation = await prepareOperation(phone);

    await Promise.allSettled([runOperation(), runOperation()]);

    expect(await readContent(phone.archive)).toEqual(await readContent(expectedPhone.archive));
    await expectConsistentArchive(phone.archive);
  },
);

test.each([
  ['rotated', rotatePage],
  ['removed', removePage],
])('saving after a page was %s references no deleted file', async (_name, editPage) => {
  const { archive, scanDraft } = await launchHousehold(household);
  const { draft, proposal } = await createReviewLoader(archive)(scanDraft.id);
  await editPage(archive, draft.id, getPageKey(draft.pages[1]));

  await saveDraft(archive, draft, proposal);

  await expectConsistentArchive(archive);
});

test('a draft that is discarded during its save becomes no document', async () => {
  const { archive, scanDraft } = await launchHousehold(household);
  const { draft, proposal } = await createReviewLoader(archive)(scanDraft.id);

  await Promise.allSettled([saveDraft(archive, draft, proposal), discardDrafts(archive, [draft.id])]);

  expect(await getDocument(archive.database, draft.id)).toBeNull();
  await expectConsistentArchive(archive);
});

test('a document that is deleted while it is being signed leaves no file', async () => {
  const { archive, billId } = await launchHousehold(household);

  await Promise.allSettled([signFirstPage(archive, billId), deleteDocuments(archive, [billId])]);

  await expectConsistentArchive(archive);
});
