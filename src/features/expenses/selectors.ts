import {canReviewExpense, type Expense, type Project} from '@leadline/domain';
import {createSelector} from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy';
import {
  createStableSelector,
  selectActor,
  selectFormDrafts,
  selectNotices,
  selectRecentCurrencies,
  selectRecords,
  selectTable,
  type RootState,
} from '../../store';
import {buildDuplicateIndex} from './duplicates';
import {sortExpenses} from './sorting';

/** The stored `projectCode` is a copy, which a later change of the project's code does not update. */
export function applyProjectCode(expense: Expense, project: Project | undefined): Expense {
  const isOutdated = project && project.code !== expense.projectCode;
  return isOutdated ? {...expense, projectCode: project.code} : expense;
}

/** Every visible expense with its project's current code. */
const selectUnsortedExpenses = createStableSelector(
  [state => selectRecords(state, 'expenses'), state => selectTable(state, 'projects')],
  (expenses, projectsById) =>
    expenses.map(expense => applyProjectCode(expense, projectsById[expense.projectId])),
);

/** The same expenses, newest first. */
export const selectExpenses = createStableSelector([selectUnsortedExpenses], sortExpenses);

export const selectPendingExpenses = createStableSelector([selectUnsortedExpenses], expenses =>
  expenses.filter(expense => expense.status === 'submitted'),
);

/** The expenses that the user may review, oldest submission first. */
export const selectReviewQueue = createStableSelector(
  [selectPendingExpenses, selectActor, state => selectTable(state, 'users')],
  (expenses, actor, users) =>
    orderBy(
      expenses.filter(expense => canReviewExpense(actor, expense, users[expense.userId])),
      ['submittedAt', 'date'],
    ),
);

export const selectReviewQueueById = createSelector(
  [selectReviewQueue],
  expenses => new Map(expenses.map(expense => [expense.id, expense])),
);

/** The user's decisions that the server refused with 409. `kept` is the server's record. */
export const selectDecisionConflicts = createStableSelector([selectNotices], notices =>
  notices.filter(
    ({entity, kind, deed, kept}) =>
      entity === 'expenses' &&
      kind === 'lost' &&
      kept &&
      (deed === 'approved' || deed === 'rejected'),
  ),
);

export const selectDuplicateIndex = createSelector([selectUnsortedExpenses], buildDuplicateIndex);

const MAX_PREFERRED_CURRENCIES = 5;

/** The currencies last used on this device, then those of the user's latest expenses. */
export const selectPreferredCurrencies = createStableSelector(
  [selectRecentCurrencies, selectUnsortedExpenses, selectActor],
  (recentCurrencies, expenses, actor) => {
    const ownExpenses = sortExpenses(expenses.filter(expense => expense.userId === actor.id));
    const codes = new Set([...recentCurrencies, ...ownExpenses.map(({currency}) => currency)]);
    return [...codes].slice(0, MAX_PREFERRED_CURRENCIES);
  },
);

export const getFormDraftKey = (expenseId = 'new') => `expenses/${expenseId}`;

export const selectHasUnsavedExpense = (state: RootState) =>
  getFormDraftKey() in selectFormDrafts(state);
