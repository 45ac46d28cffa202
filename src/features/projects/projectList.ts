import type {Project, ProjectStatus} from '@leadline/domain';
import orderBy from 'lodash/orderBy';
import {searchMatcher} from '../../shared/utils';

export interface ProjectFilter {
  status: ProjectStatus | 'all';
  query: string;
}

export const EMPTY_FILTER: ProjectFilter = {status: 'all', query: ''};

/** The filter behind the "Active projects" tile on Home. */
export const COUNTED_FILTER: ProjectFilter = {status: 'active', query: ''};

const STATUS_RANKS: Record<ProjectStatus, number> = {
  active: 0,
  on_hold: 1,
  planned: 2,
  completed: 3,
  cancelled: 3,
};

/** Open projects first, then by descending start date. */
export function sortProjects(projects: readonly Project[]): Project[] {
  return orderBy(
    projects,
    [project => STATUS_RANKS[project.status], 'startDate', 'code'],
    ['asc', 'desc', 'asc'],
  );
}

export function filterProjects(projects: readonly Project[], filter: ProjectFilter): Project[] {
  const matchesQuery = searchMatcher(filter.query);
  return projects
    .filter(project => filter.status === 'all' || project.status === filter.status)
    .filter(project => matchesQuery(project.code, project.name, project.client));
}
