import {datesBetween, sumHours, type Timesheet} from '@leadline/domain';
import groupBy from 'lodash/groupBy';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {BarChart, Card, Row, Stat, Text} from '../../../shared/components';
import {joinFacts} from '../../../shared/utils';

interface HoursCardProps {
  content: Pick<Timesheet, 'periodStart' | 'periodEnd' | 'entries'>;
  tag?: ReactNode;
  /** Appended to the entry count. */
  caption?: string;
}

export function HoursCard({content, tag, caption}: HoursCardProps) {
  const {t} = useTranslation('timesheets');
  const {periodStart, periodEnd, entries} = content;
  const entriesByDate = groupBy(entries, 'date');
  const dailyHours = datesBetween(periodStart, periodEnd).map(date =>
    sumHours(entriesByDate[date] ?? []),
  );
  const chartLabel = t('chart', {
    workedDays: dailyHours.filter(hours => hours > 0).length,
    dayCount: dailyHours.length,
    maxHours: Math.max(...dailyHours),
  });
  return (
    <Card gap="sm">
      <Row wrap justify="space-between">
        <Stat large label={t('totalHours')} value={String(sumHours(entries))} />
        {tag}
      </Row>
      <BarChart label={chartLabel} values={dailyHours} />
      <Text variant="caption">{joinFacts(t('entryCount', {count: entries.length}), caption)}</Text>
    </Card>
  );
}
