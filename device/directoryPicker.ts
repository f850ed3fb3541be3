import { Directory, FileMode, type File } from 'expo-file-system';
import { concatBytes } from '@/core/bytes';
import type { DirectoryPicker, PickedDirectory } from '@/core/ports/directoryPicker';
import type { FileWriter } from '@/core/ports/fileSystem';

const APPEND_BYTE_COUNT = 2 * 1024 * 1024;

/** iOS refuses an existing name. Android's document providers also number it themselves. */
function findUnusedName(directory: Directory, name: string): string {
  const usedNames = new Set(directory.list().map((entry) => entry.name));
  let unusedName = name;
  for (let copyNumber = 2; usedNames.has(unusedName); copyNumber++) {
    unusedName = name.replace(/(\.\w+)?$/, ` (${copyNumber})$1`);
  }
  return unusedName;
}

function openHandleWriter(file: File): FileWriter {
  const handle = file.open(FileMode.WriteOnly);
  return { write: (bytes) => handle.writeBytes(bytes), close: () => handle.close() };
}

/**
 * The handle of a content URI keeps no reference to its ParcelFileDescriptor, which garbage collection then closes
 * in the middle of a long write. Each append opens the file itself, so appends are batched.
 */
function openAppendingWriter(file: File): FileWriter {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  function flushChunks(): void {
    byteCount = 0;
    if (chunks.length > 0) file.write(concatBytes(chunks.splice(0)), { append: true });
  }
  return {
    write(bytes) {
      chunks.push(bytes);
      byteCount += bytes.length;
      if (byteCount >= APPEND_BYTE_COUNT) flushChunks();
    },
    close: flushChunks,
  };
}

function toPickedDirectory(directory: Directory): PickedDirectory {
  return {
    createFile(name, mimeType) {
      const file = directory.createFile(findUnusedName(directory, name), mimeType);
      const writer = file.uri.startsWith('content://') ? openAppendingWriter(file) : openHandleWriter(file);
      return { ...writer, delete: () => file.delete() };
    },
  };
}

export const directoryPicker: DirectoryPicker = {
  async pickDirectory() {
    try {
      return toPickedDirectory(await Directory.pickDirectoryAsync());
    } catch (error) {
      // Both platforms reject on cancellation, with different codes and this text.
      if (String(error).includes('cancelled by the user')) return null;
      throw error;
    }
  },
};
