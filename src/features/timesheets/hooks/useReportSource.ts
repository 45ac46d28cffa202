import {useMemo} from 'react';
import {useNames} from '../../../shared/hooks/useNames';
import {useRecord, useRecords, useTable} from '../../../store';
import type {ReportSource} from '../builder/entries';
import type {FlagContext} from '../entryFlags';
import {indexReportUsage} from '../reportUsage';

/** The reports on this device, and where timesheets other than `timesheetId` list them. */
export function useReportSource(timesheetId: string): ReportSource & FlagContext {
  const reports = useRecords('reports');
  const reportsById = useTable('reports');
  const sheets = useRecords('timesheets');
  const savedAt = useRecord('timesheets', timesheetId)?.updatedAt;
  const getName = useNames();
  return useMemo(
    () => ({reports, reportsById, usage: indexReportUsage(sheets, timesheetId), getName, savedAt}),
    [reports, reportsById, sheets, timesheetId, getName, savedAt],
  );
}
