import {headingFor, type SignatureRole, type Timesheet} from '@leadline/domain';
import isEqual from 'lodash/isEqual';
import {useTranslation} from 'react-i18next';
import {useDialogs, useToast} from '../../../shared/components';
import {useRunAction} from '../../../shared/hooks/useRunAction';
import {useNames} from '../../../shared/hooks/useNames';
import {useAppNavigation} from '../../../shared/navigation';
import {validateReason} from '../../../shared/utils';
import {selectFirm, useAppSelector, useRecord, useWorkspace} from '../../../store';
import {useSignatures} from './useSignatures';

export function useTimesheetActions(sheet: Timesheet) {
  const {t} = useTranslation('timesheets');
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const dialogs = useDialogs();
  const showToast = useToast();
  const runAction = useRunAction();
  const getUserName = useNames();
  const signatures = useSignatures(sheet);
  const firm = useAppSelector(selectFirm);
  const project = useRecord('projects', sheet.projectId);
  const {id, version} = sheet;

  async function refreshDraftHeading() {
    const heading = project && headingFor(firm, project);
    if (sheet.status === 'draft' && heading && !isEqual(heading, sheet.heading)) {
      await workspace.save('timesheets', {id, heading});
    }
  }

  async function startSigning(role: SignatureRole) {
    if (await runAction(refreshDraftHeading)) {
      navigation.navigate('TimesheetSigning', {id, role});
    }
  }

  /** Resolves to whether the status was changed. */
  async function changeStatus(status: 'draft' | 'void'): Promise<boolean> {
    const statusReason = await dialogs.askText({
      title: t(`actions.${status}.title`),
      message: t(`actions.${status}.message`, {owner: getUserName(sheet.ownerId)}),
      label: t('actions.reason'),
      confirmLabel: t(`actions.${status}.confirm`),
      destructive: true,
      validate: validateReason,
    });
    if (statusReason === null) {
      return false;
    }
    const clearsSignatureIds = signatures.map(signature => signature.id);
    return runAction(async () => {
      await workspace.save('timesheets', {id, version, status, statusReason, clearsSignatureIds});
      showToast(t(`actions.${status}.done`));
    });
  }

  return {
    startSigning,
    returnTimesheet: () => changeStatus('draft'),
    voidTimesheet: () => changeStatus('void'),
  };
}
