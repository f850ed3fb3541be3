import { act, screen } from '@testing-library/react-native';
import { createLetterPhoto } from '@/dev/node/letterPhoto';
import { createPickedFile } from '@/dev/samples/addDocument';
import { createLetterPdf } from '@/dev/samples/letterPdf';
import { SAMPLE_BILL } from '@/dev/samples/sampleBill';
import { createTestServices, listStoredFiles } from '@/test/createTestArchive';
import { importFile, pressControl, renderApp, typeText } from '@/test/renderApp';

async function pickTwoPhotos() {
  const services = await renderApp();
  const photo = await createLetterPhoto(SAMPLE_BILL);
  services.filePicker.nextFiles = [
    await createPickedFile(services, photo),
    await createPickedFile(services, photo),
  ];
  await pressControl('Add a document');
  await pressControl(/^Photos/);
  return services;
}

async function downloadAddress(address) {
  await pressControl('Add a document');
  await pressControl('Web address');
  await typeText('Link to the file', address);
  await pressControl('Download');
}

test('names the cause when a file is empty', async () => {
  const services = await renderApp();

  await importFile(services, new Uint8Array(0));

  expect(await screen.findByText('This file is empty.')).toBeOnTheScreen();
});

test('opens a protected PDF after a wrong and then the right password', async () => {
  const services = await renderApp();
  await importFile(services, await createLetterPdf({ ...SAMPLE_BILL, userPassword: 'secret' }));

  await typeText('Password', 'wrong');
  await pressControl('Open');
  await screen.findByText(/That password didn’t open it/);
  await typeText('Password', 'secret');
  await pressControl('Open');

  expect(await screen.findByText('£84.50')).toBeOnTheScreen();
});

test('reads the pages of a whole-sheet scan as one document', async () => {
  const services = await renderApp();
  const photo = await createLetterPhoto(SAMPLE_BILL);
  services.documentScanner.loadPageBytes = async () => [photo, photo];

  await pressControl('Scan a document');

  expect(await screen.findByText(/^2 pages/)).toBeOnTheScreen();
});

test('falls back to page mode if the scanner is unavailable', async () => {
  const services = await renderApp();
  services.documentScanner.isAvailable = false;

  await pressControl('Scan a document');

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

test('offers Photos, Files and the system settings if the camera is denied', async () => {
  const services = await renderApp();
  services.camera.isPermitted = false;

  await pressControl('Scan a document');

  expect(await screen.findByRole('button', { name: 'Photos' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Files' })).toBeOnTheScreen();
  await pressControl('Open Settings');
  expect(services.systemSettings.openCount).toBe(1);
});

test.each([
  ['One document', /^2 pages ·/],
  ['Separate documents', '2 unsaved documents'],
])('imports two photos as: %s', async (choice, expectedText) => {
  await pickTwoPhotos();

  await pressControl(choice);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('deletes picked photos if the user makes no choice', async () => {
  const services = await pickTwoPhotos();

  await pressControl('Dismiss');

  expect(listStoredFiles(services)).toEqual([]);
});

test('opens a downloaded PDF in Review', async () => {
  const services = await renderApp();
  const bytes = await createLetterPdf(SAMPLE_BILL);
  services.httpClient.loadResource = async () => ({ contentType: 'application/pdf', bytes });

  await downloadAddress('example.com/bill.pdf');

  expect(await screen.findByText('£84.50')).toBeOnTheScreen();
});

test('rejects an http address beside the field', async () => {
  await renderApp();

  await downloadAddress('http://example.com/bill.pdf');

  expect(await screen.findByText(/must start with https/)).toBeOnTheScreen();
});

test('says why a download failed and keeps the address for another try', async () => {
  await renderApp();

  await downloadAddress('https://example.com/missing.pdf');

  expect(await screen.findByText('Couldn’t download')).toBeOnTheScreen();
  expect(screen.getByText('There is no file at this address.')).toBeOnTheScreen();
  await pressControl('Try again');
  expect(screen.getByDisplayValue('https://example.com/missing.pdf')).toBeOnTheScreen();
});

test('opens the share that launched the app in Review and deletes its plaintext', async () => {
  const services = createTestServices();
  services.incomingShares.pendingFiles = [{ name: 'bill.pdf', bytes: await createLetterPdf(SAMPLE_BILL) }];

  await renderApp(services);

  expect(await screen.findByText('£84.50')).toBeOnTheScreen();
  expect(services.fileSystem.exists(services.fileSystem.temporaryDirectory)).toBe(false);
});

test('opens a share that arrives during another review as its own document', async () => {
  const services = await renderApp();
  await importFile(services, await createLetterPdf(SAMPLE_BILL));
  await screen.findByText(/^1 page/);
  const bytes = await createLetterPdf({ ...SAMPLE_BILL, pageCount: 3 });

  services.incomingShares.pendingFiles = [{ name: 'bill.pdf', bytes }];
  await act(async () => services.appLifecycle.setState('active'));

  expect(await screen.findByText(/^3 pages/)).toBeOnTheScreen();
});
