import {useTranslation} from 'react-i18next';
import type {IconName} from '../../../shared/components';
import {
  selectChangeCounts,
  selectRecordCount,
  useAppSelector,
  type RootState,
} from '../../../store';
import type {Tone} from '../../../theme';
import {selectSendableCount, selectSyncStatus, type SyncStatus} from '../syncStatus';

const STATUS_STYLES: Record<SyncStatus, {icon: IconName; tone: Tone}> = {
  offline: {icon: 'cloud-off-outline', tone: 'waiting'},
  storageError: {icon: 'database-alert-outline', tone: 'refused'},
  serverError: {icon: 'cloud-refresh-outline', tone: 'waiting'},
  firstSync: {icon: 'cloud-download-outline', tone: 'info'},
  sending: {icon: 'cloud-upload-outline', tone: 'info'},
  synced: {icon: 'cloud-check-outline', tone: 'done'},
};

function selectStatusCount(state: RootState, status: SyncStatus): number {
  switch (status) {
    case 'firstSync':
      return selectRecordCount(state);
    case 'sending':
      return selectSendableCount(state);
    default:
      return selectChangeCounts(state).pending;
  }
}

export function useStatusSummary(status: SyncStatus) {
  const {t} = useTranslation('sync');
  const count = useAppSelector(state => selectStatusCount(state, status));
  return {...STATUS_STYLES[status], text: t(`status.${status}`, {count})};
}

/** The current status, except that changes needing attention take the place of `synced`. */
export function useOverallStatus() {
  const {t} = useTranslation('sync');
  const status = useAppSelector(selectSyncStatus);
  const attentionCount = useAppSelector(state => selectChangeCounts(state).needingAttention);
  const summary = useStatusSummary(status);
  if (status === 'synced' && attentionCount > 0) {
    return {
      icon: 'cloud-alert-outline',
      tone: 'refused',
      text: t('attention', {count: attentionCount}),
      explanation: t('explanation.attention'),
    } as const;
  }
  return {...summary, explanation: t(`explanation.${status}`)};
}
