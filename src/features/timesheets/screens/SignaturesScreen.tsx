import {
  canEditTimesheet,
  canVoidTimesheet,
  timesheetReference,
  type Timesheet,
} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {
  Button,
  DeleteDraftButton,
  DeliveryNote,
  EditButton,
  NavRow,
  Screen,
} from '../../../shared/components';
import {useAppNavigation} from '../../../shared/navigation';
import {joinFacts} from '../../../shared/utils';
import {useActor} from '../../../store';
import {HoursCard} from '../components/HoursCard';
import {NextStepBar} from '../components/NextStepBar';
import {SignatureList} from '../components/SignatureList';
import {TimesheetCallouts} from '../components/TimesheetCallouts';
import {TimesheetStatusTag} from '../components/TimesheetStatusTag';
import {TimesheetSteps} from '../components/TimesheetSteps';
import {formatSheetLabel} from '../format';
import {useSignatures} from '../hooks/useSignatures';
import {useTimesheetActions} from '../hooks/useTimesheetActions';
import {withTimesheet} from './withTimesheet';

function Signatures({sheet}: {sheet: Timesheet}) {
  const {t} = useTranslation('timesheets');
  const navigation = useAppNavigation();
  const actor = useActor();
  const signatures = useSignatures(sheet);
  const {voidTimesheet} = useTimesheetActions(sheet);
  const {id, heading, status, revision} = sheet;
  return (
    <Screen
      title={t('timesheet')}
      subtitle={formatSheetLabel(sheet)}
      headerAction={
        canEditTimesheet(actor, sheet) && (
          <EditButton
            label={t('builder.editTitle')}
            onPress={() => navigation.navigate('TimesheetEditor', {id})}
          />
        )
      }
      footer={<NextStepBar sheet={sheet} />}>
      <TimesheetSteps current="signatures" />
      <TimesheetCallouts sheet={sheet} />
      <HoursCard
        content={sheet}
        trailing={<TimesheetStatusTag sheet={sheet} />}
        caption={joinFacts(heading.client, heading.site)}
      />
      <SignatureList sheet={sheet} signatures={signatures} />
      <NavRow
        icon="format-list-bulleted"
        title={t('signatures.readEntries')}
        subtitle={timesheetReference(sheet)}
        onPress={() => navigation.navigate('TimesheetEntries', {id})}
      />
      {status !== 'customer_signed' && (
        <NavRow
          icon="file-pdf-box"
          title={t('signatures.previewPdf')}
          subtitle={t(status === 'void' ? 'signatures.voidHint' : 'signatures.previewHint')}
          onPress={() => navigation.navigate('TimesheetPdf', {id})}
        />
      )}
      <NavRow
        icon="history"
        tone="neutral"
        title={t('history.title')}
        subtitle={t('revision', {revision})}
        onPress={() => navigation.navigate('TimesheetHistory', {id})}
      />
      <DeliveryNote entity="timesheets" id={id} />
      <DeleteDraftButton
        entity="timesheets"
        record={sheet}
        confirmMessage={t('actions.deleteText')}
        onDeleted={() => navigation.goBack()}
      />
      {canVoidTimesheet(actor, sheet) && (
        <Button variant="danger" label={t('actions.void.label')} onPress={voidTimesheet} />
      )}
    </Screen>
  );
}

export const SignaturesScreen = withTimesheet(Signatures);
