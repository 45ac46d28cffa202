import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActionBar,
  Button,
  Chips,
  DateField,
  FactRow,
  FieldFrame,
  Form,
  Screen,
  SelectField,
  TextField,
} from '../../../shared/components';
import {buildProjectOptions, joinFacts} from '../../../shared/utils';
import {TimesheetSteps} from '../components/TimesheetSteps';
import {useBillableProjects} from '../hooks/useBillableProjects';
import {BuilderCallouts} from './BuilderCallouts';
import {useBuilder} from './useBuilder';
import {usePeriodForm} from './usePeriodForm';
import {usePersonOptions} from './usePersonOptions';

export function PeriodStep() {
  const {t} = useTranslation('timesheets');
  const {initialSheet} = useBuilder();
  const form = usePeriodForm();
  const {control} = form;
  const projects = useBillableProjects();
  const projectOptions = useMemo(() => buildProjectOptions(projects), [projects]);
  const personOptions = usePersonOptions(form.projectId);
  return (
    <Screen
      title={t(initialSheet ? 'builder.editTitle' : 'builder.newTitle')}
      footer={
        <ActionBar>
          <Button label={t('period.next')} onPress={form.continueToEntries} />
        </ActionBar>
      }>
      <TimesheetSteps current="period" />
      <BuilderCallouts projectId={form.projectId} />
      <Form control={control}>
        {initialSheet ? (
          <FactRow
            stacked
            label={t('period.project')}
            value={joinFacts(initialSheet.heading.projectCode, initialSheet.heading.projectName)}
          />
        ) : (
          <SelectField
            control={control}
            name="projectId"
            label={t('period.project')}
            options={projectOptions}
          />
        )}
        <FieldFrame label={t('period.shortcutsLabel')}>
          <Chips
            wrap
            label={t('period.shortcutsLabel')}
            options={form.shortcuts.map(({name}) => ({
              value: name,
              label: t(`period.shortcuts.${name}`),
            }))}
            value={form.selectedShortcut}
            onChange={form.applyShortcut}
          />
        </FieldFrame>
        <DateField control={control} name="periodStart" label={t('period.start')} />
        <DateField
          control={control}
          name="periodEnd"
          label={t('period.end')}
          hint={t('period.endHint')}
        />
        <SelectField
          control={control}
          name="personId"
          label={t('period.person')}
          options={[{value: '', label: t('period.everyone')}, ...personOptions]}
        />
        <TextField
          optional
          control={control}
          name="clientReference"
          kind="code"
          label={t('period.clientReference')}
          hint={t('period.clientReferenceHint')}
        />
      </Form>
    </Screen>
  );
}
