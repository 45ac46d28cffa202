import type {Expense} from '@leadline/domain';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {SelectField} from '../../../../shared/components';
import {projectOptions, useWorkProjects} from '../../../../shared/hooks/useWorkProjects';
import type {ExpenseForm} from '../../formValues';

interface ProjectFieldProps extends Pick<ExpenseForm, 'control'> {
  expense?: Expense;
}

/** Offers the open projects, and the project of `expense` even after that has closed. */
export const ProjectField = memo(({control, expense}: ProjectFieldProps) => {
  const {t} = useTranslation('expenses');
  const {projects} = useWorkProjects();
  const options = projectOptions(projects);
  if (expense && !projects.some(({id}) => id === expense.projectId)) {
    options.unshift({value: expense.projectId, label: expense.projectCode});
  }
  return (
    <SelectField
      control={control}
      name="projectId"
      label={t('field.projectId')}
      options={options}
    />
  );
});
