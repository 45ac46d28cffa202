import {formatMoney, Refusal, type Expense} from '@leadline/domain';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDialogs, useToast} from '../../../shared/components';
import {useDevice} from '../../../shared/hooks/useDevice';
import {useNames} from '../../../shared/hooks/useNames';
import {useAppNavigation} from '../../../shared/navigation';
import {validateReason} from '../../../shared/utils';
import {useAppSelector, useWorkspace, type RootState} from '../../../store';
import {describeDecisionError} from '../labels';
import {selectDecisionConflicts, selectReviewQueueById} from '../selectors';

interface Decision {
  status: 'approved' | 'rejected';
  rejectReason?: string;
}

function findFirstReviewable(state: RootState, ids: string[]): Expense | undefined {
  const reviewableById = selectReviewQueueById(state);
  return ids.map(id => reviewableById.get(id)).find(Boolean);
}

/** Returns the ids after `currentId`, then those before it, so skipped expenses come up again. */
function getFollowingIds(ids: string[], currentId: string): string[] {
  const index = ids.indexOf(currentId);
  return [...ids.slice(index + 1), ...ids.slice(0, index)];
}

/**
 * Steps through the reviewable expenses among `ids`. `expense` is a snapshot that a sync never
 * replaces, and a decision carries its `version`, so it applies only to what the reviewer saw.
 */
export function useReviewQueue(ids: string[], initialId?: string) {
  const {t} = useTranslation('expenses');
  const navigation = useAppNavigation();
  const {store, save, openFile} = useWorkspace();
  const {waitForIdle} = useDevice();
  const dialogs = useDialogs();
  const showToast = useToast();
  const getUserName = useNames();
  const [expense, setExpense] = useState(() =>
    findFirstReviewable(store.getState(), initialId ? [initialId] : ids),
  );
  const [lastResult, setLastResult] = useState<{expenseId: string; text: string}>();
  const hasLastResultConflict = useAppSelector(state =>
    selectDecisionConflicts(state).some(({record}) => record.id === lastResult?.expenseId),
  );
  const followingIds = expense ? getFollowingIds(ids, expense.id) : [];
  const nextExpense = useAppSelector(state => findFirstReviewable(state, followingIds));
  const nextReceiptKey = nextExpense?.receiptKeys[0];

  useEffect(() => {
    if (nextReceiptKey) {
      // A failed prefetch is retried, and reported, when that receipt is displayed.
      openFile(nextReceiptKey).catch(() => {});
    }
  }, [nextReceiptKey, openFile]);

  function showFirstReviewable(candidateIds: string[]) {
    const reviewable = findFirstReviewable(store.getState(), candidateIds);
    if (reviewable) {
      setExpense(reviewable);
    } else if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  async function saveDecision(reviewed: Expense, decision: Decision) {
    const {id, version, userId} = reviewed;
    try {
      await save('expenses', {id, version, ...decision});
    } catch (error) {
      const message = describeDecisionError(error, getUserName);
      await dialogs.inform({title: t('review.conflictTitle'), message});
      if (error instanceof Refusal) {
        showFirstReviewable([id, ...followingIds]);
      }
      return;
    }
    const money = formatMoney(reviewed);
    const resultText = t(`review.${decision.status}`, {money, name: getUserName(userId)});
    // A toast would cover the next expense's details, so only the last decision gets one.
    if (nextExpense) {
      setLastResult({expenseId: id, text: resultText});
    } else {
      showToast(resultText);
    }
    await waitForIdle();
    showFirstReviewable(followingIds);
  }

  async function rejectExpense(reviewed: Expense) {
    const rejectReason = await dialogs.askText({
      title: t('review.rejectTitle'),
      message: t('review.rejectText', {name: getUserName(reviewed.userId)}),
      label: t('field.rejectReason'),
      confirmLabel: t('review.rejectConfirm'),
      destructive: true,
      validate: validateReason,
    });
    if (rejectReason !== null) {
      await saveDecision(reviewed, {status: 'rejected', rejectReason});
    }
  }

  return {
    expense,
    lastResultText: hasLastResultConflict ? undefined : lastResult?.text,
    canSkip: nextExpense !== undefined,
    skipExpense: () => showFirstReviewable(followingIds),
    approveExpense: (reviewed: Expense) => saveDecision(reviewed, {status: 'approved'}),
    rejectExpense,
  };
}
