import type { FileReader } from './fileSystem';

export interface BackupPicker {
  /** Returns the chosen file, open, or null if the user cancels. `close` also deletes a copy that the picker made. */
  pickBackup(): Promise<FileReader | null>;
}
