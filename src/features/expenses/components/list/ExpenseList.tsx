import type {Expense} from '@leadline/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, List, Stack} from '../../../../shared/components';
import {selectIsFirstLoad, useAppSelector, useWorkspace} from '../../../../store';
import {ExpenseSummary} from './ExpenseSummary';

interface ExpenseListProps {
  expenses: readonly Expense[];
  header: ReactNode;
  canAdd: boolean;
  isFiltered?: boolean;
  onClearFilters?(): void;
  onOpen(expense: Expense): void;
}

export function ExpenseList({expenses, header, canAdd, onOpen, ...filterProps}: ExpenseListProps) {
  const {t} = useTranslation('expenses');
  const {syncNow} = useWorkspace();
  const isFirstLoad = useAppSelector(selectIsFirstLoad);
  return (
    <List
      {...filterProps}
      items={expenses}
      renderItem={expense => (
        <Card gap="sm" onPress={() => onOpen(expense)}>
          <ExpenseSummary expense={expense} />
        </Card>
      )}
      header={<Stack>{header}</Stack>}
      empty={{
        icon: 'receipt-text-outline',
        title: t('list.empty'),
        text: t(canAdd ? 'list.emptyText' : 'list.emptyReadOnlyText'),
      }}
      isLoading={isFirstLoad}
      onRefresh={syncNow}
    />
  );
}
