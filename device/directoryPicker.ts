import { Directory, FileMode } from 'expo-file-system';
import type { DirectoryPicker, PickedDirectory } from '@/core/ports/directoryPicker';

function findUnusedName(directory: Directory, name: string): string {
  const usedNames = new Set(directory.list().map((entry) => entry.name));
  let unusedName = name;
  for (let copyNumber = 2; usedNames.has(unusedName); copyNumber++) {
    unusedName = name.replace(/(\.\w+)?$/, ` (${copyNumber})$1`);
  }
  return unusedName;
}

function toPickedDirectory(directory: Directory): PickedDirectory {
  return {
    createFile(name, mimeType) {
      const file = directory.createFile(findUnusedName(directory, name), mimeType);
      const handle = file.open(FileMode.WriteOnly);
      return {
        write: (bytes) => handle.writeBytes(bytes),
        close: () => handle.close(),
        delete: () => file.delete(),
      };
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
