import { createStore } from 'zustand/vanilla';
import type { Archive } from '@/core/archive/Archive';
import { getSetting, setSetting } from '@/core/database/settings';
import { UserFacingError } from '@/core/errors';
import { LOCK_SETTING, LOCK_TIMEOUT_MS } from '@/core/lock/lockSetting';
import type { AuthenticationResult } from '@/core/ports/authenticator';
import type { AppState, Unsubscribe } from '@/core/ports/system';

interface LockState {
  isEnabled: boolean;
  isLocked: boolean;
  /** False until the first unlock after launch. */
  hasBeenUnlocked: boolean;
  /** Changes in the same update as `isLocked`, so that no frame has neither the overlay nor the lock screen. */
  isAppActive: boolean;
  /** The result of the last prompt since the app locked. */
  lastResult: AuthenticationResult | null;
  loadSetting(): Promise<void>;
  /** Follows the app state. Unsubscribing locks the app, because the background time is then unknown. */
  observeAppState(): Unsubscribe;
  unlock(): Promise<void>;
  /** Unlocks a phone whose screen lock was removed, and prompts on any other. */
  unlockWithoutScreenLock(): Promise<void>;
  /** Changes nothing if the prompt is cancelled. Throws `UserFacingError` for another unsuccessful result. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

const UNLOCKED = { isLocked: false, hasBeenUnlocked: true, lastResult: null };
const UNLOCK_PROMPT = 'Unlock Duefolio';
const SETTING_FAILURE_MESSAGES = {
  failed: 'Couldn’t confirm that it’s you. Please try again.',
  noScreenLock: 'Set a passcode or screen lock in your phone’s settings first.',
};

export function createLockStore({ database, services }: Archive) {
  const { appLifecycle, authenticator, clock } = services;
  let backgroundStartMs: number | null = null;
  let isAutomaticPromptDue = false;
  let isPromptOpen = false;

  return createStore<LockState>((set, get) => {
    /** Any successful authentication unlocks, because the timeout can elapse while a prompt is open. */
    async function authenticateUser(promptMessage: string): Promise<AuthenticationResult> {
      if (isPromptOpen) return 'cancelled';
      isPromptOpen = true;
      const result = await authenticator.authenticate(promptMessage).catch(() => 'failed' as const);
      isPromptOpen = false;
      if (result !== 'success') {
        set({ lastResult: result });
        return result;
      }
      // Android's passcode screen puts the app in the background; that time does not count.
      if (backgroundStartMs !== null) backgroundStartMs = clock.getElapsedMs();
      set(UNLOCKED);
      return result;
    }

    function handleAppState(appState: AppState): void {
      if (appState === 'background') backgroundStartMs ??= clock.getElapsedMs();
      if (appState !== 'active') return set({ isAppActive: false });

      const backgroundMs = backgroundStartMs === null ? 0 : clock.getElapsedMs() - backgroundStartMs;
      const shouldPrompt = get().isEnabled && (isAutomaticPromptDue || backgroundMs >= LOCK_TIMEOUT_MS);
      backgroundStartMs = null;
      isAutomaticPromptDue = false;
      if (!shouldPrompt) return set({ isAppActive: true });

      set({ isAppActive: true, isLocked: true, lastResult: null });
      void authenticateUser(UNLOCK_PROMPT);
    }

    return {
      isEnabled: true,
      isLocked: true,
      hasBeenUnlocked: false,
      isAppActive: appLifecycle.getState() === 'active',
      lastResult: null,
      async loadSetting() {
        const isEnabled = await getSetting(database, LOCK_SETTING);
        set(isEnabled ? { isEnabled } : { isEnabled, ...UNLOCKED });
      },
      observeAppState() {
        isAutomaticPromptDue = get().isLocked;
        handleAppState(appLifecycle.getState());
        const unsubscribe = appLifecycle.subscribe(handleAppState);
        return () => {
          unsubscribe();
          set({ isLocked: get().isEnabled });
        };
      },
      async unlock() {
        await authenticateUser(UNLOCK_PROMPT);
      },
      async unlockWithoutScreenLock() {
        // Removing the screen lock requires the passcode, so the owner has already authenticated.
        if ((await authenticateUser(UNLOCK_PROMPT)) === 'noScreenLock') set(UNLOCKED);
      },
      async setEnabled(isEnabled) {
        const result = await authenticateUser(isEnabled ? 'Turn on the app lock' : 'Turn off the app lock');
        if (result === 'cancelled') return;
        if (result === 'failed' || (result === 'noScreenLock' && isEnabled)) {
          throw new UserFacingError(
            `Authentication returned ${result} for isEnabled ${isEnabled}`,
            SETTING_FAILURE_MESSAGES[result],
          );
        }
        await database.write((transaction) => setSetting(transaction, LOCK_SETTING, isEnabled));
        set({ isEnabled });
      },
    };
  });
}
