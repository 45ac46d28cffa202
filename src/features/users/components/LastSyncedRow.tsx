import {useTranslation} from 'react-i18next';
import {FactRow} from '../../../shared/components';
import {formatMoment} from '../../../shared/utils';
import {selectIsOnline, useAppSelector} from '../../../store';
import {useActivity} from '../hooks/useActivity';

export function LastSyncedRow({userId}: {userId: string}) {
  const {t} = useTranslation(['users', 'common']);
  const activity = useActivity();
  const isOnline = useAppSelector(selectIsOnline);

  function formatLastSynced(): string {
    if (!activity) {
      return t(isOnline ? 'common:loading' : 'detail.needsConnection');
    }
    const lastSyncedAt = activity.lastSyncedAt[userId];
    return lastSyncedAt ? formatMoment(lastSyncedAt) : t('detail.neverSynced');
  }

  return <FactRow label={t('fields.lastSynced')} value={formatLastSynced()} />;
}
