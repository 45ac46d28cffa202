import {isErased} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {Callout, Card, RefusalCallout, Screen, UnavailableScreen} from '../../../shared/components';
import {useParams} from '../../../shared/navigation';
import {formatDate} from '../../../shared/utils';
import {useRecord} from '../../../store';
import {DeletionRequestSummary} from '../components/DeletionRequestSummary';
import {EraseActionBar} from '../components/EraseActionBar';
import {ErasurePreview} from '../components/ErasurePreview';
import {LastSyncedRow} from '../components/LastSyncedRow';

export function DeletionRequestScreen() {
  const {t} = useTranslation('users');
  const {id} = useParams<'DeletionRequest'>();
  const request = useRecord('deletion-requests', id);
  const user = useRecord('users', request?.userId);

  if (!request || !user) {
    return <UnavailableScreen />;
  }
  return (
    <Screen
      title={t('request.title')}
      subtitle={user.email ?? undefined}
      footer={request.status === 'open' && <EraseActionBar requestId={id} user={user} />}>
      <RefusalCallout entity="deletion-requests" id={id} />
      <Card>
        <DeletionRequestSummary request={request} />
        {!isErased(user) && <LastSyncedRow userId={user.id} />}
      </Card>
      {isErased(user) ? (
        <Callout
          tone="done"
          icon="check"
          text={t('request.erased', {date: formatDate(user.updatedAt)})}
        />
      ) : (
        <ErasurePreview userId={user.id} />
      )}
    </Screen>
  );
}
