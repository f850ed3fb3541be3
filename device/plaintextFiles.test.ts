import { getDocumentAsync } from 'expo-document-picker';
import { clearSharedPayloads, getResolvedSharedPayloadsAsync, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';
import NativeScanner from 'react-native-document-scanner-plugin';
import { createBackupPicker } from './backupPicker';
import { createDocumentScanner } from './documentScanner';
import { fileSystem } from './fileSystem';
import { createIncomingShares } from './incomingShares';

const mockFileUris = new Set();

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('react-native-document-scanner-plugin', () => ({ scanDocument: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({
  clearSharedPayloads: jest.fn(),
  getResolvedSharedPayloadsAsync: jest.fn(),
  getSharedPayloads: jest.fn(),
}));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
      this.name = this.uri.split('/').at(-1);
    }
    get parentDirectory() {
      return new Entry(this.uri.slice(0, this.uri.lastIndexOf('/')));
    }
    get exists() {
      return this.listFileUris().length > 0;
    }
    listFileUris() {
      return [...mockFileUris].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
    }
    list() {
      return this.listFileUris().map((uri) => new Entry(this, uri.slice(this.uri.length).split('/')[1]));
    }
    create() {}
    delete() {
      for (const uri of this.listFileUris()) mockFileUris.delete(uri);
    }
    open() {
      return { close() {} };
    }
    async copy({ uri }) {
      mockFileUris.add(uri);
    }
    async move({ uri }) {
      this.delete();
      mockFileUris.add(uri);
    }
  }
  const Paths = {
    document: new Entry('file:///app/Documents'),
    cache: new Entry('file:///app/Caches'),
    info: () => ({}),
  };
  return { Directory: Entry, File: Entry, FileMode: {}, Paths };
});

beforeEach(() => {
  mockFileUris.clear();
  jest.clearAllMocks();
});

test('deletes the leftovers of the scanner, camera and pickers, and keeps stored data and a pending share', () => {
  const keptUris = ['file:///app/Documents/attachments/a', 'file:///group/expo-sharing/1/bill.pdf'];
  const leftoverUris = [
    'file:///app/Documents/DOCUMENT_SCAN_0_20270110_081500.jpg',
    'file:///app/Caches/Camera/a.jpg',
    'file:///app/Caches/mlkit_docscan_ui_client/a.jpg',
    'file:///app/tmp/app.duefolio-Inbox/bill.pdf',
  ];
  for (const uri of [...keptUris, ...leftoverUris]) mockFileUris.add(uri);

  fileSystem.deletePlaintextFiles();

  expect([...mockFileUris]).toEqual(keptUris);
});

test.each([
  ['ios', 'file:///group/expo-sharing/1/bill.pdf', 'file:///group/expo-sharing/1/bill.pdf'],
  ['android', 'content://mail/1', 'file:///app/Caches/expo-sharing/1/bill.pdf'],
])(
  'moves a file shared on %s to the temporary directory and clears the share',
  async (platform, value, contentUri) => {
    Platform.OS = platform;
    mockFileUris.add(contentUri);
    getSharedPayloads.mockReturnValue([{ shareType: 'file', value }]);
    getResolvedSharedPayloadsAsync.mockResolvedValue([{ contentUri }]);

    const files = await createIncomingShares().takeFiles();

    expect(files).toEqual([
      { name: 'bill.pdf', uri: expect.stringContaining(fileSystem.temporaryDirectory) },
    ]);
    expect([...mockFileUris]).toEqual([files[0].uri]);
    expect(clearSharedPayloads).toHaveBeenCalled();
  },
);

test.each(['ios', 'android'])('does not resolve a link shared on %s', async (platform) => {
  Platform.OS = platform;
  getSharedPayloads.mockReturnValue([{ shareType: 'url', value: 'https://example.com' }]);

  expect(await createIncomingShares().takeFiles()).toEqual([]);
  expect(getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
});

test('moves scanned pages out of the documents directory', async () => {
  const scannedImages = [0, 1].map((index) => `file:///app/Documents/DOCUMENT_SCAN_${index}.jpg`);
  for (const uri of scannedImages) mockFileUris.add(uri);
  NativeScanner.scanDocument.mockResolvedValue({ scannedImages });

  const pages = await createDocumentScanner().scanPages();

  const temporaryUri = expect.stringContaining(fileSystem.temporaryDirectory);
  expect([...mockFileUris]).toEqual([temporaryUri, temporaryUri]);
  expect(pages.map(({ uri }) => uri)).toEqual([...mockFileUris]);
});

test.each([
  ['ios', 'file:///app/tmp/app.duefolio-Inbox/a.duefolio', []],
  ['android', 'content://drive/1', ['content://drive/1']],
])("deletes only the app's copy of a backup picked on %s", async (platform, uri, expectedUris) => {
  Platform.OS = platform;
  mockFileUris.add(uri);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri }] });

  (await createBackupPicker().pickBackup()).close();

  expect([...mockFileUris]).toEqual(expectedUris);
});
