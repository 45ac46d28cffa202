import {timesheetReference, type Report, type TimesheetEntry} from '@leadline/domain';
import type {GetUserName} from '../../shared/hooks/useNames';
import {i18n} from '../../shared/i18n';
import {formatDay, formatHours, joinFacts} from '../../shared/utils';
import {getDayKey, type ManualUsage, type ReportUsage} from './reportUsage';

const t = i18n.getFixedT(null, 'timesheets');

export interface FlagContext {
  projectId: string;
  reportsById: Readonly<Record<string, Report>>;
  /** The project's submitted reports, by `getDayKey`. */
  reportsByDay: Readonly<Record<string, Report>>;
  usage: ReportUsage;
  manualUsage: ManualUsage;
  getUserName: GetUserName;
  /** The timesheet's `updatedAt`. Undefined until it is first saved. */
  savedAt?: string;
}

/** The report's values that differ from the entry's, or '' when all match. */
function formatDifferences(
  entry: TimesheetEntry,
  report: Report,
  {getUserName}: FlagContext,
): string {
  return joinFacts(
    report.date !== entry.date && formatDay(report.date),
    report.authorId !== entry.personId && getUserName(report.authorId),
    report.hours !== entry.hours && formatHours(report.hours),
    report.workSummary !== entry.summary && `“${report.workSummary}”`,
  );
}

function getReportFlags(entry: TimesheetEntry, reportId: string, context: FlagContext): string[] {
  const flags: string[] = [];
  const report = context.reportsById[reportId];
  if (report && report.projectId !== context.projectId) {
    flags.push(t('flags.moved', {projectCode: report.projectCode}));
  }
  if (report && report.status !== 'submitted') {
    flags.push(t('flags.reopened'));
  }
  const values = report && formatDifferences(entry, report, context);
  if (values) {
    const hasReportChanged = context.savedAt !== undefined && report.updatedAt > context.savedAt;
    flags.push(t(hasReportChanged ? 'flags.changed' : 'flags.differs', {values}));
  }
  const otherSheet = context.usage.get(reportId);
  if (otherSheet) {
    const reference = timesheetReference(otherSheet);
    flags.push(t(otherSheet.status === 'draft' ? 'flags.onDraft' : 'flags.onSigned', {reference}));
  }
  return flags;
}

function getManualFlag(sameDayReport: Report | undefined): string {
  return sameDayReport
    ? t('flags.manualWithReport', {hours: formatHours(sameDayReport.hours)})
    : t('flags.manual');
}

/** What a reviewer should know about the entry, as translated messages. */
export function getEntryFlags(entry: TimesheetEntry, context: FlagContext): string[] {
  const dayKey = getDayKey(context.projectId, entry.personId, entry.date);
  const flags = entry.reportId
    ? getReportFlags(entry, entry.reportId, context)
    : [getManualFlag(context.reportsByDay[dayKey])];
  // The server detects double billing by `reportId`, which a manual entry does not have.
  const otherSheet = context.manualUsage.get(dayKey);
  if (otherSheet) {
    flags.push(t('flags.manualElsewhere', {reference: timesheetReference(otherSheet)}));
  }
  return flags;
}
