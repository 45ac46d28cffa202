import {reportIdsOf, type Report, type TimesheetEntry} from '@leadline/domain';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import type {GetUserName} from '../../../shared/hooks/useNames';
import {isOnSignedSheet, type ManualUsage, type ReportUsage} from '../reportUsage';

/** Selects the reports that a timesheet is built from. `personId` is '' for all authors. */
export interface Scope {
  projectId: string;
  periodStart: string;
  periodEnd: string;
  personId: string;
}

export interface ReportSource {
  reports: readonly Report[];
  usage: ReportUsage;
  manualUsage: ManualUsage;
  getUserName: GetUserName;
}

function isInScope(scope: Scope, projectId: string, date: string, personId: string): boolean {
  return (
    projectId === scope.projectId &&
    date >= scope.periodStart &&
    date <= scope.periodEnd &&
    (scope.personId === '' || personId === scope.personId)
  );
}

export const isReportInScope = (report: Report, scope: Scope) =>
  isInScope(scope, report.projectId, report.date, report.authorId);

const sortEntries = (entries: TimesheetEntry[]) => sortBy(entries, ['date', 'personName']);

export function addReportEntries(
  entries: readonly TimesheetEntry[],
  reports: readonly Report[],
  getUserName: GetUserName,
): TimesheetEntry[] {
  // Entry order is part of the content hash, so an empty addition must not sort.
  if (reports.length === 0) {
    return [...entries];
  }
  const addedEntries = reports.map((report): TimesheetEntry => ({
    date: report.date,
    hours: report.hours,
    summary: report.workSummary,
    kind: 'work',
    personId: report.authorId,
    personName: getUserName(report.authorId),
    reportId: report.id,
  }));
  return sortEntries([...entries, ...addedEntries]);
}

/** Replaces the entry at `index`, or inserts `entry` when `index` is undefined. */
export function upsertEntry(
  entries: readonly TimesheetEntry[],
  index: number | undefined,
  entry: TimesheetEntry,
): TimesheetEntry[] {
  if (index === undefined) {
    return sortEntries([...entries, entry]);
  }
  const updatedEntries = entries.map((other, otherIndex) => (otherIndex === index ? entry : other));
  return entries[index]?.date === entry.date ? updatedEntries : sortEntries(updatedEntries);
}

/**
 * Keeps the entries that `nextScope` still covers, with their edits, and adds the reports that it
 * newly covers. A report that the user removed under `previousScope` stays removed.
 */
export function applyScope(
  entries: readonly TimesheetEntry[],
  previousScope: Scope | null,
  nextScope: Scope,
  {reports, usage, getUserName}: ReportSource,
) {
  const {projectId} = previousScope ?? nextScope;
  const [keptEntries, removedEntries] = partition(entries, entry =>
    isInScope(nextScope, projectId, entry.date, entry.personId),
  );
  const listedIds = new Set(reportIdsOf({entries: keptEntries}));
  const addedReports = reports.filter(
    report =>
      report.status === 'submitted' &&
      isReportInScope(report, nextScope) &&
      !(previousScope && isReportInScope(report, previousScope)) &&
      !listedIds.has(report.id) &&
      !isOnSignedSheet(report.id, usage),
  );
  return {entries: addReportEntries(keptEntries, addedReports, getUserName), removedEntries};
}
