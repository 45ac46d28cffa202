import {useMemo} from 'react';
import {useRecord} from '../../store';
import {projectLabel, projectOptions, useWorkProjects} from './useWorkProjects';

/** The user's open projects, and the project of `record` even if it is closed or unassigned. */
export function useProjectOptions(record: {projectId: string; projectCode: string} | undefined) {
  const {projects} = useWorkProjects();
  const savedProject = useRecord('projects', record?.projectId);
  return useMemo(() => {
    const openOptions = projectOptions(projects);
    if (!record || projects.some(project => project.id === record.projectId)) {
      return openOptions;
    }
    const label = savedProject ? projectLabel(savedProject) : record.projectCode;
    return [{value: record.projectId, label}, ...openOptions];
  }, [projects, record, savedProject]);
}
