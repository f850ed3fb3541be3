import { createStore } from 'zustand/vanilla';
import type { Archive } from '@/core/archive/Archive';
import { coalesceCalls } from '@/core/async';
import { downloadFile } from '@/core/capture/downloadFile';
import { assertBatchSize, deletePickedFiles } from '@/core/capture/importBatch';
import { importDraft, type ImportRequest } from '@/core/capture/importDraft';
import { UNREADABLE_FILE_MESSAGE } from '@/core/capture/importErrors';
import { CancellationError, getUserMessage } from '@/core/errors';
import type { PickedFile } from '@/core/ports/filePicker';
import type { DocumentSource } from '@/models/document';
import { createBatchImportStore } from './batchImportStore';
import type { CaptureDestination, CaptureState, CaptureStep } from './captureState';
import { createPasswordPromptStore } from './passwordPromptStore';
import { getSharedStore } from './sharedStores';

export function createCaptureStore(archive: Archive) {
  const { camera, documentScanner, filePicker, fileSystem, incomingShares } = archive.services;
  const { requestPassword } = getSharedStore(archive, createPasswordPromptStore).getState();
  const { enqueueFiles } = getSharedStore(archive, createBatchImportStore).getState();
  /** Non-null while an operation runs. */
  let abortController: AbortController | null = null;

  return createStore<CaptureState>((set, get) => {
    function finishCapture(destination: CaptureDestination | null): void {
      set({ step: { name: 'idle' }, targetDraftId: undefined, targetBinder: undefined, destination });
    }

    function setProgress(step: CaptureStep, signal: AbortSignal): void {
      if (!signal.aborted) set({ step });
    }

    /** Ignores the call while another operation runs, such as after a double tap. */
    async function runOperation(operation: (signal: AbortSignal) => Promise<void>): Promise<void> {
      if (abortController) return;
      const { signal } = (abortController = new AbortController());
      await operation(signal).catch((error: unknown) => {
        if (signal.aborted) return;
        if (error instanceof CancellationError) finishCapture(null);
        else set({ step: { name: 'failed', message: getUserMessage(error, UNREADABLE_FILE_MESSAGE) } });
      });
      if (!signal.aborted) abortController = null;
    }

    async function readDocument(
      input: Pick<ImportRequest, 'files' | 'source' | 'sourceUrl'>,
      signal: AbortSignal,
    ) {
      const { targetDraftId, targetBinder } = get();
      setProgress({ name: 'reading', pageIndex: 0, pageCount: input.files.length }, signal);
      const draft = await importDraft(archive, {
        ...input,
        targetDraftId,
        binder: targetBinder,
        signal,
        onProgress: (pageIndex, pageCount) => setProgress({ name: 'reading', pageIndex, pageCount }, signal),
        requestPassword: (isRetry) => requestPassword({ isRetry }, signal),
      });
      if (!signal.aborted)
        finishCapture(targetDraftId ? null : { screen: 'Review', params: { draftId: draft.id } });
    }

    function startBatch(files: PickedFile[], source: DocumentSource): void {
      enqueueFiles(files, source, get().targetBinder);
      finishCapture({ screen: 'ReviewQueue' });
    }

    async function importPickedFiles(files: PickedFile[], source: DocumentSource, signal: AbortSignal) {
      assertBatchSize(fileSystem, files);
      if (files.length === 0) return;
      if (files.length === 1 || get().targetDraftId) await readDocument({ files, source }, signal);
      else if (source === 'photos') set({ step: { name: 'groupingPhotos', files } });
      else startBatch(files, source);
    }

    return {
      step: { name: 'idle' },
      destination: null,
      chooseSource: () => get().choosePageSource(),
      chooseSourceForBinder: (targetBinder) => set({ step: { name: 'choosingSource' }, targetBinder }),
      choosePageSource: (targetDraftId) => set({ step: { name: 'choosingSource' }, targetDraftId }),
      openCamera: (mode) =>
        runOperation(async (signal) => {
          if (!(await camera.requestPermission())) return set({ step: { name: 'cameraDenied' } });
          const files = mode === 'wholeSheet' ? await documentScanner.scanPages() : 'unavailable';
          const params = { draftId: get().targetDraftId, binder: get().targetBinder };
          if (files === 'unavailable') finishCapture({ screen: 'Camera', params });
          else if (files.length > 0) await readDocument({ files, source: 'camera' }, signal);
        }),
      importFromPicker: (source) =>
        runOperation(async (signal) => {
          const files = await (source === 'files' ? filePicker.pickFiles() : filePicker.pickPhotos());
          await importPickedFiles(files, source, signal);
        }),
      importPhotos: (files, grouping) =>
        runOperation(async (signal) => {
          if (grouping === 'oneEach') startBatch(files, 'photos');
          else await readDocument({ files, source: 'photos' }, signal);
        }),
      enterAddress: (address = '') => set({ step: { name: 'enteringAddress', address } }),
      importFromWeb: (url) =>
        runOperation(async (signal) => {
          const onProgress = (byteCount: number, totalByteCount: number | null) =>
            setProgress({ name: 'downloading', byteCount, totalByteCount }, signal);
          onProgress(0, null);
          await downloadFile(archive.services, url, { signal, onProgress }).then(
            (file) => readDocument({ files: [file], source: 'web', sourceUrl: url }, signal),
            (error: unknown) =>
              setProgress({ name: 'downloadFailed', address: url, message: getUserMessage(error) }, signal),
          );
        }),
      importIncomingShare: coalesceCalls(async () => {
        const files = await incomingShares.takeFiles();
        if (files.length === 0) return;
        assertBatchSize(fileSystem, files);
        // An unfinished capture keeps its sheet, and the share waits in the review queue.
        if (abortController || get().step.name === 'groupingPhotos') return enqueueFiles(files, 'files');
        finishCapture(null);
        void runOperation((signal) => importPickedFiles(files, 'files', signal));
      }),
      clearDestination: () => set({ destination: null }),
      cancel() {
        const { step } = get();
        if (step.name === 'groupingPhotos') deletePickedFiles(fileSystem, step.files);
        abortController?.abort();
        abortController = null;
        finishCapture(null);
      },
    };
  });
}
