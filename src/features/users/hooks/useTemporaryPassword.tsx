import type {User} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useDialogs} from '../../../shared/components';
import {useWorkspace} from '../../../store';
import {TemporaryPassword} from '../components/TemporaryPassword';

/** Returns a function that resets a user's password and displays it once. It is never persisted. */
export function useTemporaryPassword() {
  const {t} = useTranslation('users');
  const dialogs = useDialogs();
  const {api, syncNow} = useWorkspace();

  return async function issuePassword(user: User) {
    const email = user.email ?? '';
    const {temporaryPassword} = await api.resetPassword(user.id);
    void syncNow();
    Keyboard.dismiss();
    await dialogs.inform({
      title: t('temporaryPassword.title'),
      message: t('temporaryPassword.message', {name: user.name, email}),
      children: <TemporaryPassword email={email} password={temporaryPassword} />,
    });
  };
}
