import type { BinderChoice } from '@/core/capture/draft';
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
  | { screen: 'Camera'; params: { draftId?: string; binder?: BinderChoice } }
  | { screen: 'Review'; params: { draftId: string } }
  | { screen: 'ReviewQueue' };

export interface CaptureState {
  step: CaptureStep;
  /** The draft that receives the captured pages; undefined for a new document. */
  targetDraftId?: string;
  /** The binder of the new documents; undefined if each gets a suggestion. */
  targetBinder?: BinderChoice;
  /** The screen to open next. The component that opens it calls `clearDestination`. */
  destination: CaptureDestination | null;
  chooseSource(): void;
  chooseSourceForBinder(binder?: BinderChoice): void;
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
