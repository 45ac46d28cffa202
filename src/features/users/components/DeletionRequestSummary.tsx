import type {DeletionRequest} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {Avatar, DeliveryNote, ItemRow, StatusTag} from '../../../shared/components';
import {useNames} from '../../../shared/hooks/useNames';
import {formatDay} from '../../../shared/utils';

interface DeletionRequestSummaryProps {
  request: DeletionRequest;
}

export function DeletionRequestSummary({request}: DeletionRequestSummaryProps) {
  const {t} = useTranslation('users');
  const getUserName = useNames();
  const name = getUserName(request.userId);
  const isOpen = request.status === 'open';
  return (
    <>
      <ItemRow
        leading={<Avatar name={name} tone={isOpen ? 'action' : 'neutral'} />}
        title={name}
        subtitle={t('requests.requestedOn', {date: formatDay(request.requestedAt)})}
        trailing={
          <StatusTag
            tone={isOpen ? 'waiting' : 'done'}
            label={t(`requests.statuses.${request.status}`)}
          />
        }
      />
      <DeliveryNote entity="deletion-requests" id={request.id} />
    </>
  );
}
