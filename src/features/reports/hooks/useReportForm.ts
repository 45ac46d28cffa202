import {useRef} from 'react';
import {useForm, type SubmitHandler} from 'react-hook-form';
import {useLeaveGuard} from '../../../shared/components';
import {useFormDraft} from '../../../shared/hooks/useFormDraft';
import {
  createReportResolver,
  hasTypedText,
  type ReportFormValues,
  type ReportInput,
  type SaveStatus,
} from '../reportForm';
import {getFormDraftKey} from '../selectors';

/** The report form's state: validation, persistence of unsaved values and the leave guard. */
export function useReportForm(
  reportId: string | undefined,
  defaultValues: ReportFormValues,
  version: number | undefined,
) {
  // Revalidation after a failed save must use the rules of the button that was pressed.
  const saveStatus = useRef<SaveStatus>('draft');
  const form = useForm<ReportFormValues, unknown, ReportInput>({
    defaultValues,
    resolver: (...args) => createReportResolver(saveStatus.current)(...args),
  });
  const formDraft = useFormDraft(getFormDraftKey(reportId), form, {
    version,
    hasContent: hasTypedText,
  });
  const leaveScreen = useLeaveGuard(form.formState.isDirty, formDraft.drop);

  function submitForm(status: SaveStatus, onValid: SubmitHandler<ReportInput>) {
    saveStatus.current = status;
    return form.handleSubmit(onValid)();
  }

  async function discardChanges() {
    form.reset();
    await formDraft.drop();
  }

  /** Drops the unsaved values, then calls `navigate` without the discard prompt. */
  async function closeForm(navigate: () => void) {
    await formDraft.drop();
    leaveScreen(navigate);
  }

  const {wasRestored, getBaseVersion} = formDraft;
  return {form, wasRestored, getBaseVersion, submitForm, discardChanges, closeForm};
}

export type ReportForm = ReturnType<typeof useReportForm>;
