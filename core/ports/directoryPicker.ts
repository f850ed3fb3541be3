import type { FileWriter } from './fileSystem';

export interface PickedDirectory {
  /** Creates a file. It never replaces an existing one: the name gets a number instead. */
  createFile(name: string, mimeType: string): FileWriter & { delete(): void };
}

export interface DirectoryPicker {
  /** Returns null if the user cancels. */
  pickDirectory(): Promise<PickedDirectory | null>;
}
