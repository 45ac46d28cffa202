import type {Expense} from '@leadline/domain';
import {sortExpenses} from './sorting';

export type DuplicateCandidate = Pick<
  Expense,
  'id' | 'date' | 'amount' | 'currency' | 'receiptKeys'
>;

export interface Duplicate {
  expense: Expense;
  match: 'receipt' | 'amount';
}

/** Expenses grouped by each receipt key, and by date, currency and amount. */
export type DuplicateIndex = ReadonlyMap<string, readonly Expense[]>;

type ExpenseFlag = 'duplicate' | 'late';

function getIndexKeys({receiptKeys, date, currency, amount}: DuplicateCandidate): string[] {
  return [...receiptKeys, `${date} ${currency} ${amount}`];
}

export function buildDuplicateIndex(expenses: readonly Expense[]): DuplicateIndex {
  const index = new Map<string, Expense[]>();
  for (const expense of expenses) {
    for (const key of getIndexKeys(expense)) {
      const group = index.get(key) ?? [];
      group.push(expense);
      index.set(key, group);
    }
  }
  return index;
}

/** Returns each other expense that matches `candidate` once, receipt matches first. */
export function findDuplicates(
  expenses: readonly Expense[],
  candidate: DuplicateCandidate,
): Duplicate[] {
  // For one candidate, a scan costs far less than an index of every expense.
  const canMatch = ({amount, receiptKeys}: Expense) =>
    amount === candidate.amount || receiptKeys.some(key => candidate.receiptKeys.includes(key));
  const index = buildDuplicateIndex(sortExpenses(expenses.filter(canMatch)));
  const duplicatesById = new Map<string, Duplicate>();
  for (const key of getIndexKeys(candidate)) {
    const match = candidate.receiptKeys.includes(key) ? 'receipt' : 'amount';
    for (const expense of index.get(key) ?? []) {
      if (expense.id !== candidate.id && !duplicatesById.has(expense.id)) {
        duplicatesById.set(expense.id, {expense, match});
      }
    }
  }
  return [...duplicatesById.values()];
}

function hasDuplicate(index: DuplicateIndex, expense: Expense): boolean {
  return getIndexKeys(expense).some(key => index.get(key)?.some(({id}) => id !== expense.id));
}

export function getFlags(index: DuplicateIndex, expense: Expense): ExpenseFlag[] {
  const flags: ExpenseFlag[] = [];
  if (hasDuplicate(index, expense)) {
    flags.push('duplicate');
  }
  if (expense.arrivedLate) {
    flags.push('late');
  }
  return flags;
}
