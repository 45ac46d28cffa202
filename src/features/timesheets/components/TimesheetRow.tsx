import {nextSignatureRole, timesheetReference, type Timesheet} from '@leadline/domain';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, DeliveryNote, ItemRow, Note, Text} from '../../../shared/components';
import {useNames} from '../../../shared/hooks/useNames';
import {useAppNavigation} from '../../../shared/navigation';
import {formatHours, formatPeriod} from '../../../shared/utils';
import {useActor} from '../../../store';
import {useUnsentSignature} from '../hooks/useUnsentSignature';
import {isWaitingFor} from '../signingStep';
import {TimesheetStatusTag} from './TimesheetStatusTag';

function NextSignerNote({sheet}: {sheet: Timesheet}) {
  const {t} = useTranslation('timesheets');
  const actor = useActor();
  const getUserName = useNames();
  const role = nextSignatureRole(sheet);
  if (!role) {
    return null;
  }
  if (isWaitingFor(actor, sheet)) {
    return <Note icon="draw-pen" tone="action" text={t(`nextSigner.mine.${role}`)} />;
  }
  const owner = getUserName(sheet.ownerId);
  return <Note icon="clock-outline" text={t(`nextSigner.other.${role}`, {owner})} />;
}

export const TimesheetRow = memo(({sheet}: {sheet: Timesheet}) => {
  const navigation = useAppNavigation();
  const unsentSignature = useUnsentSignature(sheet.id);
  return (
    <Card gap="sm" onPress={() => navigation.navigate('Timesheet', {id: sheet.id})}>
      <ItemRow
        title={formatPeriod(sheet.periodStart, sheet.periodEnd)}
        subtitle={`${timesheetReference(sheet)}\n${sheet.heading.client}`}
        trailing={
          <>
            <Text variant="strong">{formatHours(sheet.totalHours)}</Text>
            <TimesheetStatusTag sheet={sheet} />
          </>
        }
      />
      <NextSignerNote sheet={sheet} />
      {unsentSignature ? (
        <DeliveryNote entity="signatures" id={unsentSignature.record.id} />
      ) : (
        <DeliveryNote entity="timesheets" id={sheet.id} />
      )}
    </Card>
  );
});
