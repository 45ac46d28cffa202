import {timesheetSchema, type Timesheet, type TimesheetEntry} from '@leadline/domain';
import {createContext, useContext, useState} from 'react';
import {useController, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useLeaveGuard, useToast} from '../../../shared/components';
import {useDevice} from '../../../shared/hooks/useDevice';
import {useFormDraft} from '../../../shared/hooks/useFormDraft';
import {useAppNavigation} from '../../../shared/navigation';
import {ruleResolver} from '../../../shared/utils';
import {useReportSource} from '../hooks/useReportSource';
import {getFormDraftKey} from './draftKey';
import {useSaveTimesheet} from './useSaveTimesheet';
import {toBuilderValues, toEditedContent, type BuilderValues, type PeriodValues} from './values';

export interface BuilderOptions {
  /** The timesheet as it was when editing started. Omit to create one. */
  initialSheet?: Timesheet;
  initialProjectId?: string;
}

// The period step and the entry editor validate their values before they write them here.
const resolver = ruleResolver<BuilderValues, object>(timesheetSchema.pick({workSummary: true}));

/** The unsaved timesheet that the builder's steps share. */
export function useBuilderState({initialSheet, initialProjectId}: BuilderOptions) {
  const {t} = useTranslation('timesheets');
  const {crypto} = useDevice();
  const showToast = useToast();
  const navigation = useAppNavigation();
  const saveTimesheet = useSaveTimesheet(initialSheet);
  const [defaultValues] = useState<BuilderValues>(() =>
    initialSheet
      ? toBuilderValues(initialSheet)
      : {id: crypto.randomId(), version: 0, period: null, workSummary: '', entries: []},
  );
  const form = useForm({defaultValues, resolver});
  const {control} = form;
  const id = useWatch({control, name: 'id'});
  const {field: periodField} = useController({control, name: 'period'});
  const {field: entriesField} = useController({control, name: 'entries'});
  const draft = useFormDraft(getFormDraftKey(initialSheet?.id), form);
  const leaveScreen = useLeaveGuard(form.formState.isDirty, draft.drop);
  const source = useReportSource(id);

  function showTimesheet() {
    if (initialSheet) {
      navigation.goBack();
    } else {
      navigation.replace('Timesheet', {id});
    }
  }

  const saveAndContinue = form.handleSubmit(async () => {
    const values = form.getValues();
    if (!values.period) {
      return;
    }
    const isSaved = await saveTimesheet(toEditedContent(values, values.period), values.version);
    if (isSaved) {
      showToast(t('builder.saved'));
      await draft.drop();
      leaveScreen(showTimesheet);
    }
  });

  return {
    id,
    initialSheet,
    initialProjectId,
    control,
    source,
    wasRestored: draft.wasRestored,
    period: periodField.value,
    entries: entriesField.value,
    setPeriod: (period: PeriodValues) => periodField.onChange(period),
    setEntries: (entries: TimesheetEntry[]) => entriesField.onChange(entries),
    saveAndContinue,
  };
}

export const BuilderContext = createContext<ReturnType<typeof useBuilderState> | null>(null);

export function useBuilder() {
  const builder = useContext(BuilderContext);
  if (!builder) {
    throw new Error('useBuilder must be called inside a BuilderContext provider.');
  }
  return builder;
}
