import type { Archive } from '@/core/archive/Archive';
import { createTaskQueue, yieldToEventLoop, type TaskQueue } from '@/core/async';

export interface TransferOptions {
  signal?: AbortSignal;
  /** `fraction` is between 0 and 1. */
  onProgress?(fraction: number): void;
}

interface TransferQueue {
  enqueue: TaskQueue;
  backgroundController: AbortController;
}

const queuesByArchive = new WeakMap<Archive, TransferQueue>();

function getQueue(archive: Archive): TransferQueue {
  const queue = queuesByArchive.get(archive) ?? {
    enqueue: createTaskQueue(),
    backgroundController: new AbortController(),
  };
  queuesByArchive.set(archive, queue);
  return queue;
}

/** Queues a sync run. Transfers run one at a time, because two could write the same attachment path. */
export function runBackgroundTransfer<Result>(
  archive: Archive,
  transfer: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const { enqueue, backgroundController } = getQueue(archive);
  return enqueue(() => transfer(backgroundController.signal));
}

export function cancelBackgroundTransfers(archive: Archive): void {
  const queue = getQueue(archive);
  queue.backgroundController.abort();
  queue.backgroundController = new AbortController();
}

/** Queues work that the user waits for, and cancels the sync runs before it. */
export function runForegroundTransfer<Result>(
  archive: Archive,
  transfer: () => Promise<Result>,
): Promise<Result> {
  cancelBackgroundTransfers(archive);
  return getQueue(archive).enqueue(transfer);
}

const STEPS_PER_YIELD = 20;

/** Returns a function to await after each short step. It yields on every few calls, as a timer costs a frame. */
export function createYielder(): () => Promise<void> {
  let stepCount = 0;
  return async () => {
    if (++stepCount % STEPS_PER_YIELD === 0) await yieldToEventLoop();
  };
}
