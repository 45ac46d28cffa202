import {timesheetInput, type TimesheetEntry} from '@leadline/domain';
import maxBy from 'lodash/maxBy';
import {useEffect, useMemo, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useDialogs, useLeaveGuard} from '../../../shared/components';
import {useWorkProjects} from '../../../shared/hooks/useWorkProjects';
import {ruleResolver, today} from '../../../shared/utils';
import {selectLastProjectId, useAppSelector, useRecords} from '../../../store';
import {formatDateRanges} from '../format';
import {useBillableProjects} from '../hooks/useBillableProjects';
import {applyScope} from './entries';
import {findLastTimesheet, getPeriodShortcuts} from './periodShortcuts';
import {useBuilderNavigation} from './routes';
import {useBuilder} from './useBuilder';
import type {PeriodValues} from './values';

const resolver = ruleResolver<PeriodValues, object>(
  z.preprocess((values: PeriodValues) => ({...values, entries: []}), timesheetInput),
);

/** Can be a closed project, because billing follows completion. */
function useDefaultProject() {
  const projects = useBillableProjects();
  const lastProjectId = useAppSelector(selectLastProjectId);
  const {defaultProject: openProject} = useWorkProjects();
  const lastUsedProject = projects.find(project => project.id === lastProjectId);
  return lastUsedProject ?? openProject ?? maxBy(projects, 'startDate');
}

function useDefaultPeriod(): PeriodValues {
  const {initialProjectId} = useBuilder();
  const defaultProject = useDefaultProject();
  const sheets = useRecords('timesheets');
  const [defaultPeriod] = useState(() => {
    const selection = {projectId: initialProjectId ?? defaultProject?.id ?? '', personId: ''};
    const lastSheet = findLastTimesheet(sheets, selection);
    const [{periodStart, periodEnd}] = getPeriodShortcuts(today(), lastSheet?.periodEnd);
    return {...selection, periodStart, periodEnd, clientReference: ''};
  });
  return defaultPeriod;
}

export function usePeriodForm() {
  const {t} = useTranslation('timesheets');
  const navigation = useBuilderNavigation();
  const dialogs = useDialogs();
  const builder = useBuilder();
  const sheets = useRecords('timesheets');
  const defaultPeriod = useDefaultPeriod();
  const form = useForm({values: builder.period ?? defaultPeriod, resolver});
  const {control, trigger} = form;
  // Leaving the first step of a new timesheet closes the builder, which prompts once it has a period.
  const isGuardedByBuilder = !builder.initialSheet && builder.period !== null;
  const leaveScreen = useLeaveGuard(form.formState.isDirty && !isGuardedByBuilder);
  const [projectId, personId, periodStart, periodEnd] = useWatch({
    control,
    name: ['projectId', 'personId', 'periodStart', 'periodEnd'],
  });

  // The period's error belongs to `periodEnd` but depends on both dates.
  useEffect(() => {
    void trigger('periodEnd');
  }, [trigger, periodStart, periodEnd]);

  const shortcuts = useMemo(() => {
    const otherSheets = sheets.filter(sheet => sheet.id !== builder.id);
    const lastSheet = findLastTimesheet(otherSheets, {projectId, personId});
    return getPeriodShortcuts(today(), lastSheet?.periodEnd);
  }, [sheets, builder.id, projectId, personId]);

  const [lastPickedName, setLastPickedName] = useState<string>();
  const matchingNames = shortcuts
    .filter(shortcut => shortcut.periodStart === periodStart && shortcut.periodEnd === periodEnd)
    .map(shortcut => shortcut.name);
  const selectedShortcut = matchingNames.find(name => name === lastPickedName) ?? matchingNames[0];

  function applyShortcut(name: string) {
    const shortcut = shortcuts.find(candidate => candidate.name === name);
    if (shortcut) {
      setLastPickedName(name);
      form.setValue('periodStart', shortcut.periodStart, {shouldDirty: true});
      form.setValue('periodEnd', shortcut.periodEnd, {shouldDirty: true});
    }
  }

  function confirmRemoval(removedEntries: TimesheetEntry[]): Promise<boolean> {
    const dates = formatDateRanges(removedEntries.map(entry => entry.date));
    return dialogs.confirm({
      title: t('period.removeTitle', {count: removedEntries.length}),
      message: t('period.removeMessage', {dates}),
      confirmLabel: t('period.removeConfirm'),
      destructive: true,
    });
  }

  const continueToEntries = form.handleSubmit(async () => {
    const period = {...form.getValues()};
    const {entries, removedEntries} = applyScope(
      builder.entries,
      builder.period,
      period,
      builder.source,
    );
    if (removedEntries.length === 0 || (await confirmRemoval(removedEntries))) {
      builder.setPeriod(period);
      builder.setEntries(entries);
      leaveScreen(() => navigation.navigate('Entries', undefined, {pop: true}));
    }
  });

  return {control, projectId, shortcuts, selectedShortcut, applyShortcut, continueToEntries};
}
