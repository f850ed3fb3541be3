import { getDraft, updatePages } from '@/core/capture/draftRepository';
import { importDraft } from '@/core/capture/importDraft';
import { MAX_PAGE_COUNT } from '@/core/capture/importErrors';
import { getUserMessage, STORAGE_FULL_MESSAGE } from '@/core/errors';
import { expectConsistentArchive } from '../archiveConsistency';
import { createTestArchive, listStoredFiles } from '../createTestArchive';
import { createScanRequest } from './household';

// The limits of one file, a batch, a download, a search and a ZIP are tested beside their source.

async function createDraftOfPages(pageCount: number) {
  const { archive, services } = await createTestArchive();
  const { id, pages } = await importDraft(archive, await createScanRequest(services));
  await updatePages(archive, id, () => Array(pageCount).fill(pages[0]));
  const addTwoPages = async () =>
    importDraft(archive, { ...(await createScanRequest(services)), targetDraftId: id });
  return { archive, draftId: id, addTwoPages };
}

test('pages can be added up to the page limit', async () => {
  const { addTwoPages } = await createDraftOfPages(MAX_PAGE_COUNT - 2);

  expect((await addTwoPages()).pages).toHaveLength(MAX_PAGE_COUNT);
});

test('adding pages past the page limit names it and keeps the draft', async () => {
  const { archive, draftId, addTwoPages } = await createDraftOfPages(MAX_PAGE_COUNT - 1);

  expect(await addTwoPages().catch(getUserMessage)).toContain('300 pages');

  expect((await getDraft(archive.database, draftId)).pages).toHaveLength(MAX_PAGE_COUNT - 1);
  await expectConsistentArchive(archive);
});

test('an import that does not fit on the phone is refused before it writes', async () => {
  const { archive, services } = await createTestArchive();
  services.fileSystem.getAvailableByteCount = () => 1_000_000;

  const message = await importDraft(archive, await createScanRequest(services)).catch(getUserMessage);

  expect(message).toBe(STORAGE_FULL_MESSAGE);
  expect(listStoredFiles(services)).toEqual([]);
});
