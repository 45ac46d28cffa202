import {canEditExpense, canReviewExpense, type Actor, type Expense} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {ActionBar, Button, Screen, UnavailableScreen} from '../../../shared/components';
import {useAppNavigation} from '../../../shared/navigation';
import {useActor, useRecord} from '../../../store';
import {ExpenseDetails} from './ExpenseDetails';

function getWaitingReason(actor: Actor, {status, userId}: Expense) {
  if (status !== 'submitted') {
    return 'waitingForClaimant';
  }
  if (userId !== actor.id) {
    return 'waitingForManager';
  }
  return actor.role === 'manager' ? 'waitingOwnReviewer' : 'waitingOwn';
}

function NextStepBar({expense}: {expense: Expense}) {
  const {t} = useTranslation(['expenses', 'common']);
  const navigation = useAppNavigation();
  const actor = useActor();
  const claimant = useRecord('users', expense.userId);
  const canEdit = canEditExpense(actor, expense);

  // A sync can make the expense editable or reviewable while it is on screen.
  if (canEdit || canReviewExpense(actor, expense, claimant)) {
    return (
      <ActionBar>
        <Button
          label={t(canEdit ? 'common:edit' : 'review.title')}
          onPress={() => navigation.replace('Expense', {id: expense.id})}
        />
      </ActionBar>
    );
  }
  return <ActionBar note={t(`review.${getWaitingReason(actor, expense)}`)} />;
}

export function ReadOnlyExpense({id}: {id: string}) {
  const {t} = useTranslation('expenses');
  const expense = useRecord('expenses', id);
  if (!expense) {
    return <UnavailableScreen />;
  }
  return (
    <Screen
      title={t('expense')}
      footer={expense.status !== 'approved' && <NextStepBar expense={expense} />}>
      <ExpenseDetails expense={expense} />
    </Screen>
  );
}
