import type {Report} from '@leadline/domain';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, DeliveryNote, ItemRow, Note, Text} from '../../../shared/components';
import {useNames} from '../../../shared/hooks/useNames';
import {useAppNavigation} from '../../../shared/navigation';
import {formatFullDate, formatHours, joinFacts} from '../../../shared/utils';
import {useRecord} from '../../../store';
import {ReportStatusTag} from './ReportStatusTag';

interface ReportRowProps {
  report: Report;
}

export const ReportRow = memo(({report}: ReportRowProps) => {
  const {t} = useTranslation('reports');
  const navigation = useAppNavigation();
  const getUserName = useNames();
  const project = useRecord('projects', report.projectId);
  const excerpt = report.workSummary || report.description;

  return (
    <Card gap="sm" onPress={() => navigation.navigate('Report', {id: report.id})}>
      <ItemRow
        title={formatFullDate(report.date)}
        subtitle={joinFacts(project?.code ?? report.projectCode, getUserName(report.authorId))}
        trailing={
          <>
            <Text variant="strong">{formatHours(report.hours)}</Text>
            <ReportStatusTag status={report.status} />
          </>
        }
      />
      {excerpt !== '' && <Text numberOfLines={2}>{excerpt}</Text>}
      {report.arrivedLate && (
        <Note icon="clock-alert-outline" tone="waiting" text={t('arrivedLate')} />
      )}
      <DeliveryNote entity="reports" id={report.id} />
    </Card>
  );
});
