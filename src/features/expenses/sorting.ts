import type {Expense} from '@leadline/domain';

/** ISO dates and instants order as plain strings. */
function compareLatestFirst(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first > second ? -1 : 1;
}

const getTimestamp = (expense: Expense) => expense.submittedAt ?? expense.updatedAt;

/** Newest first. */
export function sortExpenses(expenses: readonly Expense[]): Expense[] {
  return [...expenses].sort(
    (first, second) =>
      compareLatestFirst(first.date, second.date) ||
      compareLatestFirst(getTimestamp(first), getTimestamp(second)),
  );
}
