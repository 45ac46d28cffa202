import {
  nextSignatureRole,
  timesheetReference,
  type Actor,
  type Timesheet,
  type TimesheetStatus,
} from '@leadline/domain';
import orderBy from 'lodash/orderBy';
import {createSearchIndex} from '../../shared/utils/search';
import {isAwaitingSignature, isWaitingFor} from './signingStep';

export type TimesheetFilter = 'all' | 'mine' | 'awaiting' | TimesheetStatus;

/** Waiting for `actor` first, then other unfinished timesheets; the latest period first in each. */
export function sortTimesheets(sheets: readonly Timesheet[], actor: Actor): Timesheet[] {
  return orderBy(
    sheets,
    [
      sheet => isWaitingFor(actor, sheet),
      sheet => nextSignatureRole(sheet) !== undefined,
      sheet => sheet.periodEnd,
      sheet => sheet.updatedAt,
    ],
    ['desc', 'desc', 'desc', 'desc'],
  );
}

export function matchesFilter(sheet: Timesheet, filter: TimesheetFilter, actor: Actor): boolean {
  switch (filter) {
    case 'all':
      return true;
    case 'mine':
      return isWaitingFor(actor, sheet);
    case 'awaiting':
      return isAwaitingSignature(sheet);
    default:
      return sheet.status === filter;
  }
}

export function createTimesheetSearch(sheets: readonly Timesheet[]) {
  return createSearchIndex(sheets, sheet => {
    const {projectName, client, site} = sheet.heading;
    return [timesheetReference(sheet), sheet.clientReference ?? '', projectName, client, site];
  });
}
