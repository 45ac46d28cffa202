import type {Timesheet} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../../shared/components';
import {StaffReader} from '../components/StaffReader';
import {formatSheetLabel} from '../format';
import {withTimesheet} from './withTimesheet';

function TimesheetEntries({sheet}: {sheet: Timesheet}) {
  const {t} = useTranslation('timesheets');
  return (
    <Screen title={t('entries.title')} subtitle={formatSheetLabel(sheet)} body="fixed">
      <StaffReader sheet={sheet} />
    </Screen>
  );
}

export const TimesheetEntriesScreen = withTimesheet(TimesheetEntries);
