import { createStore } from 'zustand/vanilla';
import type { Archive } from '@/core/archive/Archive';
import { createTaskQueue } from '@/core/async';
import { CancellationError, getUserMessage } from '@/core/errors';
import { exportDocuments, type ExportProgress, type ExportResult } from '@/core/export/exportDocuments';
import { ZIP_MIME_TYPE } from '@/core/export/writeParts';
import type { PickedDirectory } from '@/core/ports/directoryPicker';
import type { ExportRequest } from '@/models/export';

/** The number of progress updates in a phase, which limits how often the sheet renders. */
const PROGRESS_STEP_COUNT = 200;

export type ExportStep =
  | { name: 'idle' }
  | { name: 'running'; progress: ExportProgress | null }
  | { name: 'choosingDirectory'; zipCount: number; chooseDirectory(): Promise<void> }
  | { name: 'done'; result: ExportResult }
  | { name: 'failed'; message: string; request: ExportRequest };

interface ExportState {
  step: ExportStep;
  startExport(request: ExportRequest): Promise<void>;
  shareResult(): Promise<void>;
  /** Cancels a running export. */
  closeExport(): void;
}

function getProgressKey({ phase, completed, total }: ExportProgress): string {
  return `${phase} ${Math.floor((completed / total) * PROGRESS_STEP_COUNT)}`;
}

export function createExportStore(archive: Archive) {
  const { appLifecycle, directoryPicker, fileSystem, shareSheet } = archive.services;
  // A new export waits until a cancelled one has cleaned up.
  const enqueue = createTaskQueue();
  let abortController = new AbortController();

  return createStore<ExportState>((set, get) => {
    function reportProgress(progress: ExportProgress, signal: AbortSignal): void {
      const { step } = get();
      const currentKey = step.name === 'running' && step.progress && getProgressKey(step.progress);
      if (!signal.aborted && currentKey !== getProgressKey(progress))
        set({ step: { name: 'running', progress } });
    }

    function requestDirectory(zipCount: number, signal: AbortSignal): Promise<PickedDirectory> {
      return new Promise((resolve, reject) => {
        signal.addEventListener('abort', () => reject(new CancellationError()));
        async function chooseDirectory() {
          const directory = await directoryPicker.pickDirectory();
          if (directory) resolve(directory);
        }
        set({ step: { name: 'choosingDirectory', zipCount, chooseDirectory } });
      });
    }

    /** Returns null after a failure or cancellation. */
    async function runExport(request: ExportRequest, signal: AbortSignal): Promise<ExportResult | null> {
      try {
        const result = await exportDocuments(archive, request, {
          signal,
          onProgress: (progress) => reportProgress(progress, signal),
          requestDirectory: (zipCount) => requestDirectory(zipCount, signal),
        });
        if (!signal.aborted) return result;
        if (result.zipUri) fileSystem.delete(result.zipUri);
      } catch (error) {
        const message = getUserMessage(error, 'Your documents are unchanged. Please try again.');
        if (!signal.aborted) set({ step: { name: 'failed', message, request } });
      }
      return null;
    }

    return {
      step: { name: 'idle' },
      async startExport(request) {
        abortController.abort();
        const { signal } = (abortController = new AbortController());
        set({ step: { name: 'running', progress: null } });
        // After a stay in the background the app may be locked, and the share sheet would open above the lock.
        let wasInBackground = false;
        const unsubscribe = appLifecycle.subscribe((state) => (wasInBackground ||= state === 'background'));
        const result = await enqueue(() => runExport(request, signal));
        unsubscribe();
        if (!result) return;
        set({ step: { name: 'done', result } });
        if (!wasInBackground && result.damagedDocuments.length === 0) await get().shareResult();
      },
      async shareResult() {
        const { step } = get();
        if (step.name === 'done' && step.result.zipUri)
          await shareSheet.shareFile(step.result.zipUri, ZIP_MIME_TYPE);
      },
      closeExport() {
        abortController.abort();
        set({ step: { name: 'idle' } });
      },
    };
  });
}
