import {useDeferredValue, useMemo, useState} from 'react';
import {
  selectUnloadedProjects,
  useActor,
  useAppSelector,
  useRecords,
  useTable,
} from '../../../store';
import {
  COUNTED_VIEW,
  filterReports,
  createReportSearch,
  sortReports,
  type ReportView,
} from '../reportList';

export function useReportList(isCounted: boolean) {
  const actor = useActor();
  const allReports = useRecords('reports');
  const projects = useTable('projects');
  const users = useTable('users');
  const unloadedProjects = useAppSelector(selectUnloadedProjects);
  const [view, setView] = useState<ReportView>(isCounted ? COUNTED_VIEW : 'all');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  const searchReports = useMemo(
    () =>
      createReportSearch(sortReports(filterReports(allReports, view, actor)), {projects, users}),
    [allReports, view, actor, projects, users],
  );
  const reports = useMemo(() => searchReports(deferredQuery), [searchReports, deferredQuery]);
  const unloadedProjectIds = useMemo(() => {
    // Only submitted reports stay on the server, so these two views are always complete.
    const isViewComplete = view === 'ownDrafts' || view === 'reopened';
    return isViewComplete ? [] : unloadedProjects.map(project => project.id);
  }, [unloadedProjects, view]);

  function clearFilters() {
    setView('all');
    setQuery('');
  }

  return {reports, unloadedProjectIds, view, setView, query, setQuery, clearFilters};
}
