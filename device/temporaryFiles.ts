import { Directory, File } from 'expo-file-system';
import { fileSystem } from './fileSystem';

let directoryCount = 0;

/** Returns a new file in the temporary directory. The file does not exist yet, but its parent directory does. */
export function createTemporaryFile(): File {
  const directory = new Directory(
    fileSystem.temporaryDirectory,
    `received-${Date.now()}-${++directoryCount}`,
  );
  directory.create({ intermediates: true });
  return new File(directory, 'content');
}

/** Returns the new URI. A missing `file` gets one too, so that the import reports it. */
export async function moveToTemporaryDirectory(file: File): Promise<string> {
  const outputFile = createTemporaryFile();
  if (file.exists) await file.move(outputFile);
  return outputFile.uri;
}
