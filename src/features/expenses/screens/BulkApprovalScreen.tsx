import type {Expense} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {ActionBar, Button, Card, Checkbox, Icon, List, Screen} from '../../../shared/components';
import {useParams} from '../../../shared/navigation';
import {Spacing, themedStyles} from '../../../theme';
import {ExpenseSummary} from '../components/list/ExpenseSummary';
import {useBulkApproval} from '../hooks/useBulkApproval';
import {useExpenseSelection} from '../hooks/useExpenseSelection';

interface SelectableExpenseProps {
  expense: Expense;
  isSelected: boolean;
  onToggle(expense: Expense): void;
}

function SelectableExpense({expense, isSelected, onToggle}: SelectableExpenseProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => onToggle(expense)}
      style={({pressed}) => pressed && styles.pressed}>
      <Card gap="sm" style={isSelected && styles.selectedCard}>
        <ExpenseSummary
          hideStatus
          expense={expense}
          leading={
            <Icon
              name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
              tone={isSelected ? 'action' : 'secondary'}
              size={26}
            />
          }
        />
      </Card>
    </Pressable>
  );
}

export function BulkApprovalScreen() {
  const {t} = useTranslation('expenses');
  const styles = useStyles();
  const {ids} = useParams<'ExpenseBulkApproval'>();
  const selection = useExpenseSelection(ids);
  const approveExpenses = useBulkApproval();
  const {expenses, selectedExpenses, flaggedCount} = selection;
  const count = selectedExpenses.length;

  const selectAll = (
    <View style={styles.selectAll}>
      <Checkbox
        label={t('bulk.selectAll')}
        hint={flaggedCount > 0 ? t('bulk.flaggedExcluded', {count: flaggedCount}) : undefined}
        checked={selection.isAllSelected}
        onChange={selection.setAllSelected}
      />
    </View>
  );

  return (
    <Screen
      variant="modal"
      title={t('bulk.title')}
      subtitle={t('bulk.selected', {count, total: expenses.length})}
      body="fixed"
      footer={
        <ActionBar note={count === 0 ? t('bulk.nothingSelected') : undefined}>
          <Button
            label={count > 0 ? t('bulk.approve', {count}) : t('review.approve')}
            disabled={count === 0}
            onPress={() => approveExpenses(selectedExpenses, selection.selectedFlaggedCount)}
          />
        </ActionBar>
      }>
      <List
        items={expenses}
        header={expenses.length > 0 && selectAll}
        renderItem={expense => (
          <SelectableExpense
            expense={expense}
            isSelected={selection.isSelected(expense)}
            onToggle={selection.toggleExpense}
          />
        )}
        empty={{
          icon: 'check-all',
          tone: 'done',
          title: t('review.empty'),
          text: t('review.emptyText'),
        }}
      />
    </Screen>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    selectAll: {paddingHorizontal: Spacing.lg},
    pressed: {opacity: 0.7},
    selectedCard: {backgroundColor: colors.actionTint},
  }),
);
