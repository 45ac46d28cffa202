import type {User} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {FactList, FactRow} from '../../../shared/components';
import {formatDate, formatMoment} from '../../../shared/utils';
import {selectIsOnline, useAppSelector} from '../../../store';
import {useActivity} from '../hooks/useActivity';

interface UserDetailsProps {
  user: User;
}

export function UserDetails({user}: UserDetailsProps) {
  const {t} = useTranslation(['users', 'app', 'common']);
  const activity = useActivity();
  const isOnline = useAppSelector(selectIsOnline);

  function formatLastSynced(): string {
    if (!activity) {
      return t(isOnline ? 'common:loading' : 'detail.needsConnection');
    }
    const lastSyncedAt = activity.lastSyncedAt[user.id];
    return lastSyncedAt ? formatMoment(lastSyncedAt) : t('detail.neverSynced');
  }

  return (
    <FactList>
      {!user.active && <FactRow label={t('fields.role')} value={t(`app:roles.${user.role}`)} />}
      <FactRow label={t('fields.lastSynced')} value={formatLastSynced()} />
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
