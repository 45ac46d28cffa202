import {ROLES} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {Chips, FilterRow, SearchField, Select, type Option} from '../../../shared/components';
import {USER_STATES, type UserFilters} from '../userList';

// The `awaiting` state filter covers role `none`.
const FILTER_ROLES = ROLES.filter(role => role !== 'none');

interface UserFilterBarProps {
  filters: UserFilters;
  onChange(filters: UserFilters): void;
}

export function UserFilterBar({filters, onChange}: UserFilterBarProps) {
  const {t} = useTranslation(['users', 'app', 'common']);
  const stateOptions: Option<UserFilters['state']>[] = [
    {value: 'all', label: t('common:all')},
    ...USER_STATES.map(state => ({value: state, label: t(`states.${state}`)})),
  ];
  const roleOptions: Option<UserFilters['role']>[] = [
    {value: 'all', label: t('list.allRoles')},
    ...FILTER_ROLES.map(role => ({value: role, label: t(`app:roles.${role}`)})),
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
          label={t('list.roleFilter')}
          options={roleOptions}
          value={filters.role}
          onChange={role => onChange({...filters, role})}
        />
      </FilterRow>
      <Chips
        label={t('list.stateFilter')}
        options={stateOptions}
        value={filters.state}
        onChange={state => onChange({...filters, state})}
      />
    </>
  );
}
