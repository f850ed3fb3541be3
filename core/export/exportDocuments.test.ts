import { createBinder } from '@/core/binders/createBinder';
import { listCurrentPages } from '@/core/documents/documentQueries';
import { CancellationError, STORAGE_FULL_MESSAGE } from '@/core/errors';
import { readFileBytes } from '@/core/files/fileChunks';
import { signPage } from '@/core/signatures/signPage';
import { createLetterPhoto } from '@/dev/node/letterPhoto';
import { addDocument } from '@/dev/samples/addDocument';
import { createLetterPdf } from '@/dev/samples/letterPdf';
import { FULL_SIGNATURE_STROKES } from '@/dev/samples/sampleSignatures';
import { BINDER_COLOURS } from '@/models/binder';
import { toStrokesSvg } from '@/models/signature';
import { addMultiFileDocument } from '@/test/addMultiFileDocument';
import { createTestArchive } from '@/test/createTestArchive';
import { readPageTexts } from '@/test/pdfInspection';
import { extractZip, readCsv } from '@/test/zipInspection';
import { exportDocuments } from './exportDocuments';
import { getLastExportOptions } from './exportJobs';
import { FILE_SEPARATOR } from './exportTable';

const LETTER = { sender: 'Brightwell Energy', heading: 'Invoice', rows: [] };
const TABLE_NAME = 'Duefolio export 2027-01-10.csv';

let archive;
let services;
let letterPdf;
let binder;

function addBinder(name, parentId = null) {
  return createBinder(archive, { name, parentId, colour: BINDER_COLOURS.blue, icon: 'zap', leadDays: 7 });
}

function addLetter(values = {}) {
  return addDocument(archive, letterPdf, { binder, ...values });
}

function runExport(request = {}, controls = {}) {
  return exportDocuments(
    archive,
    { scope: { kind: 'all' }, format: 'csv', withFiles: true, ...request },
    {
      signal: new AbortController().signal,
      onProgress() {},
      requestDirectory: () => services.directoryPicker.pickDirectory(),
      ...controls,
    },
  );
}

function readZip(uri) {
  const entries = extractZip(readFileBytes(services.fileSystem, uri));
  const tableName = Object.keys(entries).find((name) => name.endsWith('.csv'));
  const { [tableName]: table, ...files } = entries;
  return { tableName, rows: readCsv(table), files };
}

async function exportAndRead(request) {
  const result = await runExport(request);
  return { result, ...readZip(result.zipUri) };
}

async function exportTitles(scope) {
  return (await exportAndRead({ scope })).rows.map(({ Title }) => Title);
}

function listPlaintextFiles() {
  return services.fileSystem.listFiles(services.fileSystem.temporaryDirectory);
}

async function listJobStatuses() {
  return (await archive.database.query('SELECT status FROM export_jobs')).map(({ status }) => status);
}

beforeAll(async () => {
  letterPdf = await createLetterPdf({ ...LETTER, pageCount: 3 });
});

beforeEach(async () => {
  ({ archive, services } = await createTestArchive());
  binder = await addBinder('Utilities');
});

describe('table', () => {
  test('has the columns of a document', async () => {
    const documentId = await addLetter({
      title: 'Gas',
      type: 'invoice',
      sender: 'Müller, "Gas" & Co',
      docDate: '2026-12-01',
      amount: { amountMinor: 8450, currency: 'EUR' },
      dueDate: '2026-12-31',
      binder: await addBinder('Energy', binder.id),
    });

    const { tableName, rows } = await exportAndRead();

    expect(tableName).toBe(TABLE_NAME);
    expect(rows).toEqual([
      {
        Title: 'Gas',
        Type: 'Invoice',
        Sender: 'Müller, "Gas" & Co',
        Date: '2026-12-01',
        Amount: '84.50',
        Currency: 'EUR',
        Due: '2026-12-31',
        Binder: 'Utilities / Energy',
        Files: `documents/Utilities/Energy/${documentId}-1.pdf`,
      },
    ]);
  });

  test('names no file in an export without attachments', async () => {
    await addLetter();

    const { rows, files } = await exportAndRead({ withFiles: false });

    expect({ rows, files }).toEqual({ rows: [expect.objectContaining({ Files: '' })], files: {} });
  });
});

describe('scope', () => {
  test('a binder includes its descendants and no other binder', async () => {
    await addLetter({ title: 'Own' });
    await addLetter({
      title: 'Nested',
      binder: await addBinder('Gas', (await addBinder('Energy', binder.id)).id),
    });
    await addLetter({ title: 'Other', binder: await addBinder('Car') });

    expect(await exportTitles({ kind: 'binder', binderId: binder.id })).toEqual(['Own', 'Nested']);
  });

  test('a period includes its first and last day and no undated document', async () => {
    for (const docDate of ['2027-02-01', '2027-01-31', null, '2027-01-01', '2026-12-31'])
      await addLetter({ title: String(docDate), docDate });

    const titles = await exportTitles({ kind: 'period', from: '2027-01-01', to: '2027-01-31' });

    expect(titles).toEqual(['2027-01-01', '2027-01-31']);
  });

  test('a selection of 10,000 ids includes those that exist', async () => {
    await addLetter({ title: 'Other' });
    const documentIds = [
      await addLetter({ title: 'Selected' }),
      ...Array.from({ length: 9999 }, (_, index) => `${index}`),
    ];

    expect(await exportTitles({ kind: 'selection', documentIds })).toEqual(['Selected']);
  });
});

