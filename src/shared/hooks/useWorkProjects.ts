import {canAddWork, type Project} from '@leadline/domain';
import {useMemo} from 'react';
import {selectLastProjectId, useActor, useAppSelector, useRecords} from '../../store';
import {compareText, joinFacts} from '../utils';

export const projectLabel = ({code, name}: Project) => joinFacts(code, name);

export const projectOptions = (projects: readonly Project[]) =>
  projects
    .map(project => ({value: project.id, label: projectLabel(project)}))
    .sort((a, b) => compareText(a.label, b.label));

/** The projects that the user can add reports and expenses to, and the one to start a form on. */
export function useWorkProjects() {
  const actor = useActor();
  const all = useRecords('projects');
  const lastProjectId = useAppSelector(selectLastProjectId);
  return useMemo(() => {
    const projects = all.filter(project => canAddWork(actor, project));
    const likelihood = ({id, status}: Project) =>
      4 * Number(id === lastProjectId) +
      2 * Number(actor.projectIds.includes(id)) +
      Number(status === 'active');
    const [likeliest] = [...projects].sort(
      (a, b) => likelihood(b) - likelihood(a) || compareText(b.startDate, a.startDate),
    );
    return {projects, likeliest};
  }, [actor, all, lastProjectId]);
}
