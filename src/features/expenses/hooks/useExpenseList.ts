import type {Expense} from '@leadline/domain';
import intersection from 'lodash/intersection';
import {useMemo} from 'react';
import {useNames} from '../../../shared/hooks/useNames';
import {useAppNavigation} from '../../../shared/navigation';
import {useAppSelector} from '../../../store';
import {createExpenseFilter, type ExpenseFilters} from '../filters';
import {selectExpenses, selectReviewQueue} from '../selectors';

/** The rows that match `filters`, and the review queue among them. */
export function useExpenseList(filters: ExpenseFilters) {
  const navigation = useAppNavigation();
  const getUserName = useNames();
  const allExpenses = useAppSelector(selectExpenses);
  const reviewQueue = useAppSelector(selectReviewQueue);

  const filterExpenses = useMemo(
    () => createExpenseFilter(allExpenses, getUserName),
    [allExpenses, getUserName],
  );
  const expenses = useMemo(() => filterExpenses(filters), [filterExpenses, filters]);
  const reviewableIds = useMemo(
    () => intersection(reviewQueue, expenses).map(({id}) => id),
    [reviewQueue, expenses],
  );

  function openExpense({id}: Expense) {
    if (reviewableIds.includes(id)) {
      navigation.navigate('ExpenseReview', {ids: reviewableIds, initialId: id});
    } else {
      navigation.navigate('Expense', {id});
    }
  }

  return {expenses, reviewableIds, openExpense};
}
