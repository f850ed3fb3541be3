import type { PickedFile } from './filePicker';

/** The system's scanner, with edge detection and automatic cropping. */
export interface DocumentScanner {
  /** Returns one image per page, or an empty array if the user cancels. It requires the camera permission. */
  scanPages(): Promise<PickedFile[] | 'unavailable'>;
}
