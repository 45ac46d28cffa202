import type {Expense} from '@leadline/domain';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {SelectField} from '../../../../shared/components';
import {useProjectOptions} from '../../../../shared/hooks/useProjectOptions';
import type {ExpenseForm} from '../../formValues';

interface ProjectFieldProps extends Pick<ExpenseForm, 'control'> {
  expense?: Expense;
}

export const ProjectField = memo(({control, expense}: ProjectFieldProps) => {
  const {t} = useTranslation('expenses');
  const options = useProjectOptions(expense);
  return (
    <SelectField
      control={control}
      name="projectId"
      label={t('field.projectId')}
      options={options}
    />
  );
});
