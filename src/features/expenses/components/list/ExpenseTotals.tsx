import {seesAll, type Expense} from '@leadline/domain';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, Card, Divider, OldProjectsNote, Row, Text} from '../../../../shared/components';
import {useActor} from '../../../../store';
import {Spacing} from '../../../../theme';
import {isProjectTargeted, type ExpenseFilters} from '../../filters';
import {useCsvExport} from '../../hooks/useCsvExport';
import {useMissingProjects} from '../../hooks/useMissingProjects';
import {CurrencyTotals} from '../CurrencyTotals';

interface ExpenseTotalsProps {
  expenses: readonly Expense[];
  filters: ExpenseFilters;
}

/** Loads the archived projects that `filters` target, then offers to load the remaining ones. */
function MissingProjectsNote({filters}: Pick<ExpenseTotalsProps, 'filters'>) {
  const missingProjects = useMissingProjects(filters);
  const noteProps = useMemo(() => {
    const targetedProjects = missingProjects.filter(project => isProjectTargeted(project, filters));
    const autoLoad = targetedProjects.length > 0;
    const projects = autoLoad ? targetedProjects : missingProjects;
    return {autoLoad, projectIds: projects.map(({id}) => id)};
  }, [missingProjects, filters]);
  return <OldProjectsNote {...noteProps} />;
}

export function ExpenseTotals({expenses, filters}: ExpenseTotalsProps) {
  const {t} = useTranslation('expenses');
  const canExport = seesAll(useActor().role, 'expenses');
  const exportCsv = useCsvExport(filters);
  return (
    <>
      {expenses.length > 0 && (
        <Card>
          <CurrencyTotals expenses={expenses} />
          {canExport && (
            <>
              <Divider />
              <Row wrap justify="space-between" style={styles.exportRow}>
                <Text variant="caption">{t('list.count', {count: expenses.length})}</Text>
                <Button
                  variant="quiet"
                  icon="tray-arrow-up"
                  label={t('csv.export')}
                  onPress={exportCsv}
                />
              </Row>
            </>
          )}
        </Card>
      )}
      <MissingProjectsNote filters={filters} />
    </>
  );
}

const styles = StyleSheet.create({
  // The button's touch target extends into the card's padding.
  exportRow: {marginTop: -Spacing.md, marginBottom: -Spacing.lg, marginRight: -Spacing.md},
});
