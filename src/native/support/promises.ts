/** For replies from a web view, which the system may kill without a word. */
export function withDeadline<T>(reply: Promise<T>, seconds: number): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`No reply in ${seconds} s`)), seconds * 1000);
    reply.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
