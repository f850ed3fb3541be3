import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SYNC_KEY_NAME } from '@/core/sync/syncKey';
import { pressControl, renderApp, typeText } from '@/test/renderApp';
import { DOCUMENT_TITLE, prepareServices } from '@/test/restoreScenarios';

async function openSettings(...scenarioNames: string[]) {
  const services = await renderApp(await prepareServices(...scenarioNames));
  await pressControl('Settings');
  return services;
}

async function pressSyncSwitch(): Promise<void> {
  await screen.findByRole('switch', { name: /^iCloud sync/, disabled: false });
  await pressControl(/^iCloud sync/, 'switch');
}

if (Platform.OS === 'ios') {
  test('turning sync on uploads the documents', async () => {
    await openSettings('licensed');

    await pressSyncSwitch();
    await pressControl('Done');

    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  });

  test('the recovery code can be viewed again', async () => {
    const { secureStorage } = await openSettings('licensed', 'synced');
    const code = (await secureStorage.get(SYNC_KEY_NAME)) ?? '';

    await pressControl(/^Up to date/);
    await pressControl(/^Recovery code/);

    expect(await screen.findByText(code.replaceAll('-', ' '))).toBeOnTheScreen();
  });

  test('sync stays off and says why when the user is not signed in', async () => {
    await openSettings('licensed', 'icloud-signed-out');

    await pressSyncSwitch();

    expect(await screen.findByText(/not signed in to iCloud/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: /^iCloud sync/ })).not.toBeChecked();
  });

  test('Settings says when iCloud is full', async () => {
    await openSettings('licensed', 'sync-on', 'icloud-full');

    expect(await screen.findByText(/iCloud is full/)).toBeOnTheScreen();
  });

  test('a wrong recovery code is shown beside the field', async () => {
    await openSettings('licensed', 'synced', 'new-phone', 'no-keychain', 'licensed');
    await pressSyncSwitch();

    await typeText('Recovery code', '1234');
    await pressControl('Continue');

    expect(await screen.findByText(/code isn’t right/)).toBeOnTheScreen();
  });

  test('a new phone gets the key from iCloud Keychain and shows the documents', async () => {
    await openSettings('licensed', 'synced', 'new-phone', 'licensed');

    await pressSyncSwitch();
    await screen.findByText('Up to date');
    await pressControl('Back');

    expect(await screen.findByText(DOCUMENT_TITLE)).toBeOnTheScreen();
  });

  test.each([
    ['synced', 'Synced to iCloud'],
    ['sync-on', 'Waiting to sync'],
  ])('offline after the scenario %s, a document shows “%s”', async (scenarioName, expectedText) => {
    await renderApp(await prepareServices('licensed', scenarioName, 'offline'));

    await pressControl(new RegExp(DOCUMENT_TITLE));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
} else {
  test('Settings does not offer sync', async () => {
    await openSettings('licensed');

    await screen.findByText('Back up to a file');

    expect(screen.queryByText(/iCloud/)).toBeNull();
  });
}
