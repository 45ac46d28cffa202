import type {Report} from '@leadline/domain';
import {useMemo} from 'react';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {SelectField} from '../../../shared/components';
import {projectLabel, projectOptions, useWorkProjects} from '../../../shared/hooks/useWorkProjects';
import {useRecord} from '../../../store';
import type {ReportFormValues, ReportInput} from '../reportForm';

interface ProjectFieldProps {
  control: Control<ReportFormValues, unknown, ReportInput>;
  report: Report | undefined;
}

/** Offers the user's open projects, and the saved report's own even if it is closed or unassigned. */
export function ProjectField({control, report}: ProjectFieldProps) {
  const {t} = useTranslation('reports');
  const {projects} = useWorkProjects();
  const savedProject = useRecord('projects', report?.projectId);
  const options = useMemo(() => {
    const openOptions = projectOptions(projects);
    if (!report || projects.some(project => project.id === report.projectId)) {
      return openOptions;
    }
    const label = savedProject ? projectLabel(savedProject) : report.projectCode;
    return [{value: report.projectId, label}, ...openOptions];
  }, [projects, report, savedProject]);

  return (
    <SelectField
      control={control}
      name="projectId"
      label={t('fields.projectId')}
      hint={options.length === 0 ? t('editor.noProjects') : undefined}
      options={options}
    />
  );
}
