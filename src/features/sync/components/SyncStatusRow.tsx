import {useTranslation} from 'react-i18next';
import {NavRow} from '../../../shared/components';
import {useAppNavigation} from '../../../shared/navigation';
import {formatMoment} from '../../../shared/utils';
import {selectLastSyncedAt, useAppSelector} from '../../../store';
import {useOverallStatus} from '../hooks/useStatusSummary';

export function SyncStatusRow() {
  const {t} = useTranslation('sync');
  const navigation = useAppNavigation();
  const {icon, tone, text} = useOverallStatus();
  const lastSyncedAt = useAppSelector(selectLastSyncedAt);
  const lastSyncedText =
    lastSyncedAt && t('statusRow.lastSynced', {time: formatMoment(lastSyncedAt)});

  return (
    <NavRow
      icon={icon}
      tone={tone}
      title={t('statusRow.title')}
      subtitle={lastSyncedText ? `${text}\n${lastSyncedText}` : text}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
