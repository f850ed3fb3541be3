import { screen } from '@testing-library/react-native';
import { seedSampleHousehold } from '@/dev/samples/sampleHousehold';
import { BACKUP_SCENARIOS } from '@/dev/scenarios/backup';
import { BASE_SCENARIOS } from '@/dev/scenarios/base';
import { createTestServices, listStoredFiles } from '@/test/createTestArchive';
import { pressControl, renderApp } from '@/test/renderApp';

async function openSheetWithRemoteCopy() {
  const services = createTestServices();
  await seedSampleHousehold(services, 1);
  await BASE_SCENARIOS.licensed(services);
  await BACKUP_SCENARIOS.synced(services);
  await renderApp(services);
  await pressControl('Settings');
  await pressControl('Delete all data');
  await screen.findByText(/Should the copy in iCloud go too/);
  return services;
}

test('deletes the iCloud copy on request', async () => {
  const { syncStore } = await openSheetWithRemoteCopy();

  await pressControl('Delete here and in iCloud');

  await screen.findByText(/No documents yet/);
  expect(syncStore.blobs.size).toBe(0);
});

test('keeps the iCloud copy when only this phone is erased', async () => {
  const { syncStore } = await openSheetWithRemoteCopy();
  const blobIds = [...syncStore.blobs.keys()];

  await pressControl('Delete on this phone only');

  await screen.findByText(/No documents yet/);
  expect([...syncStore.blobs.keys()]).toEqual(blobIds);
});

test('erases nothing if the iCloud copy cannot be deleted', async () => {
  const services = await openSheetWithRemoteCopy();
  const storedFiles = listStoredFiles(services);
  services.syncStore.failure = 'unavailable';

  await pressControl('Delete here and in iCloud');

  expect(await screen.findByText(/Couldn’t delete the iCloud copy/)).toBeOnTheScreen();
  expect(listStoredFiles(services)).toEqual(storedFiles);
});
