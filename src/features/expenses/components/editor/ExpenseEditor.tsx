import type {Expense} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {
  Callout,
  DeleteDraftButton,
  EmptyState,
  RefusalCallout,
  Screen,
} from '../../../../shared/components';
import {useWorkProjects} from '../../../../shared/hooks/useWorkProjects';
import {useExpenseEditor} from '../../hooks/useExpenseEditor';
import {ExpenseHistory} from '../ExpenseHistory';
import {RejectionCallout} from '../RejectionCallout';
import {EditorActionBar} from './EditorActionBar';
import {ExpenseFields} from './ExpenseFields';
import {ReceiptCamera} from './ReceiptCamera';

interface ExpenseEditorProps {
  /** The version that the user opened. Undefined for a new expense. */
  expense?: Expense;
  projectId?: string;
}

export function ExpenseEditor({expense, projectId}: ExpenseEditorProps) {
  const {t} = useTranslation(['expenses', 'common']);
  const hasOpenProject = useWorkProjects().projects.length > 0;
  const editor = useExpenseEditor(expense, projectId);
  const {form, receipts, camera} = editor;

  if (camera.status === 'open') {
    return (
      <ReceiptCamera
        receipts={receipts}
        onClose={camera.closeCamera}
        onError={camera.handleCameraError}
      />
    );
  }
  if (!expense && !hasOpenProject && !form.formState.isDirty) {
    return (
      <Screen title={t('editor.newTitle')} body="centered">
        <EmptyState icon="ferry" title={t('editor.noProject')} text={t('editor.noProjectText')} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t(expense ? 'editor.editTitle' : 'editor.newTitle')}
      subtitle={expense && t(`status.${expense.status}`)}
      footer={
        <EditorActionBar
          isRejected={expense?.status === 'rejected'}
          isAddingPhotos={receipts.isProcessing}
          onSave={editor.saveExpense}
        />
      }>
      {expense && <RefusalCallout entity="expenses" id={expense.id} />}
      {expense && <RejectionCallout expense={expense} />}
      {editor.wasRestored && (
        <Callout
          icon="history"
          text={t('common:form.restored')}
          action={{label: t('common:form.discardChanges'), onPress: editor.discardChanges}}
        />
      )}
      <ExpenseFields form={form} expense={expense} receipts={receipts} camera={camera} />
      {expense && <ExpenseHistory expenseId={expense.id} />}
      {expense && (
        <DeleteDraftButton
          entity="expenses"
          record={expense}
          confirmMessage={t('editor.deleteText')}
          onDeleted={editor.closeEditor}
        />
      )}
    </Screen>
  );
}
