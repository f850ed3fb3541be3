/** Lets the UI render and handle touches between steps of long synchronous work. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time in call order. A rejection does not stop the queue. */
export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}

/** Serializes runs of `task`. Calls made while a run is queued but not started share that run. */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  const enqueue = createTaskQueue();
  let queuedRun: Promise<void> | null = null;
  return () =>
    (queuedRun ??= enqueue(() => {
      queuedRun = null;
      return task();
    }));
}
