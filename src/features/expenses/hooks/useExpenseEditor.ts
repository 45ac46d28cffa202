import {expenseInput, readAmount, type Expense, type InputOf} from '@leadline/domain';
import {useRef} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useDialogs, useLeaveGuard, useToast} from '../../../shared/components';
import {useConfirmDiscard} from '../../../shared/hooks/useConfirmDiscard';
import {useFormDraft} from '../../../shared/hooks/useFormDraft';
import {useNames} from '../../../shared/hooks/useNames';
import {useRefusalErrors} from '../../../shared/hooks/useRefusalErrors';
import {useAppNavigation} from '../../../shared/navigation';
import {ruleResolver, showFailure} from '../../../shared/utils';
import {selectRecords, useWorkspace} from '../../../store';
import {findDuplicates, type DuplicateCandidate} from '../duplicates';
import {getReceiptKeys, hasContent, type ExpenseForm, type ExpenseFormValues} from '../formValues';
import {describeDuplicate} from '../labels';
import {getFormDraftKey} from '../selectors';
import {useInitialValues} from './useInitialValues';
import {useReceiptCamera} from './useReceiptCamera';
import {useReceipts} from './useReceipts';

export type TargetStatus = 'draft' | 'submitted';

const validateValues = ruleResolver<ExpenseFormValues, InputOf<'expenses'>>(expenseInput, {
  amount: ({amount, currency}) => readAmount(amount, currency),
});

/** `expense` is the version that the user opened, or undefined for a new expense. */
export function useExpenseEditor(expense?: Expense, requestedProjectId?: string) {
  const {t} = useTranslation('expenses');
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const dialogs = useDialogs();
  const showToast = useToast();
  const getUserName = useNames();
  const initialValues = useInitialValues(expense, requestedProjectId);
  // The receipt rule applies to a submission only, so validation depends on the button pressed.
  const targetStatus = useRef<TargetStatus>('draft');

  const form: ExpenseForm = useForm({
    defaultValues: initialValues,
    resolver(values, context, options) {
      const valuesWithStatus = {...values, status: targetStatus.current};
      return validateValues(valuesWithStatus, context, options);
    },
  });
  const formDraft = useFormDraft(getFormDraftKey(expense?.id), form, {
    version: expense?.version,
    getMediaKeys: getReceiptKeys,
    hasContent,
  });
  useRefusalErrors(form, 'expenses', initialValues.id);
  const receipts = useReceipts(form);
  const camera = useReceiptCamera();
  // While the camera is open, going back closes the camera and not the editor.
  const leaveScreen = useLeaveGuard(
    form.formState.isDirty && camera.status !== 'open',
    clearFormDraft,
  );

  async function clearFormDraft() {
    await formDraft.drop();
    await receipts.releaseAddedFiles();
  }

  async function closeEditor() {
    await clearFormDraft();
    leaveScreen(() => navigation.goBack());
  }

  async function confirmIfDuplicate(candidate: DuplicateCandidate): Promise<boolean> {
    const expenses = selectRecords(workspace.store.getState(), 'expenses');
    const [duplicate] = findDuplicates(expenses, candidate);
    if (!duplicate) {
      return true;
    }
    return dialogs.confirm({
      title: t('duplicate.confirmTitle'),
      message: describeDuplicate(duplicate, getUserName),
      confirmLabel: t('duplicate.confirm'),
    });
  }

  async function saveInput({userId, ...input}: InputOf<'expenses'>) {
    const edit = {...input, id: form.getValues('id'), version: formDraft.getBaseVersion()};
    const isSubmission = input.status === 'submitted';
    if (isSubmission && !(await confirmIfDuplicate(edit))) {
      return;
    }
    try {
      await workspace.save('expenses', edit);
    } catch (error) {
      showFailure(form, error);
      return;
    }
    showToast(t(isSubmission ? 'editor.submitted' : 'editor.saved'));
    await closeEditor();
  }

  function saveExpense(status: TargetStatus) {
    targetStatus.current = status;
    return form.handleSubmit(saveInput)();
  }

  const discardChanges = useConfirmDiscard(() => {
    form.reset(initialValues);
    return clearFormDraft();
  });

  return {
    form,
    receipts,
    camera,
    wasRestored: formDraft.wasRestored,
    saveExpense,
    closeEditor,
    discardChanges,
  };
}
