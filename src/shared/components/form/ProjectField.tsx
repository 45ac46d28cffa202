import {useMemo} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useRecord} from '../../../store';
import {useWorkProjects} from '../../hooks/useWorkProjects';
import {buildProjectOptions, formatProjectLabel} from '../../utils';
import {memoGeneric} from '../memoGeneric';
import {SelectField} from './choiceFields';
import type {Binding} from './useField';

interface ProjectFieldProps {
  label: string;
  /** The report or expense being edited. Undefined for a new one. */
  record: {projectId: string; projectCode: string} | undefined;
  /** The hint while there is no project to choose. */
  emptyHint?: string;
}

function useProjectOptions(record: ProjectFieldProps['record']) {
  const {projects} = useWorkProjects();
  const savedProject = useRecord('projects', record?.projectId);

  return useMemo(() => {
    const openOptions = buildProjectOptions(projects);
    if (!record || projects.some(project => project.id === record.projectId)) {
      return openOptions;
    }
    const label = savedProject ? formatProjectLabel(savedProject) : record.projectCode;
    return [{value: record.projectId, label}, ...openOptions];
  }, [projects, record, savedProject]);
}

/** Offers the user's open projects, and the project of `record` even if it is closed or unassigned. */
function ProjectFieldBase<Values extends FieldValues, Output>({
  record,
  emptyHint,
  ...fieldProps
}: Binding<Values, Output> & ProjectFieldProps) {
  const options = useProjectOptions(record);
  const hint = options.length === 0 ? emptyHint : undefined;
  return <SelectField {...fieldProps} options={options} hint={hint} />;
}

export const ProjectField = memoGeneric(ProjectFieldBase);
