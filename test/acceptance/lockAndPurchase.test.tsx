import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { countDocuments } from '@/core/documents/documentQueries';
import { createLetterPhoto } from '@/dev/node/letterPhoto';
import { SAMPLE_BILL } from '@/dev/samples/sampleBill';
import { withArchive } from '@/dev/samples/withArchive';
import { BASE_SCENARIOS } from '@/dev/scenarios/base';
import { enableLock } from '@/dev/scenarios/lock';
import { advanceClock } from '../appState';
import { createTestServices } from '../createTestArchive';
import { pressControl, renderApp } from '../renderApp';

async function saveScanAtFreeLimit() {
  const services = createTestServices();
  await BASE_SCENARIOS['twenty-documents'](services);
  services.documentScanner.loadPageBytes = async () => [await createLetterPhoto(SAMPLE_BILL)];
  await renderApp(services);
  await pressControl('Add a document');
  await pressControl(/^Whole sheet/);
  await pressControl(/^Save to/);
  return services;
}

test('acceptance 4: the 21st save is blocked and opens Purchase, which offers Export', async () => {
  const services = await saveScanAtFreeLimit();

  expect(await screen.findByRole('heading', { name: 'Unlock Duefolio' })).toBeOnTheScreen();
  await withArchive(services, async ({ database }) => expect(await countDocuments(database)).toBe(20));

  await pressControl(/^Export your documents/);

  expect(await screen.findByRole('button', { name: /^Export 20 documents/ })).toBeEnabled();
});

test('acceptance 5: after the purchase the 21st document saves and sync can be turned on', async () => {
  await saveScanAtFreeLimit();

  await pressControl(/^Buy for/);
  await pressControl('Back');

  expect(await screen.findByLabelText('Documents: 21')).toBeOnTheScreen();

  await pressControl('Settings');
  await screen.findByText('Full version');
  if (Platform.OS === 'ios') {
    await screen.findByRole('switch', { name: /^iCloud sync/, disabled: false });
    await pressControl(/^iCloud sync/, 'switch');
    await pressControl('Done');
    expect(await screen.findByRole('switch', { name: /^iCloud sync/ })).toBeChecked();
  }
});

test('acceptance 10: the app switcher shows the overlay, and returning after 60 s shows the prompt', async () => {
  const services = createTestServices();
  const { appLifecycle, authenticator, screenPrivacy } = services;
  await enableLock(services);
  await renderApp(services);
  await screen.findByText('0/20');
  authenticator.result = 'manual';

  await act(async () => appLifecycle.setState(Platform.OS === 'ios' ? 'inactive' : 'background'));

  expect(screen.getByTestId('privacy-overlay')).toBeOnTheScreen();
  expect(screenPrivacy.isWindowProtected).toBe(true);

  await act(async () => {
    appLifecycle.setState('background');
    advanceClock(services, 60_000);
    appLifecycle.setState('active');
  });

  expect(authenticator.promptCount).toBe(2);
  expect(screen.getByText('Your documents are locked')).toBeOnTheScreen();
  expect(screen.queryByText('0/20')).toBeNull();
});
