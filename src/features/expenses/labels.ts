import type {Expense, ExpenseStatus} from '@leadline/domain';
import {i18n} from '../../shared/i18n';
import type {Tone} from '../../theme';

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
  return characters.join('') || i18n.t(`category.${category}`, {ns: 'expenses'});
}
