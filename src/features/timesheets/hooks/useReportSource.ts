import {useMemo} from 'react';
import {useNames} from '../../../shared/hooks/useNames';
import {useRecords} from '../../../store';
import type {ReportSource} from '../builder/entries';
import {indexManualUsage, indexReportUsage} from '../reportUsage';

/** The reports on this device, and what the timesheets other than `timesheetId` bill. */
export function useReportSource(timesheetId: string): ReportSource {
  const reports = useRecords('reports');
  const sheets = useRecords('timesheets');
  const getName = useNames();
  return useMemo(
    () => ({
      reports,
      usage: indexReportUsage(sheets, timesheetId),
      manualUsage: indexManualUsage(sheets, timesheetId),
      getName,
    }),
    [reports, sheets, timesheetId, getName],
  );
}
