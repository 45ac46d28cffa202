import {availableParallelism} from 'node:os';
import {parseArgs} from 'node:util';
import range from 'lodash/range';
import {listMissingEvents, MIN_SEEDS_FOR_COVERAGE} from './coverage';
import {runSeeds} from './runSeeds';

const USAGE = 'Usage: npm run simulate -- [SEED | FIRST-LAST] [--processes N] [--real-server]';
const PROGRESS_INTERVAL = 1000;

function parseOptions() {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {processes: {type: 'string'}, 'real-server': {type: 'boolean'}},
  });
  const [, first, last = first] = /^(\d+)(?:-(\d+))?$/.exec(positionals[0] ?? '1-10000') ?? [];
  const processCount = Number(values.processes ?? availableParallelism());
  const isValidRange = positionals.length <= 1 && Number(first) <= Number(last);
  if (!isValidRange || !Number.isInteger(processCount) || processCount < 1) {
    throw new Error(USAGE);
  }
  const seeds = range(Number(first), Number(last) + 1);
  return {
    seeds,
    processCount,
    useRealServer: values['real-server'],
    printTrace: seeds.length === 1,
  };
}

async function main(): Promise<void> {
  const options = parseOptions();
  let finishedCount = 0;
  const {seedCount, failures, eventCounts} = await runSeeds({
    ...options,
    onResult({seed, violations}) {
      violations.forEach(violation => console.log(`Seed ${seed}: ${violation}`));
      if (++finishedCount % PROGRESS_INTERVAL === 0) {
        console.log(`${finishedCount} of ${options.seeds.length} seeds finished`);
      }
    },
  });

  for (const event of Object.keys(eventCounts).sort()) {
    console.log(`${String(eventCounts[event]).padStart(9)}  ${event}`);
  }
  const missingEvents = seedCount >= MIN_SEEDS_FOR_COVERAGE ? listMissingEvents(eventCounts) : [];
  missingEvents.forEach(event => console.log(`Never occurred: ${event}`));
  console.log(`${seedCount - failures.length} seeds passed, ${failures.length} failed.`);
  if (failures.length > 0) {
    console.log(`Print a trace with: npm run simulate -- ${failures[0].seed}`);
  }
  process.exitCode = failures.length + missingEvents.length > 0 ? 1 : 0;
}

main().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
