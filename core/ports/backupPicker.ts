import type { FileReader } from './fileSystem';

export interface PickedBackup {
  openReader(): FileReader;
  /** Deletes the picker's copy of the file, if it made one. The user's file stays. */
  release(): void;
}

export interface BackupPicker {
  /** Returns null if the user cancels. */
  pickBackup(): Promise<PickedBackup | null>;
}
