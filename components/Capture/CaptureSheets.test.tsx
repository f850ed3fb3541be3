import { screen } from '@testing-library/react-native';
import { createLetterPdf } from '@/dev/samples/letterPdf';
import { SAMPLE_BILL } from '@/dev/samples/sampleBill';
import { importFile, pressControl, renderApp, typeText } from '@/test/renderApp';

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
