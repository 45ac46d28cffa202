import {canEditReport, type Actor, type Report, type Tables} from '@leadline/domain';
import orderBy from 'lodash/orderBy';
import {createSearchIndex} from '../../shared/utils';

export const REPORT_VIEWS = ['all', 'ownDrafts', 'submitted', 'reopened', 'late'] as const;

export type ReportView = (typeof REPORT_VIEWS)[number];

/** The view behind the "Draft reports" tile on Home. It includes the user's reopened reports. */
export const COUNTED_VIEW: ReportView = 'ownDrafts';

const VIEW_PREDICATES: Record<ReportView, (report: Report, actor: Actor) => boolean> = {
  all: () => true,
  ownDrafts: (report, actor) => canEditReport(actor, report),
  submitted: report => report.status === 'submitted',
  reopened: report => report.status === 'reopened',
  late: report => report.arrivedLate,
};

export function filterReports(
  reports: readonly Report[],
  view: ReportView,
  actor: Actor,
): Report[] {
  return reports.filter(report => VIEW_PREDICATES[view](report, actor));
}

export function sortReports(reports: readonly Report[]): Report[] {
  return orderBy(reports, ['date', 'projectCode', 'authorId'], ['desc', 'asc', 'asc']);
}

export function createReportSearch(
  reports: readonly Report[],
  {projects, users}: Pick<Tables, 'projects' | 'users'>,
) {
  return createSearchIndex(reports, report => [
    projects[report.projectId]?.code ?? report.projectCode,
    projects[report.projectId]?.name,
    users[report.authorId]?.name,
    report.workSummary,
    report.description,
  ]);
}
