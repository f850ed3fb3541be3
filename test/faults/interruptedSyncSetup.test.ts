import { synchronizeArchive } from '@/core/sync/synchronizeArchive';
import { enableSync, resetRemoteCopy } from '@/core/sync/syncSetup';
import { createSnapshot } from '@/dev/simulation/archiveSnapshot';
import { expectConsistentArchive } from '../archiveConsistency';
import { createArchiveImage, createServicesFromImage, launchSession } from '../archiveImage';
import { addTestBinder, addTestDocument, createDevice } from '../syncDevices';
import { FaultInjector } from './FaultInjector';

let image;
let expectedSnapshot;

beforeAll(async () => {
  const { archive } = await createDevice();
  await addTestDocument(archive, await addTestBinder(archive));
  image = await createArchiveImage(archive);
  expectedSnapshot = await createSnapshot(archive);
});

async function startSync(archive) {
  await enableSync(archive);
  await synchronizeArchive(archive);
}

async function runWithCrash({ prepare, operation }, writeIndex: number) {
  const services = createServicesFromImage(image);
  const injector = new FaultInjector(services);
  const { archive } = await launchSession(services);
  await prepare?.(archive);
  injector.start('crash', writeIndex);
  await Promise.allSettled([operation(archive)]);
  await injector.stop();
  return { services, writeCount: injector.writeNames.length };
}

test.each([
  { name: 'turning sync on', operation: enableSync },
  { name: 'resetting the iCloud copy', prepare: startSync, operation: resetRemoteCopy },
])('after a crash at any write of $name, turning sync on gives a complete copy', async (scenario) => {
  const { writeCount } = await runWithCrash(scenario, Infinity);
  expect(writeCount).toBeGreaterThan(0);

  for (let writeIndex = 0; writeIndex < writeCount; writeIndex++) {
    const { services } = await runWithCrash(scenario, writeIndex);
    const { archive } = await launchSession(services);
    const remoteDevice = await createDevice({
      syncStore: services.syncStore,
      syncKeychain: services.syncKeychain,
    });

    await startSync(archive);
    await startSync(remoteDevice.archive);

    await expectConsistentArchive(archive);
    expect(await createSnapshot(remoteDevice.archive)).toEqual(expectedSnapshot);
  }
});
