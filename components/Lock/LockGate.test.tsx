import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { showSuccessToast } from '@/components/ui/toasts';
import { LOCK_TIMEOUT_MS } from '@/core/lock/lockSetting';
import { seedSampleHousehold } from '@/dev/samples/sampleHousehold';
import { withArchive } from '@/dev/samples/withArchive';
import { CAPTURE_SCENARIOS } from '@/dev/scenarios/capture';
import { enableLock } from '@/dev/scenarios/lock';
import { returnFromBackground } from '@/test/appState';
import { createTestServices } from '@/test/createTestArchive';
import { pressControl, renderApp, typeText } from '@/test/renderApp';

const DOCUMENT_TITLE = /Electricity, December/;

async function renderLockedApp(result) {
  const services = createTestServices();
  await seedSampleHousehold(services, 1);
  await enableLock(services);
  services.authenticator.result = result;
  return renderApp(services);
}

async function lockAgain(services) {
  services.authenticator.result = 'manual';
  await act(async () => returnFromBackground(services, LOCK_TIMEOUT_MS));
}

test('mounts no content before the first unlock', async () => {
  await renderLockedApp('manual');

  expect(screen.getByText('Your documents are locked')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Settings', { includeHiddenElements: true })).toBeNull();
});

test('opens the document of a tapped notification only after the unlock', async () => {
  const services = await renderLockedApp('manual');
  await withArchive(services, async ({ database }) => {
    const [{ id }] = await database.query('SELECT id FROM documents');
    services.notificationScheduler.emitTap(id);
  });
  expect(screen.queryByText(DOCUMENT_TITLE, { includeHiddenElements: true })).toBeNull();

  await act(async () => services.authenticator.closePrompt('success'));

  expect(await screen.findByRole('heading', { name: DOCUMENT_TITLE })).toBeOnTheScreen();
});

test('keeps a share that launched the app until the unlock', async () => {
  const services = createTestServices();
  await enableLock(services);
  await CAPTURE_SCENARIOS['incoming-share'](services);
  services.authenticator.result = 'manual';
  await renderApp(services);
  expect(services.incomingShares.pendingFiles).toHaveLength(1);

  await act(async () => services.authenticator.closePrompt('success'));

  expect(await screen.findByRole('button', { name: /^Save to/ })).toBeOnTheScreen();
});

test('unlocks on a retry after a failed prompt', async () => {
  const services = await renderLockedApp('failed');
  await screen.findByText('Couldn’t confirm that it’s you');

  services.authenticator.result = 'success';
  await pressControl('Try again');

  expect(await screen.findAllByText(DOCUMENT_TITLE)).not.toHaveLength(0);
});

test('opens on a phone whose screen lock was removed', async () => {
  await renderLockedApp('noScreenLock');

  await pressControl('Open without the lock');

  expect(await screen.findAllByText(DOCUMENT_TITLE)).not.toHaveLength(0);
});

test('hides an open sheet from sight and from screen readers', async () => {
  const services = await renderLockedApp('success');
  await pressControl('Settings');
  await pressControl('Delete all data');
  const sheetTitle = await screen.findByText('Delete all data?');

  await lockAgain(services);

  expect(sheetTitle).not.toBeVisible();
  expect(screen.getByRole('button')).toHaveTextContent('Unlock');
});

test('announces no toast while locked', async () => {
  const services = await renderLockedApp('success');
  await screen.findAllByText(DOCUMENT_TITLE);
  await lockAgain(services);

  await act(async () => showSuccessToast('Saved to Health'));

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith('Saved to Health');
});

test('keeps unsaved input across the lock', async () => {
  const services = await renderLockedApp('success');
  await pressControl('Library', 'tab');
  await pressControl('New binder');
  await typeText('Name', 'Pension');
  await lockAgain(services);

  await act(async () => services.authenticator.closePrompt('success'));

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pension');
});

test('covers the app only while it is inactive, also with the lock off', async () => {
  const { appLifecycle } = await renderApp();

  await act(async () => appLifecycle.setState('inactive'));
  expect(screen.getByTestId('privacy-overlay')).toBeOnTheScreen();

  await act(async () => appLifecycle.setState('active'));
  expect(screen.queryByTestId('privacy-overlay')).toBeNull();
});

test('reschedules the notifications without titles and amounts when the lock is turned on', async () => {
  const services = createTestServices();
  await seedSampleHousehold(services, 1);
  services.notificationScheduler.permission = 'granted';
  const getNotificationText = () =>
    [...services.notificationScheduler.requests.values()].map(({ title, body }) => title + body).join();
  await renderApp(services);
  await waitFor(() => expect(getNotificationText()).toMatch(DOCUMENT_TITLE));

  await pressControl('Settings');
  await pressControl(/^App lock/, 'switch');

  await waitFor(() => {
    expect(getNotificationText()).not.toBe('');
    expect(getNotificationText()).not.toMatch(/Electricity|Brightwell|84\.50/);
  });
});
