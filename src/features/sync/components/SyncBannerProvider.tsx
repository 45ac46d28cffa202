import {useMemo, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {BannerContext} from '../../../shared/components';
import {useAnnouncement} from '../../../shared/hooks/useAnnouncement';
import {selectChangeCounts, useAppSelector} from '../../../store';
import {useBannerStatus} from '../hooks/useBannerStatus';
import {useStatusSummary} from '../hooks/useStatusSummary';
import {useUploadProgress} from '../hooks/useUploadProgress';
import {selectSendableItems, type SyncStatus} from '../syncStatus';
import {BannerRow} from './BannerRow';

function SendingBanner() {
  const summary = useStatusSummary('sending');
  const {fileCount, percent} = useUploadProgress(useAppSelector(selectSendableItems));
  return <BannerRow {...summary} percent={fileCount > 0 ? percent : undefined} />;
}

function StatusBanner({status}: {status: SyncStatus}) {
  const summary = useStatusSummary(status);
  return status === 'sending' ? <SendingBanner /> : <BannerRow {...summary} />;
}

/** Holds the banner's state above the navigator, so that every screen shows the same banner. */
export function SyncBannerProvider({children}: PropsWithChildren) {
  const {t} = useTranslation('sync');
  const status = useBannerStatus();
  const attentionCount = useAppSelector(state => selectChangeCounts(state).needingAttention);
  const attentionText = attentionCount > 0 ? t('attention', {count: attentionCount}) : undefined;
  useAnnouncement(attentionText);
  useAnnouncement(status === 'offline' ? t('noConnection') : undefined);

  const banner = useMemo(() => {
    if (!attentionText) {
      return status && <StatusBanner status={status} />;
    }
    return (
      <>
        <BannerRow icon="cloud-alert-outline" tone="refused" text={attentionText} />
        {status && status !== 'synced' && <StatusBanner status={status} />}
      </>
    );
  }, [status, attentionText]);

  return <BannerContext value={banner}>{children}</BannerContext>;
}
