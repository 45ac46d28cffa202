import {decimalsOf, type Expense, type InputOf} from '@leadline/domain';
import type {UseFormReturn} from 'react-hook-form';

/** `id` is stored with an unsaved form, so saving it after a relaunch creates no second record. */
export type ExpenseFormValues = {amount: string} & Pick<
  Expense,
  'id' | 'projectId' | 'date' | 'category' | 'currency' | 'description' | 'paidWith' | 'receiptKeys'
>;

export type ExpenseForm = UseFormReturn<ExpenseFormValues, unknown, InputOf<'expenses'>>;

export function buildFormValues(expense: Expense): ExpenseFormValues {
  const {id, projectId, date, category, currency, description, paidWith, receiptKeys} = expense;
  const amount = expense.amount.toFixed(decimalsOf(currency));
  return {id, projectId, date, category, amount, currency, description, paidWith, receiptKeys};
}

export const getReceiptKeys = (values: ExpenseFormValues) => values.receiptKeys;

export function hasContent({amount, description, receiptKeys}: ExpenseFormValues): boolean {
  return amount !== '' || description !== '' || receiptKeys.length > 0;
}
