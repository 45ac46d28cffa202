import {useTranslation} from 'react-i18next';
import {Card, Divider, FactRow, IconBadge, ItemRow} from '../../../shared/components';
import {formatMoment} from '../../../shared/utils';
import {selectLastSyncedAt, useAppSelector} from '../../../store';
import {useOverallStatus} from '../hooks/useStatusSummary';

export function StatusCard() {
  const {t} = useTranslation('sync');
  const lastSyncedAt = useAppSelector(selectLastSyncedAt);
  const {icon, tone, text, explanation} = useOverallStatus();
  return (
    <Card>
      <ItemRow
        leading={<IconBadge icon={icon} tone={tone} />}
        title={text}
        subtitle={explanation}
      />
      <Divider />
      <FactRow
        label={t('lastSync')}
        value={lastSyncedAt ? formatMoment(lastSyncedAt) : t('neverSynced')}
      />
    </Card>
  );
}
