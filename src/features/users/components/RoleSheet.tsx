import type {Role, User} from '@leadline/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Dialog} from '../../../shared/components';
import {RoleOptions} from './RoleOptions';

interface RoleSheetProps {
  user: User;
  /** Called after the modal is hidden, with `role` undefined on cancellation. */
  onClosed(role: Role | undefined): void;
}

export function RoleSheet({user, onClosed}: RoleSheetProps) {
  const {t} = useTranslation(['users', 'common']);
  const [selectedRole, setSelectedRole] = useState(user.role);
  const [status, setStatus] = useState<'open' | 'confirmed' | 'cancelled'>('open');

  // Presses during the closing animation must not change the result.
  const closeSheet = (result: 'confirmed' | 'cancelled') =>
    setStatus(current => (current === 'open' ? result : current));

  function selectRole(role: Role) {
    if (status === 'open') {
      setSelectedRole(role);
    }
  }

  return (
    <Dialog
      sheet
      isOpen={status === 'open'}
      title={t('role.title', {name: user.name})}
      message={t('role.takesEffect')}
      onCancel={() => closeSheet('cancelled')}
      onClosed={() => onClosed(status === 'confirmed' ? selectedRole : undefined)}
      actions={
        <>
          <Button
            variant="outline"
            label={t('common:cancel')}
            onPress={() => closeSheet('cancelled')}
          />
          <Button label={t('role.save')} onPress={() => closeSheet('confirmed')} />
        </>
      }>
      <RoleOptions value={selectedRole} onChange={selectRole} />
    </Dialog>
  );
}
