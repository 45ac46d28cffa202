import {fork} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import type {SeedResult} from './runSeed';
import type {Job} from './worker';

// A seed allocates mostly short-lived objects, which a larger young generation collects faster.
const GC_OPTIONS = ['--min-semi-space-size=32', '--max-semi-space-size=32', '--single-threaded-gc'];

interface RunOptions extends Partial<Job> {
  seeds: number[];
  processCount?: number;
  onResult?(result: SeedResult): void;
}

async function runWorker(job: Partial<Job>, onResult: (result: SeedResult) => void) {
  const worker = fork(path.join(__dirname, 'worker.ts'), {
    execArgv: ['--require', 'tsx/cjs', ...GC_OPTIONS],
    // As in a release build, Redux then skips its development checks and logging.
    env: {...process.env, NODE_ENV: 'production', TZ: 'UTC'},
  });
  worker.on('message', onResult).send(job);
  const [exitCode] = await once(worker, 'close');
  if (exitCode !== 0) {
    throw new Error(`A simulation worker exited with code ${exitCode}.`);
  }
}

/** Distributes `seeds` over child processes and aggregates their results. */
export async function runSeeds({seeds, processCount = 1, onResult, ...options}: RunOptions) {
  const summary = {seedCount: 0, failures: [], eventCounts: {}};

  function addResult(result: SeedResult) {
    const {seed, violations, eventCounts} = result;
    summary.seedCount++;
    if (violations.length > 0) {
      summary.failures.push({seed, violations});
    }
    for (const [event, count] of Object.entries(eventCounts)) {
      summary.eventCounts[event] = (summary.eventCounts[event] ?? 0) + count;
    }
    onResult?.(result);
  }

  const workers = Array.from({length: Math.min(processCount, seeds.length)}, (_, workerIndex) => {
    const workerSeeds = seeds.filter((_seed, index) => index % processCount === workerIndex);
    return runWorker({...options, seeds: workerSeeds}, addResult);
  });
  await Promise.all(workers);
  return summary;
}
