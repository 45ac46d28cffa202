import {decimalsOf, type Expense} from '@leadline/domain';
import Papa from 'papaparse';
import type {GetUserName} from '../../shared/hooks/useNames';
import {i18n} from '../../shared/i18n';
import {getFlags, type DuplicateIndex} from './duplicates';

interface CsvContext {
  duplicateIndex: DuplicateIndex;
  getUserName: GetUserName;
  getProjectName(projectId: string): string;
  hasPendingWrite(expenseId: string): boolean;
}

// Excel decodes a CSV as UTF-8 only when it starts with a byte order mark.
const BYTE_ORDER_MARK = '\ufeff';

// Papa Parse's default pattern misses multi-line cells and full-width operators.
const FORMULA_PREFIX = /^\s*[=+\-@＝＋－＠]/;

// Excel converts text such as 007, 1-2, 1E5 or MAR-01 to a number or a date, even inside quotes.
const MONTH_NAME =
  /jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sept?(ember)?|oct(ober)?|(nov|dec)(ember)?/i;
const NUMERIC_TEXT = /^[\d\s.,:/%()$€£e+-]+$/i;

const t = i18n.getFixedT(null, 'expenses');

function formatNotes(expense: Expense, context: CsvContext): string {
  const notes: string[] = getFlags(context.duplicateIndex, expense).map(flag => t(`flag.${flag}`));
  if (context.hasPendingWrite(expense.id)) {
    notes.push(t('csv.unsent'));
  }
  return notes.join(', ');
}

/** Prefixes text that Excel would convert with an apostrophe, as `escapeFormulae` does. */
function escapeNumericText(text: string): string {
  const isConvertible = /\d/.test(text) && NUMERIC_TEXT.test(text.replace(MONTH_NAME, ''));
  return isConvertible ? `'${text}` : text;
}

type Column = [heading: string, getValue: (expense: Expense) => string | number | null];

function getColumns(context: CsvContext): Column[] {
  // Translated once for the file instead of once for each row.
  const categoryLabels = t('category', {returnObjects: true});
  const payerLabels = t('payer', {returnObjects: true});
  const statusLabels = t('status', {returnObjects: true});
  return [
    [t('field.date'), ({date}) => date],
    [t('field.userId'), ({userId}) => context.getUserName(userId)],
    [t('field.projectId'), ({projectCode}) => escapeNumericText(projectCode)],
    [t('csv.projectName'), ({projectId}) => escapeNumericText(context.getProjectName(projectId))],
    [t('field.category'), ({category}) => categoryLabels[category]],
    [t('field.description'), ({description}) => escapeNumericText(description)],
    [t('field.amount'), ({amount, currency}) => amount.toFixed(decimalsOf(currency))],
    [t('field.currency'), ({currency}) => currency],
    [t('field.paidWith'), ({paidWith}) => payerLabels[paidWith]],
    [t('field.status'), ({status}) => statusLabels[status]],
    [t('field.reviewerId'), ({reviewerId}) => reviewerId && context.getUserName(reviewerId)],
    [t('field.rejectReason'), ({rejectReason}) => escapeNumericText(rejectReason ?? '')],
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
