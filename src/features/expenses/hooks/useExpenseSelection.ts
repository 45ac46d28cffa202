import type {Expense} from '@leadline/domain';
import {useMemo, useState} from 'react';
import {useAppSelector} from '../../../store';
import {getFlags} from '../duplicates';
import {selectDuplicateIndex, selectReviewQueueById} from '../selectors';

// The key includes the version, so an expense that changes after it was selected is deselected.
const getSelectionKey = ({id, version}: Expense) => `${id}@${version}`;

/** Multi-selection over the expenses among `ids` that are still reviewable. */
export function useExpenseSelection(ids: string[]) {
  const reviewableById = useAppSelector(selectReviewQueueById);
  const duplicateIndex = useAppSelector(selectDuplicateIndex);
  const [selectedKeys, setSelectedKeys] = useState<ReadonlySet<string>>(new Set());
  const expenses = useMemo(
    () => ids.flatMap(id => reviewableById.get(id) ?? []),
    [ids, reviewableById],
  );

  const isSelected = (expense: Expense) => selectedKeys.has(getSelectionKey(expense));
  const isFlagged = (expense: Expense) => getFlags(duplicateIndex, expense).length > 0;
  const setSelection = (selection: Expense[]) =>
    setSelectedKeys(new Set(selection.map(getSelectionKey)));

  const selectedExpenses = expenses.filter(isSelected);
  const unflaggedExpenses = expenses.filter(expense => !isFlagged(expense));

  function toggleExpense(expense: Expense) {
    const otherExpenses = selectedExpenses.filter(({id}) => id !== expense.id);
    setSelection(isSelected(expense) ? otherExpenses : [...otherExpenses, expense]);
  }

  function setAllSelected(isChecked: boolean) {
    setSelection(isChecked ? [...selectedExpenses, ...unflaggedExpenses] : []);
  }

  return {
    expenses,
    selectedExpenses,
    flaggedCount: expenses.length - unflaggedExpenses.length,
    selectedFlaggedCount: selectedExpenses.filter(isFlagged).length,
    isAllSelected: unflaggedExpenses.length > 0 && unflaggedExpenses.every(isSelected),
    isSelected,
    toggleExpense,
    setAllSelected,
  };
}
