import type {User} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {FactList, FactRow} from '../../../shared/components';
import {formatDate} from '../../../shared/utils';
import {LastSyncedRow} from './LastSyncedRow';

interface UserDetailsProps {
  user: User;
}

export function UserDetails({user}: UserDetailsProps) {
  const {t} = useTranslation(['users', 'app']);
  return (
    <FactList>
      {!user.active && <FactRow label={t('fields.role')} value={t(`app:roles.${user.role}`)} />}
      <LastSyncedRow userId={user.id} />
      <FactRow
        label={t('fields.password')}
        value={t(user.mustChangePassword ? 'detail.noOwnPassword' : 'detail.ownPassword')}
      />
      {!!user.createdAt && (
        <FactRow label={t('fields.createdAt')} value={formatDate(user.createdAt)} />
      )}
    </FactList>
  );
}
