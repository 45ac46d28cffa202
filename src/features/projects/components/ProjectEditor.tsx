import {projectStatusChoices, type Project} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {
  ActionBar,
  BelowTheFold,
  Button,
  DateField,
  Form,
  RefusalCallout,
  Screen,
  SelectField,
  TextField,
} from '../../../shared/components';
import {useProjectEditor} from '../hooks/useProjectEditor';
import {AssigneesField} from './AssigneesField';

interface ProjectEditorProps {
  /** Undefined for a new project. */
  project: Project | undefined;
}

export function ProjectEditor({project}: ProjectEditorProps) {
  const {t} = useTranslation(['projects', 'common']);
  const {id, control, initialStatus, handleSave} = useProjectEditor(project);
  const statusOptions = projectStatusChoices(initialStatus).map(status => ({
    value: status,
    label: t(`status.${status}`),
  }));

  return (
    <Screen
      title={t(project ? 'editor.editTitle' : 'editor.newTitle')}
      subtitle={project?.code}
      footer={
        <ActionBar>
          <Button label={t('common:save')} onPress={handleSave} />
        </ActionBar>
      }>
      <RefusalCallout entity="projects" id={id} />
      <Form control={control}>
        <TextField
          control={control}
          name="code"
          kind="code"
          label={t('fields.code')}
          hint={t('editor.codeHint')}
        />
        <TextField control={control} name="name" label={t('fields.name')} />
        <TextField control={control} name="client" kind="name" label={t('fields.client')} />
        <TextField control={control} name="site" kind="name" label={t('fields.site')} optional />
        <TextField
          control={control}
          name="location"
          kind="name"
          label={t('fields.location')}
          optional
        />
        <DateField control={control} name="startDate" label={t('fields.startDate')} />
        <DateField control={control} name="endDate" label={t('fields.endDate')} optional />
        <BelowTheFold>
          <SelectField
            control={control}
            name="status"
            label={t('fields.status')}
            options={statusOptions}
          />
          <AssigneesField control={control} />
        </BelowTheFold>
      </Form>
    </Screen>
  );
}
