import {reportIdsOf, type Timesheet} from '@leadline/domain';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Callout, OldProjectsNote} from '../../../shared/components';
import {getEntryFlags} from '../entryFlags';
import {useReportSource} from '../hooks/useReportSource';
import {ContentSummary} from './ContentSummary';
import {EntryList} from './EntryList';

/** The whole timesheet, read-only, with each entry compared to its report. */
export function StaffReader({sheet}: {sheet: Timesheet}) {
  const {t} = useTranslation('timesheets');
  const source = useReportSource(sheet.id);
  const projectIds = useMemo(() => [sheet.projectId], [sheet.projectId]);
  const flaggedEntries = sheet.entries.filter(entry => getEntryFlags(entry, source).length > 0);
  const hasAllReports = reportIdsOf(sheet).every(reportId => reportId in source.reportsById);
  const isVerified = sheet.entries.length > 0 && hasAllReports && flaggedEntries.length === 0;
  return (
    <EntryList
      entries={sheet.entries}
      flagContext={source}
      header={
        <>
          <OldProjectsNote loadsAtOnce projectIds={projectIds} />
          {flaggedEntries.length > 0 && (
            <Callout
              tone="waiting"
              icon="alert-outline"
              text={t('flags.count', {count: flaggedEntries.length})}
            />
          )}
          {isVerified && <Callout tone="done" icon="check" text={t('flags.none')} />}
          <ContentSummary sheet={sheet} />
        </>
      }
    />
  );
}
