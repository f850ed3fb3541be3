import assert from 'node:assert/strict';
import { unlockBackup } from '@/core/backup/readBackup';
import { restoreBackup } from '@/core/backup/restoreBackup';
import type { DatabaseDriver } from '@/core/ports/databaseDriver';
import { SyncStoreError } from '@/core/ports/syncStore';
import { synchronizeArchive } from '@/core/sync/synchronizeArchive';
import { enableSync } from '@/core/sync/syncSetup';
import { FakeSyncKeychain } from '../fakes/FakeSyncKeychain';
import { FakeSyncStore } from '../FakeSyncStore';
import { createBackupBytes, SAMPLE_PASSPHRASE, toFileReader } from '../samples/sampleBackup';
import { History } from './History';
import { assertFullySynced, assertValidArchive } from './invariants';
import { Random } from './Random';
import { SimulatedDevice, type SimulatedAccount } from './SimulatedDevice';
import { addBinder, addDocument, USER_ACTIONS } from './userActions';

const STEP_COUNT = 8;
const MAX_CONVERGENCE_ROUND_COUNT = 8;
const MAX_CLOCK_SKEW_MS = 400 * 24 * 3600_000;

interface Simulation extends SimulatedAccount {
  history: History;
  devices: SimulatedDevice[];
}

async function joinAccount(account: SimulatedAccount): Promise<SimulatedDevice> {
  const device = await SimulatedDevice.create(account);
  device.baseServices.clock.setNow(new Date(Date.UTC(2027, 0, 10)));
  await enableSync(device.archive);
  return device;
}

async function runUserActions({ random, history }: Simulation, { archive }: SimulatedDevice, count: number) {
  for (let index = 0; index < count; index++)
    await random.pickItem(USER_ACTIONS)?.({ archive, random, history });
}

/** Runs `operation` with a crash, outages, a partial or empty listing, or the user's own edits at the same time. */
async function runWithFaults(
  simulation: Simulation,
  device: SimulatedDevice,
  operation: () => Promise<unknown>,
) {
  const { random } = simulation;
  const canCrash = random.getBoolean(0.3);
  device.faults = {
    callsUntilCrash: canCrash ? random.getInteger(random.getBoolean(0.5) ? 60 : 300) : Infinity,
    outageProbability: random.getBoolean(0.2) ? 0.06 : 0,
    omissionProbability: random.pickItem([0, 0, 0, 0, 0, 0.15, 0.3, 1]) ?? 0,
  };
  const result = operation().catch((error: unknown) => {
    if (!device.hasCrashed() && !(error instanceof SyncStoreError)) throw error;
  });
  await Promise.all([result, canCrash || runUserActions(simulation, device, random.getInteger(3))]);
  await device.recover();
}

/** Backs up `source` now, and returns a function that restores that backup on any device. */
async function createBackup({ history, random }: Simulation, source: SimulatedDevice) {
  const reader = toFileReader(await createBackupBytes(source.archive));
  const backup = await unlockBackup(source.archive.services.crypto, reader, SAMPLE_PASSPHRASE);
  const listIds = async ({ archive }: SimulatedDevice) =>
    (
      await archive.database.query<{ id: string }>(
        'SELECT id FROM binders UNION SELECT id FROM documents UNION SELECT id FROM signatures',
      )
    ).map(({ id }) => id);

  return async (device: SimulatedDevice) => {
    const previousIds = await listIds(device);
    device.faults.callsUntilCrash = random.getBoolean(0.3) ? random.getInteger(150) : Infinity;
    await restoreBackup(device.archive, backup).catch((error: unknown) =>
      assert.ok(device.hasCrashed(), error as Error),
    );
    await device.recover();
    for (const id of await listIds(device)) if (!previousIds.includes(id)) history.recordRestore(id);
  };
}

async function runStep(simulation: Simulation): Promise<void> {
  const { random, devices } = simulation;
  for (const device of devices) {
    const skewMs = (random.getFraction() - 0.5) * 2 * MAX_CLOCK_SKEW_MS;
    if (random.getBoolean(0.2)) device.baseServices.clock.setNow(new Date(Date.UTC(2027, 0, 10) + skewMs));
    await runUserActions(simulation, device, random.getInteger(3));
  }
  const syncingDevices = devices.filter(() => random.getBoolean(0.45));
  await Promise.all(
    syncingDevices.map((device) =>
      runWithFaults(simulation, device, () => synchronizeArchive(device.archive)),
    ),
  );
  for (const device of syncingDevices) await assertValidArchive(device);
}

/** Syncs without faults until a whole round only lists the store. */
async function synchronizeUntilIdle({ devices, syncStore }: Simulation): Promise<void> {
  const countTransfers = () =>
    syncStore.callCounts.put + syncStore.callCounts.get + syncStore.callCounts.delete;
  for (let roundIndex = 0; roundIndex < MAX_CONVERGENCE_ROUND_COUNT; roundIndex++) {
    const previousCount = countTransfers();
    for (const { archive } of devices) {
      // A record can wait for a chunk that a later phone of this round uploads again.
      await synchronizeArchive(archive).catch((error: unknown) =>
        assert.ok(error instanceof SyncStoreError, error as Error),
      );
    }
    if (countTransfers() === previousCount) return;
  }
  assert.fail(`Still transferring after ${MAX_CONVERGENCE_ROUND_COUNT} rounds`);
}

/** Simulates two or three phones, and throws if they diverge, lose something or bring back something deleted. */
export async function simulateSeed(seed: number, createDriver?: () => DatabaseDriver): Promise<void> {
  const random = new Random(Math.imul(seed, 0x2545f491));
  const account = {
    random,
    createDriver,
    syncStore: new FakeSyncStore(),
    syncKeychain: new FakeSyncKeychain(),
  };
  const firstDevice = await joinAccount(account);
  const simulation: Simulation = { ...account, history: new History(), devices: [firstDevice] };
  const { devices, history } = simulation;
  while (devices.length < 2 + (seed % 2)) devices.push(await joinAccount(account));
  for (const action of [addBinder, addBinder, addBinder, addBinder, addDocument, addDocument]) {
    await action({ archive: firstDevice.archive, random, history });
  }
  if (random.getBoolean(0.7)) await synchronizeUntilIdle(simulation);

  const restore = random.getBoolean(0.25) ? await createBackup(simulation, firstDevice) : null;
  const restoreStepIndex = random.getInteger(STEP_COUNT);
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    await runStep(simulation);
    if (stepIndex === restoreStepIndex) await restore?.(random.pickItem(devices) ?? firstDevice);
  }
  await synchronizeUntilIdle(simulation);

  const expected = await assertValidArchive(firstDevice);
  history.assertConsistent(expected);
  const newDevice = await joinAccount(account);
  await synchronizeArchive(newDevice.archive);
  for (const device of [...devices, newDevice]) {
    assert.deepEqual(await assertValidArchive(device), expected);
    await assertFullySynced(device, account.syncStore);
    device.archive.services.databaseDriver.delete();
  }
}
