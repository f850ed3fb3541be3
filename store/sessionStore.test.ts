import { MASTER_KEY_NAME } from '@/core/archive/openArchive';
import { countDocuments } from '@/core/documents/documentQueries';
import { addDocument, addDraft, createPickedFile } from '@/dev/samples/addDocument';
import { createLetterPdf } from '@/dev/samples/letterPdf';
import { SAMPLE_BILL } from '@/dev/samples/sampleBill';
import { BASE_SCENARIOS } from '@/dev/scenarios/base';
import { createTestServices, listStoredFiles } from '@/test/createTestArchive';
import { createSessionStore } from './sessionStore';

async function launchSession(services) {
  const store = createSessionStore(services);
  await store.getState().open();
  return store;
}

/** Opens a session with a licence, a document, a draft, a plaintext file and a notification. */
async function launchPopulatedSession() {
  const services = createTestServices();
  await BASE_SCENARIOS.licensed(services);
  const store = await launchSession(services);
  const { archive } = store.getState().session;
  const pdfBytes = await createLetterPdf(SAMPLE_BILL);
  await addDocument(archive, pdfBytes);
  await addDraft(archive, pdfBytes);
  await createPickedFile(services, pdfBytes);
  services.notificationScheduler.requests.set('reminder', { id: 'reminder' });
  return { services, store, masterKey: await services.secureStorage.get(MASTER_KEY_NAME) };
}

async function expectEmptySession({ services, store, masterKey }) {
  const { database } = store.getState().session.archive;
  expect(await countDocuments(database)).toBe(0);
  expect(await database.query('SELECT id FROM drafts')).toEqual([]);
  expect(listStoredFiles(services)).toEqual([]);
  expect(await services.notificationScheduler.getScheduledIds()).toEqual([]);
  expect([...services.secureStorage.values.keys()]).toEqual([MASTER_KEY_NAME]);
  expect(await services.secureStorage.get(MASTER_KEY_NAME)).not.toBe(masterKey);
}

/** Makes the call of `port[method]` with the 0-based `callIndex` throw. */
function failCall(port, method, callIndex) {
  const original = port[method].bind(port);
  let callCount = 0;
  port[method] = (...args) => {
    if (callCount++ === callIndex) throw new Error(`Injected failure of ${method}`);
    return original(...args);
  };
}

test('erasing opens an empty archive under a new key', async () => {
  const context = await launchPopulatedSession();

  await context.store.getState().eraseAndReopen();

  await expectEmptySession(context);
});

test('a double tap erases once', async () => {
  const context = await launchPopulatedSession();
  const deleteDatabase = jest.spyOn(context.services.databaseDriver, 'delete');
  const { eraseAndReopen } = context.store.getState();

  await Promise.all([eraseAndReopen(), eraseAndReopen()]);

  expect(deleteDatabase).toHaveBeenCalledTimes(1);
});

test.each([
  ['secureStorage', 'delete', 0],
  ['secureStorage', 'delete', 1],
  ['secureStorage', 'delete', 2],
  ['fileSystem', 'deletePlaintextFiles', 0],
  ['notificationScheduler', 'clearAll', 0],
  ['databaseDriver', 'delete', 0],
  ['fileSystem', 'delete', 1],
  ['secureStorage', 'delete', 3],
])('the next launch completes an erasure that failed in %s.%s call %i', async (port, method, callIndex) => {
  const { services, store, masterKey } = await launchPopulatedSession();
  failCall(services[port], method, callIndex);
  await store.getState().eraseAndReopen();
  expect(store.getState().session).toMatchObject({ message: expect.stringContaining('Not everything') });

  await expectEmptySession({ services, store: await launchSession(services), masterKey });
});

test('an erasure that cannot start leaves the archive whole', async () => {
  const { services, store } = await launchPopulatedSession();
  const storedFiles = listStoredFiles(services).filter((uri) => uri.includes('attachments'));
  failCall(services.secureStorage, 'set', 0);
  await store.getState().eraseAndReopen();

  await store.getState().open();

  expect(await countDocuments(store.getState().session.archive.database)).toBe(1);
  expect(listStoredFiles(services)).toEqual(storedFiles);
});

test('no archive opens while the erasure keeps failing', async () => {
  const { services, store } = await launchPopulatedSession();
  services.notificationScheduler.clearAll = () => Promise.reject(new Error('Injected failure of clearAll'));
  await store.getState().eraseAndReopen();

  await store.getState().open();

  expect(store.getState().session.status).toBe('failed');
});

test('a closed session rejects further queries', async () => {
  const store = await launchSession(createTestServices());
  const { archive } = store.getState().session;

  await store.getState().close();

  await expect(countDocuments(archive.database)).rejects.toThrow();
});

test('closes an archive that was still opening', async () => {
  const store = createSessionStore(createTestServices());

  await Promise.all([store.getState().open(), store.getState().close()]);

  await expect(store.getState().session.archive.database.query('SELECT 1')).rejects.toThrow('closed');
});
