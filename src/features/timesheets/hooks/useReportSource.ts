import {useMemo} from 'react';
import {useNames} from '../../../shared/hooks/useNames';
import {createStableSelector, selectRecords, useAppSelector, useRecords} from '../../../store';
import type {ReportSource} from '../builder/entries';
import {indexManualUsage, indexReportUsage} from '../reportUsage';

const selectTimesheetId = (_state: unknown, timesheetId: string) => timesheetId;

const selectOtherSheets = createStableSelector(
  [state => selectRecords(state, 'timesheets'), selectTimesheetId],
  (sheets, timesheetId) => sheets.filter(sheet => sheet.id !== timesheetId),
);

/** Shared by one timesheet's screens, and not recomputed when that timesheet is saved. */
const selectUsage = createStableSelector(
  [selectOtherSheets, selectTimesheetId],
  (sheets, timesheetId) => ({
    usage: indexReportUsage(sheets, timesheetId),
    manualUsage: indexManualUsage(sheets, timesheetId),
  }),
);

/** The reports on this device, and what the timesheets other than `timesheetId` bill. */
export function useReportSource(timesheetId: string): ReportSource {
  const reports = useRecords('reports');
  const usage = useAppSelector(state => selectUsage(state, timesheetId));
  const getUserName = useNames();
  return useMemo(() => ({reports, ...usage, getUserName}), [reports, usage, getUserName]);
}
