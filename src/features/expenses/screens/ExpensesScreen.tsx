import {useDeferredValue, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionBar, AddButton, Button, Callout, Screen} from '../../../shared/components';
import {useWorkProjects} from '../../../shared/hooks/useWorkProjects';
import {useAppNavigation, useParams} from '../../../shared/navigation';
import {useAppSelector} from '../../../store';
import {ExpenseList} from '../components/list/ExpenseList';
import {ExpenseTotals} from '../components/list/ExpenseTotals';
import {FilterBar} from '../components/list/FilterBar';
import {DecisionConflicts} from '../components/review/DecisionConflicts';
import {EMPTY_FILTERS, type ExpenseFilters} from '../filters';
import {useExpenseList} from '../hooks/useExpenseList';
import {selectHasUnsavedExpense} from '../selectors';

const PENDING_FILTERS: ExpenseFilters = {...EMPTY_FILTERS, status: 'submitted'};

function ReviewActionBar({ids}: {ids: string[]}) {
  const {t} = useTranslation('expenses');
  const navigation = useAppNavigation();
  return (
    <ActionBar>
      <Button
        variant="outline"
        icon="checkbox-multiple-marked-outline"
        label={t('bulk.start')}
        onPress={() => navigation.navigate('ExpenseBulkApproval', {ids})}
      />
      <Button
        label={t('review.start', {count: ids.length})}
        onPress={() => navigation.navigate('ExpenseReview', {ids})}
      />
    </ActionBar>
  );
}

export function ExpensesScreen() {
  const {t} = useTranslation('expenses');
  const navigation = useAppNavigation();
  const {counted} = useParams<'Expenses'>();
  const [filters, setFilters] = useState(counted ? PENDING_FILTERS : EMPTY_FILTERS);
  const deferredFilters = useDeferredValue(filters);
  const {expenses, reviewableIds, openExpense} = useExpenseList(deferredFilters);
  const canAdd = useWorkProjects().projects.length > 0;
  const hasUnsavedExpense = useAppSelector(selectHasUnsavedExpense);
  const isFiltered = Object.values(deferredFilters).some(Boolean);
  const canFilter = isFiltered || expenses.length > 0;
  const openEditor = () => navigation.navigate('Expense');

  return (
    <Screen
      title={t('title')}
      body="fixed"
      headerAction={canAdd && <AddButton label={t('add')} onPress={openEditor} />}
      footer={reviewableIds.length > 0 && <ReviewActionBar ids={reviewableIds} />}>
      <ExpenseList
        expenses={expenses}
        header={
          <>
            {hasUnsavedExpense && (
              <Callout
                icon="pencil-outline"
                text={t('list.unfinished')}
                action={{label: t('list.resume'), onPress: openEditor}}
              />
            )}
            <DecisionConflicts />
            {canFilter && <FilterBar filters={filters} onChange={setFilters} />}
            <ExpenseTotals expenses={expenses} filters={deferredFilters} />
          </>
        }
        canAdd={canAdd}
        isFiltered={isFiltered}
        onClearFilters={() => setFilters(EMPTY_FILTERS)}
        onOpen={openExpense}
      />
    </Screen>
  );
}
