import {useTranslation} from 'react-i18next';
import {ActionBar, Button, EmptyState, Screen, ScrollBody} from '../../../../shared/components';
import {useIsJustFocused} from '../../../../shared/hooks/useIsJustFocused';
import {useAnnouncement} from '../../../../shared/hooks/useAnnouncement';
import type {Routes} from '../../../../shared/navigation';
import {useReviewQueue} from '../../hooks/useReviewQueue';
import {ExpenseDetails} from '../ExpenseDetails';
import {DecisionConflicts} from './DecisionConflicts';

export function ReviewQueue({ids, initialId}: Routes['ExpenseReview']) {
  const {t} = useTranslation('expenses');
  const {expense, lastResultText, canSkip, skipExpense, approveExpense, rejectExpense} =
    useReviewQueue(ids, initialId);
  // Approve appears at the position of the list's Review button.
  const isJustFocused = useIsJustFocused();
  useAnnouncement(lastResultText);

  if (!expense) {
    return (
      <Screen title={t('review.title')} body="centered">
        <EmptyState
          icon="check-all"
          tone="done"
          title={t('review.empty')}
          text={t('review.emptyText')}
        />
      </Screen>
    );
  }
  const position = {number: ids.indexOf(expense.id) + 1, total: ids.length};

  // Only the body is keyed. Approve stays mounted, so a double tap cannot approve the next expense.
  return (
    <Screen
      title={t('review.title')}
      subtitle={ids.length > 1 ? t('review.position', position) : undefined}
      body="fixed"
      headerAction={
        canSkip && <Button variant="quiet" label={t('review.skip')} onPress={skipExpense} />
      }
      footer={
        <ActionBar note={lastResultText}>
          <Button
            variant="danger"
            label={t('review.reject')}
            onPress={() => rejectExpense(expense)}
          />
          <Button
            label={t('review.approve')}
            disabled={isJustFocused}
            onPress={() => approveExpense(expense)}
          />
        </ActionBar>
      }>
      <ScrollBody key={`${expense.id}@${expense.version}`} centered={false}>
        <DecisionConflicts />
        <ExpenseDetails expense={expense} />
      </ScrollBody>
    </Screen>
  );
}
