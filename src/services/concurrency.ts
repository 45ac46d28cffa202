/** Runs the tasks given to it one after another, whether or not earlier ones failed. */
export function createQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <T>(task: () => Promise<T>): Promise<T> => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}

/** One run at a time. Calls made during a run share a single run after it. */
export function coalesce(task: () => Promise<void>): () => Promise<void> {
  const enqueue = createQueue();
  let waiting: Promise<void> | undefined;
  return () =>
    (waiting ??= enqueue(() => {
      waiting = undefined;
      return task();
    }));
}

/** Like `Promise.all`, but nothing is left running when it rejects. */
export async function finishAll(tasks: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
}
