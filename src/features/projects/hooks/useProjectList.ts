import {useDeferredValue, useMemo, useState} from 'react';
import {useRecords} from '../../../store';
import {
  COUNTED_FILTER,
  EMPTY_FILTER,
  filterProjects,
  sortProjects,
  type ProjectFilter,
} from '../projectList';

export function useProjectList(isCounted: boolean) {
  const allProjects = useRecords('projects');
  const [filter, setFilter] = useState(isCounted ? COUNTED_FILTER : EMPTY_FILTER);
  const deferredFilter = useDeferredValue(filter);
  const sortedProjects = useMemo(() => sortProjects(allProjects), [allProjects]);
  const projects = useMemo(
    () => filterProjects(sortedProjects, deferredFilter),
    [sortedProjects, deferredFilter],
  );

  return {
    projects,
    hasProjects: allProjects.length > 0,
    filter,
    updateFilter: (changes: Partial<ProjectFilter>) => setFilter({...filter, ...changes}),
    clearFilter: () => setFilter(EMPTY_FILTER),
  };
}
