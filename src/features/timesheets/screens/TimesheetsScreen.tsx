import {TIMESHEET_STATUSES} from '@leadline/domain';
import {useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AddButton, Chips, OldProjectsNote, Screen, SearchField} from '../../../shared/components';
import {useAppNavigation, useParams} from '../../../shared/navigation';
import {selectUnloadedProjects, useActor, useAppSelector} from '../../../store';
import {TimesheetList} from '../components/TimesheetList';
import {UnsavedChangesCallout} from '../components/UnsavedChangesCallout';
import {useBillableProjects} from '../hooks/useBillableProjects';
import {useSortedTimesheets} from '../hooks/useTimesheets';
import {createTimesheetSearch, matchesFilter, type TimesheetFilter} from '../timesheetList';

const SIGNER_FILTERS = ['all', 'mine', 'awaiting'] as const;

export function TimesheetsScreen() {
  const {t} = useTranslation('timesheets');
  const {counted} = useParams<'Timesheets'>();
  const navigation = useAppNavigation();
  const actor = useActor();
  const allSheets = useSortedTimesheets();
  const canAdd = useBillableProjects().length > 0;
  const unloadedProjects = useAppSelector(selectUnloadedProjects);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const [filter, setFilter] = useState<TimesheetFilter>(counted ? 'awaiting' : 'all');

  const searchSheets = useMemo(() => createTimesheetSearch(allSheets), [allSheets]);
  const sheets = useMemo(
    () => searchSheets(deferredQuery).filter(sheet => matchesFilter(sheet, filter, actor)),
    [searchSheets, deferredQuery, filter, actor],
  );
  const unloadedIds = useMemo(() => unloadedProjects.map(({id}) => id), [unloadedProjects]);
  const canFilter = allSheets.length > 0 || unloadedIds.length > 0;
  const isSearching = deferredQuery.trim() !== '';
  const includesArchive = isSearching || filter === 'customer_signed' || filter === 'void';
  const filterOptions = [
    ...SIGNER_FILTERS.map(value => ({value, label: t(`list.filters.${value}`)})),
    ...TIMESHEET_STATUSES.map(value => ({value, label: t(`status.${value}`)})),
  ];

  function clearFilters() {
    setQuery('');
    setFilter('all');
  }

  return (
    <Screen
      title={t('title')}
      body="fixed"
      headerAction={
        canAdd && (
          <AddButton label={t('list.add')} onPress={() => navigation.navigate('Timesheet')} />
        )
      }>
      <TimesheetList
        sheets={sheets}
        isFiltered={canFilter && (isSearching || filter !== 'all')}
        onClearFilters={clearFilters}
        header={
          canFilter && (
            <>
              {canAdd && <UnsavedChangesCallout />}
              <SearchField label={t('list.search')} value={query} onChange={setQuery} />
              <Chips
                label={t('list.filter')}
                options={filterOptions}
                value={filter}
                onChange={setFilter}
              />
              {includesArchive && <OldProjectsNote projectIds={unloadedIds} />}
            </>
          )
        }
      />
    </Screen>
  );
}
