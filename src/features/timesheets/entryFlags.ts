import {timesheetReference, type Report, type TimesheetEntry} from '@leadline/domain';
import {i18n} from '../../shared/i18n';
import {formatDay, joinFacts} from '../../shared/utils';
import {formatHours} from './format';
import type {ReportUsage} from './reportUsage';

const t = i18n.getFixedT(null, 'timesheets');

export interface FlagContext {
  reportsById: Readonly<Record<string, Report>>;
  usage: ReportUsage;
  getName(userId: string): string;
  /** The timesheet's `updatedAt`. Undefined until it is first saved. */
  savedAt?: string;
}

/** The report's values that differ from the entry's, or '' when all match. */
function formatDifferences(entry: TimesheetEntry, report: Report, {getName}: FlagContext): string {
  return joinFacts(
    report.date !== entry.date && formatDay(report.date),
    report.authorId !== entry.personId && getName(report.authorId),
    report.hours !== entry.hours && formatHours(report.hours),
    report.workSummary !== entry.summary && `“${report.workSummary}”`,
  );
}

/** What a reviewer should know about the entry, as translated messages. */
export function getEntryFlags(entry: TimesheetEntry, context: FlagContext): string[] {
  if (!entry.reportId) {
    return [t('flags.manual')];
  }
  const flags: string[] = [];
  const report = context.reportsById[entry.reportId];
  if (report && report.status !== 'submitted') {
    flags.push(t('flags.reopened'));
  }
  const values = report && formatDifferences(entry, report, context);
  if (values) {
    const hasReportChanged = context.savedAt !== undefined && report.updatedAt > context.savedAt;
    flags.push(t(hasReportChanged ? 'flags.changed' : 'flags.differs', {values}));
  }
  const otherSheet = context.usage.get(entry.reportId);
  if (otherSheet) {
    const reference = timesheetReference(otherSheet);
    flags.push(t(otherSheet.status === 'draft' ? 'flags.onDraft' : 'flags.onSigned', {reference}));
  }
  return flags;
}
