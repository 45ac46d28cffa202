import {
  canEditApplication,
  CARD_TYPES,
  isOpenProject,
  type CardApplication,
} from '@leadline/domain';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActionBar,
  AmountField,
  Button,
  Callout,
  ChoiceField,
  Form,
  RefusalCallout,
  Screen,
  SelectField,
  TextField,
  UnavailableScreen,
} from '../../../shared/components';
import {useAppNavigation, useParams} from '../../../shared/navigation';
import {buildProjectOptions, problemText} from '../../../shared/utils';
import {useActor, useRecord, useRecords} from '../../../store';
import {useApplicationForm} from '../hooks/useApplicationForm';

/** The open projects, and the application's own project even if it has closed. */
function useProjectOptions(savedProjectId?: string | null) {
  const {t} = useTranslation('cards');
  const projects = useRecords('projects');
  return useMemo(() => {
    const selectableProjects = projects.filter(
      project => isOpenProject(project) || project.id === savedProjectId,
    );
    return [{value: '', label: t('form.noProject')}, ...buildProjectOptions(selectableProjects)];
  }, [projects, savedProjectId, t]);
}

function ApplicationForm({application}: {application?: CardApplication}) {
  const {t} = useTranslation(['cards', 'common']);
  const navigation = useAppNavigation();
  const {control, selectedType, blockingApplication, wasRestored, submitForm} =
    useApplicationForm(application);
  const options = useProjectOptions(application?.projectId);
  return (
    <Screen
      title={t(application ? 'form.editTitle' : 'form.newTitle')}
      footer={
        <ActionBar note={blockingApplication && t('form.onePerType')}>
          <Button
            label={t(application ? 'common:save' : 'form.submit')}
            disabled={!!blockingApplication}
            onPress={submitForm}
          />
        </ActionBar>
      }>
      {application && <RefusalCallout entity="card-applications" id={application.id} />}
      {wasRestored && <Callout icon="history" text={t('common:form.restored')} />}
      <Form control={control}>
        <ChoiceField
          control={control}
          name="type"
          label={t('fields.type')}
          options={CARD_TYPES.map(value => ({value, label: t(`types.${value}`)}))}
        />
        {blockingApplication && (
          <Callout
            announce
            tone="waiting"
            icon="information-outline"
            text={problemText('application_open')}
            action={{
              label: t('form.viewOpen'),
              onPress: () => navigation.navigate('CardApplication', {id: blockingApplication.id}),
            }}
          />
        )}
        <AmountField control={control} name="requestedLimit" label={t('fields.requestedLimit')} />
        {selectedType === 'petrol' && (
          <TextField
            control={control}
            name="vehicleReg"
            kind="code"
            label={t('fields.vehicleReg')}
          />
        )}
        <TextField
          control={control}
          name="justification"
          kind="multiline"
          label={t('fields.justification')}
          hint={t('form.justificationHint')}
        />
        <SelectField
          optional
          control={control}
          name="projectId"
          label={t('fields.projectId')}
          options={options}
        />
      </Form>
    </Screen>
  );
}

export function ApplicationEditorScreen() {
  const {id} = useParams<'CardApplicationEditor'>();
  const actor = useActor();
  const currentApplication = useRecord('card-applications', id);
  // A sync that locks the application must not unmount the form and drop the typed text.
  const [application] = useState(currentApplication);
  if (id && !(application && canEditApplication(actor, application))) {
    return <UnavailableScreen />;
  }
  return <ApplicationForm application={application} />;
}
