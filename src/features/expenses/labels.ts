import {formatMoney, Refusal, type Expense, type ExpenseStatus} from '@leadline/domain';
import type {GetUserName} from '../../shared/hooks/useNames';
import {i18n} from '../../shared/i18n';
import {failureText, formatDay, joinFacts} from '../../shared/utils';
import type {Tone} from '../../theme';
import type {Duplicate} from './duplicates';

const t = i18n.getFixedT(null, 'expenses');

export const STATUS_TONES: Record<ExpenseStatus, Tone> = {
  draft: 'neutral',
  submitted: 'waiting',
  approved: 'done',
  rejected: 'refused',
};

export const FLAG_ICONS = {duplicate: 'content-copy', late: 'clock-alert-outline'} as const;

const MAX_TITLE_LENGTH = 80;

/** Returns the description as one short line, or the category when the description is empty. */
export function getExpenseTitle({description, category}: Expense): string {
  const characters = [...description.replace(/\s+/g, ' ')];
  if (characters.length > MAX_TITLE_LENGTH) {
    return `${characters.slice(0, MAX_TITLE_LENGTH).join('')}…`;
  }
  return characters.join('') || t(`category.${category}`);
}

export function describeDuplicate({expense, match}: Duplicate, getUserName: GetUserName): string {
  const summary = joinFacts(
    getUserName(expense.userId),
    formatDay(expense.date),
    t(`status.${expense.status}`),
  );
  return t(`duplicate.${match}`, {title: getExpenseTitle(expense), summary});
}

/** Explains why a decision was not applied, given the `current` record that it conflicted with. */
export function describeConflict(current: Expense, getUserName: GetUserName): string {
  const {status, reviewerId} = current;
  const title = getExpenseTitle(current);
  if (reviewerId && (status === 'approved' || status === 'rejected')) {
    const name = getUserName(reviewerId);
    return t(`review.conflict.${status}`, {name, title, money: formatMoney(current)});
  }
  return t('review.conflict.changed', {title});
}

export function describeDecisionError(error: unknown, getUserName: GetUserName): string {
  const current = error instanceof Refusal ? error.body.record : undefined;
  return current ? describeConflict(current as Expense, getUserName) : failureText(error);
}
