import {Refusal} from '@leadline/domain';
import {Unreachable} from '../../../src/services/api';
import {StorageFailure} from '../../../src/services/storage';
import type {Random} from '../random';
import {ACCOUNT_ACTIONS, PROJECT_ACTIONS} from './administration';
import {EXPENSE_ACTIONS} from './expenses';
import {FAULT_ACTIONS} from './faults';
import {REPORT_ACTIONS} from './reports';
import {SESSION_ACTIONS} from './session';
import {TIMESHEET_ACTIONS} from './timesheets';
import type {Action, Scenario} from './types';

const WORKLOADS = [
  REPORT_ACTIONS,
  EXPENSE_ACTIONS,
  TIMESHEET_ACTIONS,
  PROJECT_ACTIONS,
  ACCOUNT_ACTIONS,
];

export const ALL_ACTIONS = [...WORKLOADS.flat(), ...SESSION_ACTIONS, ...FAULT_ACTIONS];

const scaleWeight = (action: Action, factor: number) => ({
  ...action,
  weight: action.weight * factor,
});

/** Each seed stresses one workload and a few faults, which reaches deeper states than an even mix. */
export function pickActionMix(random: Random): Action[] {
  const mainWorkload = random.pickItem([...WORKLOADS, TIMESHEET_ACTIONS]);
  return [
    ...WORKLOADS.flatMap(workload =>
      workload.map(action => scaleWeight(action, workload === mainWorkload ? 7 : 0.5)),
    ),
    ...SESSION_ACTIONS,
    ...FAULT_ACTIONS.map(action => scaleWeight(action, random.pickItem([0.3, 0.6, 2.5]))),
  ];
}

/** Names an error that screens handle. Any other error fails the seed. */
function getErrorName(error: unknown): string {
  if (error instanceof Refusal) {
    return 'refusal';
  }
  if (error instanceof StorageFailure) {
    return 'storage_failure';
  }
  if (error instanceof Unreachable) {
    return 'unreachable';
  }
  throw error;
}

function listCandidates({devices}: Scenario, action: Action) {
  const {phases = ['signedIn'], listTargets = () => [undefined]} = action;
  return devices
    .filter(device => phases.includes(device.phaseName))
    .flatMap(device => listTargets(device).map(target => ({action, device, target})));
}

export async function performRandomAction(scenario: Scenario, actions: Action[]): Promise<void> {
  const {random, logEvent} = scenario;
  let candidates = [];
  while (candidates.length === 0) {
    candidates = listCandidates(scenario, random.pickWeightedItem(actions));
  }
  const {action, device, target} = random.pickItem(candidates);
  logEvent(`action/${action.name}`, `${device.name} ${target?.id ?? ''}`);
  try {
    await device.runUnlessKilled(async () => action.run(scenario, device, target));
  } catch (error) {
    logEvent(`error/${getErrorName(error)}`, error.message);
  }
}
