import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionBar, Button, EmptyState, Screen, Text} from '../../../shared/components';
import {useWorkspace} from '../../../store';
import {AccountHeader} from '../components/AccountHeader';
import {PasswordFields} from '../components/PasswordFields';
import {SignOutButton} from '../components/SignOutButton';
import {usePasswordForm} from '../hooks/usePasswordForm';

/** Replaces the tabs while `mustChangePassword` is true. */
export function RequiredPasswordChangeScreen() {
  const {t} = useTranslation(['auth', 'common']);
  const {syncNow} = useWorkspace();
  const [isAwaitingSync, setIsAwaitingSync] = useState(false);
  const {form, handleSubmit, offlineNote} = usePasswordForm(handleSuccess);
  const header = <AccountHeader title={t('required.title')} />;

  // A successful sync clears `mustChangePassword`, which unmounts this screen.
  async function handleSuccess() {
    await syncNow();
    setIsAwaitingSync(true);
  }

  if (isAwaitingSync) {
    return (
      <Screen hideBanner header={header} body="centered">
        <EmptyState
          icon="check"
          tone="done"
          title={t('change.done')}
          text={t('required.awaitingSync')}
          action={{label: t('common:retry'), onPress: syncNow}}
        />
      </Screen>
    );
  }
  return (
    <Screen
      hideBanner
      header={header}
      footer={
        <ActionBar note={offlineNote}>
          <SignOutButton />
          <Button
            label={t('change.save')}
            busy={form.formState.isSubmitting}
            onPress={handleSubmit}
          />
        </ActionBar>
      }>
      <Text tone="secondary">{t('required.intro')}</Text>
      <PasswordFields
        form={form}
        currentPasswordLabel={t('required.temporary')}
        onSubmit={handleSubmit}
      />
    </Screen>
  );
}
