import {reportIdsOf, type Timesheet} from '@leadline/domain';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Callout, OldProjectsNote} from '../../../shared/components';
import {isReportInScope} from '../builder/entries';
import {getEntryFlags} from '../entryFlags';
import {formatDateGroups} from '../format';
import {useFlagContext} from '../hooks/useFlagContext';
import {useReportSource} from '../hooks/useReportSource';
import {findUnbilledReports} from '../unbilledReports';
import {ContentSummary} from './ContentSummary';
import {EntryList} from './EntryList';

/** The whole timesheet, read-only, with each entry compared to its report. */
export function StaffReader({sheet}: {sheet: Timesheet}) {
  const {t} = useTranslation('timesheets');
  const source = useReportSource(sheet.id);
  const flagContext = useFlagContext(sheet.projectId, sheet.updatedAt, source);
  const projectIds = useMemo(() => [sheet.projectId], [sheet.projectId]);
  const flaggedEntries = sheet.entries.filter(
    entry => getEntryFlags(entry, flagContext).length > 0,
  );
  const hasAllReports = reportIdsOf(sheet).every(reportId => reportId in flagContext.reportsById);
  const isVerified = sheet.entries.length > 0 && hasAllReports && flaggedEntries.length === 0;
  const scope = {...sheet, personId: ''};
  const periodReports = source.reports.filter(report => isReportInScope(report, scope));
  const unbilledReports = findUnbilledReports(periodReports, sheet.entries, source);
  return (
    <EntryList
      entries={sheet.entries}
      flagContext={flagContext}
      header={
        <>
          <OldProjectsNote autoLoad projectIds={projectIds} />
          {flaggedEntries.length > 0 && (
            <Callout
              tone="waiting"
              icon="alert-outline"
              text={t('flags.count', {count: flaggedEntries.length})}
            />
          )}
          {unbilledReports.length > 0 && (
            <Callout
              tone="waiting"
              icon="notebook-outline"
              title={t('coverage.unbilledInPeriod', {count: unbilledReports.length})}
              text={formatDateGroups(unbilledReports, report =>
                source.getUserName(report.authorId),
              )}
            />
          )}
          {isVerified && <Callout tone="done" icon="check" text={t('flags.none')} />}
          <ContentSummary sheet={sheet} />
        </>
      }
    />
  );
}
