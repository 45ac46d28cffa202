import {useTranslation} from 'react-i18next';
import {Card, Divider, FactRow, IconBadge, ItemRow} from '../../../shared/components';
import {formatMoment} from '../../../shared/utils';
import {selectChangeCounts, selectLastSyncedAt, useAppSelector} from '../../../store';
import {useStatusSummary} from '../hooks/useStatusSummary';
import {selectSyncStatus} from '../syncStatus';

export function StatusCard() {
  const {t} = useTranslation('sync');
  const status = useAppSelector(selectSyncStatus);
  const lastSyncedAt = useAppSelector(selectLastSyncedAt);
  const attentionCount = useAppSelector(state => selectChangeCounts(state).needingAttention);
  const {icon, tone, text} = useStatusSummary(status);
  return (
    <Card>
      {status === 'synced' && attentionCount > 0 ? (
        <ItemRow
          leading={<IconBadge icon="cloud-alert-outline" tone="refused" />}
          title={t('attention', {count: attentionCount})}
          subtitle={t('explanation.attention')}
        />
      ) : (
        <ItemRow
          leading={<IconBadge icon={icon} tone={tone} />}
          title={text}
          subtitle={t(`explanation.${status}`)}
        />
      )}
      <Divider />
      <FactRow
        label={t('lastSync')}
        value={lastSyncedAt ? formatMoment(lastSyncedAt) : t('neverSynced')}
      />
    </Card>
  );
}
