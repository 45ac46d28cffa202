import {useTranslation} from 'react-i18next';
import {Callout} from '../../../../shared/components';
import type {ReceiptSource} from '../../hooks/useReceiptSource';

export function DownloadErrorCallout({source}: {source: ReceiptSource}) {
  const {t} = useTranslation();
  if (!source.errorText) {
    return null;
  }
  const action = {label: t('retry'), onPress: source.retryDownload};
  return (
    <Callout tone="waiting" icon="cloud-off-outline" text={source.errorText} action={action} />
  );
}
