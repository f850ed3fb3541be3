import { screen, waitFor, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { createPickedFile } from '@/dev/samples/addDocument';
import { createLetterPdf } from '@/dev/samples/letterPdf';
import { SAMPLE_BILL } from '@/dev/samples/sampleBill';
import { SAMPLE_POLICY } from '@/dev/samples/samplePolicy';
import { listStoredFiles } from '@/test/createTestArchive';
import { importFile, pressControl, renderApp, typeText } from '@/test/renderApp';

async function openReview(letter = SAMPLE_BILL) {
  const services = await renderApp();
  await importFile(services, await createLetterPdf(letter));
  await screen.findByRole('button', { name: /^Save to/ });
  return services;
}

test('saves a corrected amount', async () => {
  await openReview();

  await pressControl(/^Amount/);
  await typeText('Amount in GBP', '1.234,56');
  await pressControl('Done');
  await pressControl(/^Save to/);

  await screen.findByText('In 15 days');
  expect(screen.getByText('£1,234.56')).toBeOnTheScreen();
});

test('names the cause of an ambiguous amount', async () => {
  await openReview();

  await pressControl(/^Amount/);
  await typeText('Amount in GBP', '1.234');
  await pressControl('Done');

  expect(await screen.findByText(/thousands or decimals/)).toBeOnTheScreen();
});

test('deletes the files of a discarded draft', async () => {
  const services = await openReview();

  await pressControl('Close');
  await pressControl('Discard');

  await screen.findByText(/No documents yet/);
  expect(listStoredFiles(services)).toEqual([]);
});

test('resumes a draft with its corrections after a relaunch', async () => {
  const services = await openReview();
  await pressControl(/^Amount/);
  await typeText('Amount in GBP', '12.34');
  await pressControl('Done');
  await screen.findByText('£12.34');

  screen.unmount();
  await renderApp(services);
  await pressControl('Resume');

  expect(await screen.findByText('£12.34')).toBeOnTheScreen();
});

test('flags a file that is already saved and links to it', async () => {
  const services = await renderApp();
  const pdf = await createLetterPdf(SAMPLE_BILL);
  await importFile(services, pdf);
  await pressControl(/^Save to/);
  await pressControl('Back');

  await importFile(services, pdf);
  await pressControl('Open the saved one');

  expect(await screen.findByText('In 15 days')).toBeOnTheScreen();
});

test('offers the runner-up of a field once it is focused, and applies it with one tap', async () => {
  await openReview({ ...SAMPLE_BILL, rows: [...SAMPLE_BILL.rows, ['Letter date', '2 January 2027']] });

  await pressControl(/Show details of date/);
  await pressControl('Use 2 Jan 2027');

  expect(await screen.findByText('2 January 2027')).toBeOnTheScreen();
});

test('moves the highlight to where the focused value was read', async () => {
  await openReview();
  const getHighlightTop = () => StyleSheet.flatten(screen.getAllByTestId('highlight')[0].props.style).top;

  await pressControl(/Show details of date/);
  const dateTop = getHighlightTop();
  await pressControl(/Show details of due/);

  expect(getHighlightTop()).toBeGreaterThan(dateTop);
});

test('enlarges the page with its highlight', async () => {
  await openReview();

  await pressControl('Enlarge the page');

  expect(
    within(await screen.findByRole('img', { name: 'Scanned page' })).getByTestId('highlight'),
  ).toBeOnTheScreen();
});

test('extracts the fields again after a rotation', async () => {
  await openReview();

  await pressControl('Rotate');

  expect(await screen.findByText(/no text found/)).toBeOnTheScreen();
  expect(screen.queryByText('£84.50')).toBeNull();
});

test('adds a page to the draft', async () => {
  const services = await openReview();
  services.filePicker.nextFiles = [await createPickedFile(services, await createLetterPdf(SAMPLE_BILL))];

  await pressControl('Add pages');
  await pressControl(/^Files/);

  expect(await screen.findByText(/^2 pages/)).toBeOnTheScreen();
});

test('removes a page after a confirmation', async () => {
  await openReview({ ...SAMPLE_BILL, pageCount: 3 });

  await pressControl('Arrange or split');
  await pressControl('Remove page 2');
  await pressControl('Remove');

  expect(await screen.findByText('2 pages')).toBeOnTheScreen();
});

test('drops the reminders of an expiry offer that is declined', async () => {
  await openReview(SAMPLE_POLICY);
  await screen.findByText(/^Reminders on/);

  await pressControl(/^Remind me before it/, 'switch');

  await waitFor(() => expect(screen.queryByText(/^Reminders on/)).not.toBeOnTheScreen());
});

test('notes a direct debit under its due date', async () => {
  await openReview({
    ...SAMPLE_BILL,
    rows: [
      ['Invoice date', '4 January 2027'],
      ['Total', '£84.50'],
      'We will collect this by direct debit on 1 February 2027.',
    ],
  });

  expect(screen.getByText(/^Paid by direct debit/)).toBeOnTheScreen();
});
