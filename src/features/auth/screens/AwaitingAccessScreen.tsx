import {useTranslation} from 'react-i18next';
import {ActionBar, Button, EmptyState, NavRow, Screen, useToast} from '../../../shared/components';
import {useAppNavigation} from '../../../shared/navigation';
import {selectAccount, selectIsOnline, useWorkspace} from '../../../store';
import {AccountHeader} from '../components/AccountHeader';
import {SignOutButton} from '../components/SignOutButton';

/** Replaces the tabs while the role is `none`. */
export function AwaitingAccessScreen() {
  const {t} = useTranslation(['auth', 'common']);
  const navigation = useAppNavigation();
  const showToast = useToast();
  const {store, syncNow} = useWorkspace();

  async function checkAccess() {
    await syncNow();
    const state = store.getState();
    if (selectAccount(state).role === 'none') {
      showToast(t(selectIsOnline(state) ? 'awaiting.noRole' : 'awaiting.needsConnection'));
    }
  }

  return (
    <Screen
      header={<AccountHeader title={t('common:appName')} />}
      footer={
        <ActionBar>
          <SignOutButton />
          <Button label={t('awaiting.check')} onPress={checkAccess} />
        </ActionBar>
      }>
      <EmptyState
        icon="account-clock-outline"
        tone="waiting"
        title={t('awaiting.title')}
        text={t('awaiting.text')}
      />
      <NavRow
        icon="account-circle-outline"
        title={t('awaiting.profile')}
        subtitle={t('awaiting.profileHint')}
        onPress={() => navigation.navigate('Profile')}
      />
    </Screen>
  );
}
