import type {Role, User} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {useDialogs, useToast} from '../../../shared/components';
import {useRunAction} from '../../../shared/hooks/useRunAction';
import {useAccount, useWorkspace} from '../../../store';
import {useTemporaryPassword} from './useTemporaryPassword';

export function useUserActions(user: User) {
  const {t} = useTranslation(['users', 'app']);
  const dialogs = useDialogs();
  const showToast = useToast();
  const runAction = useRunAction();
  const workspace = useWorkspace();
  const issuePassword = useTemporaryPassword();
  const {id, name} = user;
  const isOwnAccount = useAccount().id === id;

  async function saveAccess(
    access: Partial<Pick<User, 'role' | 'active'>>,
    successMessage: string,
  ) {
    const isSaved = await runAction(() => workspace.save('users', {id, ...access}));
    if (isSaved) {
      showToast(successMessage);
    }
  }

  const confirmOwnRoleChange = () =>
    dialogs.confirm({
      title: t('role.ownTitle'),
      message: t('role.ownMessage'),
      confirmLabel: t('role.ownConfirm'),
      destructive: true,
    });

  async function changeRole(role: Role) {
    if (!isOwnAccount || (await confirmOwnRoleChange())) {
      await saveAccess({role}, t('role.done'));
    }
  }

  async function deactivateAccount() {
    const isConfirmed = await dialogs.confirm({
      title: t('deactivate.title', {name}),
      message: t(isOwnAccount ? 'deactivate.ownMessage' : 'deactivate.message'),
      confirmLabel: t('deactivate.confirm'),
      destructive: true,
    });
    if (isConfirmed) {
      await saveAccess({active: false}, t('deactivate.done'));
    }
  }

  async function reactivateAccount() {
    const isConfirmed = await dialogs.confirm({
      title: t('reactivate.title', {name}),
      message: t('reactivate.message', {role: t(`app:roles.${user.role}`)}),
      confirmLabel: t('reactivate.confirm'),
    });
    if (isConfirmed) {
      await saveAccess({active: true}, t('reactivate.done'));
    }
  }

  async function resetPassword() {
    const isConfirmed = await dialogs.confirm({
      title: t('reset.title', {name}),
      message: t('reset.message'),
      confirmLabel: t('reset.confirm'),
      destructive: true,
    });
    if (isConfirmed) {
      await runAction(() => issuePassword(user), t('reset.offline'));
    }
  }

  return {isOwnAccount, changeRole, deactivateAccount, reactivateAccount, resetPassword};
}
