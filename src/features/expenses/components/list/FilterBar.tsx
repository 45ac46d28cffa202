import {EXPENSE_STATUSES, seesAll} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {Chips, FilterRow, SearchField, Select, type Option} from '../../../../shared/components';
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
      <FilterRow>
        <SearchField
          compact
          label={t('list.search')}
          value={filters.query}
          onChange={query => onChange({...filters, query})}
        />
        <Select
          label={t('field.projectId')}
          options={projects}
          value={filters.projectId}
          onChange={projectId => onChange({...filters, projectId})}
        />
        {isReviewer && (
          <Select
            label={t('list.person')}
            options={users}
            value={filters.userId}
            onChange={userId => onChange({...filters, userId})}
          />
        )}
        {isReviewer && (
          <Select
            label={t('list.month')}
            options={months}
            value={filters.month}
            onChange={month => onChange({...filters, month})}
          />
        )}
      </FilterRow>
      <Chips
        label={t('field.status')}
        options={statusOptions}
        value={filters.status}
        onChange={status => onChange({...filters, status})}
      />
    </>
  );
}
