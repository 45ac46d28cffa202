import {entryProblems} from '@leadline/domain';
import {Callout} from '../../../shared/components';
import {problemText} from '../../../shared/utils';
import {formatDateGroups} from '../format';
import type {Scope} from './entries';
import {useBuilder} from './useBuilder';

/** Names the days over 24 hours, which adding a report to a day with manual entries can cause. */
export function DayLimitCallout({scope}: {scope: Scope}) {
  const {entries} = useBuilder();
  const invalidEntries = entryProblems({...scope, entries})
    .filter(problem => problem.code === 'day_over_24_hours')
    .flatMap(problem => entries[problem.index] ?? []);
  if (invalidEntries.length === 0) {
    return null;
  }
  return (
    <Callout
      tone="refused"
      icon="alert-circle-outline"
      title={problemText('day_over_24_hours')}
      text={formatDateGroups(invalidEntries, entry => entry.personName)}
    />
  );
}
