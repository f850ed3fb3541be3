import { createSyncedDevices, editRow, listColumn } from '@/test/syncDevices';
import { CHANGE_DEBOUNCE_MS, RETRY_DELAYS_MS, SyncScheduler, type SyncActivity } from './SyncScheduler';
import { disableSync } from './syncSetup';

const TOTAL_RETRY_DELAY_MS = RETRY_DELAYS_MS.reduce((sum, delayMs) => sum + delayMs);

async function startScheduler() {
  const { syncStore, local, localDevice, documentId } = await createSyncedDevices();
  jest.useFakeTimers();
  const activity: Partial<SyncActivity> = {};
  new SyncScheduler(local, (changes) => Object.assign(activity, changes)).start();
  await jest.advanceTimersByTimeAsync(0);
  return {
    archive: local,
    syncStore,
    activity,
    network: localDevice.services.network,
    getSyncState: async () => (await listColumn(local, 'documents', 'syncState'))[0],
    /** Edits the document and waits for the run that the edit starts. */
    async editDocument(title = 'Gas') {
      await editRow(local, 'documents', documentId, { title });
      await jest.advanceTimersByTimeAsync(CHANGE_DEBOUNCE_MS);
    },
  };
}

afterEach(() => jest.useRealTimers());

test('a change is uploaded by itself', async () => {
  const { editDocument, getSyncState } = await startScheduler();

  await editDocument();

  expect(await getSyncState()).toBe('synced');
});

test('a run does not start another', async () => {
  const { editDocument, syncStore } = await startScheduler();
  const listCount = syncStore.callCounts.list;

  await editDocument();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(syncStore.callCounts.list).toBe(listCount + 1);
});

test('a document stays pending while the store is slow', async () => {
  const { editDocument, getSyncState, syncStore } = await startScheduler();
  syncStore.delayMs = 120_000;

  await editDocument();
  await jest.advanceTimersByTimeAsync(200_000);

  expect(await getSyncState()).toBe('pending');
});

test('a change made during a run is uploaded after it', async () => {
  const { editDocument, getSyncState, syncStore } = await startScheduler();
  syncStore.delayMs = 800;
  await editDocument('First');
  await jest.advanceTimersByTimeAsync(1_000);

  await editDocument('Second');
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await getSyncState()).toBe('synced');
});

test('a document stays pending offline and is uploaded on the next connection', async () => {
  const { editDocument, getSyncState, network } = await startScheduler();
  network.setOnline(false);
  await editDocument();
  await jest.advanceTimersByTimeAsync(2 * TOTAL_RETRY_DELAY_MS);
  expect(await getSyncState()).toBe('pending');

  network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(await getSyncState()).toBe('synced');
});

test('a refused document is pending until the third retry fails', async () => {
  const { editDocument, getSyncState, syncStore } = await startScheduler();
  syncStore.failure = 'quotaExceeded';
  const putCount = syncStore.callCounts.put;
  await editDocument();
  await jest.advanceTimersByTimeAsync(TOTAL_RETRY_DELAY_MS - 1);
  expect(await getSyncState()).toBe('pending');

  await jest.advanceTimersByTimeAsync(10_000);

  expect([await getSyncState(), syncStore.callCounts.put - putCount]).toEqual(['error', 4]);
});

test('a failed document is pending again on the next connection', async () => {
  const { editDocument, getSyncState, network, syncStore } = await startScheduler();
  syncStore.failure = 'unavailable';
  await editDocument();
  await jest.advanceTimersByTimeAsync(TOTAL_RETRY_DELAY_MS);
  expect(await getSyncState()).toBe('error');

  network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(await getSyncState()).toBe('pending');
});

test.each([
  ['notSignedIn', 'not signed in to iCloud'],
  ['quotaExceeded', 'iCloud is full'],
] as const)('the failure %s has a plain message', async (failure, expectedMessage) => {
  const { activity, editDocument, syncStore } = await startScheduler();
  syncStore.failure = failure;

  await editDocument();

  expect(activity.failureMessage).toContain(expectedMessage);
});

test('turning sync off stops a run before its next upload', async () => {
  const { archive, editDocument, syncStore } = await startScheduler();
  syncStore.delayMs = 5_000;
  const putCount = syncStore.callCounts.put;
  await editDocument();

  await Promise.all([disableSync(archive), jest.advanceTimersByTimeAsync(60_000)]);

  expect(syncStore.callCounts.put).toBe(putCount);
});
