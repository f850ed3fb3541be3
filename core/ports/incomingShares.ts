import type { PickedFile } from './filePicker';

/** Files that other apps shared with this one. A pending share survives `FileSystem.deletePlaintextFiles`. */
export interface IncomingShares {
  /** Moves the pending share's files to the temporary directory and clears the share. Calls must not overlap. */
  takeFiles(): Promise<PickedFile[]>;
}
