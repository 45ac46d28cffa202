import {reportIdsOf, TIMESHEET_STATUSES, type Report, type Timesheet} from '@leadline/domain';
import sortBy from 'lodash/sortBy';

/** By report id: the timesheet, among those listing the report, with the most signatures. */
export type ReportUsage = ReadonlyMap<string, Timesheet>;

/** By `getDayKey`: a timesheet with an entry for that day that has no `reportId`. */
export type ManualUsage = ReadonlyMap<string, Timesheet>;

export const getDayKey = (projectId: string, personId: string, date: string) =>
  `${projectId}/${personId}/${date}`;

export const getReportDayKey = ({projectId, authorId, date}: Report) =>
  getDayKey(projectId, authorId, date);

/** Omits void timesheets and the one with `excludedId`. Those with the most signatures come last. */
function listOtherSheets(sheets: readonly Timesheet[], excludedId: string): Timesheet[] {
  const otherSheets = sheets.filter(sheet => sheet.id !== excludedId && sheet.status !== 'void');
  return sortBy(otherSheets, ({status}) => TIMESHEET_STATUSES.indexOf(status));
}

export function indexReportUsage(sheets: readonly Timesheet[], excludedId: string): ReportUsage {
  const usage = new Map<string, Timesheet>();
  for (const sheet of listOtherSheets(sheets, excludedId)) {
    reportIdsOf(sheet).forEach(reportId => usage.set(reportId, sheet));
  }
  return usage;
}

export function indexManualUsage(sheets: readonly Timesheet[], excludedId: string): ManualUsage {
  const usage = new Map<string, Timesheet>();
  for (const sheet of listOtherSheets(sheets, excludedId)) {
    for (const {personId, date} of sheet.entries.filter(entry => !entry.reportId)) {
      usage.set(getDayKey(sheet.projectId, personId, date), sheet);
    }
  }
  return usage;
}

export function isOnSignedSheet(reportId: string, usage: ReportUsage): boolean {
  const sheet = usage.get(reportId);
  return sheet !== undefined && sheet.status !== 'draft';
}
