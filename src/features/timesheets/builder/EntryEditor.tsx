import {ENTRY_KINDS} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {
  ActionBar,
  Button,
  Callout,
  ChoiceField,
  DateField,
  Form,
  HoursField,
  Screen,
  SelectField,
  TextField,
} from '../../../shared/components';
import {formatHours, formatPeriod, joinFacts} from '../../../shared/utils';
import {useRecord} from '../../../store';
import {useEntryForm} from './useEntryForm';
import {usePersonOptions} from './usePersonOptions';
import type {PeriodValues} from './values';

interface EntryEditorProps {
  period: PeriodValues;
  /** Undefined for a new entry. */
  index: number | undefined;
}

export function EntryEditor({period, index}: EntryEditorProps) {
  const {t} = useTranslation(['timesheets', 'document', 'common']);
  const {control, initialEntry, saveEntry, removeEntry, copyReportValues} = useEntryForm(
    period,
    index,
  );
  const personOptions = usePersonOptions(period.projectId);
  const report = useRecord('reports', initialEntry?.reportId);
  const kindOptions = ENTRY_KINDS.map(kind => ({value: kind, label: t(`document:kinds.${kind}`)}));
  return (
    <Screen
      title={t(initialEntry ? 'entry.editTitle' : 'entry.newTitle')}
      subtitle={formatPeriod(period.periodStart, period.periodEnd)}
      footer={
        <ActionBar>
          {initialEntry && (
            <Button variant="danger" label={t('entry.remove')} onPress={removeEntry} />
          )}
          <Button label={t('common:done')} onPress={saveEntry} />
        </ActionBar>
      }>
      <Form control={control}>
        <DateField
          control={control}
          name="date"
          label={t('entry.date')}
          min={period.periodStart}
          max={period.periodEnd}
        />
        <SelectField
          control={control}
          name="personId"
          label={t('entry.person')}
          options={personOptions}
        />
        <ChoiceField control={control} name="kind" label={t('entry.kind')} options={kindOptions} />
        <HoursField control={control} name="hours" label={t('entry.hours')} />
        <TextField
          optional
          control={control}
          name="summary"
          kind="multiline"
          label={t('entry.summary')}
        />
        {report && (
          <Callout
            tone="neutral"
            icon="notebook-outline"
            title={t('entry.reportTitle')}
            text={joinFacts(formatHours(report.hours), report.workSummary)}
            action={{label: t('entry.useReport'), onPress: () => copyReportValues(report)}}
          />
        )}
      </Form>
    </Screen>
  );
}
