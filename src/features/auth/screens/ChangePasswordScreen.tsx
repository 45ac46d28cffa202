import {useTranslation} from 'react-i18next';
import {ActionBar, Button, Screen, Text, useLeaveGuard, useToast} from '../../../shared/components';
import {useAppNavigation} from '../../../shared/navigation';
import {PasswordFields} from '../components/PasswordFields';
import {usePasswordForm} from '../hooks/usePasswordForm';

export function ChangePasswordScreen() {
  const {t} = useTranslation('auth');
  const navigation = useAppNavigation();
  const showToast = useToast();
  const {form, handleSubmit, offlineNote} = usePasswordForm(handleSuccess);
  const {isDirty, isSubmitting} = form.formState;
  const leaveScreen = useLeaveGuard(isDirty);

  function handleSuccess() {
    showToast(t('change.done'));
    // The user can leave this screen while the request is in flight.
    if (navigation.isFocused()) {
      leaveScreen(navigation.goBack);
    }
  }

  return (
    <Screen
      title={t('change.title')}
      footer={
        <ActionBar note={offlineNote}>
          <Button label={t('change.save')} busy={isSubmitting} onPress={handleSubmit} />
        </ActionBar>
      }>
      <Text tone="secondary">{t('change.intro')}</Text>
      <PasswordFields
        form={form}
        currentPasswordLabel={t('change.current')}
        onSubmit={handleSubmit}
      />
    </Screen>
  );
}
