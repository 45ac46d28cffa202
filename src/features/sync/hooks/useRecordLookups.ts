import {useMemo} from 'react';
import {useNames} from '../../../shared/hooks/useNames';
import {useAccount, useTable} from '../../../store';
import type {RecordLookups} from '../describeRecord';

export function useRecordLookups(): RecordLookups {
  const currentUserId = useAccount().id;
  const projects = useTable('projects');
  const timesheets = useTable('timesheets');
  const getUserName = useNames();
  return useMemo(
    () => ({currentUserId, projects, timesheets, getUserName}),
    [currentUserId, projects, timesheets, getUserName],
  );
}
