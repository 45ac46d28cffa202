import type {Report} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {
  Callout,
  Card,
  DeliveryNote,
  FactList,
  FactRow,
  RefusalCallout,
  Row,
  Screen,
  Stat,
} from '../../../shared/components';
import {useNames} from '../../../shared/hooks/useNames';
import {formatFullDate, formatHours, formatMoment, joinFacts} from '../../../shared/utils';
import {useRecord} from '../../../store';
import {ReportStatusTag} from './ReportStatusTag';
import {ReportViewerActions} from './ReportViewerActions';
import {UnsavedChanges} from './UnsavedChanges';

const TEXT_FIELDS = ['workSummary', 'description', 'recommendations', 'conditions'] as const;

interface ReportViewerProps {
  report: Report;
}

export function ReportViewer({report}: ReportViewerProps) {
  const {t} = useTranslation('reports');
  const getUserName = useNames();
  const project = useRecord('projects', report.projectId);
  const projectCode = project?.code ?? report.projectCode;
  const filledFields = TEXT_FIELDS.filter(name => report[name]);

  return (
    <Screen
      title={t('reportTitle')}
      subtitle={joinFacts(projectCode, formatFullDate(report.date))}
      footer={<ReportViewerActions report={report} />}>
      <RefusalCallout entity="reports" id={report.id} />
      <UnsavedChanges report={report} />
      {report.arrivedLate && (
        <Callout
          tone="waiting"
          icon="clock-alert-outline"
          title={t('arrivedLate')}
          text={t('detail.arrivedLateText')}
        />
      )}
      <Card>
        <Row wrap justify="space-between">
          <Stat large label={t('fields.hours')} value={formatHours(report.hours)} />
          <ReportStatusTag status={report.status} />
        </Row>
        <FactList>
          <FactRow label={t('detail.author')} value={getUserName(report.authorId)} />
          <FactRow label={t('fields.projectId')} value={project?.name ?? projectCode} />
          {!!report.submittedAt && (
            <FactRow label={t('detail.submittedAt')} value={formatMoment(report.submittedAt)} />
          )}
        </FactList>
        <DeliveryNote entity="reports" id={report.id} />
      </Card>
      {filledFields.length > 0 && (
        <Card>
          <FactList>
            {filledFields.map(name => (
              <FactRow key={name} stacked label={t(`fields.${name}`)} value={report[name]} />
            ))}
          </FactList>
        </Card>
      )}
    </Screen>
  );
}
