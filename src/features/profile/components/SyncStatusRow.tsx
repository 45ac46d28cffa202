import {useTranslation} from 'react-i18next';
import {NavRow, type IconName} from '../../../shared/components';
import {useAppNavigation} from '../../../shared/navigation';
import {formatMoment, joinFacts} from '../../../shared/utils';
import {
  selectChangeCounts,
  selectIsOnline,
  selectLastSyncedAt,
  useAppSelector,
} from '../../../store';
import type {Tone} from '../../../theme';

interface SyncSummary {
  icon: IconName;
  tone: Tone;
  text?: string;
}

function useSyncSummary(): SyncSummary {
  const {t} = useTranslation('profile');
  const isOnline = useAppSelector(selectIsOnline);
  const hasSyncFailed = useAppSelector(state => state.link.fault !== null);
  const counts = useAppSelector(selectChangeCounts);

  if (counts.needingAttention > 0) {
    const text = t('sync.errors', {count: counts.needingAttention});
    return {icon: 'cloud-alert-outline', tone: 'refused', text};
  }
  if (counts.pending > 0) {
    const text = t('sync.pending', {count: counts.pending});
    return {icon: 'cloud-upload-outline', tone: 'waiting', text};
  }
  if (!isOnline || hasSyncFailed) {
    return {icon: 'cloud-off-outline', tone: 'waiting'};
  }
  return {icon: 'cloud-check-outline', tone: 'done'};
}

export function SyncStatusRow() {
  const {t} = useTranslation('profile');
  const navigation = useAppNavigation();
  const {icon, tone, text} = useSyncSummary();
  const lastSyncedAt = useAppSelector(selectLastSyncedAt);
  const lastSyncedText = lastSyncedAt
    ? t('sync.lastSynced', {time: formatMoment(lastSyncedAt)})
    : t('sync.neverSynced');

  return (
    <NavRow
      icon={icon}
      tone={tone}
      title={t('sync.title')}
      subtitle={joinFacts(text, lastSyncedText)}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
