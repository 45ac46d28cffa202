import {setTimeout as sleep} from 'node:timers/promises';

/** Polls `condition` in real time. */
export async function waitUntil(
  condition: () => boolean | Promise<boolean>,
  {timeoutMs = 20_000, intervalMs = 10} = {},
): Promise<void> {
  const deadline = performance.now() + timeoutMs;
  while (!(await condition())) {
    if (performance.now() > deadline) {
      throw new Error(`condition is still false after timeoutMs=${timeoutMs}: ${condition}`);
    }
    await sleep(intervalMs);
  }
}
