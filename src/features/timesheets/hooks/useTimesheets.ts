import {createStableSelector, selectActor, selectRecords, useAppSelector} from '../../../store';
import {sortTimesheets} from '../timesheetList';
import {isAwaitingSignature} from '../signingStep';

const selectSortedTimesheets = createStableSelector(
  [state => selectRecords(state, 'timesheets'), selectActor],
  sortTimesheets,
);

const selectCountedTimesheets = createStableSelector([selectSortedTimesheets], sheets =>
  sheets.filter(isAwaitingSignature),
);

export const useSortedTimesheets = () => useAppSelector(selectSortedTimesheets);

/** The rows of `Timesheets {counted: true}`, which Home's tile counts. */
export const useCountedTimesheets = () => useAppSelector(selectCountedTimesheets);
