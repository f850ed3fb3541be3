import { createStore } from 'zustand/vanilla';
import { createTaskQueue } from '@/core/async';
import { CancellationError, throwIfCancelled } from '@/core/errors';

interface PasswordRequest {
  /** Set when the file is one of a batch. */
  fileName?: string;
  isRetry: boolean;
}

export interface PasswordPrompt extends PasswordRequest {
  submit(password: string): void;
  decline(): void;
}

interface PasswordPromptState {
  prompt: PasswordPrompt | null;
  /** Rejects with `CancellationError` if the user declines or `signal` aborts. Prompts are shown one at a time. */
  requestPassword(request: PasswordRequest, signal: AbortSignal): Promise<string>;
}

export function createPasswordPromptStore() {
  const enqueue = createTaskQueue();
  return createStore<PasswordPromptState>((set) => ({
    prompt: null,
    requestPassword: (request, signal) =>
      enqueue(() =>
        new Promise<string>((submit, reject) => {
          throwIfCancelled(signal);
          const decline = () => reject(new CancellationError());
          signal.addEventListener('abort', decline);
          set({ prompt: { ...request, submit, decline } });
        }).finally(() => set({ prompt: null })),
      ),
  }));
}
