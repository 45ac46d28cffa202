import type {Report} from '@leadline/domain';
import {memo} from 'react';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {SelectField} from '../../../shared/components';
import {useProjectOptions} from '../../../shared/hooks/useProjectOptions';
import type {ReportFormValues, ReportInput} from '../reportForm';

interface ProjectFieldProps {
  control: Control<ReportFormValues, unknown, ReportInput>;
  report: Report | undefined;
}

export const ProjectField = memo(({control, report}: ProjectFieldProps) => {
  const {t} = useTranslation('reports');
  const options = useProjectOptions(report);
  return (
    <SelectField
      control={control}
      name="projectId"
      label={t('fields.projectId')}
      hint={options.length === 0 ? t('editor.noProjects') : undefined}
      options={options}
    />
  );
});
