import { screen, waitFor } from '@testing-library/react-native';
import { createBinder } from '@/core/binders/createBinder';
import { createLetterPdf } from '@/dev/samples/letterPdf';
import { withArchive } from '@/dev/samples/withArchive';
import { BINDER_COLOURS } from '@/models/binder';
import { createTestServices } from '../createTestArchive';
import { importFile, pressControl, renderApp, typeText } from '../renderApp';

test('acceptance 1: a fresh install shows the empty state and 0/20', async () => {
  await renderApp();

  expect(await screen.findByText('No documents yet — scan or import your first one.')).toBeOnTheScreen();
  expect(screen.getByText('0/20')).toBeOnTheScreen();
});

test('acceptance 2: a new binder appears on the shelf with the minimum spine size', async () => {
  await renderApp();

  await pressControl('Library', 'tab');
  await pressControl('New binder');
  await typeText('Name', 'Utilities');
  await pressControl('blue', 'radio');
  await typeText('Days of notice', '7');
  await pressControl('Create binder');

  expect(await screen.findByLabelText('Utilities, 0 documents')).toBeOnTheScreen();
  expect(screen.getByTestId('spine')).toHaveStyle({
    width: 24,
    height: 120,
    backgroundColor: BINDER_COLOURS.blue,
  });
});

test('acceptance 3: an imported invoice is proposed, filed and reminded 7 days before it is due', async () => {
  const services = createTestServices();
  await withArchive(services, (archive) =>
    createBinder(archive, {
      name: 'Utilities',
      colour: BINDER_COLOURS.blue,
      icon: 'zap',
      parentId: null,
      leadDays: 7,
    }),
  );
  await renderApp(services);

  await importFile(
    services,
    await createLetterPdf({
      sender: 'Brightwell Energy',
      heading: 'Invoice',
      rows: [['Total', '84.50'], 'due 30.06'],
    }),
  );

  expect(await screen.findByRole('button', { name: 'Type' })).toHaveTextContent(/Invoice/);
  expect(screen.getByRole('button', { name: 'Amount' })).toHaveTextContent(/£84\.50/);
  expect(screen.getByRole('button', { name: 'Due' })).toHaveTextContent(/30 June 2027/);

  await pressControl('Save to Utilities');

  expect(await screen.findByText('In 171 days')).toBeOnTheScreen();
  await waitFor(() =>
    expect([...services.notificationScheduler.requests.values()].map(({ fireAt }) => fireAt)).toEqual([
      new Date(2027, 5, 23, 9),
      new Date(2027, 5, 30, 9),
    ]),
  );
});
