import type { Archive } from '@/core/archive/Archive';
import { createBinder } from '@/core/binders/createBinder';
import { insertRow, updateRow } from '@/core/database/rows';
import { setSetting } from '@/core/database/settings';
import { LICENSE_SETTING } from '@/core/license/license';
import { synchronizeArchive } from '@/core/sync/synchronizeArchive';
import { enableSync } from '@/core/sync/syncSetup';
import { FakeSyncKeychain } from '@/dev/fakes/FakeSyncKeychain';
import { FakeSyncStore } from '@/dev/FakeSyncStore';
import { createDeadlineRow, createDocumentRow, createPageRow } from '@/dev/simulation/sampleRows';
import { BINDER_COLOURS } from '@/models/binder';
import { createTestArchive, createTestServices } from './createTestArchive';

export function createAccount() {
  return { syncStore: new FakeSyncStore(), syncKeychain: new FakeSyncKeychain() };
}

/** Returns a licensed phone that is signed in to `account`, with sync off. */
export async function createDevice(account = createAccount()) {
  const device = await createTestArchive({ ...createTestServices(), ...account });
  await setSetting(device.archive.database, LICENSE_SETTING, { unlocked: true, verifiedAt: null });
  return device;
}

export async function addTestBinder(archive: Archive, name = 'Utilities', parentId: string | null = null) {
  const input = { name, colour: BINDER_COLOURS.blue, icon: 'zap', parentId, leadDays: 7 } as const;
  return (await createBinder(archive, input)).id;
}

/** Adds a document with one page and one deadline, and returns its id. */
export async function addTestDocument(
  archive: Archive,
  binderId: string,
  fileBytes?: Uint8Array,
): Promise<string> {
  const document = createDocumentRow(archive, binderId, 'Electricity, December');
  const page = await createPageRow(archive, document.id, fileBytes);
  await archive.database.write(async (transaction) => {
    await insertRow(transaction, 'documents', document);
    await insertRow(transaction, 'pages', page);
    await insertRow(transaction, 'deadlines', createDeadlineRow(archive, document.id));
  });
  return document.id;
}

/** Adds a row to every replicated table. The document's file has three chunks. */
export async function fillArchive(archive: Archive, fileByteCount = 2_500_000) {
  const binderId = await addTestBinder(archive, 'Energy', await addTestBinder(archive));
  const fileBytes = new Uint8Array(Buffer.alloc(fileByteCount, '%PDF-1.7 confidential '));
  const documentId = await addTestDocument(archive, binderId, fileBytes);
  const { database, services } = archive;
  await insertRow(database, 'signatures', {
    id: services.crypto.createUuid(),
    name: 'Alex Morgan',
    strokesSvg: 'M0 0L10 10',
    createdAt: '2027-01-10T08:00:00.000Z',
  });
  await insertRow(database, 'sender_rules', {
    id: services.crypto.createUuid(),
    senderKey: 'brightwellenergy',
    senderName: 'Brightwell Energy',
    binderId,
    type: 'invoice',
  });
  return { binderId, documentId };
}

/** The texts that `fillArchive` stores. */
export const PLAINTEXT_PATTERN =
  /Electricity|Brightwell|Utilities|Alex Morgan|confidential|Pay the bill|attachments/;

export async function synchronizeInOrder(...archives: Archive[]): Promise<void> {
  for (const archive of archives) await synchronizeArchive(archive);
}

/** Returns two phones that have synced one binder with one document. */
export async function createSyncedDevices() {
  const account = createAccount();
  const [localDevice, remoteDevice] = [await createDevice(account), await createDevice(account)];
  const [local, remote] = [localDevice.archive, remoteDevice.archive];
  const binderId = await addTestBinder(local);
  const documentId = await addTestDocument(local, binderId);
  await enableSync(local);
  await enableSync(remote);
  await synchronizeInOrder(local, remote);
  return { ...account, account, localDevice, remoteDevice, local, remote, binderId, documentId };
}

export function editRow({ database }: Archive, table: string, id: string, changes: object): Promise<void> {
  return database.write((transaction) => updateRow(transaction, table, id, changes));
}

export async function deleteRow(
  { attachments, database }: Archive,
  table: string,
  id: string,
): Promise<void> {
  await database.write((transaction) => transaction.query(`DELETE FROM ${table} WHERE id = ?`, [id]));
  await attachments.deleteReleasedFiles();
}

/** Returns `column` of every row of `table`, sorted. */
export async function listColumn({ database }: Archive, table: string, column: string): Promise<unknown[]> {
  const rows = await database.query<{ value: unknown }>(
    `SELECT "${column}" AS value FROM ${table} ORDER BY value`,
  );
  return rows.map(({ value }) => value);
}

export function flipLastByte(bytes: Uint8Array | undefined): void {
  if (!bytes) throw new Error('bytes is undefined');
  bytes[bytes.length - 1] = (bytes.at(-1) ?? 0) ^ 1;
}
