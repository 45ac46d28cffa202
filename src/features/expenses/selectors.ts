import {canReviewExpense} from '@leadline/domain';
import {createSelector} from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy';
import {
  createStableSelector,
  selectActor,
  selectRecords,
  selectTable,
  type RootState,
} from '../../store';
import {buildDuplicateIndex} from './duplicates';

/** Every visible expense, newest first. */
export const selectExpenses = createStableSelector(
  [state => selectRecords(state, 'expenses')],
  expenses =>
    orderBy(
      expenses,
      ['date', expense => expense.submittedAt ?? expense.updatedAt],
      ['desc', 'desc'],
    ),
);

export const selectPendingExpenses = createStableSelector([selectExpenses], expenses =>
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

export const selectDuplicateIndex = createSelector([selectExpenses], buildDuplicateIndex);

export const selectArchiveHorizon = (state: RootState) => state.stored.cache.horizon;

export const getFormDraftKey = (expenseId = 'new') => `expenses/${expenseId}`;

export const selectHasUnsavedExpense = (state: RootState) =>
  getFormDraftKey() in state.stored.forms.drafts;
