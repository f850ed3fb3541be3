import { screen, waitFor } from '@testing-library/react-native';
import { addDocument } from '@/dev/samples/addDocument';
import { createLetterPdf } from '@/dev/samples/letterPdf';
import { SAMPLE_BILL } from '@/dev/samples/sampleBill';
import { seedSampleHousehold } from '@/dev/samples/sampleHousehold';
import { withArchive } from '@/dev/samples/withArchive';
import { createTestServices } from '@/test/createTestArchive';
import { importFile, prepareFilePicker, pressControl, renderApp } from '@/test/renderApp';

function createBill(accountNumber) {
  return createLetterPdf({ ...SAMPLE_BILL, rows: [...SAMPLE_BILL.rows, `Account ${accountNumber}`] });
}

function createNote() {
  return createLetterPdf({ sender: '', heading: 'Remember to water the plants', rows: [] });
}

/** An earlier bill of the same sender makes the sender and the binder of the next ones certain. */
async function createServicesWithBill(services = createTestServices()) {
  await withArchive(services, async (archive) => addDocument(archive, await createBill('A')));
  return services;
}

async function importBatch(services, files) {
  await renderApp(services);
  await prepareFilePicker(services, files);
  await pressControl('Add a document');
  await pressControl(/^Files/);
  await screen.findByRole('heading', { name: 'To review' });
  await waitFor(() => expect(screen.queryByText('Stop reading')).not.toBeOnTheScreen());
}

test('names a bad file and imports the rest', async () => {
  await importBatch(createTestServices(), [await createBill('B'), new Uint8Array(0), await createBill('C')]);

  expect(await screen.findByText('2 unsaved · 1 not added')).toBeOnTheScreen();
  expect(screen.getByText('file-1.pdf')).toBeOnTheScreen();
  expect(screen.getByText('This file is empty.')).toBeOnTheScreen();
});

test('saves the drafts that are sure and keeps the others', async () => {
  await importBatch(await createServicesWithBill(), [
    await createBill('B'),
    await createNote(),
    await createBill('C'),
  ]);

  await pressControl('Save all that are sure (2)');

  expect(await screen.findByText('1 unsaved document')).toBeOnTheScreen();
  expect(screen.getByText('Check')).toBeOnTheScreen();
});

test('saves a file that is twice in a batch once', async () => {
  const bill = await createBill('B');
  await importBatch(await createServicesWithBill(), [bill, bill]);

  await pressControl('Save all that are sure (2)');

  expect(await screen.findByText('Already saved')).toBeOnTheScreen();
});

test('opens Purchase at the free limit and keeps the remaining drafts', async () => {
  const services = createTestServices();
  await seedSampleHousehold(services, 18);
  await importBatch(await createServicesWithBill(services), [await createBill('B'), await createBill('C')]);

  await pressControl('Save all that are sure (2)');
  await screen.findByRole('button', { name: /^Buy for/ });

  expect(await screen.findByText('1 unsaved document', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('returns to the queue after one draft is saved', async () => {
  await importBatch(createTestServices(), [await createBill('B'), await createNote()]);

  await pressControl('£84.50');
  await pressControl(/^Save to/);

  expect(await screen.findByText('1 unsaved document')).toBeOnTheScreen();
});

test('offers the next draft when none is sure', async () => {
  await importBatch(createTestServices(), [await createNote(), new Uint8Array(0)]);

  await pressControl('Check the next one');

  expect(await screen.findByRole('heading', { name: 'Review' })).toBeOnTheScreen();
});

test('Done clears the failures, so that Home does not report them again', async () => {
  await importBatch(createTestServices(), [new Uint8Array(0), new Uint8Array(0)]);

  await pressControl('Done');

  await screen.findByRole('heading', { name: 'Welcome' });
  expect(screen.queryByText(/couldn’t be added/)).not.toBeOnTheScreen();
});

test('lists the parts of a split stack', async () => {
  const services = await renderApp();
  await importFile(services, await createLetterPdf({ ...SAMPLE_BILL, pageCount: 3 }));

  await pressControl('Arrange or split');
  await pressControl('Start a new document at page 3', 'checkbox');
  await pressControl('Split into 2 documents');

  expect(await screen.findByText('2 unsaved documents')).toBeOnTheScreen();
});

test('discards all drafts after a confirmation', async () => {
  await importBatch(createTestServices(), [await createBill('B'), await createBill('C')]);
  await screen.findByText('2 unsaved documents');

  await pressControl('Discard all');
  await pressControl('Discard');

  expect(await screen.findByText('Nothing left to review')).toBeOnTheScreen();
});
