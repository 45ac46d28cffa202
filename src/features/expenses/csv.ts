import {decimalsOf, type Expense} from '@leadline/domain';
import Papa from 'papaparse';
import {i18n} from '../../shared/i18n';
import {getFlags, type DuplicateIndex} from './duplicates';
import type {GetUserName} from './labels';

export interface CsvContext {
  duplicateIndex: DuplicateIndex;
  getUserName: GetUserName;
  getProjectName(projectId: string): string;
  hasPendingWrite(expenseId: string): boolean;
}

// Excel decodes a CSV as UTF-8 only when it starts with a byte order mark.
const BYTE_ORDER_MARK = '\ufeff';

// Papa Parse's default pattern misses multi-line cells and full-width operators.
const FORMULA_PREFIX = /^\s*[=+\-@＝＋－＠]/;

const t = i18n.getFixedT(null, 'expenses');

function formatNotes(expense: Expense, context: CsvContext): string {
  const notes: string[] = getFlags(context.duplicateIndex, expense).map(flag => t(`flag.${flag}`));
  if (context.hasPendingWrite(expense.id)) {
    notes.push(t('csv.unsent'));
  }
  return notes.join(', ');
}

type Column = [heading: string, getValue: (expense: Expense) => string | number | null];

function getColumns(context: CsvContext): Column[] {
  return [
    [t('field.date'), ({date}) => date],
    [t('field.userId'), ({userId}) => context.getUserName(userId)],
    [t('field.projectId'), ({projectCode}) => projectCode],
    [t('csv.projectName'), ({projectId}) => context.getProjectName(projectId)],
    [t('field.category'), ({category}) => t(`category.${category}`)],
    [t('field.description'), ({description}) => description],
    [t('field.amount'), ({amount, currency}) => amount.toFixed(decimalsOf(currency))],
    [t('field.currency'), ({currency}) => currency],
    [t('field.paidWith'), ({paidWith}) => t(`payer.${paidWith}`)],
    [t('field.status'), ({status}) => t(`status.${status}`)],
    [t('field.reviewerId'), ({reviewerId}) => reviewerId && context.getUserName(reviewerId)],
    [t('field.rejectReason'), ({rejectReason}) => rejectReason],
    [t('field.receiptKeys'), ({receiptKeys}) => receiptKeys.length],
    [t('csv.notes'), expense => formatNotes(expense, context)],
    [t('csv.reference'), ({id}) => id],
  ];
}

export function buildExpenseCsv(expenses: readonly Expense[], context: CsvContext): string {
  const columns = getColumns(context);
  const headings = columns.map(([heading]) => heading);
  const rows = expenses.map(expense => columns.map(([, getValue]) => getValue(expense)));
  return BYTE_ORDER_MARK + Papa.unparse([headings, ...rows], {escapeFormulae: FORMULA_PREFIX});
}
