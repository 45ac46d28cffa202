import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../../shared/components';
import {useAttempt} from '../../../shared/hooks/useAttempt';
import {useDevice} from '../../../shared/hooks/useDevice';
import {useNames} from '../../../shared/hooks/useNames';
import {failureText, today} from '../../../shared/utils';
import {recordKey, selectDeliveries, selectTable, useWorkspace} from '../../../store';
import {buildExpenseCsv} from '../csv';
import {createExpenseFilter, type ExpenseFilters} from '../filters';
import {selectDuplicateIndex, selectExpenses} from '../selectors';
import {useMissingProjects} from './useMissingProjects';

/** Returns a function that shares the expenses matching `filters`, archived ones included. */
export function useCsvExport(filters: ExpenseFilters) {
  const {t} = useTranslation(['expenses', 'app']);
  const {store, loadOldProjects} = useWorkspace();
  const {files, sharing} = useDevice();
  const dialogs = useDialogs();
  const attempt = useAttempt();
  const getUserName = useNames();
  const missingProjects = useMissingProjects(filters);

  async function shareCsv() {
    // Loading archived projects adds records after this render, so read the current state.
    const state = store.getState();
    const filterExpenses = createExpenseFilter(selectExpenses(state), getUserName);
    const csv = buildExpenseCsv(filterExpenses(filters), {
      duplicateIndex: selectDuplicateIndex(state),
      getUserName,
      getProjectName: id => selectTable(state, 'projects')[id]?.name ?? '',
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
    try {
      await loadOldProjects(missingProjects.map(({id}) => id));
    } catch (error) {
      if (!(await confirmIncompleteExport(error))) {
        return;
      }
    }
    await attempt(shareCsv);
  };
}
