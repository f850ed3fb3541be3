import { seedLargeArchive } from '@/dev/benchmarks/largeArchive';
import { createTestArchive } from '@/test/createTestArchive';
import { createDocumentListStore, DOCUMENT_PAGE_SIZE } from './documentListStore';

const DOCUMENT_COUNT = 2 * DOCUMENT_PAGE_SIZE + 5;

/** Every document has the same date, so only the cursor's tie-break separates the pages. */
async function createLoadedStore() {
  const { archive } = await createTestArchive();
  await seedLargeArchive(archive, {
    documentCount: DOCUMENT_COUNT,
    createOverrides: () => ({ docDate: '2026-05-01' }),
  });
  const { getState } = createDocumentListStore(archive, undefined);
  await getState().refresh();
  const listLoadedIds = () => getState().data?.documents.map(({ id }) => id) ?? [];
  return { archive, getState, listLoadedIds };
}

test('loads one page at first', async () => {
  const { listLoadedIds } = await createLoadedStore();

  expect(listLoadedIds()).toHaveLength(DOCUMENT_PAGE_SIZE);
});

test('loads every document exactly once, page by page', async () => {
  const { getState, listLoadedIds } = await createLoadedStore();

  while (getState().data?.hasMore) await getState().loadMore();

  expect(listLoadedIds()).toHaveLength(DOCUMENT_COUNT);
  expect(new Set(listLoadedIds()).size).toBe(DOCUMENT_COUNT);
});

test('keeps the loaded pages on a refresh', async () => {
  const { getState, listLoadedIds } = await createLoadedStore();
  await getState().loadMore();
  const expectedIds = listLoadedIds();

  await getState().refresh();

  expect(listLoadedIds()).toEqual(expectedIds);
});

test('selects matching documents that are not loaded', async () => {
  const { getState } = await createLoadedStore();

  await getState().selectAll();

  expect(getState().selectedIds?.size).toBe(DOCUMENT_COUNT);
});

test('clears the selection when the filter changes', async () => {
  const { getState } = await createLoadedStore();
  await getState().selectAll();

  await getState().setFilter({ type: 'receipt' });

  expect(getState().selectedIds?.size).toBe(0);
});

test('reports a failed load', async () => {
  const { archive, getState } = await createLoadedStore();
  await archive.database.close();

  await getState().loadMore();

  expect(getState().hasError).toBe(true);
});
