import type {InputOf, Project, ProjectStatus} from '@leadline/domain';
import isEqual from 'lodash/isEqual';
import omitBy from 'lodash/omitBy';
import {today} from '../../shared/utils';

export interface ProjectFormValues {
  code: string;
  name: string;
  client: string;
  site: string;
  location: string;
  startDate: string;
  /** Empty when the project has no end date. */
  endDate: string;
  status: ProjectStatus;
  assigneeIds: string[];
}

export type ProjectInput = InputOf<'projects'>;

export function buildFormValues(project: Project | undefined): ProjectFormValues {
  return {
    code: project?.code ?? '',
    name: project?.name ?? '',
    client: project?.client ?? '',
    site: project?.site ?? '',
    location: project?.location ?? '',
    startDate: project?.startDate ?? today(),
    endDate: project?.endDate ?? '',
    status: project?.status ?? 'planned',
    assigneeIds: project?.assigneeIds ?? [],
  };
}

/**
 * The fields of `input` that differ from `initialProject`. Saving only these preserves what another
 * manager changed while the form was open.
 */
export function getChangedFields(
  input: ProjectInput,
  initialProject: Project | undefined,
): Partial<ProjectInput> {
  return omitBy(input, (value, name) => isEqual(value, initialProject?.[name as keyof Project]));
}
