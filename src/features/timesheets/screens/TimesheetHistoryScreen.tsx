import type {Timesheet} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {EmptyState, Screen, WhenLoaded} from '../../../shared/components';
import {useHistory} from '../../../shared/hooks/useHistory';
import {RevisionCard} from '../components/RevisionCard';
import {formatSheetLabel} from '../format';
import {groupRevisions, type TimesheetHistoryEntry} from '../revisions';
import {withTimesheet} from './withTimesheet';

function Revisions({history}: {history: TimesheetHistoryEntry[]}) {
  const {t} = useTranslation('timesheets');
  if (history.length === 0) {
    return (
      <EmptyState icon="history" title={t('history.emptyTitle')} text={t('history.emptyText')} />
    );
  }
  return groupRevisions(history).map((revision, index) => (
    <RevisionCard key={revision.number} revision={revision} isCurrent={index === 0} />
  ));
}

function TimesheetHistory({sheet}: {sheet: Timesheet}) {
  const {t} = useTranslation('timesheets');
  const loadedHistory = useHistory('timesheets', sheet.id);
  return (
    <Screen title={t('history.title')} subtitle={formatSheetLabel(sheet)}>
      <WhenLoaded loaded={loadedHistory}>{history => <Revisions history={history} />}</WhenLoaded>
    </Screen>
  );
}

export const TimesheetHistoryScreen = withTimesheet(TimesheetHistory);
