import { useRef, useState } from 'react';
import { showErrorToast } from './toasts';

/** Wraps `action` so that a second tap is ignored while it runs and a failure shows a toast. */
export function useAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
  failureMessage?: string,
) {
  const [isBusy, setIsBusy] = useState(false);
  const isRunning = useRef(false);

  async function run(...args: Arguments): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    await action(...args).catch((error: unknown) => showErrorToast(error, failureMessage));
    isRunning.current = false;
    setIsBusy(false);
  }

  return { run, isBusy };
}
