import { encodeUtf8 } from '@/core/bytes';
import { REPLICATED_FIELDS } from '@/core/database/version1/sync';
import { LOCAL_COLUMNS } from '@/dev/simulation/archiveSnapshot';
import { addTestBinder, addTestDocument, createDevice, deleteRow } from '@/test/syncDevices';
import { getColumns, type ReplicatedTable } from './record';
import { readRecord } from './recordRepository';
import { decodeEnvelope } from './recordSchema';

const DERIVED_COLUMNS = ['id', 'documentId', 'documentCount'];

async function createDocument() {
  const { archive } = await createDevice();
  const id = await addTestDocument(archive, await addTestBinder(archive));
  const readDocument = () =>
    archive.database.writeSilently((transaction) => readRecord(transaction, { table: 'documents', id }));
  return { archive, id, readDocument };
}

test.each(Object.keys(REPLICATED_FIELDS) as ReplicatedTable[])(
  'every column of %s is replicated or known to be local',
  async (table) => {
    const { archive } = await createDevice();

    const rows = await archive.database.query<{ name: string }>('SELECT name FROM pragma_table_info(?)', [
      table,
    ]);

    const columns = rows
      .map(({ name }) => name)
      .filter((name) => ![...LOCAL_COLUMNS, ...DERIVED_COLUMNS].includes(name));
    expect(getColumns(table).sort()).toEqual(columns.sort());
  },
);

test('an update stamps only the fields whose value changed', async () => {
  const { archive, readDocument } = await createDocument();

  await archive.database.query(`UPDATE documents SET title = title, notes = 'Paid'`);

  expect((await readDocument())?.fieldClocks).toEqual({ notes: expect.any(Number) });
});

test('an update of a local column is not a change', async () => {
  const { archive, readDocument } = await createDocument();
  const previous = await readDocument();

  await archive.database.query(`UPDATE deadlines SET notificationId = 'scheduled'`);

  expect(await readDocument()).toEqual(previous);
});

test('a deleted document reads as a tombstone without content', async () => {
  const { archive, id, readDocument } = await createDocument();

  await deleteRow(archive, 'documents', id);

  expect(await readDocument()).toMatchObject({ values: null, fieldClocks: {}, children: [] });
});

test.each([
  ['a path outside the attachment directory', /attachments\//g, 'attachments/../'],
  ['an unknown document type', '"invoice"', '"poem"'],
  ['a date that does not exist', '2027-01-04', '2027-02-30'],
  ['tags that are not a list', /"\[.*?\]"/, '"{"'],
  ['an unknown table', '"deadlines"', '"settings"'],
])('decodeEnvelope rejects %s', async (_description, pattern, replacement) => {
  const json = JSON.stringify({ record: await (await createDocument()).readDocument(), files: [] });
  expect(() => decodeEnvelope(encodeUtf8(json))).not.toThrow();

  expect(() => decodeEnvelope(encodeUtf8(json.replace(pattern, replacement)))).toThrow();
});
