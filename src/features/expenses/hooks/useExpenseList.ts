import type {Expense} from '@leadline/domain';
import {useMemo} from 'react';
import {useNames} from '../../../shared/hooks/useNames';
import {useAppNavigation} from '../../../shared/navigation';
import {useAppSelector} from '../../../store';
import {filterExpenses, type ExpenseFilters} from '../filters';
import {selectExpenses, selectReviewQueue} from '../selectors';

/** The rows that match `filters`, and the review queue among them. */
export function useExpenseList(filters: ExpenseFilters) {
  const navigation = useAppNavigation();
  const getUserName = useNames();
  const allExpenses = useAppSelector(selectExpenses);
  const reviewQueue = useAppSelector(selectReviewQueue);

  const expenses = useMemo(
    () => filterExpenses(allExpenses, filters, getUserName),
    [allExpenses, filters, getUserName],
  );
  const reviewableIds = useMemo(
    () => filterExpenses(reviewQueue, filters, getUserName).map(({id}) => id),
    [reviewQueue, filters, getUserName],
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
