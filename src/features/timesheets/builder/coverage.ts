import {datesBetween, reportIdsOf, type Report, type TimesheetEntry} from '@leadline/domain';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import {isOnSignedSheet} from '../reportUsage';
import {findUnbilledReports} from '../unbilledReports';
import {isReportInScope, type ReportSource, type Scope} from './entries';

/** Everything in a scope that the entries do not bill. */
interface CoverageGaps {
  /** Dates up to today with neither a report nor an entry. */
  missingDates: string[];
  /** Drafts and reopened reports. */
  unsubmitted: Report[];
  onSignedSheets: Report[];
  /** Submitted reports that can be added. */
  available: Report[];
  /** Submitted reports dated before the period that no timesheet bills. */
  unbilledEarlier: Report[];
}

function isBeforeScope(report: Report, {projectId, periodStart, personId}: Scope): boolean {
  return (
    report.projectId === projectId &&
    report.date < periodStart &&
    (personId === '' || report.authorId === personId)
  );
}

export function findCoverageGaps(
  entries: readonly TimesheetEntry[],
  scope: Scope,
  source: ReportSource,
  today: string,
): CoverageGaps {
  const {reports, usage} = source;
  const reportsInScope = reports.filter(report => isReportInScope(report, scope));
  const listedIds = new Set(reportIdsOf({entries}));
  const unlisted = reportsInScope.filter(report => !listedIds.has(report.id));
  const [submitted, unsubmitted] = partition(unlisted, report => report.status === 'submitted');
  const [onSignedSheets, available] = partition(submitted, ({id}) => isOnSignedSheet(id, usage));
  const coveredDates = new Set([...reportsInScope, ...entries].map(({date}) => date));
  const missingDates = datesBetween(scope.periodStart, scope.periodEnd).filter(
    date => date <= today && !coveredDates.has(date),
  );
  const earlierReports = reports.filter(report => isBeforeScope(report, scope));
  return {
    missingDates,
    unsubmitted,
    onSignedSheets,
    available: sortBy(available, 'date'),
    unbilledEarlier: findUnbilledReports(earlierReports, entries, source),
  };
}
