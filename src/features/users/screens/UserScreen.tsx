import {isErased} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {
  Callout,
  Card,
  DeliveryNote,
  Divider,
  EditButton,
  RecordHistory,
  RefusalCallout,
  Screen,
  Text,
  UnavailableScreen,
} from '../../../shared/components';
import {useAppNavigation, useParams} from '../../../shared/navigation';
import {formatDate} from '../../../shared/utils';
import {useAppSelector, useRecord} from '../../../store';
import {UserActionBar} from '../components/UserActionBar';
import {UserDetails} from '../components/UserDetails';
import {UserSummary} from '../components/UserSummary';
import {selectOpenRequests} from '../selectors';
import {buildUserTimeline} from '../userHistory';

export function UserScreen() {
  const {t} = useTranslation('users');
  const navigation = useAppNavigation();
  const {id} = useParams<'User'>();
  const user = useRecord('users', id);
  const deletionRequest = useAppSelector(selectOpenRequests).find(({userId}) => userId === id);

  if (!user) {
    return <UnavailableScreen />;
  }
  const isEditable = !isErased(user);
  return (
    <Screen
      title={t('detail.title')}
      headerAction={
        isEditable && (
          <EditButton
            label={t('detail.edit')}
            onPress={() => navigation.navigate('EditUser', {id})}
          />
        )
      }
      footer={isEditable && <UserActionBar user={user} />}>
      <RefusalCallout entity="users" id={id} />
      {deletionRequest && (
        <Callout
          tone="waiting"
          icon="account-remove-outline"
          text={t('detail.deletionRequested', {date: formatDate(deletionRequest.requestedAt)})}
          action={{
            label: t('detail.openRequest'),
            onPress: () => navigation.navigate('DeletionRequest', {id: deletionRequest.id}),
          }}
        />
      )}
      <Card>
        <UserSummary user={user} />
        <DeliveryNote entity="users" id={id} />
        <Divider />
        {isEditable ? (
          <UserDetails user={user} />
        ) : (
          <Text tone="secondary">{t('detail.erased')}</Text>
        )}
      </Card>
      <RecordHistory entity="users" id={id} buildEvents={buildUserTimeline} />
    </Screen>
  );
}
