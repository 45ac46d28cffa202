import {timesheetReference, type Report} from '@leadline/domain';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Callout, Card, IconButton, Row, Stack, Text} from '../../../shared/components';
import {formatHours, formatWeekday, joinFacts, today} from '../../../shared/utils';
import {formatDateGroups, formatDateRanges} from '../format';
import {findCoverageGaps} from './coverage';
import {addReportEntries, type Scope} from './entries';
import {useBuilder} from './useBuilder';

const MAX_AVAILABLE_ROWS = 5;

function AvailableReports({reports}: {reports: Report[]}) {
  const {t} = useTranslation('timesheets');
  const {entries, setEntries, source} = useBuilder();
  const count = reports.length;

  function addReports(selectedReports: Report[]) {
    setEntries(addReportEntries(entries, selectedReports, source.getUserName));
  }

  return (
    <Card gap="xs">
      <Text variant="strong">{t('coverage.available', {count})}</Text>
      {reports.slice(0, MAX_AVAILABLE_ROWS).map(report => {
        const name = source.getUserName(report.authorId);
        const date = formatWeekday(report.date);
        return (
          <Row key={report.id}>
            <Stack fill>
              <Text variant="caption">{joinFacts(date, name, formatHours(report.hours))}</Text>
            </Stack>
            <IconButton
              icon="plus-circle-outline"
              tone="action"
              label={t('coverage.addReport', {name, date})}
              onPress={() => addReports([report])}
            />
          </Row>
        );
      })}
      {count > 1 && (
        <Button
          variant="outline"
          label={t('coverage.addAll', {count})}
          onPress={() => addReports(reports)}
        />
      )}
    </Card>
  );
}

/** Names every day and report in `scope` that the entries do not bill. */
export function CoverageNotes({scope}: {scope: Scope}) {
  const {t} = useTranslation('timesheets');
  const {entries, source} = useBuilder();
  const {missingDates, unsubmitted, onSignedSheets, available, unbilledEarlier} = useMemo(
    () => findCoverageGaps(entries, scope, source, today()),
    [entries, scope, source],
  );

  const getAuthorName = (report: Report) => source.getUserName(report.authorId);

  function getOtherReference(report: Report): string {
    const otherSheet = source.usage.get(report.id);
    return otherSheet ? timesheetReference(otherSheet) : '';
  }

  return (
    <>
      {available.length > 0 && <AvailableReports reports={available} />}
      {unbilledEarlier.length > 0 && (
        <Callout
          tone="waiting"
          icon="notebook-outline"
          title={t('coverage.unbilledEarlier', {count: unbilledEarlier.length})}
          text={formatDateGroups(unbilledEarlier, getAuthorName)}
        />
      )}
      {unsubmitted.length > 0 && (
        <Callout
          tone="waiting"
          icon="notebook-edit-outline"
          title={t('coverage.unsubmitted', {count: unsubmitted.length})}
          text={formatDateGroups(unsubmitted, getAuthorName)}
        />
      )}
      {missingDates.length > 0 && (
        <Callout
          tone="waiting"
          icon="calendar-remove-outline"
          title={t('coverage.missingDays', {count: missingDates.length})}
          text={formatDateRanges(missingDates)}
        />
      )}
      {onSignedSheets.length > 0 && (
        <Callout
          tone="neutral"
          icon="file-sign"
          title={t('coverage.onSignedSheets', {count: onSignedSheets.length})}
          text={formatDateGroups(onSignedSheets, getOtherReference)}
        />
      )}
    </>
  );
}