describe('files', () => {
  test('an unedited PDF is one byte-identical file', async () => {
    const documentId = await addLetter();

    expect((await exportAndRead()).files).toEqual({ [`documents/Utilities/${documentId}-1.pdf`]: letterPdf });
  });

  test('each scan and each imported PDF is a file under the number of its first page', async () => {
    const photo = await createLetterPhoto(LETTER);
    const documentId = await addMultiFileDocument(archive, [photo, letterPdf, photo]);

    const { rows, files } = await exportAndRead();

    const expectedPaths = ['1.jpg', '2.pdf', '5.jpg'].map(
      (suffix) => `documents/Utilities/${documentId}-${suffix}`,
    );
    expect(Object.keys(files).sort()).toEqual(expectedPaths);
    expect(rows[0].Files.split(FILE_SEPARATOR)).toEqual(expectedPaths);
  });

  test('a PDF with a signed and a removed page is one file of its current pages', async () => {
    const documentId = await addLetter();
    await archive.database.query('DELETE FROM pages WHERE "index" = 2');
    const [page] = await listCurrentPages(archive.database, documentId);
    const signature = { strokesSvg: toStrokesSvg(FULL_SIGNATURE_STROKES) };
    await signPage(archive, page, signature, { x: 0.1, y: 0.8, width: 0.3, height: 0.1 });

    const files = Object.values((await exportAndRead()).files);

    expect(await Promise.all(files.map((bytes) => readPageTexts(services, bytes)))).toEqual([
      ['Brightwell Energy Invoice', 'Brightwell Energy Terms and conditions, page 2'],
    ]);
  });

  test('binder names stay inside the documents directory and keep non-ASCII letters', async () => {
    const documentId = await addLetter({
      binder: await addBinder('Ärzte: 税', (await addBinder('../..')).id),
    });

    expect(Object.keys((await exportAndRead()).files)).toEqual([`documents/_/Ärzte_ 税/${documentId}-1.pdf`]);
  });

  test('a damaged attachment is reported and the rest is exported', async () => {
    const damagedId = await addLetter({ title: 'Damaged' });
    const intactPath = `documents/Utilities/${await addLetter()}-1.pdf`;
    const [{ filePath }] = await listCurrentPages(archive.database, damagedId);
    services.fileSystem.files.get(`${services.fileSystem.dataDirectory}/${filePath}`)[100] ^= 1;

    const { result, rows, files } = await exportAndRead();

    expect(result.damagedDocuments).toEqual([{ id: damagedId, title: 'Damaged', pageNumbers: [1, 2, 3] }]);
    expect(rows.map(({ Files }) => Files)).toEqual(['', intactPath]);
    expect(Object.keys(files)).toEqual([intactPath]);
  });

  test('the ZIP is the only plaintext that remains', async () => {
    await addLetter();
    await archive.database.query('UPDATE pages SET rotation = 90');

    const { zipUri } = await runExport();

    expect(listPlaintextFiles()).toEqual([zipUri]);
  });
});

describe('several ZIPs', () => {
  const limits = { maxByteCount: Infinity, maxFileCount: 2 };

  beforeEach(async () => {
    for (const title of ['A', 'B', 'C']) await addLetter({ title });
  });

  test('each ZIP has the table of its own files', async () => {
    await runExport({}, { limits: { maxByteCount: letterPdf.length * 2, maxFileCount: Infinity } });

    const zips = services.directoryPicker.fileUris.map(readZip);
    expect(zips.map(({ tableName }) => tableName)).toEqual([
      'Duefolio export 2027-01-10 (1 of 2).csv',
      'Duefolio export 2027-01-10 (2 of 2).csv',
    ]);
    for (const { rows, files } of zips)
      expect(rows.map(({ Files }) => Files).sort()).toEqual(Object.keys(files).sort());
  });

  test('cancelling during the second ZIP deletes the first', async () => {
    const controller = new AbortController();
    const onProgress = () => services.directoryPicker.fileUris.length === 2 && controller.abort();

    await expect(runExport({}, { limits, onProgress, signal: controller.signal })).rejects.toThrow(
      CancellationError,
    );
    expect(services.directoryPicker.fileUris).toEqual([]);
  });

  test('a document that fits in no ZIP is named', async () => {
    await expect(runExport({}, { limits: { ...limits, maxByteCount: 1 } })).rejects.toMatchObject({
      userMessage: expect.stringContaining('“A”'),
    });
  });
});

describe('job', () => {
  beforeEach(() => addLetter());

  test('is running during the export and done after it', async () => {
    let statusesDuringExport;

    await runExport({}, { onProgress: () => (statusesDuringExport ??= listJobStatuses()) });

    expect([await statusesDuringExport, await listJobStatuses()]).toEqual([['running'], ['done']]);
  });

  test.each(['preparing', 'writing'])(
    'fails and leaves no plaintext if cancelled while %s',
    async (cancelledPhase) => {
      await archive.database.query('UPDATE pages SET rotation = 90');
      const controller = new AbortController();
      const onProgress = ({ phase }) => phase === cancelledPhase && controller.abort();

      await expect(runExport({}, { onProgress, signal: controller.signal })).rejects.toThrow(
        CancellationError,
      );

      expect(await listJobStatuses()).toEqual(['failed']);
      expect(listPlaintextFiles()).toEqual([]);
    },
  );

  test('fails before writing if the ZIP does not fit on the phone', async () => {
    services.fileSystem.getAvailableByteCount = () => 100;

    await expect(runExport()).rejects.toMatchObject({ userMessage: STORAGE_FULL_MESSAGE });
  });

  test('supplies the options of the next export', async () => {
    await runExport({ format: 'csv', withFiles: false });

    expect(await getLastExportOptions(archive.database)).toEqual({ format: 'csv', withFiles: false });
  });
});
