import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionTitle, Stack} from '../../../shared/components';
import {useAppNavigation} from '../../../shared/navigation';
import {useActor} from '../../../store';
import {useSortedTimesheets} from '../hooks/useTimesheets';
import {isAwaitingSignature, isWaitingFor} from '../signingStep';
import {TimesheetRow} from './TimesheetRow';

const MAX_ROWS = 3;

/** Home's section of timesheets that need a signature, those waiting for the user first. */
export function WaitingTimesheets() {
  const {t} = useTranslation('timesheets');
  const navigation = useAppNavigation();
  const actor = useActor();
  const allSheets = useSortedTimesheets();
  const sheets = useMemo(
    () => allSheets.filter(sheet => isAwaitingSignature(sheet) || isWaitingFor(actor, sheet)),
    [allSheets, actor],
  );
  if (sheets.length === 0) {
    return null;
  }
  return (
    <Stack>
      <SectionTitle
        title={t('list.waitingTitle')}
        action={{label: t('list.seeAll'), onPress: () => navigation.navigate('Timesheets')}}
      />
      {sheets.slice(0, MAX_ROWS).map(sheet => (
        <TimesheetRow key={sheet.id} sheet={sheet} />
      ))}
    </Stack>
  );
}
