import type {Expense} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {useDialogs, useToast} from '../../../shared/components';
import {useRunAction} from '../../../shared/hooks/useRunAction';
import {useNames} from '../../../shared/hooks/useNames';
import {useAppNavigation} from '../../../shared/navigation';
import {useWorkspace} from '../../../store';
import {CurrencyTotals} from '../components/CurrencyTotals';
import {describeDecisionError} from '../labels';

/** Returns a function that confirms the totals of `expenses`, then approves those versions. */
export function useBulkApproval() {
  const {t} = useTranslation('expenses');
  const navigation = useAppNavigation();
  const {saveBatch} = useWorkspace();
  const runAction = useRunAction();
  const dialogs = useDialogs();
  const showToast = useToast();
  const getUserName = useNames();

  async function saveApprovals(expenses: Expense[]) {
    const total = expenses.length;
    const refusals = await saveBatch(
      'expenses',
      expenses.map(({id, version}) => ({id, version, status: 'approved'})),
    );
    if (refusals.length > 0) {
      await dialogs.inform({
        title: t('bulk.partlyApproved', {count: total - refusals.length, total}),
        message: refusals.map(refusal => describeDecisionError(refusal, getUserName)).join('\n'),
      });
      return;
    }
    showToast(t('bulk.approved', {count: total}));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return async function approveExpenses(expenses: Expense[], flaggedCount: number) {
    const isConfirmed = await dialogs.confirm({
      title: t('bulk.confirmTitle', {count: expenses.length}),
      message: flaggedCount > 0 ? t('bulk.flaggedIncluded', {count: flaggedCount}) : undefined,
      children: <CurrencyTotals expenses={expenses} />,
      confirmLabel: t('review.approve'),
    });
    if (isConfirmed) {
      await runAction(() => saveApprovals(expenses));
    }
  };
}
