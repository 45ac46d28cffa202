import {performRandomAction, pickActionMix} from './actions';
import {createFakeBackend} from './backends/fakeBackend';
import type {Backend} from './backends/types';
import type {Environment} from './environment';
import {Journal} from './oracle/journal';
import {Random} from './random';
import {createScenario} from './scenario';
import {verifyInvariants} from './verification';
import {VirtualClock} from './virtualClock';

const ACTIONS_PER_SEED = 60;
const START_TIME = Date.parse('2026-06-15T09:00:00Z');

// The short pauses start the next action between the storage writes and requests of a sync.
const MAX_PAUSES_MS = [10, 300, 1500, 4000];

export interface SeedResult {
  seed: number;
  violations: string[];
  eventCounts: Record<string, number>;
}

interface SeedOptions {
  /** The default is a new fake API. */
  backend?: Backend;
  onTrace?(line: string): void;
}

async function runScenario(environment: Environment): Promise<string[]> {
  const {random, clock, logEvent} = environment;
  const scenario = await createScenario(environment);
  const actions = pickActionMix(random);
  for (let index = 0; index < ACTIONS_PER_SEED; index++) {
    await clock.sleep(random.nextInteger(0, random.pickItem(MAX_PAUSES_MS)));
    await performRandomAction(scenario, actions);
  }
  logEvent('action/clear_faults');
  return verifyInvariants(scenario);
}

/** Replaces the global timers while it runs, so a process runs one seed at a time. */
export async function runSeed(seed: number, options: SeedOptions): Promise<SeedResult> {
  const result: SeedResult = {seed, violations: [], eventCounts: {}};
  const random = new Random(seed);
  const clock = new VirtualClock(options.backend ? Date.now() : START_TIME);
  const pageSize = random.pickItem([3, 500, 500]);
  const idPrefix = `s${seed}-`;
  let idCount = 0;
  const environment: Environment = {
    random,
    clock,
    idPrefix,
    backend: options.backend ?? createFakeBackend(() => clock.now, pageSize),
    journal: new Journal(),
    createId: () => idPrefix + ++idCount,
    logEvent(event, detail = '') {
      result.eventCounts[event] = (result.eventCounts[event] ?? 0) + 1;
      options.onTrace?.(`${new Date(clock.now).toISOString()} ${event} ${detail}`);
    },
  };

  const addError = error => result.violations.push(`exception: ${error.stack}`);
  const restoreTimers = clock.installTimers();
  process.on('unhandledRejection', addError);
  try {
    result.violations.push(...(await clock.runUntilSettled(runScenario(environment))));
  } catch (error) {
    addError(error);
  } finally {
    process.off('unhandledRejection', addError);
    restoreTimers();
  }
  return result;
}
