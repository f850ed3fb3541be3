import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SAMPLE_PASSPHRASE } from '@/dev/samples/sampleBackup';
import { listStoredFiles } from '@/test/createTestArchive';
import { pressControl, renderApp, typeText } from '@/test/renderApp';
import { DOCUMENT_TITLE, prepareServices } from '@/test/restoreScenarios';
import { flipLastByte } from '@/test/syncDevices';

async function submitPassphrase(passphrase: string): Promise<void> {
  await pressControl(/^Restore a backup file/);
  await typeText('Passphrase', passphrase);
  await pressControl('Restore');
}

test('starting again opens an empty archive', async () => {
  await renderApp(await prepareServices('key-missing'));

  await pressControl(/^Start again/);
  await pressControl('Delete and start again');

  expect(await screen.findByText(/No documents yet/)).toBeOnTheScreen();
});

test('a backup file replaces the unreadable archive', async () => {
  await renderApp(await prepareServices('backed-up', 'key-missing'));

  await submitPassphrase(SAMPLE_PASSPHRASE);
  await pressControl('Replace and restore');
  await pressControl('Show my documents');

  expect(await screen.findByText(DOCUMENT_TITLE)).toBeOnTheScreen();
});

test('a wrong passphrase deletes nothing', async () => {
  const services = await renderApp(await prepareServices('backed-up', 'key-missing'));
  const storedFiles = listStoredFiles(services);

  await submitPassphrase('wrong horse battery');

  expect(await screen.findByText(/passphrase isn’t right/)).toBeOnTheScreen();
  expect(listStoredFiles(services)).toEqual(storedFiles);
});

test('a damaged backup deletes nothing', async () => {
  const services = await renderApp(await prepareServices('backed-up', 'key-missing'));
  flipLastByte(services.fileSystem.files.get(services.backupPicker.fileUri ?? ''));
  const storedFiles = listStoredFiles(services);

  await submitPassphrase(SAMPLE_PASSPHRASE);
  await pressControl('Replace and restore');

  expect(await screen.findByText(/backup file is damaged/)).toBeOnTheScreen();
  expect(listStoredFiles(services)).toEqual(storedFiles);
});

if (Platform.OS === 'ios') {
  test('the iCloud copy replaces the unreadable archive', async () => {
    await renderApp(await prepareServices('licensed', 'synced', 'key-missing'));

    await pressControl(/^Restore from iCloud/);
    await pressControl('Replace and restore');
    await pressControl('Show my documents');

    expect(await screen.findByText(DOCUMENT_TITLE)).toBeOnTheScreen();
  });
} else {
  test('iCloud is not offered', async () => {
    await renderApp(await prepareServices('key-missing'));

    expect(screen.queryByText(/iCloud/)).toBeNull();
  });
}
