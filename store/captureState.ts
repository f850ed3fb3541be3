import type { PickedFile } from '@/core/ports/filePicker';

export type CameraMode = 'wholeSheet' | 'page';

/** Each step but `idle` is one sheet. */
export type CaptureStep =
  | { name: 'idle' }
  | { name: 'choosingSource' }
  | { name: 'cameraDenied' }
  | { name: 'groupingPhotos'; files: PickedFile[] }
  | { name: 'enteringAddress'; address: string }
  | { name: 'downloading'; byteCount: number; totalByteCount: number | null }
  | { name: 'downloadFailed'; address: string; message: string }
  | { name: 'reading'; pageIndex: number; pageCount: number }
  | { name: 'failed'; message: string };

export type CaptureDestination =
  { screen: 'Camera'; draftId?: string } | { screen: 'Review'; draftId: string } | { screen: 'ReviewQueue' };

export interface CaptureState {
  step: CaptureStep;
  /** The draft that receives the captured pages; undefined for a new document. */
  targetDraftId?: string;
  /** The screen to open next. The component that opens it calls `clearDestination`. */
  destination: CaptureDestination | null;
  chooseSource(): void;
  choosePageSource(targetDraftId?: string): void;
  openCamera(mode: CameraMode): Promise<void>;
  importFromPicker(source: 'files' | 'photos'): Promise<void>;
  importPhotos(files: PickedFile[], grouping: 'oneDocument' | 'oneEach'): Promise<void>;
  enterAddress(address?: string): void;
  importFromWeb(url: string): Promise<void>;
  importIncomingShare(): Promise<void>;
  clearDestination(): void;
  cancel(): void;
}
