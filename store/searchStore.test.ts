import { createTestArchive } from '@/test/createTestArchive';
import { insertDocuments } from '@/dev/samples/insertDocuments';
import { createSearchStore } from './searchStore';

async function createStoreWithTitles(titles: string[]) {
  const { archive } = await createTestArchive();
  await insertDocuments(
    archive,
    titles.map((title) => ({ title })),
  );
  const store = createSearchStore(archive);
  function getTitles(): string[] {
    const { data } = store.getState();
    return data?.kind === 'results' ? data.results.map((result) => result.document.title) : [];
  }
  return { archive, getTitles, ...store.getState() };
}

const MANY_TITLES = Array.from({ length: 120 }, (_, index) => `Payslip ${index}`);

test('keeps the later result when an earlier search is slow', async () => {
  const { archive, setText, getTitles } = await createStoreWithTitles(['Roof', 'Boiler']);
  const runQuery = archive.database.query.bind(archive.database);
  let laterSearch: Promise<void> | undefined;
  jest.spyOn(archive.database, 'query').mockImplementationOnce(async (sql, parameters) => {
    laterSearch = setText('boiler');
    await new Promise((resolve) => setTimeout(resolve, 0));
    return runQuery(sql, parameters);
  });

  await setText('roof');
  await laterSearch;

  expect(getTitles()).toEqual(['Boiler']);
});

test('loads results one page at a time', async () => {
  const { setText, loadNextPage, getTitles } = await createStoreWithTitles(MANY_TITLES);
  await setText('payslip');

  await loadNextPage();

  expect(getTitles()).toEqual(MANY_TITLES.toReversed().slice(0, 100));
});

test('keeps the loaded pages after a refresh', async () => {
  const { setText, loadNextPage, refresh, getTitles } = await createStoreWithTitles(MANY_TITLES);
  await setText('payslip');
  await loadNextPage();

  await refresh();

  expect(getTitles()).toHaveLength(100);
});

test('lists the ids of matches that are not loaded', async () => {
  const { setText, listResultIds } = await createStoreWithTitles([...MANY_TITLES, 'Roof']);

  await setText('payslip');

  expect(await listResultIds()).toEqual(MANY_TITLES.toReversed());
});

test('recognises a new sender after a refresh', async () => {
  const { archive, setText, refresh, getTitles } = await createStoreWithTitles([]);
  await setText('Red Kite');
  await insertDocuments(archive, [{ title: 'Gas', sender: 'Red Kite' }]);

  await refresh();

  expect(getTitles()).toEqual(['Gas']);
});
