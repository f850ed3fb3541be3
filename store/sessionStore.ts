import { createStore } from 'zustand/vanilla';
import type { Archive } from '@/core/archive/Archive';
import { eraseArchive, isEraseInterrupted } from '@/core/archive/eraseArchive';
import { openArchive } from '@/core/archive/openArchive';
import { createTaskQueue } from '@/core/async';
import { getSetting } from '@/core/database/settings';
import { getUserMessage, UserFacingError } from '@/core/errors';
import { DatabaseKeyError } from '@/core/ports/databaseDriver';
import type { Services } from '@/core/ports/services';
import { THEME_MODE_SETTING, type ThemeMode } from './appearanceStore';
import { createLockStore } from './lockStore';
import { getSharedStore } from './sharedStores';

export type Session =
  | { status: 'opening' }
  | { status: 'ready'; id: string; archive: Archive; initialThemeMode: ThemeMode }
  | { status: 'keyMissing' }
  | { status: 'failed'; message: string };

export interface SessionState {
  session: Session;
  /** Completes an interrupted erasure first. */
  open(): Promise<void>;
  /** Android recreates the root while JavaScript keeps running, so the previous archive must stop writing. */
  close(): Promise<void>;
  /** Deletes all data and opens an empty archive. */
  eraseAndReopen(): Promise<void>;
}

async function closeAndErase(services: Services, archive?: Archive): Promise<void> {
  try {
    await archive?.database.close();
    await eraseArchive(services);
  } catch (error) {
    throw new UserFacingError('eraseArchive failed', 'Not everything could be deleted. Please try again.', {
      cause: error,
    });
  }
}

async function openSession(services: Services): Promise<Session> {
  const archive = await openArchive(services);
  const initialThemeMode = await getSetting(archive.database, THEME_MODE_SETTING);
  await getSharedStore(archive, createLockStore).getState().loadSetting();
  return { status: 'ready', id: services.crypto.createUuid(), archive, initialThemeMode };
}

export function createSessionStore(services: Services) {
  // `close` waits for an `open` that is still running.
  const enqueue = createTaskQueue();
  return createStore<SessionState>((set, get) => {
    async function openAfter(prepare: () => Promise<void>, failureMessage: string): Promise<void> {
      set({ session: { status: 'opening' } });
      try {
        await enqueue(async () => {
          await prepare();
          set({ session: await openSession(services) });
        });
      } catch (error) {
        const message = getUserMessage(error, failureMessage);
        set({
          session:
            error instanceof DatabaseKeyError ? { status: 'keyMissing' } : { status: 'failed', message },
        });
      }
    }
    return {
      session: { status: 'opening' },
      open: () =>
        openAfter(async () => {
          if (await isEraseInterrupted(services)) await closeAndErase(services);
          else services.fileSystem.deletePlaintextFiles();
        }, 'Nothing was changed. Please try again.'),
      close: () =>
        enqueue(async () => {
          const { session } = get();
          if (session.status === 'ready') await session.archive.database.close();
        }),
      async eraseAndReopen() {
        const { session } = get();
        if (session.status === 'opening') return;
        await openAfter(
          () => closeAndErase(services, session.status === 'ready' ? session.archive : undefined),
          'Your data was deleted, but the app couldn’t start again. Please try again.',
        );
      },
    };
  });
}
