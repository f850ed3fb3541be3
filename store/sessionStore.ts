import { createStore } from 'zustand/vanilla';
import type { Archive } from '@/core/archive/Archive';
import { eraseArchive } from '@/core/archive/eraseArchive';
import { openArchive } from '@/core/archive/openArchive';
import { getSetting } from '@/core/database/settings';
import { getUserMessage } from '@/core/errors';
import { DatabaseKeyError } from '@/core/ports/databaseDriver';
import type { Services } from '@/core/ports/services';
import { THEME_MODE_SETTING, type ThemeMode } from './appearanceStore';

export type Session =
  | { status: 'opening' }
  | { status: 'ready'; archive: Archive; initialThemeMode: ThemeMode }
  | { status: 'keyMissing' }
  | { status: 'failed'; message: string };

export interface SessionState {
  session: Session;
  open(): Promise<void>;
  /** Deletes all data and opens an empty archive. */
  eraseAndReopen(): Promise<void>;
}

export function createSessionStore(services: Services) {
  return createStore<SessionState>((set, get) => {
    async function openAfter(prepare: () => unknown, failureMessage: string): Promise<void> {
      set({ session: { status: 'opening' } });
      try {
        await prepare();
        const archive = await openArchive(services);
        const initialThemeMode = await getSetting(archive.database, THEME_MODE_SETTING);
        set({ session: { status: 'ready', archive, initialThemeMode } });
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
        openAfter(() => services.fileSystem.deletePlaintextFiles(), 'Nothing was changed. Please try again.'),
      eraseAndReopen() {
        const { session } = get();
        return openAfter(async () => {
          if (session.status === 'ready') await session.archive.database.close();
          await eraseArchive(services);
        }, 'Not everything could be deleted. Please try again.');
      },
    };
  });
}
