import {datesBetween, sumHours, type Timesheet} from '@leadline/domain';
import groupBy from 'lodash/groupBy';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {BarChart, Card, Row, Stat, Text} from '../../../shared/components';
import {joinFacts} from '../../../shared/utils';

type HoursContent = Pick<Timesheet, 'periodStart' | 'periodEnd' | 'entries'>;

const DailyHoursChart = memo(({periodStart, periodEnd, entries}: HoursContent) => {
  const {t} = useTranslation('timesheets');
  const entriesByDate = groupBy(entries, 'date');
  const dates = datesBetween(periodStart, periodEnd);
  const dayNumbers = dates.map(date => String(Number(date.slice(-2))));
  const dailyHours = dates.map(date => sumHours(entriesByDate[date] ?? []));
  const chartLabel = t('chart', {
    workedDays: dailyHours.filter(hours => hours > 0).length,
    dayCount: dailyHours.length,
    maxHours: Math.max(...dailyHours),
  });
  return <BarChart label={chartLabel} values={dailyHours} tickLabels={dayNumbers} />;
});

interface HoursCardProps {
  content: HoursContent;
  /** Shown beside the total. */
  trailing?: ReactNode;
  /** Appended to the entry count. */
  caption?: string;
}

export function HoursCard({content, trailing, caption}: HoursCardProps) {
  const {t} = useTranslation('timesheets');
  const {periodStart, periodEnd, entries} = content;
  return (
    <Card gap="sm">
      <Row wrap justify="space-between">
        <Stat large label={t('totalHours')} value={String(sumHours(entries))} />
        {trailing}
      </Row>
      <DailyHoursChart periodStart={periodStart} periodEnd={periodEnd} entries={entries} />
      <Text variant="caption">{joinFacts(t('entryCount', {count: entries.length}), caption)}</Text>
    </Card>
  );
}
