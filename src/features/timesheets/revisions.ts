import type {HistoryEntry} from '@leadline/domain';
import groupBy from 'lodash/groupBy';
import type {SignedCopy} from '../../store';

export type TimesheetHistoryEntry = HistoryEntry<'timesheets'>;

export interface Revision {
  number: number;
  /** Newest first. */
  entries: TimesheetHistoryEntry[];
  /** The revision's last signed state. Undefined if it was never signed. */
  signedCopy?: SignedCopy;
}

/** Groups `history`, given oldest first, into revisions, newest first. */
export function groupRevisions(history: readonly TimesheetHistoryEntry[]): Revision[] {
  const groups = groupBy([...history].reverse(), entry => entry.record.revision);
  return Object.entries(groups)
    .map(([number, entries]) => {
      const [signedCopy] = entries.flatMap(({record, signatures}) =>
        signatures?.length ? {sheet: record, signatures} : [],
      );
      return {number: Number(number), entries, signedCopy};
    })
    .sort((a, b) => b.number - a.number);
}
