import type {Timesheet} from '@leadline/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {List} from '../../../shared/components';
import {selectIsFirstLoad, useAppSelector, useWorkspace} from '../../../store';
import {TimesheetRow} from './TimesheetRow';

interface TimesheetListProps {
  sheets: readonly Timesheet[];
  header: ReactNode;
  isFiltered?: boolean;
  onClearFilters?(): void;
}

export function TimesheetList({sheets, ...listProps}: TimesheetListProps) {
  const {t} = useTranslation('timesheets');
  const {syncNow} = useWorkspace();
  const isFirstLoad = useAppSelector(selectIsFirstLoad);
  return (
    <List
      {...listProps}
      items={sheets}
      renderItem={sheet => <TimesheetRow sheet={sheet} />}
      isLoading={isFirstLoad}
      empty={{icon: 'file-sign', title: t('list.emptyTitle'), text: t('list.emptyText')}}
      onRefresh={syncNow}
    />
  );
}
