import {setImmediate} from 'node:timers/promises';

const MAX_EVENTS_PER_RUN = 50_000;

interface Timer {
  dueAt: number;
  callback(): void;
  intervalMs?: number;
}

/** Runs timers in order without waiting for them. Virtual time does not advance during real I/O. */
export class VirtualClock {
  now: number;
  /** Sorted by `dueAt`, then by insertion. */
  private timers: Timer[] = [];
  private pendingIo: Promise<unknown>[] = [];

  constructor(startTime: number) {
    this.now = startTime;
  }

  /** Replaces the global timer functions. Returns the function that restores them. */
  installTimers(): () => void {
    const originals = {setTimeout, setInterval, clearTimeout, clearInterval};
    const removeTimer = (timer: Timer) => {
      this.timers = this.timers.filter(other => other !== timer);
    };
    Object.assign(globalThis, {
      setTimeout: (callback, delayMs = 0) => this.addTimer({callback, dueAt: this.now + delayMs}),
      setInterval: (callback, intervalMs = 0) =>
        this.addTimer({callback, intervalMs, dueAt: this.now + intervalMs}),
      clearTimeout: removeTimer,
      clearInterval: removeTimer,
    });
    return () => Object.assign(globalThis, originals);
  }

  sleep(delayMs: number): Promise<void> {
    return new Promise(callback => this.addTimer({callback, dueAt: this.now + delayMs}));
  }

  /** No timer fires until `operation` has settled. */
  trackIo<T>(operation: Promise<T>): Promise<T> {
    this.pendingIo.push(operation);
    return operation;
  }

  async runUntilSettled<T>(operation: Promise<T>): Promise<T> {
    let isSettled = false;
    void Promise.allSettled([operation]).then(() => (isSettled = true));
    for (let eventCount = 0; eventCount < MAX_EVENTS_PER_RUN; eventCount++) {
      await this.flushTasks();
      if (isSettled) {
        return operation;
      }
      this.fireNextTimer();
    }
    throw new Error(`The operation did not settle within ${MAX_EVENTS_PER_RUN} timer events.`);
  }

  private async flushTasks(): Promise<void> {
    await setImmediate();
    while (this.pendingIo.length > 0) {
      await Promise.allSettled(this.pendingIo.splice(0));
      await setImmediate();
    }
  }

  private addTimer(timer: Timer): Timer {
    const index = this.timers.findIndex(other => other.dueAt > timer.dueAt);
    this.timers.splice(index < 0 ? this.timers.length : index, 0, timer);
    return timer;
  }

  private fireNextTimer(): void {
    const timer = this.timers.shift();
    if (!timer) {
      throw new Error('Deadlock: the operation is pending and no timer is scheduled.');
    }
    this.now = Math.max(this.now, timer.dueAt);
    if (timer.intervalMs !== undefined) {
      timer.dueAt = this.now + timer.intervalMs;
      this.addTimer(timer);
    }
    timer.callback();
  }
}
