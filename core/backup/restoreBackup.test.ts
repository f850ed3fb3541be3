import type { Archive } from '@/core/archive/Archive';
import { CancellationError } from '@/core/errors';
import type { TransferOptions } from '@/core/records/transferQueue';
import { enableSync } from '@/core/sync/syncSetup';
import { createBackupBytes, SAMPLE_PASSPHRASE, toFileReader } from '@/dev/samples/sampleBackup';
import { createSnapshot } from '@/dev/simulation/archiveSnapshot';
import { createTestArchive, listStoredFiles } from '@/test/createTestArchive';
import {
  addTestBinder,
  addTestDocument,
  createDevice,
  createSyncedDevices,
  deleteRow,
  editRow,
  fillArchive,
  flipLastByte,
  listColumn,
  PLAINTEXT_PATTERN,
  synchronizeInOrder,
} from '@/test/syncDevices';
import { HEADER_LENGTH } from './backupHeader';
import { scanBackup, unlockBackup } from './readBackup';
import { restoreBackup } from './restoreBackup';

async function restoreBytes(
  archive: Archive,
  bytes: Uint8Array,
  options: TransferOptions & { passphrase?: string } = {},
) {
  const backup = await unlockBackup(
    archive.services.crypto,
    toFileReader(bytes),
    options.passphrase ?? SAMPLE_PASSPHRASE,
  );
  return restoreBackup(archive, backup, options);
}

async function createBackedUpDevice(fileByteCount = 100) {
  const device = await createTestArchive();
  const ids = await fillArchive(device.archive, fileByteCount);
  return { ...device, ...ids, bytes: await createBackupBytes(device.archive) };
}

test('an empty install gets an identical archive', async () => {
  const { archive, bytes } = await createBackedUpDevice(2_500_000);
  const newDevice = await createTestArchive();

  await restoreBytes(newDevice.archive, bytes);

  expect(await createSnapshot(newDevice.archive)).toEqual(await createSnapshot(archive));
});

test('the file holds no plain text', async () => {
  const { bytes } = await createBackedUpDevice();

  expect(Buffer.from(bytes).toString('latin1')).not.toMatch(PLAINTEXT_PATTERN);
});

test('restoring adds no duplicate and keeps later edits', async () => {
  const { archive, bytes, documentId } = await createBackedUpDevice();
  await editRow(archive, 'documents', documentId, { title: 'Gas' });
  const expected = await createSnapshot(archive);

  expect(await restoreBytes(archive, bytes)).toBe(0);

  expect(await createSnapshot(archive)).toEqual(expected);
});

test('restoring brings back a document that was deleted since, with its binder', async () => {
  const { archive, bytes, binderId, documentId } = await createBackedUpDevice();
  const expected = await createSnapshot(archive);
  await deleteRow(archive, 'documents', documentId);
  await deleteRow(archive, 'binders', binderId);

  expect(await restoreBytes(archive, bytes)).toBe(1);

  expect(await createSnapshot(archive)).toEqual(expected);
});

test('a document restored on a new phone outlives its tombstone in iCloud', async () => {
  const { account, local, documentId } = await createSyncedDevices();
  const bytes = await createBackupBytes(local);
  await deleteRow(local, 'documents', documentId);
  await synchronizeInOrder(local);
  const { archive, services } = await createDevice(account);
  services.clock.setNow(new Date(2027, 0, 11));

  await restoreBytes(archive, bytes);
  await enableSync(archive);
  await synchronizeInOrder(archive, local);

  expect(await listColumn(local, 'documents', 'id')).toEqual([documentId]);
});

test('restoring repairs a damaged attachment', async () => {
  const { archive, services, bytes } = await createBackedUpDevice();
  const expected = await createSnapshot(archive);
  flipLastByte([...services.fileSystem.files.values()][0]);

  await restoreBytes(archive, bytes);

  expect(await createSnapshot(archive)).toEqual(expected);
});

test('restoring ignores the free limit', async () => {
  const { archive } = await createDevice();
  const binderId = await addTestBinder(archive);
  for (let index = 0; index < 21; index++) await addTestDocument(archive, binderId);

  expect(await restoreBytes((await createTestArchive()).archive, await createBackupBytes(archive))).toBe(21);
});

describe('a failed restore changes nothing', () => {
  let bytes: Uint8Array;
  beforeAll(async () => void ({ bytes } = await createBackedUpDevice()));

  async function expectNoChange({ archive, services }: Awaited<ReturnType<typeof createTestArchive>>) {
    expect([await listColumn(archive, 'row_versions', 'id'), listStoredFiles(services)]).toEqual([[], []]);
  }

  test.each<[string, () => Uint8Array, string]>([
    ['a truncated file', () => bytes.subarray(0, -10), 'incomplete'],
    [
      'a flipped byte at the end',
      () => bytes.map((byte, index) => (index === bytes.length - 1 ? ~byte : byte)),
      'damaged',
    ],
    [
      'a flipped byte in the salt',
      () => bytes.map((byte, index) => (index === 10 ? ~byte : byte)),
      'damaged',
    ],
    ['another kind of file', () => new TextEncoder().encode('%PDF-1.7'), 'isn’t a Duefolio backup'],
    ['an empty file', () => new Uint8Array(0), 'isn’t a Duefolio backup'],
  ])('and says why for %s', async (_description, getBytes, expectedMessage) => {
    const device = await createTestArchive();

    await expect(restoreBytes(device.archive, getBytes())).rejects.toMatchObject({
      userMessage: expect.stringContaining(expectedMessage),
    });

    await expectNoChange(device);
  });

  test('and says why for a wrong passphrase', async () => {
    const device = await createTestArchive();

    await expect(
      restoreBytes(device.archive, bytes, { passphrase: 'wrong horse battery' }),
    ).rejects.toMatchObject({
      userMessage: expect.stringContaining('passphrase isn’t right'),
    });

    await expectNoChange(device);
  });

  test.each([0.5, 0.85])('when it is cancelled at progress %d', async (cancelFraction) => {
    const device = await createTestArchive();
    const controller = new AbortController();
    const onProgress = (fraction: number) => fraction >= cancelFraction && controller.abort();

    await expect(
      restoreBytes(device.archive, bytes, { signal: controller.signal, onProgress }),
    ).rejects.toBeInstanceOf(CancellationError);

    await expectNoChange(device);
  });

  test('as a flipped byte or an end at any offset is detected', async () => {
    const { services } = await createTestArchive();
    const { cipher } = await unlockBackup(services.crypto, toFileReader(bytes), SAMPLE_PASSPHRASE);

    for (let offset = HEADER_LENGTH; offset < bytes.length; offset += 7) {
      for (const invalidBytes of [
        bytes.subarray(0, offset),
        bytes.map((byte, index) => (index === offset ? byte ^ 1 : byte)),
      ]) {
        await expect(scanBackup({ cipher, reader: toFileReader(invalidBytes) }, {})).rejects.toHaveProperty(
          'userMessage',
        );
      }
    }
  });
});
