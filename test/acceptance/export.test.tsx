import { screen, waitFor } from '@testing-library/react-native';
import { createBinder } from '@/core/binders/createBinder';
import { ZIP_LIMITS } from '@/core/export/zipParts';
import { addDocument } from '@/dev/samples/addDocument';
import { createLetterPdf } from '@/dev/samples/letterPdf';
import { withArchive } from '@/dev/samples/withArchive';
import { EXPORT_SCENARIOS } from '@/dev/scenarios/export';
import { BINDER_COLOURS } from '@/models/binder';
import { createTestServices } from '../createTestArchive';
import { pressControl, renderApp } from '../renderApp';
import { extractZip, readCsv, readXlsx } from '../zipInspection';

const DOCUMENTS = [
  { binderName: 'Utilities', title: 'Gas', docDate: '2026-03-01' },
  { binderName: 'Utilities', title: 'Water', docDate: '2026-12-31' },
  { binderName: 'Utilities', title: 'Electricity', docDate: '2027-01-04' },
  { binderName: 'Car', title: 'Permit', docDate: null },
];

let services;
let pdfs;

async function openExport() {
  await renderApp(services);
  await pressControl('Settings');
  await pressControl(/^Export/);
}

async function waitForSharedZip() {
  await waitFor(() => expect(services.shareSheet.sharedFiles).toHaveLength(1));
  return extractZip(services.shareSheet.sharedFiles[0].bytes);
}

beforeEach(async () => {
  services = createTestServices();
  pdfs = await Promise.all(
    DOCUMENTS.map(({ title }) => createLetterPdf({ sender: title, heading: 'Invoice', rows: [] })),
  );
  await withArchive(services, async (archive) => {
    const binders = {};
    for (const [index, { binderName: name, ...values }] of DOCUMENTS.entries()) {
      const input = { name, colour: BINDER_COLOURS.blue, icon: 'zap', parentId: null, leadDays: 7 };
      binders[name] ??= await createBinder(archive, input);
      await addDocument(archive, pdfs[index], { ...values, binder: binders[name] });
    }
  });
});

test('acceptance 11: a binder exported as XLSX with files gives 3 rows and 3 decrypted files', async () => {
  await openExport();

  await pressControl('Binder', 'radio');
  await pressControl(/^Utilities/, 'radio');
  await pressControl('XLSX', 'radio');
  await pressControl('Export 3 documents');

  const { 'Duefolio Utilities 2027-01-10.xlsx': table, ...files } = await waitForSharedZip();
  const [, ...rows] = await readXlsx(table);
  expect(rows.map(([title]) => title)).toEqual(['Gas', 'Water', 'Electricity']);
  expect(files).toEqual(Object.fromEntries(rows.map((row, index) => [row.at(-1), pdfs[index]])));
});

test('a period states how many undated documents it leaves out', async () => {
  await openExport();

  await pressControl('Period', 'radio');

  expect(await screen.findByText('1 document without a date will be left out.')).toBeOnTheScreen();
});

test('last year is exported as CSV without files', async () => {
  await openExport();

  await pressControl('Period', 'radio');
  await pressControl('Last year', 'radio');
  await pressControl('CSV', 'radio');
  await pressControl(/^Include the files/, 'switch');
  await pressControl('Export 2 documents');

  const tables = Object.values(await waitForSharedZip()).map(readCsv);
  expect(tables).toMatchObject([[{ Title: 'Gas' }, { Title: 'Water' }]]);
});

test('the result names a damaged document before anything is shared', async () => {
  await EXPORT_SCENARIOS['damaged-file'](services);
  await openExport();

  await pressControl('Export 4 documents');

  expect(await screen.findByText(/damaged and were left out/)).toBeOnTheScreen();
  expect(screen.getByText('Permit')).toBeOnTheScreen();
  expect(services.shareSheet.sharedFiles).toEqual([]);
});

test('a failed export can be retried', async () => {
  await openExport();
  const availableByteCount = jest.spyOn(services.fileSystem, 'getAvailableByteCount').mockReturnValue(0);
  await pressControl('Export 4 documents');
  await screen.findByText(/out of storage/);
  availableByteCount.mockRestore();

  await pressControl('Try again');

  expect(Object.keys(await waitForSharedZip())).toHaveLength(5);
});

test('an export of several ZIPs is saved to a folder that the user picks', async () => {
  const fileLimit = jest.replaceProperty(ZIP_LIMITS, 'maxFileCount', 2);
  await openExport();
  await pressControl('Export 4 documents');
  await screen.findByText(/saved as 2 ZIP files/).finally(() => fileLimit.restore());

  await pressControl('Choose a folder');

  expect(await screen.findByText('Your export is saved')).toBeOnTheScreen();
  expect(services.directoryPicker.fileUris).toHaveLength(2);
});
