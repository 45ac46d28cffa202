import type {Expense} from '@leadline/domain';
import {useState} from 'react';
import {useDevice} from '../../../shared/hooks/useDevice';
import {useWorkProjects} from '../../../shared/hooks/useWorkProjects';
import {today} from '../../../shared/utils';
import {useAppSelector} from '../../../store';
import {buildFormValues, type ExpenseFormValues} from '../formValues';
import {selectPreferredCurrencies} from '../selectors';

/** The values of `expense`, or defaults for a new one. Computed once, when the editor mounts. */
export function useInitialValues(expense?: Expense, requestedProjectId?: string) {
  const {crypto} = useDevice();
  const {projects, defaultProject} = useWorkProjects();
  const [lastCurrency] = useAppSelector(selectPreferredCurrencies);

  const [initialValues] = useState((): ExpenseFormValues => {
    if (expense) {
      return buildFormValues(expense);
    }
    const project = requestedProjectId
      ? projects.find(({id}) => id === requestedProjectId)
      : defaultProject;
    return {
      id: crypto.randomId(),
      projectId: project?.id ?? '',
      date: today(),
      category: 'travel',
      amount: '',
      currency: lastCurrency ?? '',
      description: '',
      paidWith: 'own',
      receiptKeys: [],
    };
  });
  return initialValues;
}
