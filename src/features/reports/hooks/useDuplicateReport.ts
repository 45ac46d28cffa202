import {canEditReport, type Report} from '@leadline/domain';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../../shared/components';
import {useAppNavigation} from '../../../shared/navigation';
import {showFailure} from '../../../shared/utils';
import {useActor, useAppSelector, useWorkspace} from '../../../store';
import {buildFormValues, hasTypedText, mergeFormValues} from '../reportForm';
import {getFormDraftKey, selectDuplicateReport, selectUnsavedValues} from '../selectors';
import type {ReportForm} from './useReportForm';

export interface DuplicateReport {
  message: string;
  openReport(): Promise<void>;
}

/** The user's other report for the form's project and date, and a lossless way to open it. */
export function useDuplicateReport(
  {form, closeForm}: ReportForm,
  editedId: string,
  isNew: boolean,
): DuplicateReport | undefined {
  const {t} = useTranslation('reports');
  const navigation = useAppNavigation();
  const showToast = useToast();
  const actor = useActor();
  const {store, keepFormDraft} = useWorkspace();
  const [projectId, date] = useWatch({control: form.control, name: ['projectId', 'date']});
  const duplicate = useAppSelector(state =>
    selectDuplicateReport(state, {projectId, date}, editedId),
  );

  /** Moves the typed text into the unsaved values of `report`, and replaces this screen with it. */
  async function mergeIntoReport(report: Report) {
    const typedValues = form.getValues();
    const isMerged = hasTypedText(typedValues);
    if (isMerged) {
      const existingValues =
        selectUnsavedValues(store.getState(), report.id) ?? buildFormValues(report);
      const values = mergeFormValues(existingValues, typedValues);
      try {
        await keepFormDraft(getFormDraftKey(report.id), {values, mediaKeys: []});
      } catch (error) {
        showFailure(form, error);
        return;
      }
    }
    await closeForm(() => navigation.replace('Report', {id: report.id, isMerged}));
  }

  /** Pushes `report` over this screen, which keeps the typed text. */
  async function pushReport(report: Report) {
    if (hasTypedText(form.getValues())) {
      showToast(t('editor.duplicate.textKept'));
    }
    navigation.push('Report', {id: report.id});
  }

  if (!duplicate) {
    return undefined;
  }
  if (!canEditReport(actor, duplicate)) {
    return {message: t('editor.duplicate.submitted'), openReport: () => pushReport(duplicate)};
  }
  if (!isNew) {
    return {message: t('editor.duplicate.moved'), openReport: () => pushReport(duplicate)};
  }
  return {message: t('editor.duplicate.editable'), openReport: () => mergeIntoReport(duplicate)};
}
