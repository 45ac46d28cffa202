import {canAddWork} from '@leadline/domain';
import {useMemo, type ReactNode} from 'react';
import {useActor, useRecord} from '../../../../store';
import {EMPTY_FILTERS} from '../../filters';
import {useExpenseList} from '../../hooks/useExpenseList';
import {ExpenseList} from './ExpenseList';
import {ExpenseTotals} from './ExpenseTotals';

interface ProjectExpensesProps {
  projectId: string;
  /** Scrolls with the rows. */
  header: ReactNode;
}

/** One project's expenses and totals. Fills a `Screen` whose body is `fixed`. */
export function ProjectExpenses({projectId, header}: ProjectExpensesProps) {
  const actor = useActor();
  const project = useRecord('projects', projectId);
  const filters = useMemo(() => ({...EMPTY_FILTERS, projectId}), [projectId]);
  const {expenses, openExpense} = useExpenseList(filters);
  return (
    <ExpenseList
      expenses={expenses}
      header={
        <>
          {header}
          <ExpenseTotals expenses={expenses} filters={filters} />
        </>
      }
      canAdd={!!project && canAddWork(actor, project)}
      onOpen={openExpense}
    />
  );
}
