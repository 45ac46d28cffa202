/** Gives a function that starts each job only after the one before it has settled. */
export function createQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <T>(job: () => Promise<T>): Promise<T> => {
    const result = last.then(job, job);
    last = result;
    return result;
  };
}

/** For replies from a web view, which the system may kill without a word. */
export function withDeadline<T>(reply: Promise<T>, seconds: number): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`No reply in ${seconds} s`)), seconds * 1000);
    reply.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
