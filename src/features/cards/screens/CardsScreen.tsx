import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AddButton, Chips, List, Screen} from '../../../shared/components';
import {useAppNavigation, useParams} from '../../../shared/navigation';
import {
  selectIsFirstLoad,
  useAccount,
  useAppSelector,
  useRecords,
  useWorkspace,
} from '../../../store';
import {
  filterApplications,
  sortApplications,
  STATUS_FILTERS,
  type StatusFilter,
} from '../applications';
import {ApplicationRow} from '../components/ApplicationRow';

export function CardsScreen() {
  const {t} = useTranslation('cards');
  const navigation = useAppNavigation();
  const {counted} = useParams<'Cards'>();
  const {syncNow} = useWorkspace();
  const isAdmin = useAccount().role === 'admin';
  const isFirstLoad = useAppSelector(selectIsFirstLoad);
  const applications = useRecords('card-applications');
  const [statusFilter, setStatusFilter] = useState<StatusFilter>(counted ? 'open' : 'all');
  const rows = useMemo(
    () => sortApplications(filterApplications(applications, statusFilter)),
    [applications, statusFilter],
  );
  const hasApplications = applications.length > 0;
  const openForm = () => navigation.navigate('CardApplicationEditor');

  return (
    <Screen
      title={t(isAdmin ? 'adminTitle' : 'title')}
      body="fixed"
      headerAction={<AddButton label={t('add')} onPress={openForm} />}>
      <List
        items={rows}
        renderItem={application => <ApplicationRow application={application} />}
        header={
          hasApplications && (
            <Chips
              label={t('list.filterLabel')}
              options={STATUS_FILTERS.map(value => ({value, label: t(`list.filters.${value}`)}))}
              value={statusFilter}
              onChange={setStatusFilter}
            />
          )
        }
        isLoading={isFirstLoad}
        isFiltered={hasApplications}
        onClearFilters={() => setStatusFilter('all')}
        onRefresh={syncNow}
        empty={{
          icon: 'credit-card-outline',
          title: t('list.emptyTitle'),
          text: t(isAdmin ? 'list.emptyAdminText' : 'list.emptyText'),
          action: isAdmin ? undefined : {label: t('apply'), onPress: openForm},
        }}
      />
    </Screen>
  );
}
