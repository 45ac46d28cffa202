import {canReturnTimesheet, type Timesheet} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {ActionBar, Button} from '../../../shared/components';
import {useAppNavigation} from '../../../shared/navigation';
import {problemText} from '../../../shared/utils';
import {recordKey, selectDeliveries, useActor, useAppSelector} from '../../../store';
import {useReportSource} from '../hooks/useReportSource';
import {useTimesheetActions} from '../hooks/useTimesheetActions';
import {getSigningStep} from '../signingStep';

/** The user's next action on the timesheet, with the reason while it is not allowed. */
export function NextStepBar({sheet}: {sheet: Timesheet}) {
  const {t} = useTranslation('timesheets');
  const navigation = useAppNavigation();
  const actor = useActor();
  const {usage} = useReportSource(sheet.id);
  const {startSigning, returnTimesheet} = useTimesheetActions(sheet);
  const isRefused = useAppSelector(
    state => selectDeliveries(state)[recordKey('timesheets', sheet.id)] === 'refused',
  );

  if (sheet.status === 'customer_signed') {
    return (
      <ActionBar>
        <Button
          label={t('actions.openFinalPdf')}
          onPress={() => navigation.navigate('TimesheetPdf', {id: sheet.id})}
        />
      </ActionBar>
    );
  }
  const step = getSigningStep(actor, sheet, usage);
  if (!step) {
    const problem = sheet.status === 'void' ? 'timesheet_void' : 'not_assigned';
    return <ActionBar note={problemText(problem)} />;
  }
  // A refused draft shows content that the server does not have, so a signature could not match.
  const isRefusedDraft = isRefused && sheet.status === 'draft';
  const stepProblemText = step.problem && problemText(step.problem);
  const blockingReason = isRefusedDraft ? t('actions.fixRefusal') : stepProblemText;
  return (
    <ActionBar note={blockingReason}>
      {canReturnTimesheet(actor, sheet) && (
        <Button variant="danger" label={t('actions.draft.label')} onPress={returnTimesheet} />
      )}
      <Button
        label={t(`actions.sign.${step.role}`)}
        disabled={!!blockingReason}
        onPress={() => startSigning(step.role)}
      />
    </ActionBar>
  );
}
