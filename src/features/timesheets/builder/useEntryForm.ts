import {
  entryProblems,
  readHours,
  timesheetSchema,
  type EntryKind,
  type Report,
} from '@leadline/domain';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {useDialogs, useLeaveGuard} from '../../../shared/components';
import {problemText, ruleResolver, today} from '../../../shared/utils';
import {useActor} from '../../../store';
import {findCoverageGaps} from './coverage';
import {upsertEntry} from './entries';
import {useBuilderNavigation} from './routes';
import {useBuilder} from './useBuilder';
import type {PeriodValues} from './values';

interface EntryValues {
  date: string;
  personId: string;
  kind: EntryKind;
  hours: string;
  summary: string;
}

const entrySchema = timesheetSchema.shape.entries.element.omit({personName: true, reportId: true});

const resolver = ruleResolver<EntryValues, z.infer<typeof entrySchema>>(entrySchema, {
  hours: values => readHours(values.hours),
});

/** Edits the builder's entry at `index`, or a new entry when `index` is undefined. */
export function useEntryForm(period: PeriodValues, index: number | undefined) {
  const {t} = useTranslation('timesheets');
  const navigation = useBuilderNavigation();
  const dialogs = useDialogs();
  const actor = useActor();
  const {entries, setEntries, source} = useBuilder();
  const [initialEntry] = useState(index === undefined ? undefined : entries[index]);
  const [defaultValues] = useState((): EntryValues => {
    if (initialEntry) {
      const {date, personId, kind, hours, summary} = initialEntry;
      return {date, personId, kind, hours: String(hours), summary};
    }
    const {missingDates} = findCoverageGaps(entries, period, source, today());
    const date = missingDates[0] ?? period.periodEnd;
    return {date, personId: period.personId || actor.id, kind: 'work', hours: '', summary: ''};
  });
  const form = useForm({defaultValues, resolver});
  const leaveScreen = useLeaveGuard(form.formState.isDirty);
  const otherEntries = entries.filter((_, otherIndex) => otherIndex !== index);

  const saveEntry = form.handleSubmit(values => {
    const entry = {
      ...values,
      // The stored name is kept, so that renaming a user does not change signed content.
      personName:
        values.personId === initialEntry?.personId
          ? initialEntry.personName
          : source.getUserName(values.personId),
      reportId: initialEntry?.reportId ?? null,
    };
    const problem = entryProblems({...period, entries: [...otherEntries, entry]}).find(
      candidate => candidate.index === otherEntries.length,
    );
    if (problem) {
      const fieldName = problem.field === 'reportId' ? 'root' : problem.field;
      form.setError(fieldName, {message: problemText(problem.code)}, {shouldFocus: true});
      return;
    }
    setEntries(upsertEntry(entries, index, entry));
    leaveScreen(() => navigation.goBack());
  });

  async function removeEntry() {
    const isConfirmed = await dialogs.confirm({
      title: t('entry.removeTitle'),
      message: t('entry.removeMessage'),
      confirmLabel: t('entry.removeConfirm'),
      destructive: true,
    });
    if (isConfirmed) {
      setEntries(otherEntries);
      leaveScreen(() => navigation.goBack());
    }
  }

  function copyReportValues({date, authorId, hours, workSummary}: Report) {
    form.reset(
      {
        kind: form.getValues('kind'),
        date,
        personId: authorId,
        hours: String(hours),
        summary: workSummary,
      },
      {keepDefaultValues: true},
    );
  }

  return {control: form.control, initialEntry, saveEntry, removeEntry, copyReportValues};
}
