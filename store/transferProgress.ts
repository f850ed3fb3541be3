import { CancellationError } from '@/core/errors';
import type { TransferOptions } from '@/core/records/transferQueue';

/** Runs one cancellable transfer at a time. `onProgress` receives whole percent steps as fractions, then null. */
export function createTransferRunner(onProgress: (fraction: number | null) => void) {
  let controller: AbortController | null = null;
  return {
    cancel: () => controller?.abort(),
    /** Returns null if the transfer was cancelled. */
    async run<Result>(transfer: (options: TransferOptions) => Promise<Result>): Promise<Result | null> {
      controller = new AbortController();
      let lastPercent = 0;
      onProgress(0);
      try {
        return await transfer({
          signal: controller.signal,
          onProgress(fraction) {
            const percent = Math.floor(fraction * 100);
            if (percent !== lastPercent) onProgress(percent / 100);
            lastPercent = percent;
          },
        });
      } catch (error) {
        if (error instanceof CancellationError) return null;
        throw error;
      } finally {
        onProgress(null);
      }
    },
  };
}
