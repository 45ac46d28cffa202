import keyBy from 'lodash/keyBy';
import {useMemo} from 'react';
import {useRecord, useTable} from '../../../store';
import type {ReportSource} from '../builder/entries';
import type {FlagContext} from '../entryFlags';
import {getReportDayKey} from '../reportUsage';

export function useFlagContext(
  timesheetId: string,
  projectId: string,
  source: ReportSource,
): FlagContext {
  const reportsById = useTable('reports');
  const savedAt = useRecord('timesheets', timesheetId)?.updatedAt;
  return useMemo(() => {
    const submittedReports = source.reports.filter(
      report => report.projectId === projectId && report.status === 'submitted',
    );
    const reportsByDay = keyBy(submittedReports, getReportDayKey);
    return {...source, projectId, reportsById, reportsByDay, savedAt};
  }, [source, projectId, reportsById, savedAt]);
}
