import type {Project} from '@leadline/domain';
import {joinFacts, sortByLabel} from './text';

/** "MS-014 · Harbour approach survey" */
export const formatProjectLabel = ({code, name}: Project) => joinFacts(code, name);

export function buildProjectOptions(projects: readonly Project[]) {
  return sortByLabel(
    projects.map(project => ({value: project.id, label: formatProjectLabel(project)})),
  );
}
