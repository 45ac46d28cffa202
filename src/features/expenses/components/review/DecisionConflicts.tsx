import type {Expense} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {Callout} from '../../../../shared/components';
import {useRunAction} from '../../../../shared/hooks/useRunAction';
import {useNames} from '../../../../shared/hooks/useNames';
import {useAppSelector, useWorkspace} from '../../../../store';
import {describeConflict} from '../../labels';
import {selectDecisionConflicts} from '../../selectors';

/** Names who decided first, for each of the user's decisions that reached the server second. */
export function DecisionConflicts() {
  const {t} = useTranslation('expenses');
  const {dismissNotices} = useWorkspace();
  const runAction = useRunAction();
  const getUserName = useNames();
  const conflicts = useAppSelector(selectDecisionConflicts);
  if (conflicts.length === 0) {
    return null;
  }
  return (
    <Callout
      icon="account-alert-outline"
      title={t('review.conflictTitle')}
      text={conflicts.map(({kept}) => describeConflict(kept as Expense, getUserName)).join('\n')}
      action={{
        label: t('review.dismiss'),
        onPress: () => runAction(() => dismissNotices(conflicts.map(({id}) => id))),
      }}
    />
  );
}
