import { screen } from '@testing-library/react-native';
import { readFileBytes } from '@/core/files/fileChunks';
import { offerBackupFile, SAMPLE_PASSPHRASE } from '@/dev/samples/sampleBackup';
import { createTestServices } from '@/test/createTestArchive';
import { pressControl, renderApp, typeText } from '@/test/renderApp';
import { DOCUMENT_TITLE, prepareServices } from '@/test/restoreScenarios';

async function submitBackupForm(passphrase: string, confirmation = passphrase) {
  const services = await renderApp(await prepareServices());
  await pressControl('Settings');
  await pressControl(/^Back up to a file/);
  await typeText('Passphrase', passphrase);
  await typeText('Repeat passphrase', confirmation);
  await pressControl('Back up');
  return services;
}

test('Settings shows the date of a finished backup', async () => {
  await submitBackupForm(SAMPLE_PASSPHRASE);

  await pressControl('Done');

  expect(await screen.findByRole('button', { name: /Last backup 10 Jan 2027/ })).toBeOnTheScreen();
});

test('a fresh install restores the file that Settings wrote', async () => {
  const { directoryPicker, fileSystem } = await submitBackupForm(SAMPLE_PASSPHRASE);
  await screen.findByText('Backup saved');
  screen.unmount();
  const newServices = createTestServices();
  await offerBackupFile(newServices, readFileBytes(fileSystem, directoryPicker.fileUris[0] ?? ''));
  await renderApp(newServices);

  await pressControl(/^Restore from a backup/);
  await pressControl(/^Restore a backup file/);
  await typeText('Passphrase', SAMPLE_PASSPHRASE);
  await pressControl('Restore');
  await pressControl('Show my documents');

  expect(await screen.findByText(DOCUMENT_TITLE)).toBeOnTheScreen();
});

test.each([
  ['short', 'short', 'Use at least 10 characters.'],
  [SAMPLE_PASSPHRASE, 'correct horse', 'The two passphrases don’t match.'],
])(
  'the passphrase “%s” repeated as “%s” writes no file',
  async (passphrase, confirmation, expectedMessage) => {
    const { directoryPicker } = await submitBackupForm(passphrase, confirmation);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(directoryPicker.fileUris).toEqual([]);
  },
);

test('the form states that drafts are not backed up', async () => {
  await renderApp(await prepareServices('unsaved-draft'));

  await pressControl('Settings');
  await pressControl(/^Back up to a file/);

  expect(await screen.findByText('1 unsaved document won’t be in the backup.')).toBeOnTheScreen();
});

test('Home mentions documents that have had no copy for 30 days', async () => {
  await renderApp(await prepareServices('backup-overdue'));

  await pressControl(/no copy outside this phone/);

  expect(await screen.findByLabelText('Repeat passphrase')).toBeOnTheScreen();
});
