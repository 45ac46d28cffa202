import {
  decimalsOf,
  formatMoney,
  latestDateAt,
  type Expense,
  type ExpenseStatus,
  type Project,
} from '@leadline/domain';
import type {GetUserName} from '../../shared/hooks/useNames';
import {i18n} from '../../shared/i18n';
import {createSearchIndex} from '../../shared/utils';

/** An empty string disables that filter. */
export interface ExpenseFilters {
  status: ExpenseStatus | '';
  projectId: string;
  userId: string;
  /** `YYYY-MM` */
  month: string;
  query: string;
}

export const EMPTY_FILTERS: ExpenseFilters = {
  status: '',
  projectId: '',
  userId: '',
  month: '',
  query: '',
};

export const getMonth = (date: string) => date.slice(0, 7);

/** Returns the amount as displayed, and without grouping with either decimal mark. */
function getAmountSearchTerms(expense: Expense): string[] {
  const plainAmount = expense.amount.toFixed(decimalsOf(expense.currency));
  return [formatMoney(expense), plainAmount, plainAmount.replace('.', ',')];
}

/** Returns a function that filters `expenses`, and normalises their searchable text only once. */
export function createExpenseFilter(expenses: readonly Expense[], getUserName: GetUserName) {
  const categoryLabels = i18n.t('category', {ns: 'expenses', returnObjects: true});
  const searchExpenses = createSearchIndex(expenses, expense => [
    expense.description,
    expense.projectCode,
    categoryLabels[expense.category],
    getUserName(expense.userId),
    ...getAmountSearchTerms(expense),
  ]);

  return function filterExpenses({status, projectId, userId, month, query}: ExpenseFilters) {
    return searchExpenses(query).filter(
      expense =>
        (!status || expense.status === status) &&
        (!projectId || expense.projectId === projectId) &&
        (!userId || expense.userId === userId) &&
        (!month || getMonth(expense.date) === month),
    );
  };
}

/**
 * Returns the projects whose archived expenses may match `filters`. An archived expense is
 * approved, and is dated no later than `horizon`.
 */
export function findMissingProjects(
  unloadedProjects: readonly Project[],
  {status, projectId, month}: ExpenseFilters,
  horizon: string | null,
): Project[] {
  const excludesApproved = status !== '' && status !== 'approved';
  if (!horizon || excludesApproved || month > getMonth(latestDateAt(horizon))) {
    return [];
  }
  return unloadedProjects.filter(project => !projectId || project.id === projectId);
}

/** Whether `filters` name the project, or a month in which it ran. */
export function isProjectTargeted(project: Project, {projectId, month}: ExpenseFilters): boolean {
  const hadStarted = getMonth(project.startDate) <= month;
  const hadClosed = project.closedAt !== null && getMonth(project.closedAt) < month;
  return project.id === projectId || (hadStarted && !hadClosed);
}
