import {canAddWork, type Actor, type Project} from '@leadline/domain';
import orderBy from 'lodash/orderBy';
import {useMemo} from 'react';
import {selectLastProjectId, useActor, useAppSelector, useRecords} from '../../store';

/** Prefers the last used project, then an assigned one, an active one, and the latest start date. */
function findDefaultProject(projects: Project[], actor: Actor, lastProjectId: string | null) {
  const [defaultProject] = orderBy(
    projects,
    [
      project => project.id === lastProjectId,
      project => actor.projectIds.includes(project.id),
      project => project.status === 'active',
      project => project.startDate,
    ],
    ['desc', 'desc', 'desc', 'desc'],
  );
  return defaultProject;
}

/** The projects that the user can add reports and expenses to, and the default for a new form. */
export function useWorkProjects() {
  const actor = useActor();
  const allProjects = useRecords('projects');
  const lastProjectId = useAppSelector(selectLastProjectId);

  return useMemo(() => {
    const projects = allProjects.filter(project => canAddWork(actor, project));
    return {projects, defaultProject: findDefaultProject(projects, actor, lastProjectId)};
  }, [actor, allProjects, lastProjectId]);
}
