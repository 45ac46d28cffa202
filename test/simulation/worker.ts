import {once} from 'node:events';
import {promisify} from 'node:util';
import {startRealBackend} from './backends/realBackend';
import {runSeed} from './runSeed';

export interface Job {
  seeds: number[];
  useRealServer: boolean;
  printTrace: boolean;
}

async function runJob({seeds, useRealServer, printTrace}: Job): Promise<void> {
  const sendResult = promisify(process.send.bind(process));
  const backend = useRealServer ? await startRealBackend() : undefined;
  const onTrace = printTrace ? console.log : undefined;
  try {
    for (const seed of seeds) {
      await sendResult(await runSeed(seed, {backend, onTrace}));
    }
  } finally {
    await backend?.close();
    process.disconnect();
  }
}

void once(process, 'message').then(([job]) => runJob(job));
