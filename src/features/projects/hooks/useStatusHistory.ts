import type {Project} from '@leadline/domain';
import orderBy from 'lodash/orderBy';
import {useMemo} from 'react';
import {selectServerTables, useAppSelector, useRecords} from '../../../store';

/** The project's status changes, newest first. The server writes them, so an unsent one is absent. */
export function useStatusHistory({id, status}: Project) {
  const allChanges = useRecords('status-changes');
  const serverStatus = useAppSelector(
    state => selectServerTables(state).projects[id]?.status ?? 'planned',
  );
  const changes = useMemo(() => {
    const projectChanges = allChanges.filter(change => change.projectId === id);
    return orderBy(projectChanges, 'at').reverse();
  }, [allChanges, id]);
  return {changes, hasUnsentChange: status !== serverStatus};
}
