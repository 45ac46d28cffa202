import {sumHours} from '@leadline/domain';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionBar, Button, Screen, SectionTitle, TextField} from '../../../shared/components';
import {useIsJustFocused} from '../../../shared/hooks/useIsJustFocused';
import {formatHours, formatPeriod, joinFacts} from '../../../shared/utils';
import {useRecord} from '../../../store';
import {EntryList} from '../components/EntryList';
import {HoursCard} from '../components/HoursCard';
import {TimesheetSteps} from '../components/TimesheetSteps';
import {useFlagContext} from '../hooks/useFlagContext';
import {BuilderCallouts} from './BuilderCallouts';
import {CoverageNotes} from './CoverageNotes';
import {DayLimitCallout} from './DayLimitCallout';
import {useBuilderNavigation} from './routes';
import {useBuilder} from './useBuilder';
import type {PeriodValues} from './values';

export function EntriesStep({period}: {period: PeriodValues}) {
  const {t} = useTranslation('timesheets');
  const navigation = useBuilderNavigation();
  const isJustFocused = useIsJustFocused();
  const {initialSheet, control, entries, source, saveAndContinue} = useBuilder();
  const flagContext = useFlagContext(period.projectId, initialSheet?.updatedAt, source);
  const project = useRecord('projects', period.projectId);
  const editEntry = useCallback(
    (index: number) => navigation.navigate('Entry', {index}),
    [navigation],
  );
  return (
    <Screen
      title={t(initialSheet ? 'builder.editTitle' : 'builder.newTitle')}
      subtitle={joinFacts(
        project?.code,
        formatPeriod(period.periodStart, period.periodEnd),
        formatHours(sumHours(entries)),
      )}
      body="fixed"
      footer={
        <ActionBar>
          <Button label={t('builder.save')} disabled={isJustFocused} onPress={saveAndContinue} />
        </ActionBar>
      }>
      <EntryList
        entries={entries}
        flagContext={flagContext}
        onEdit={editEntry}
        header={
          <>
            <TimesheetSteps current="entries" />
            <BuilderCallouts projectId={period.projectId} />
            <TextField
              optional
              control={control}
              name="workSummary"
              kind="multiline"
              label={t('entries.workSummary')}
              placeholder={t('entries.workSummaryHint')}
            />
            <HoursCard
              content={{...period, entries}}
              caption={project?.client}
              trailing={
                <Button
                  variant="quiet"
                  label={t('entries.changePeriod')}
                  onPress={() => navigation.navigate('Period', undefined, {pop: true})}
                />
              }
            />
            <DayLimitCallout scope={period} />
            <CoverageNotes scope={period} />
            <SectionTitle
              title={t('entries.title')}
              action={{
                icon: 'plus',
                label: t('entries.add'),
                onPress: () => navigation.navigate('Entry', {}),
              }}
            />
          </>
        }
      />
    </Screen>
  );
}
