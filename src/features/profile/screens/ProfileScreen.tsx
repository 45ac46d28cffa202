import {useTranslation} from 'react-i18next';
import {Card, NavRow, Screen} from '../../../shared/components';
import {useAppNavigation} from '../../../shared/navigation';
import {useAccount} from '../../../store';
import {SignOutButton} from '../../auth';
import {SyncStatusRow} from '../../sync';
import {UserSummary} from '../../users';
import {useOwnDeletionRequest} from '../hooks/useOwnDeletionRequest';

export function ProfileScreen() {
  const {t} = useTranslation('profile');
  const navigation = useAppNavigation();
  const account = useAccount();
  const deletionRequest = useOwnDeletionRequest();

  return (
    <Screen title={t('title')}>
      <Card>
        <UserSummary user={account} />
      </Card>
      <SyncStatusRow />
      <NavRow
        icon="key-outline"
        title={t('changePassword')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <NavRow
        icon="account-remove-outline"
        tone={deletionRequest ? 'waiting' : 'neutral'}
        title={t(deletionRequest ? 'deletion.title' : 'deletion.request')}
        subtitle={deletionRequest && t(`deletion.states.${deletionRequest.state}.title`)}
        onPress={() => navigation.navigate('DataDeletion')}
      />
      <SignOutButton />
    </Screen>
  );
}
