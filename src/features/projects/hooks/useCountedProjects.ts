import type {Project} from '@leadline/domain';
import {useMemo} from 'react';
import {useRecords} from '../../../store';
import {COUNTED_FILTER, filterProjects} from '../projectList';

/** The projects that the list shows when it is opened with `counted`. */
export function useCountedProjects(): Project[] {
  const projects = useRecords('projects');
  return useMemo(() => filterProjects(projects, COUNTED_FILTER), [projects]);
}
