import {setTimeout as sleep} from 'node:timers/promises';
import {Limits, Refusal, type Firm, type WriteReply} from '@leadline/domain';
import type {Database} from '../database/connect';
import {searchForRequest} from './erasureSearch';
import {withLedger, type Ledger} from './ledger';
import type {LookupCache} from './lookupCache';
import {applyWrite, decide, type Write} from './write';

/** A call's place in a batch. It is skipped if a step that it comes after has failed. */
export interface Step {
  after: Step[];
  failed: boolean;
}

interface Job {
  write: Write;
  step: Step;
  resolve(reply: WriteReply | undefined): void;
  reject(error: unknown): void;
}

export function requireClearWay(step: Step): void {
  if (step.after.some(earlier => earlier.failed)) {
    throw new Refusal(424, 'skipped');
  }
}

/**
 * Applies writes serially, in arrival order. Writes queued during one transaction share the next,
 * and each resolves only after its commit.
 */
export class WriteQueue {
  private waiting: Job[] = [];
  private isRunning = false;
  private lookupCache?: LookupCache;
  private readonly searchesByUser = new Map<string, Promise<void>>();

  constructor(
    private readonly db: Database,
    private readonly firm: Firm,
  ) {}

  async push(
    write: Write,
    step: Step = {after: [], failed: false},
  ): Promise<WriteReply | undefined> {
    if (write.method === 'PUT' && write.entity === 'deletion-requests') {
      const previousSearch = this.searchesByUser.get(write.userId);
      this.searchesByUser.set(write.userId, this.attachErasureSearch(write, previousSearch));
    }
    // This user's later writes also wait for the search, so that they keep their order.
    await this.searchesByUser.get(write.userId);
    if (!this.isRunning) {
      this.isRunning = true;
      setImmediate(() => this.drain());
    }
    return new Promise((resolve, reject) => this.waiting.push({write, step, resolve, reject}));
  }

  /** Searches the history before the write takes the lock, so that other users can keep writing. */
  private async attachErasureSearch(write: Write, previousSearch?: Promise<void>): Promise<void> {
    await previousSearch;
    // An error can be ignored: without `erasureSearch`, the transaction repeats the search.
    write.erasureSearch = await searchForRequest(this.db, write.userId, write.id).catch(
      () => undefined,
    );
  }

  private async drain(): Promise<void> {
    while (this.waiting.length > 0) {
      await this.commitJobs(this.waiting.splice(0, Limits.batchCalls));
    }
    this.isRunning = false;
  }

  private async commitJobs(jobs: Job[]): Promise<void> {
    let isApplying = false;
    const applyJobs = async (ledger: Ledger) => {
      isApplying = true;
      const callbacks = await this.judgeInTurn(ledger, jobs);
      await ledger.flush();
      isApplying = false;
      return {callbacks, cache: ledger.cache};
    };
    try {
      const {callbacks, cache} = await withLedger(this.db, applyJobs, this.lookupCache);
      this.lookupCache = cache;
      callbacks.forEach(callback => callback());
    } catch (error) {
      this.lookupCache = undefined;
      // Nothing was stored, and one write may have caused the error: bisection isolates that write.
      if (isApplying && jobs.length > 1) {
        await this.commitJobs(jobs.splice(0, jobs.length / 2));
        return this.commitJobs(jobs);
      }
      for (const job of jobs) {
        job.step.failed = true;
        job.reject(error);
      }
    }
  }

  /** Gives, for each job, the function that answers it. */
  private async judgeInTurn(ledger: Ledger, jobs: Job[]): Promise<(() => void)[]> {
    const occasion = () => ({firm: this.firm, now: new Date().toISOString()});
    if (jobs.length > 1) {
      // A rehearsal side by side gathers everyone's lookups into a few queries.
      await Promise.allSettled(jobs.map(job => decide(ledger, job.write, occasion())));
    }
    const answers = [];
    const writtenAt = new Map<string, string>();
    for (const {write, step, resolve, reject} of jobs) {
      // Within one millisecond, a second write to a record would tie with the first and lose.
      while (writtenAt.get(write.id) === occasion().now) {
        await sleep(1);
      }
      try {
        requireClearWay(step);
        const reply = await applyWrite(ledger, write, occasion());
        writtenAt.set(write.id, reply?.updatedAt ?? '');
        step.failed = false;
        answers.push(() => resolve(reply));
      } catch (error) {
        if (!(error instanceof Refusal)) {
          throw error;
        }
        step.failed = true;
        answers.push(() => reject(error));
      }
    }
    return answers;
  }
}
