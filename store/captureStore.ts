import { createStore } from 'zustand/vanilla';
import type { Archive } from '@/core/archive/Archive';
import { importDraft } from '@/core/capture/importDraft';
import { CancellationError, getUserMessage } from '@/core/errors';
import type { PickedFile } from '@/core/ports/filePicker';
import type { DocumentSource } from '@/models/document';

export type CaptureStep =
  | { name: 'idle' }
  | { name: 'choosingSource' }
  | { name: 'reading'; pageIndex: number; pageCount: number }
  | { name: 'enteringPassword'; isRetry: boolean; submitPassword(password: string): void }
  | { name: 'failed'; message: string };

interface CaptureState {
  step: CaptureStep;
  chooseSource(): void;
  /** Resolves to the id of the new draft, or null after a cancellation or failure. */
  importFromPicker(source: 'files' | 'photos'): Promise<string | null>;
  cancel(): void;
}

export function createCaptureStore(archive: Archive) {
  let abortController = new AbortController();

  return createStore<CaptureState>((set) => {
    function importFiles(files: PickedFile[], source: DocumentSource, signal: AbortSignal) {
      set({ step: { name: 'reading', pageIndex: 0, pageCount: 1 } });
      return importDraft(archive, {
        files,
        source,
        signal,
        onProgress: (pageIndex, pageCount) => set({ step: { name: 'reading', pageIndex, pageCount } }),
        requestPassword: (isRetry) =>
          new Promise((submitPassword, reject) => {
            signal.addEventListener('abort', () => reject(new CancellationError()));
            set({ step: { name: 'enteringPassword', isRetry, submitPassword } });
          }),
      });
    }

    return {
      step: { name: 'idle' },
      chooseSource: () => set({ step: { name: 'choosingSource' } }),
      async importFromPicker(source) {
        const { filePicker } = archive.services;
        const { signal } = (abortController = new AbortController());
        try {
          const files = await (source === 'files' ? filePicker.pickFiles() : filePicker.pickPhotos());
          if (files.length === 0) return null;
          const draft = await importFiles(files, source, signal);
          set({ step: { name: 'idle' } });
          return draft.id;
        } catch (error) {
          if (!signal.aborted)
            set({ step: { name: 'failed', message: getUserMessage(error, 'Couldn’t read this file.') } });
          return null;
        }
      },
      cancel() {
        abortController.abort();
        set({ step: { name: 'idle' } });
      },
    };
  });
}
