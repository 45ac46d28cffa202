import {useTranslation} from 'react-i18next';
import {Callout} from '../../../shared/components';
import {selectChangeCounts, selectIsOnline, useAppSelector} from '../../../store';

export function SyncBanner() {
  const {t} = useTranslation('sync');
  const isOnline = useAppSelector(selectIsOnline);
  const {pending} = useAppSelector(selectChangeCounts);
  return isOnline ? null : (
    <Callout tone="waiting" icon="cloud-off-outline" text={t('offline', {count: pending})} />
  );
}
