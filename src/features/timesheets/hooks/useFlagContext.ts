import keyBy from 'lodash/keyBy';
import {useMemo} from 'react';
import {useTable} from '../../../store';
import type {ReportSource} from '../builder/entries';
import type {FlagContext} from '../entryFlags';
import {getReportDayKey} from '../reportUsage';

/** `savedAt` is the displayed timesheet's `updatedAt`, or undefined for a new one. */
export function useFlagContext(
  projectId: string,
  savedAt: string | undefined,
  source: ReportSource,
): FlagContext {
  const reportsById = useTable('reports');
  return useMemo(() => {
    const submittedReports = source.reports.filter(
      report => report.projectId === projectId && report.status === 'submitted',
    );
    const reportsByDay = keyBy(submittedReports, getReportDayKey);
    return {...source, projectId, reportsById, reportsByDay, savedAt};
  }, [source, projectId, reportsById, savedAt]);
}
