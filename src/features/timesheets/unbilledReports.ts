import {reportIdsOf, type Report, type TimesheetEntry} from '@leadline/domain';
import type {ReportSource} from './builder/entries';
import {getReportDayKey} from './reportUsage';

/** The submitted reports among `candidates` that neither `entries` nor another timesheet bills. */
export function findUnbilledReports(
  candidates: readonly Report[],
  entries: readonly TimesheetEntry[],
  {usage, manualUsage}: ReportSource,
): Report[] {
  const listedIds = new Set(reportIdsOf({entries}));
  return candidates.filter(
    report =>
      report.status === 'submitted' &&
      !listedIds.has(report.id) &&
      !usage.has(report.id) &&
      !manualUsage.has(getReportDayKey(report)),
  );
}
