import { screen } from '@testing-library/react-native';
import { createLetterPdf } from '@/dev/samples/letterPdf';
import { SAMPLE_BILL } from '@/dev/samples/sampleBill';
import { listStoredFiles } from '@/test/createTestArchive';
import { importFile, pressControl, renderApp, typeText } from '@/test/renderApp';

async function openReview() {
  const services = await renderApp();
  await importFile(services, await createLetterPdf(SAMPLE_BILL));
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
