import {reportIdsOf, TIMESHEET_STATUSES, type Timesheet} from '@leadline/domain';
import sortBy from 'lodash/sortBy';

/** By report id: the timesheet, among those listing the report, with the most signatures. */
export type ReportUsage = ReadonlyMap<string, Timesheet>;

/** Ignores void timesheets and the one with `excludedId`. */
export function indexReportUsage(sheets: readonly Timesheet[], excludedId: string): ReportUsage {
  const otherSheets = sheets.filter(sheet => sheet.id !== excludedId && sheet.status !== 'void');
  const usage = new Map<string, Timesheet>();
  for (const sheet of sortBy(otherSheets, ({status}) => TIMESHEET_STATUSES.indexOf(status))) {
    reportIdsOf(sheet).forEach(reportId => usage.set(reportId, sheet));
  }
  return usage;
}

export function isOnSignedSheet(reportId: string, usage: ReportUsage): boolean {
  const sheet = usage.get(reportId);
  return sheet !== undefined && sheet.status !== 'draft';
}
