import type {Report} from '@leadline/domain';
import {useMemo} from 'react';
import {useActor, useRecords} from '../../../store';
import {COUNTED_VIEW, filterReports} from '../reportList';

/** The reports that the list shows when it is opened with `counted`. */
export function useCountedReports(): Report[] {
  const actor = useActor();
  const reports = useRecords('reports');
  return useMemo(() => filterReports(reports, COUNTED_VIEW, actor), [reports, actor]);
}
