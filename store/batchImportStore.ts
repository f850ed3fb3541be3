import { createStore } from 'zustand/vanilla';
import type { Archive } from '@/core/archive/Archive';
import { createTaskQueue } from '@/core/async';
import type { BinderChoice } from '@/core/capture/draft';
import { importBatch, type BatchFailure } from '@/core/capture/importBatch';
import type { PickedFile } from '@/core/ports/filePicker';
import type { DocumentSource } from '@/models/document';
import { createPasswordPromptStore } from './passwordPromptStore';
import { getSharedStore } from './sharedStores';

interface BatchImportState {
  /** Null while no batch is running. */
  progress: { finishedCount: number; fileCount: number } | null;
  failures: BatchFailure[];
  /** Imports in the background, after any batch that is already running. */
  enqueueFiles(files: PickedFile[], source: DocumentSource, binder?: BinderChoice): void;
  cancel(): void;
  clearFailures(): void;
}

export function createBatchImportStore(archive: Archive) {
  const enqueue = createTaskQueue();
  const { requestPassword } = getSharedStore(archive, createPasswordPromptStore).getState();
  let abortController = new AbortController();

  return createStore<BatchImportState>((set, get) => {
    function advanceProgress(finishedIncrement: number, fileIncrement: number): void {
      const finishedCount = (get().progress?.finishedCount ?? 0) + finishedIncrement;
      const fileCount = (get().progress?.fileCount ?? 0) + fileIncrement;
      set({ progress: finishedCount < fileCount ? { finishedCount, fileCount } : null });
    }

    return {
      progress: null,
      failures: [],
      enqueueFiles(files, source, binder) {
        const { signal } = abortController;
        advanceProgress(0, files.length);
        void enqueue(() =>
          importBatch(archive, {
            files,
            source,
            binder,
            signal,
            requestPassword: (fileName, isRetry) => requestPassword({ fileName, isRetry }, signal),
            onFileFinished(failure) {
              if (failure) set({ failures: [...get().failures, failure] });
              advanceProgress(1, 0);
            },
          }),
        );
      },
      cancel() {
        abortController.abort();
        abortController = new AbortController();
        set({ progress: null });
      },
      clearFailures: () => set({ failures: [] }),
    };
  });
}
