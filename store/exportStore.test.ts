import { ZIP_LIMITS } from '@/core/export/zipParts';
import { seedLargeArchive } from '@/dev/benchmarks/largeArchive';
import { createTestArchive } from '@/test/createTestArchive';
import { createExportStore } from './exportStore';

const REQUEST = { scope: { kind: 'all' }, format: 'csv', withFiles: true };

let services;
let store;

function waitForStep(name) {
  return new Promise((resolve) => store.subscribe(({ step }) => step.name === name && resolve(step)));
}

beforeEach(async () => {
  const testArchive = await createTestArchive();
  await seedLargeArchive(testArchive.archive, { documentCount: 3 });
  services = testArchive.services;
  store = createExportStore(testArchive.archive);
});

afterEach(() => jest.restoreAllMocks());

test('shares nothing and leaves no plaintext after a cancellation', async () => {
  const completion = store.getState().startExport(REQUEST);

  store.getState().closeExport();
  await completion;

  expect(store.getState().step).toEqual({ name: 'idle' });
  expect(services.shareSheet.sharedFiles).toEqual([]);
  expect(services.fileSystem.exists(services.fileSystem.temporaryDirectory)).toBe(false);
});

test('does not open the share sheet by itself after the app was in the background', async () => {
  const completion = store.getState().startExport(REQUEST);

  services.appLifecycle.setState('background');
  services.appLifecycle.setState('active');
  await completion;

  expect(store.getState().step.name).toBe('done');
  expect(services.shareSheet.sharedFiles).toEqual([]);
});

test('writes several ZIPs to the picked directory, also after a dismissed picker', async () => {
  jest.replaceProperty(ZIP_LIMITS, 'maxFileCount', 2);
  const completion = store.getState().startExport(REQUEST);
  const { chooseDirectory } = await waitForStep('choosingDirectory');

  for (const isCancelled of [true, false]) {
    services.directoryPicker.isCancelled = isCancelled;
    await chooseDirectory();
  }
  await completion;

  expect(store.getState().step).toMatchObject({ name: 'done', result: { zipUri: null, zipCount: 2 } });
  expect(services.directoryPicker.fileUris).toHaveLength(2);
});
