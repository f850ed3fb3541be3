import type { Archive } from '@/core/archive/Archive';
import { CancellationError, getUserMessage } from '@/core/errors';
import type { PickedFile } from '@/core/ports/filePicker';
import type { FileSystem } from '@/core/ports/fileSystem';
import type { DocumentSource } from '@/models/document';
import type { BinderChoice } from './draft';
import { importDraft } from './importDraft';
import { ImportError, MAX_BATCH_FILE_COUNT, UNREADABLE_FILE_MESSAGE } from './importErrors';

export interface BatchFailure {
  fileName: string;
  message: string;
}

interface BatchRequest {
  files: PickedFile[];
  source: DocumentSource;
  binder?: BinderChoice;
  signal: AbortSignal;
  /** Rejects with `CancellationError` to skip the file. */
  requestPassword(fileName: string, isRetry: boolean): Promise<string>;
  /** `failure` is null if the file became a draft. */
  onFileFinished(failure: BatchFailure | null): void;
}

export function deletePickedFiles(fileSystem: FileSystem, files: PickedFile[]): void {
  for (const { uri } of files) fileSystem.delete(uri);
}

/** Deletes `files` and throws `ImportError` if there are more than `MAX_BATCH_FILE_COUNT`. */
export function assertBatchSize(fileSystem: FileSystem, files: PickedFile[]): void {
  if (files.length <= MAX_BATCH_FILE_COUNT) return;
  deletePickedFiles(fileSystem, files);
  throw new ImportError('tooManyFiles');
}

function getFailureMessage(error: unknown): string {
  return error instanceof CancellationError
    ? 'Skipped, because it needs a password.'
    : getUserMessage(error, UNREADABLE_FILE_MESSAGE);
}

/** Stores one draft per file. A failed file does not stop the rest; cancelling keeps the drafts so far. */
export async function importBatch(archive: Archive, request: BatchRequest): Promise<void> {
  const { files, source, binder, signal } = request;
  for (const file of files) {
    if (signal.aborted) break;
    const failure = await importDraft(archive, {
      files: [file],
      source,
      binder,
      signal,
      requestPassword: (isRetry) => request.requestPassword(file.name, isRetry),
    }).then(
      () => null,
      (error: unknown) => ({ fileName: file.name, message: getFailureMessage(error) }),
    );
    if (!signal.aborted) request.onFileFinished(failure);
  }
  deletePickedFiles(archive.services.fileSystem, files);
}
