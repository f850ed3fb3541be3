import type { Archive } from '@/core/archive/Archive';
import type { SqlExecutor } from '@/core/database/Database';
import { addBinder, addLetter } from '@/dev/samples/libraryFixtures';
import { createTestArchive } from '@/test/createTestArchive';
import { listDocuments, listFilterOptions, type DocumentFilter } from './documentList';
import { updateDocument } from './updateDocument';

let archive: Archive;
let binderId: string;

beforeAll(async () => {
  ({ archive } = await createTestArchive());
  const binder = await addBinder(archive, 'Utilities');
  binderId = binder.id;
  await addLetter(archive, binder, { title: 'Undated', docDate: null });
  await addLetter(archive, binder, { title: 'Oldest', docDate: '2024-01-01' });
  await addLetter(archive, binder, { title: 'Newest', docDate: '2027-02-01', type: 'receipt' });
  await addLetter(archive, binder, { title: 'Year end', docDate: '2024-12-31', type: 'receipt' });
  const child = await addBinder(archive, 'Child', { parentId: binderId });
  await addLetter(archive, child, { title: 'Nested', docDate: '2025-06-01', type: 'policy' });
});

async function listTitles(filter: DocumentFilter): Promise<string[]> {
  return (await listDocuments(archive.database, filter, { limit: 10 })).map(({ title }) => title);
}

test('sorts by date descending, and an undated document by the day it was added', async () => {
  expect(await listTitles({ binderId })).toEqual(['Newest', 'Undated', 'Year end', 'Oldest']);
});

test('lists the documents of every binder without a binderId', async () => {
  expect(await listTitles({})).toEqual(['Newest', 'Undated', 'Nested', 'Year end', 'Oldest']);
});

test.each<[DocumentFilter, string[]]>([
  [{ type: 'receipt' }, ['Newest', 'Year end']],
  [{ year: '2024' }, ['Year end', 'Oldest']],
  [{ year: '2027' }, ['Newest', 'Undated']],
  [{ type: 'invoice', year: '2024' }, ['Oldest']],
])('filters by %j', async (filter, expectedTitles) => {
  expect(await listTitles({ binderId, ...filter })).toEqual(expectedTitles);
});

describe('at 00:30 on 1 January in Auckland, which is 31 December in UTC', () => {
  // Jest's own process.env is a copy that does not change the time zone.
  const { env } = process.getBuiltinModule('process');
  const previousTimeZone = env.TZ;

  beforeAll(() => void (env.TZ = 'Pacific/Auckland'));

  afterAll(() => {
    if (previousTimeZone === undefined) delete env.TZ;
    else env.TZ = previousTimeZone;
  });

  async function addLetterAtNewYear(docDate: string | null) {
    const device = await createTestArchive();
    device.services.clock.setNow(new Date('2026-12-31T11:30:00Z'));
    const binder = await addBinder(device.archive, 'Utilities');
    return { ...device, documentId: await addLetter(device.archive, binder, { docDate }) };
  }

  test('an undated document belongs to the new year', async () => {
    const device = await addLetterAtNewYear(null);

    expect((await listFilterOptions(device.archive.database)).years).toEqual(['2027']);
  });

  test('a document whose date is cleared belongs to the new year', async () => {
    const device = await addLetterAtNewYear('2024-05-01');

    await updateDocument(device.archive, device.documentId, { docDate: null });

    expect((await listFilterOptions(device.archive.database)).years).toEqual(['2027']);
  });
});

test('offers only the types and years that occur in the binder', async () => {
  expect(await listFilterOptions(archive.database, binderId)).toEqual({
    types: ['invoice', 'receipt'],
    years: ['2027', '2024'],
  });
});

test.each<DocumentFilter>([
  {},
  { year: '2024' },
  { type: 'receipt', year: '2024' },
  { binderId: 'id' },
  { binderId: 'id', year: '2024' },
  { binderId: 'id', type: 'receipt', year: '2024' },
])('reads a page of %j from an index, without a scan or a sort', async (filter) => {
  const explainingExecutor: SqlExecutor = {
    query: (sql, parameters) => archive.database.query(`EXPLAIN QUERY PLAN ${sql}`, parameters),
  };

  const plan = await listDocuments(explainingExecutor, filter, { limit: 10, afterId: 'id' });

  expect(JSON.stringify(plan)).not.toMatch(/SCAN documents|TEMP B-TREE/);
});
