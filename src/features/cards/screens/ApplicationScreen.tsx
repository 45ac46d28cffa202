import {formatAmount, isOpenApplication, type CardApplication} from '@leadline/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Callout,
  Card,
  DeliveryNote,
  FactList,
  FactRow,
  RecordHistory,
  RefusalCallout,
  Row,
  Screen,
  StatusTag,
  Steps,
  Text,
  UnavailableScreen,
} from '../../../shared/components';
import {useNames} from '../../../shared/hooks/useNames';
import {useParams} from '../../../shared/navigation';
import {formatMoment, formatProjectLabel} from '../../../shared/utils';
import {useRecord} from '../../../store';
import {buildApplicationTimeline} from '../applicationHistory';
import {STATUS_TONES} from '../applications';
import {ApplicationActions} from '../components/ApplicationActions';
import {StepDialog, type StepRequest} from '../components/StepDialog';

const PROGRESS_STATUSES = ['submitted', 'under_review', 'approved', 'issued'] as const;

function ApplicationSummary({application}: {application: CardApplication}) {
  const {t} = useTranslation('cards');
  const getUserName = useNames();
  const project = useRecord('projects', application.projectId);
  const {status, vehicleReg, last4} = application;
  return (
    <Card>
      <Row wrap gap="sm" justify="space-between">
        <Text variant="title" level={2}>
          {t(`types.${application.type}`)}
        </Text>
        <StatusTag tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />
      </Row>
      <FactList>
        {!!last4 && <FactRow label={t('fields.last4')} value={last4} />}
        <FactRow label={t('detail.applicant')} value={getUserName(application.userId)} />
        <FactRow
          label={t('fields.requestedLimit')}
          value={formatAmount(application.requestedLimit)}
        />
        {!!vehicleReg && <FactRow label={t('fields.vehicleReg')} value={vehicleReg} />}
        {project && <FactRow label={t('fields.projectId')} value={formatProjectLabel(project)} />}
        <FactRow label={t('detail.updated')} value={formatMoment(application.updatedAt)} />
        <FactRow stacked label={t('fields.justification')} value={application.justification} />
      </FactList>
      <DeliveryNote entity="card-applications" id={application.id} />
    </Card>
  );
}

export function ApplicationScreen() {
  const {t} = useTranslation('cards');
  const {id} = useParams<'CardApplication'>();
  const application = useRecord('card-applications', id);
  const [stepRequest, setStepRequest] = useState<StepRequest>();
  if (!application) {
    return <UnavailableScreen />;
  }
  const {status, adminNote} = application;
  const progressIndex = PROGRESS_STATUSES.findIndex(step => step === status);
  return (
    <Screen
      title={t('detail.title')}
      footer={
        isOpenApplication(application) && (
          <ApplicationActions
            application={application}
            onStep={step => setStepRequest({application, step})}
          />
        )
      }>
      <RefusalCallout entity="card-applications" id={id} />
      {progressIndex >= 0 && (
        <Steps
          labels={PROGRESS_STATUSES.map(step => t(`detail.progress.${step}`))}
          current={progressIndex}
        />
      )}
      {!!adminNote && (
        <Callout
          announce={false}
          tone={status === 'rejected' ? 'refused' : 'info'}
          icon="message-text-outline"
          title={t('detail.note')}
          text={adminNote}
        />
      )}
      <ApplicationSummary application={application} />
      <RecordHistory entity="card-applications" id={id} buildEvents={buildApplicationTimeline} />
      {stepRequest && <StepDialog {...stepRequest} onClosed={() => setStepRequest(undefined)} />}
    </Screen>
  );
}
