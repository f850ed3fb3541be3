import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileSystem } from '@/core/ports/fileSystem';

const TEMPORARY_DIRECTORY_NAME = 'plaintext';
const LIBRARY_CACHE_DIRECTORY_NAMES = [
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  // Android only: copies of a share that was already taken, and the scanner's pages.
  'expo-sharing',
  'mlkit_docscan_ui_client',
];
const IOS_SCAN_FILE_NAME = /^DOCUMENT_SCAN_.*\.jpg$/;
const IOS_INBOX_DIRECTORY_NAME = /-Inbox$/;

function removeTrailingSlash(uri: string): string {
  return uri.replace(/\/$/, '');
}

function getEntry(uri: string): File | Directory {
  return Paths.info(uri).isDirectory ? new Directory(uri) : new File(uri);
}

function deleteEntry(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function deleteMatchingEntries(directory: Directory, namePattern: RegExp): void {
  if (!directory.exists) return;
  for (const entry of directory.list()) if (namePattern.test(entry.name)) entry.delete();
}

/** iOS copies a picked file to tmp/<bundle identifier>-Inbox before expo-document-picker copies it to the cache. */
export function deleteDocumentPickerInbox(): void {
  deleteMatchingEntries(new Directory(Paths.document.parentDirectory, 'tmp'), IOS_INBOX_DIRECTORY_NAME);
}

export const fileSystem: FileSystem = {
  dataDirectory: removeTrailingSlash(Paths.document.uri),
  temporaryDirectory: removeTrailingSlash(new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME).uri),
  openReader(uri) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    return {
      byteCount: handle.size ?? 0,
      read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: () => handle.close(),
    };
  },
  openWriter(uri) {
    const file = new File(uri);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return { write: (bytes) => handle.writeBytes(bytes), close: () => handle.close() };
  },
  exists: (uri) => Paths.info(uri).exists,
  getByteCount(uri) {
    const entry = getEntry(uri);
    return entry.exists ? (entry.size ?? 0) : 0;
  },
  getAvailableByteCount: () => Paths.availableDiskSpace,
  delete: (uri) => deleteEntry(getEntry(uri)),
  deletePlaintextFiles() {
    for (const name of [TEMPORARY_DIRECTORY_NAME, ...LIBRARY_CACHE_DIRECTORY_NAMES]) {
      deleteEntry(new Directory(Paths.cache, name));
    }
    deleteMatchingEntries(Paths.document, IOS_SCAN_FILE_NAME);
    deleteDocumentPickerInbox();
  },
};
