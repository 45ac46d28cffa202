import type {Expense} from '@leadline/domain';
import unionBy from 'lodash/unionBy';
import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../../shared/components';
import {useRunAction} from '../../../shared/hooks/useRunAction';
import {useDevice} from '../../../shared/hooks/useDevice';
import {useNames} from '../../../shared/hooks/useNames';
import {failureText, today} from '../../../shared/utils';
import {
  recordKey,
  selectDeliveries,
  selectRecords,
  selectTable,
  useWorkspace,
} from '../../../store';
import {buildExpenseCsv} from '../csv';
import {buildDuplicateIndex} from '../duplicates';
import {createExpenseFilter, type ExpenseFilters} from '../filters';
import {applyProjectCode} from '../selectors';
import {sortExpenses} from '../sorting';
import {useMissingProjects} from './useMissingProjects';

/** Returns a function that shares the expenses matching `filters`, archived ones included. */
export function useCsvExport(filters: ExpenseFilters) {
  const {t} = useTranslation(['expenses', 'app']);
  const {store, fetchOldExpenses} = useWorkspace();
  const {files, sharing} = useDevice();
  const dialogs = useDialogs();
  const runAction = useRunAction();
  const getUserName = useNames();
  const missingProjects = useMissingProjects(filters);

  async function shareCsv(archivedExpenses: Expense[]) {
    // A sync can finish while the archive downloads, so read the current state.
    const state = store.getState();
    const projectsById = selectTable(state, 'projects');
    const records = unionBy(selectRecords(state, 'expenses'), archivedExpenses, 'id');
    const expenses = sortExpenses(records).map(expense =>
      applyProjectCode(expense, projectsById[expense.projectId]),
    );
    const filterExpenses = createExpenseFilter(expenses, getUserName);
    const csv = buildExpenseCsv(filterExpenses(filters), {
      duplicateIndex: buildDuplicateIndex(expenses),
      getUserName,
      getProjectName: id => projectsById[id]?.name ?? '',
      hasPendingWrite: id => recordKey('expenses', id) in selectDeliveries(state),
    });
    const uri = await files.writeTemporary(csv, 'utf8', 'csv');
    try {
      await sharing.shareFile({uri, fileName: `expenses-${today()}.csv`, mimeType: 'text/csv'});
    } finally {
      await files.discardTemporary(uri);
    }
  }

  function confirmIncompleteExport(error: unknown) {
    const missingText = t('app:oldProjects.missing', {count: missingProjects.length});
    return dialogs.confirm({
      title: t('csv.incompleteTitle'),
      message: `${missingText} ${failureText(error)}`,
      confirmLabel: t('csv.incompleteConfirm'),
    });
  }

  return async function exportCsv() {
    let archivedExpenses: Expense[] = [];
    try {
      archivedExpenses = await fetchOldExpenses(missingProjects.map(({id}) => id));
    } catch (error) {
      if (!(await confirmIncompleteExport(error))) {
        return;
      }
    }
    await runAction(() => shareCsv(archivedExpenses));
  };
}
