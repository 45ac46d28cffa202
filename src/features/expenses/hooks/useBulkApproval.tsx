import type {Expense} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {useDialogs, useToast} from '../../../shared/components';
import {useNames} from '../../../shared/hooks/useNames';
import {useAppNavigation} from '../../../shared/navigation';
import {useWorkspace} from '../../../store';
import {CurrencyTotals} from '../components/CurrencyTotals';
import {describeDecisionError} from '../labels';

/** Returns a function that confirms the totals of `expenses`, then approves those versions. */
export function useBulkApproval() {
  const {t} = useTranslation('expenses');
  const navigation = useAppNavigation();
  const {save} = useWorkspace();
  const dialogs = useDialogs();
  const showToast = useToast();
  const getUserName = useNames();

  /** Returns one error message for each expense that was not approved. */
  async function saveApprovals(expenses: Expense[]): Promise<string[]> {
    const errorMessages: string[] = [];
    for (const {id, version} of expenses) {
      try {
        await save('expenses', {id, version, status: 'approved'});
      } catch (error) {
        errorMessages.push(describeDecisionError(error, getUserName));
      }
    }
    return errorMessages;
  }

  return async function approveExpenses(expenses: Expense[], flaggedCount: number) {
    const total = expenses.length;
    const isConfirmed = await dialogs.confirm({
      title: t('bulk.confirmTitle', {count: total}),
      message: flaggedCount > 0 ? t('bulk.flaggedIncluded', {count: flaggedCount}) : undefined,
      children: <CurrencyTotals expenses={expenses} />,
      confirmLabel: t('review.approve'),
    });
    if (!isConfirmed) {
      return;
    }
    const errorMessages = await saveApprovals(expenses);
    if (errorMessages.length > 0) {
      await dialogs.inform({
        title: t('bulk.partlyApproved', {count: total - errorMessages.length, total}),
        message: [...new Set(errorMessages)].join('\n'),
      });
      return;
    }
    showToast(t('bulk.approved', {count: total}));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
