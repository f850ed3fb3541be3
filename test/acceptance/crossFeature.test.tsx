import { act, screen } from '@testing-library/react-native';
import { createLetterPdf } from '@/dev/samples/letterPdf';
import { SAMPLE_BILL } from '@/dev/samples/sampleBill';
import { createDeadlineServices } from '../createDeadlineServices';
import { openLibrary } from '../openLibrary';
import { prepareFilePicker, pressControl, renderApp } from '../renderApp';
import { addTestBinder } from '../syncDevices';

async function importIntoEmptyBinder(fileCount: number) {
  const services = await openLibrary(async (archive) => {
    await addTestBinder(archive, 'Utilities');
    await addTestBinder(archive, 'Holiday flat');
  });
  const bytes = await createLetterPdf(SAMPLE_BILL);
  await prepareFilePicker(services, Array(fileCount).fill(bytes));
  await pressControl('Holiday flat, 0 documents');
  await pressControl('Scan or import');
  await pressControl(/^Files/);
}

/** Opens the confirmation of Delete all data, then taps a reminder. */
async function tapReminderOverSheet() {
  const { services, deadlines } = await createDeadlineServices({ at: '2027-01-20T09:00' });
  await renderApp(services);
  await pressControl('Settings');
  await pressControl('Delete all data');
  await screen.findByRole('button', { name: 'Delete everything' });
  await act(async () => services.notificationScheduler.emitTap(deadlines[0].documentId));
}

test('a file that is imported from a binder is proposed for that binder', async () => {
  await importIntoEmptyBinder(1);

  expect(await screen.findByRole('button', { name: 'Save to Holiday flat' })).toBeOnTheScreen();
});

test('a batch that is imported from a binder is proposed for that binder', async () => {
  await importIntoEmptyBinder(2);

  await screen.findByText('2 unsaved documents');
  expect(screen.getAllByText('Holiday flat')).toHaveLength(2);
});

test("a tapped reminder shows its document without the previous screen's sheet", async () => {
  await tapReminderOverSheet();

  expect(await screen.findByRole('button', { name: 'Document options' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete everything' })).not.toBeOnTheScreen();
});

test('a covered sheet returns with its screen', async () => {
  await tapReminderOverSheet();

  await pressControl('Back');

  expect(await screen.findByRole('button', { name: 'Delete everything' })).toBeOnTheScreen();
});
