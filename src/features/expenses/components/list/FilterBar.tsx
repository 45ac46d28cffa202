import {EXPENSE_STATUSES, seesAll} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chips, Row, SearchField, Select, type Option} from '../../../../shared/components';
import {useActor} from '../../../../store';
import type {ExpenseFilters} from '../../filters';
import {useFilterOptions} from '../../hooks/useFilterOptions';

interface FilterBarProps {
  filters: ExpenseFilters;
  onChange(filters: ExpenseFilters): void;
}

export function FilterBar({filters, onChange}: FilterBarProps) {
  const {t} = useTranslation(['expenses', 'common']);
  const isReviewer = seesAll(useActor().role, 'expenses');
  const {projects, users, months} = useFilterOptions();
  const statusOptions: Option<ExpenseFilters['status']>[] = [
    {value: '', label: t('common:all')},
    ...EXPENSE_STATUSES.map(status => ({value: status, label: t(`status.${status}`)})),
  ];
  return (
    <>
      <Chips
        label={t('field.status')}
        options={statusOptions}
        value={filters.status}
        onChange={status => onChange({...filters, status})}
      />
      <Row wrap gap="sm" align="flex-start">
        <View style={styles.cell}>
          <SearchField
            label={t('list.search')}
            value={filters.query}
            onChange={query => onChange({...filters, query})}
          />
        </View>
        <View style={styles.cell}>
          <Select
            label={t('field.projectId')}
            options={[{value: '', label: t('list.allProjects')}, ...projects]}
            value={filters.projectId}
            onChange={projectId => onChange({...filters, projectId})}
          />
        </View>
        {isReviewer && (
          <>
            <View style={styles.cell}>
              <Select
                label={t('list.person')}
                options={[{value: '', label: t('list.allPeople')}, ...users]}
                value={filters.userId}
                onChange={userId => onChange({...filters, userId})}
              />
            </View>
            <View style={styles.cell}>
              <Select
                label={t('list.month')}
                options={[{value: '', label: t('list.allMonths')}, ...months]}
                value={filters.month}
                onChange={month => onChange({...filters, month})}
              />
            </View>
          </>
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  cell: {flexGrow: 1, flexBasis: '45%'},
});
