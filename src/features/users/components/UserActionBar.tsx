import {isLastAdmin, type Role, type User} from '@leadline/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionBar, Button} from '../../../shared/components';
import {selectIsOnline, useAppSelector, useRecords} from '../../../store';
import {useUserActions} from '../hooks/useUserActions';
import {RoleSheet} from './RoleSheet';

interface UserActionBarProps {
  user: User;
}

export function UserActionBar({user}: UserActionBarProps) {
  const {t} = useTranslation('users');
  const actions = useUserActions(user);
  const users = useRecords('users');
  const isOnline = useAppSelector(selectIsOnline);
  const [isRoleSheetOpen, setIsRoleSheetOpen] = useState(false);
  // Resetting one's own password would end this session before the new password could be read.
  const canResetPassword = !actions.isOwnAccount;

  function handleRoleSheetClosed(role: Role | undefined) {
    setIsRoleSheetOpen(false);
    if (role && role !== user.role) {
      void actions.changeRole(role);
    }
  }

  if (!user.active) {
    return (
      <ActionBar>
        <Button label={t('reactivate.label')} onPress={actions.reactivateAccount} />
      </ActionBar>
    );
  }
  if (isLastAdmin(user.id, users)) {
    return <ActionBar note={t('detail.lastAdmin')} />;
  }
  return (
    <>
      <ActionBar note={canResetPassword && !isOnline ? t('reset.needsConnection') : undefined}>
        <Button
          variant="danger"
          label={t('deactivate.label')}
          onPress={actions.deactivateAccount}
        />
        {canResetPassword && (
          <Button
            variant="outline"
            label={t('reset.label')}
            disabled={!isOnline}
            onPress={actions.resetPassword}
          />
        )}
        <Button
          label={t(user.role === 'none' ? 'role.grant' : 'role.change')}
          onPress={() => setIsRoleSheetOpen(true)}
        />
      </ActionBar>
      {isRoleSheetOpen && <RoleSheet user={user} onClosed={handleRoleSheetClosed} />}
    </>
  );
}
