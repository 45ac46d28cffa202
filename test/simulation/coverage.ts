import {ALL_ACTIONS} from './actions';
import {NETWORK_FAULTS} from './faultyNetwork';

const REQUIRED_EVENTS = {
  action: ALL_ACTIONS.map(action => action.name),
  fault: [
    ...NETWORK_FAULTS.map(fault => fault.name),
    'clock_wrong_by_years',
    'failed_read',
    'failed_write',
    'killed_between_writes',
    'shared_device',
  ],
  save: ['confirmed', 'from_office'],
  error: ['refusal', 'storage_failure', 'unreachable'],
  launch: ['signedIn', 'signedOut', 'unreadable'],
  response: [
    'accepted',
    'already_reviewed',
    'already_signed',
    'code_taken',
    'date_in_future',
    'deleted',
    'deletion_accepted',
    'forbidden',
    'not_assigned',
    'replayed',
    'report_exists',
    'report_submitted',
    'signatures_held',
    'skipped',
    'stale',
    'timesheet_changed',
  ],
  shown: ['lost', 'replaced', 'stopped'],
};

/** A run of this many seeds is expected to reach every required event. */
export const MIN_SEEDS_FOR_COVERAGE = 200;

/** The actions, faults and outcomes that a run never reached, and so proves nothing about. */
export function listMissingEvents(eventCounts: Record<string, number>): string[] {
  return Object.entries(REQUIRED_EVENTS)
    .flatMap(([category, names]) => names.map(name => `${category}/${name}`))
    .filter(event => !eventCounts[event]);
}
