import { createStore } from 'zustand/vanilla';
import type { Archive } from '@/core/archive/Archive';
import { readHeader } from '@/core/backup/backupHeader';
import { unlockBackup } from '@/core/backup/readBackup';
import {
  replaceUnreadableArchive,
  restoreArchive,
  type RestoreResult,
  type RestoreSource,
} from '@/core/backup/restoreSource';
import { getUserMessage } from '@/core/errors';
import type { FileReader } from '@/core/ports/fileSystem';
import type { Services } from '@/core/ports/services';
import { findRemoteCopy } from '@/core/sync/syncSetup';
import { createTransferRunner } from './transferProgress';

export type RestoreStep =
  | { name: 'chooseSource'; errorMessage?: string }
  | { name: 'enterPassphrase' | 'enterCode' | 'restore' }
  | { name: 'confirmReplacement'; source: RestoreSource }
  | { name: 'done'; result: RestoreResult };

export interface RestoreState {
  step: RestoreStep;
  progress: number;
  chooseBackupFile(): Promise<void>;
  chooseRemoteCopy(): Promise<void>;
  /** Rejects, and keeps the step, if `passphrase` is wrong. */
  submitPassphrase(passphrase: string): Promise<void>;
  /** Rejects, and keeps the step, if `code` is wrong. */
  submitCode(code: string): Promise<void>;
  restore(source: RestoreSource): Promise<void>;
  cancel(): void;
}

/** `archive` is null on the missing-key screen, where a restore replaces the unreadable data. */
export function createRestoreStore(services: Services, archive: Archive | null) {
  return createStore<RestoreState>((set, get) => {
    const runner = createTransferRunner((progress) => set({ progress: progress ?? 0 }));
    let file: FileReader | null = null;

    function finishRestore(step: RestoreStep): void {
      file?.close();
      file = null;
      set({ step });
    }

    function showFailure(error: unknown): void {
      finishRestore({
        name: 'chooseSource',
        errorMessage: getUserMessage(error, 'Couldn’t restore. Please try again.'),
      });
    }

    function acceptSource(source: RestoreSource): void {
      if (archive) void get().restore(source);
      else set({ step: { name: 'confirmReplacement', source } });
    }

    async function pickFile(): Promise<void> {
      file = await services.backupPicker.pickBackup();
      if (!file) return;
      readHeader(services.crypto, file);
      set({ step: { name: 'enterPassphrase' } });
    }

    async function openRemoteCopy(code?: string): Promise<void> {
      const credentials = await findRemoteCopy(services, code);
      if (credentials) acceptSource({ credentials });
      else set({ step: { name: 'enterCode' } });
    }

    return {
      step: { name: 'chooseSource' },
      progress: 0,
      chooseBackupFile: () => pickFile().catch(showFailure),
      chooseRemoteCopy: () => openRemoteCopy().catch(showFailure),
      submitCode: openRemoteCopy,
      async submitPassphrase(passphrase) {
        if (file) acceptSource({ backup: await unlockBackup(services.crypto, file, passphrase) });
      },
      async restore(source) {
        if (get().step.name === 'restore') return;
        set({ step: { name: 'restore' } });
        await runner
          .run((options) =>
            archive
              ? restoreArchive(archive, source, options)
              : replaceUnreadableArchive(services, source, options),
          )
          .then(
            (result) => finishRestore(result ? { name: 'done', result } : { name: 'chooseSource' }),
            showFailure,
          );
      },
      cancel: () =>
        get().step.name === 'restore' ? runner.cancel() : finishRestore({ name: 'chooseSource' }),
    };
  });
}
