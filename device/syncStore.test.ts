import { createSyncStore } from './syncStore';

const mockModule = { createZone: jest.fn(), putBlob: jest.fn(), getBlob: jest.fn(), listChanges: jest.fn() };

jest.mock('expo', () => ({ requireNativeModule: () => mockModule }));

function createNativeError(reason: string): Error {
  return Object.assign(new Error(reason), { code: `ERR_ICLOUD_${reason}` });
}

function addChangePage(
  changeToken: string,
  changedIds: string[],
  deletedIds: string[] = [],
  hasMore = false,
) {
  mockModule.listChanges.mockResolvedValueOnce({ changeToken, changedIds, deletedIds, hasMore });
}

beforeEach(() => jest.resetAllMocks());

test('list reads every page', async () => {
  addChangePage('first', ['a'], [], true);
  addChangePage('second', ['b']);

  expect(await createSyncStore().list()).toEqual(['a', 'b']);
});

test('a later list applies only the changes since the last', async () => {
  const syncStore = createSyncStore();
  addChangePage('first', ['a', 'b']);
  await syncStore.list();
  addChangePage('second', ['c'], ['a']);

  expect(await syncStore.list()).toEqual(['b', 'c']);
  expect(mockModule.listChanges).toHaveBeenLastCalledWith('first');
});

test('list starts again after a failure', async () => {
  const syncStore = createSyncStore();
  addChangePage('first', ['a']);
  await syncStore.list();
  mockModule.listChanges.mockRejectedValueOnce(createNativeError('UNAVAILABLE'));
  await expect(syncStore.list()).rejects.toThrow();
  addChangePage('second', ['b']);

  expect(await syncStore.list()).toEqual(['b']);
});

test('a missing zone lists as empty', async () => {
  mockModule.listChanges.mockRejectedValue(createNativeError('ZONE_MISSING'));

  expect(await createSyncStore().list()).toEqual([]);
});

test('put creates a missing zone and tries again', async () => {
  mockModule.putBlob.mockRejectedValueOnce(createNativeError('ZONE_MISSING'));

  await createSyncStore().put('a', new Uint8Array(1));

  expect([mockModule.createZone.mock.calls.length, mockModule.putBlob.mock.calls.length]).toEqual([1, 2]);
});

test.each([
  ['NOT_SIGNED_IN', 'notSignedIn'],
  ['QUOTA_EXCEEDED', 'quotaExceeded'],
  ['OFFLINE', 'offline'],
  ['UNAVAILABLE', 'unavailable'],
])('the native code %s becomes the reason %s', async (code, reason) => {
  mockModule.getBlob.mockRejectedValue(createNativeError(code));

  await expect(createSyncStore().get('a')).rejects.toMatchObject({ reason });
});
