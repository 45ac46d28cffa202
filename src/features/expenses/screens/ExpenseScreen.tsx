import {canEditExpense, canReviewExpense} from '@leadline/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {LoadingState, Screen} from '../../../shared/components';
import {useParams} from '../../../shared/navigation';
import {
  selectIsFirstLoad,
  selectRecords,
  useActor,
  useAppSelector,
  useRecord,
} from '../../../store';
import {ExpenseEditor} from '../components/editor/ExpenseEditor';
import {ReadOnlyExpense} from '../components/ReadOnlyExpense';
import {ReviewQueue} from '../components/review/ReviewQueue';

/** Chooses the view from the version that was opened, so that a sync never closes an open form. */
function ExistingExpense({id}: {id: string}) {
  const actor = useActor();
  const [openedExpense] = useState(useRecord('expenses', id));
  const claimant = useRecord('users', openedExpense?.userId);
  if (openedExpense && canEditExpense(actor, openedExpense)) {
    return <ExpenseEditor expense={openedExpense} />;
  }
  if (openedExpense && canReviewExpense(actor, openedExpense, claimant)) {
    return <ReviewQueue ids={[id]} />;
  }
  return <ReadOnlyExpense id={id} />;
}

function NewExpense({projectId}: {projectId?: string}) {
  const {t} = useTranslation('expenses');
  const isLoadingProjects = useAppSelector(
    state => selectIsFirstLoad(state) && selectRecords(state, 'projects').length === 0,
  );
  if (isLoadingProjects) {
    return (
      <Screen title={t('editor.newTitle')} body="centered">
        <LoadingState />
      </Screen>
    );
  }
  return <ExpenseEditor projectId={projectId} />;
}

export function ExpenseScreen() {
  const {id, projectId} = useParams<'Expense'>();
  return id ? <ExistingExpense key={id} id={id} /> : <NewExpense projectId={projectId} />;
}
