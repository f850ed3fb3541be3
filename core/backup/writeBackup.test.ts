import { addDays } from 'date-fns/addDays';
import { getSetting } from '@/core/database/settings';
import { CancellationError } from '@/core/errors';
import type { TransferOptions } from '@/core/records/transferQueue';
import { SAMPLE_PASSPHRASE } from '@/dev/samples/sampleBackup';
import { createTestArchive } from '@/test/createTestArchive';
import { addTestDocument, createSyncedDevices, fillArchive, flipLastByte } from '@/test/syncDevices';
import { isBackupOverdue, LAST_BACKUP_SETTING } from './backupStatus';
import { writeBackup } from './writeBackup';

async function createFilledDevice() {
  const { archive, services } = await createTestArchive();
  const { binderId } = await fillArchive(archive, 100);
  const directory = await services.directoryPicker.pickDirectory();
  if (!directory) throw new Error('FakeDirectoryPicker returned no directory');
  return {
    archive,
    services,
    directory,
    binderId,
    backUp: (options: TransferOptions = {}) =>
      writeBackup(archive, { ...options, directory, passphrase: SAMPLE_PASSPHRASE }),
    getLastBackupAt: () => getSetting(archive.database, LAST_BACKUP_SETTING),
    advanceDays: (dayCount: number) => services.clock.setNow(addDays(services.clock.getNow(), dayCount)),
  };
}

test('a complete backup records its time', async () => {
  const { services, backUp, getLastBackupAt } = await createFilledDevice();

  await backUp();

  expect(await getLastBackupAt()).toBe(services.clock.getNow().toISOString());
});

test('a cancelled backup leaves no file and no date', async () => {
  const { services, backUp, getLastBackupAt } = await createFilledDevice();
  const controller = new AbortController();

  const result = backUp({ signal: controller.signal, onProgress: () => controller.abort() });

  await expect(result).rejects.toBeInstanceOf(CancellationError);
  expect([services.directoryPicker.fileUris, await getLastBackupAt()]).toEqual([[], null]);
});

test('a full disk leaves no file and no date', async () => {
  const { services, directory, backUp, getLastBackupAt } = await createFilledDevice();
  const { createFile } = directory;
  directory.createFile = (name, mimeType) => ({
    ...createFile(name, mimeType),
    write() {
      throw new Error('ENOSPC');
    },
  });

  await expect(backUp()).rejects.toThrow('ENOSPC');

  expect([services.directoryPicker.fileUris, await getLastBackupAt()]).toEqual([[], null]);
});

test('a document with a damaged file is named and left out, and the backup does not count as complete', async () => {
  const { archive, services, binderId, backUp, getLastBackupAt } = await createFilledDevice();
  flipLastByte([...services.fileSystem.files.values()][0]);
  await addTestDocument(archive, binderId);

  expect(await backUp()).toEqual({ documentCount: 1, skippedTitles: ['Electricity, December'] });
  expect(await getLastBackupAt()).toBeNull();
});

test.each([
  [29, false],
  [30, true],
])('after %i days without a copy, isBackupOverdue is %s', async (dayCount, expected) => {
  const { archive, advanceDays } = await createFilledDevice();

  advanceDays(dayCount);

  expect(await isBackupOverdue(archive)).toBe(expected);
});

test('a document that is in a backup is never overdue', async () => {
  const { archive, advanceDays, backUp } = await createFilledDevice();
  await backUp();

  advanceDays(400);

  expect(await isBackupOverdue(archive)).toBe(false);
});

test('a document that is in iCloud is not overdue while an edit is pending', async () => {
  const { local, localDevice } = await createSyncedDevices();
  localDevice.services.clock.setNow(new Date(2028, 0, 1));

  await local.database.query(`UPDATE documents SET notes = 'Paid'`);

  expect(await isBackupOverdue(local)).toBe(false);
});
