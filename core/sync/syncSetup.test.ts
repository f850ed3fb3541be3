import { isBackupOverdue } from '@/core/backup/backupStatus';
import { FakeSyncKeychain } from '@/dev/fakes/FakeSyncKeychain';
import { createSnapshot } from '@/dev/simulation/archiveSnapshot';
import { createTestArchive, createTestServices } from '@/test/createTestArchive';
import {
  addTestBinder,
  addTestDocument,
  createAccount,
  createDevice,
  createSyncedDevices,
  listColumn,
  synchronizeInOrder,
} from '@/test/syncDevices';
import { formatRecoveryCode, SYNC_KEY_LENGTH } from './recoveryCode';
import { deleteRemoteCopy, hasRemoteCopy } from './remoteCopy';
import { RecoveryCodeError, RemoteCopyReplacedError } from './syncErrors';
import { synchronizeArchive } from './synchronizeArchive';
import { SYNC_KEY_NAME } from './syncKey';
import { disableSync, enableSync, findRemoteCopy, resetRemoteCopy, restoreRemoteCopy } from './syncSetup';
import { getSyncSettings } from './syncState';

async function createDeviceWithoutKey() {
  const { syncStore, localDevice } = await createSyncedDevices();
  const device = await createDevice({ syncStore, syncKeychain: new FakeSyncKeychain() });
  return { ...device, syncStore, code: (await localDevice.services.secureStorage.get(SYNC_KEY_NAME)) ?? '' };
}

test('sync is off by default and calls nothing', async () => {
  const { archive, services } = await createDevice();
  await addTestDocument(archive, await addTestBinder(archive));

  await synchronizeArchive(archive);

  expect(services.syncStore.callCounts).toEqual({ put: 0, get: 0, delete: 0, list: 0 });
});

test('sync needs the licence', async () => {
  const { archive } = await createTestArchive();

  await expect(enableSync(archive)).rejects.toMatchObject({ userMessage: 'Sync needs the full version.' });
});

test('a phone without the key must enter the code', async () => {
  const { archive } = await createDeviceWithoutKey();

  expect(await enableSync(archive)).toBe('codeRequired');
});

test('the recovery code opens the existing copy', async () => {
  const { archive, code } = await createDeviceWithoutKey();

  await enableSync(archive, code.toLowerCase());
  await synchronizeArchive(archive);

  expect(await listColumn(archive, 'documents', 'title')).toEqual(['Electricity, December']);
});

test('the code of another key changes nothing', async () => {
  const { archive, services, syncStore } = await createDeviceWithoutKey();
  const blobIds = await syncStore.list();

  const result = enableSync(archive, formatRecoveryCode(services.crypto, new Uint8Array(SYNC_KEY_LENGTH)));

  await expect(result).rejects.toBeInstanceOf(RecoveryCodeError);
  expect(await getSyncSettings(archive.database)).toMatchObject({ isActive: false, keyBlobId: null });
  expect(await services.secureStorage.get(SYNC_KEY_NAME)).toBeNull();
  expect(await syncStore.list()).toEqual(blobIds);
});

test('turning sync off and on again uploads nothing', async () => {
  const { syncStore, local } = await createSyncedDevices();
  const putCount = syncStore.callCounts.put;

  await disableSync(local);
  await enableSync(local);
  await synchronizeArchive(local);

  expect(syncStore.callCounts.put).toBe(putCount);
});

test('a reset leaves no blob of the old key', async () => {
  const { archive, syncStore } = await createDeviceWithoutKey();
  const oldIds = await syncStore.list();
  await addTestDocument(archive, await addTestBinder(archive));

  await resetRemoteCopy(archive);
  await synchronizeArchive(archive);

  expect(await listColumn(archive, 'documents', 'syncState')).toEqual(['synced']);
  expect(oldIds.filter((blobId) => syncStore.blobs.has(blobId))).toEqual([]);
});

test('a phone without documents cannot reset the copy', async () => {
  const { archive, syncStore } = await createDeviceWithoutKey();

  await expect(resetRemoteCopy(archive)).rejects.toThrow('documentCount is 0');
  expect(syncStore.callCounts.delete).toBe(0);
});

test('deleting the copy removes every blob and the key', async () => {
  const { syncStore, syncKeychain, local } = await createSyncedDevices();

  await deleteRemoteCopy(local);

  expect([syncStore.blobs.size, syncKeychain.values.size, await hasRemoteCopy(local)]).toEqual([0, 0, false]);
});

test('deleting the copy while signed out says so and leaves sync on', async () => {
  const { syncStore, local } = await createSyncedDevices();
  syncStore.failure = 'notSignedIn';

  await expect(deleteRemoteCopy(local)).rejects.toMatchObject({
    userMessage: expect.stringContaining('not signed in'),
  });
  expect(await getSyncSettings(local.database)).toMatchObject({ isActive: true });
});

test('another phone keeps its documents and stops syncing when the copy is deleted', async () => {
  const { syncStore, local, remote } = await createSyncedDevices();
  await deleteRemoteCopy(local);

  await expect(synchronizeArchive(remote)).rejects.toBeInstanceOf(RemoteCopyReplacedError);

  expect(await listColumn(remote, 'documents', 'syncState')).toEqual(['local']);
  expect(syncStore.blobs.size).toBe(0);
});

test('documents whose copy was deleted by another phone count as having no copy', async () => {
  const { local, remote, remoteDevice } = await createSyncedDevices();
  remoteDevice.services.clock.setNow(new Date(2028, 0, 1));
  await deleteRemoteCopy(local);

  await synchronizeArchive(remote).catch(() => undefined);

  expect([await hasRemoteCopy(remote), await isBackupOverdue(remote)]).toEqual([false, true]);
});

test('two phones that each created a key converge on one', async () => {
  const account = createAccount();
  const archives = [(await createDevice(account)).archive, (await createDevice(account)).archive] as const;
  for (const archive of archives) await addTestDocument(archive, await addTestBinder(archive));
  await Promise.all(archives.map((archive) => enableSync(archive)));
  for (const archive of archives) await synchronizeArchive(archive).catch(() => enableSync(archive));

  await synchronizeInOrder(...archives, ...archives);

  for (const archive of archives) expect(await listColumn(archive, 'documents', 'id')).toHaveLength(2);
  expect((await account.syncStore.list()).filter((blobId) => blobId.startsWith('key-'))).toHaveLength(1);
});

test('restoring from iCloud needs no licence', async () => {
  const { account, local } = await createSyncedDevices();
  const { archive, services } = await createTestArchive({ ...createTestServices(), ...account });
  const credentials = await findRemoteCopy(services);
  if (!credentials) throw new Error('iCloud Keychain has no key');

  await restoreRemoteCopy(archive, credentials);

  expect(await createSnapshot(archive)).toEqual(await createSnapshot(local));
});
