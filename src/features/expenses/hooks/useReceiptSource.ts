import {useTranslation} from 'react-i18next';
import {useMediaUri} from '../../../shared/hooks/useMediaUri';
import {failureText} from '../../../shared/utils';

export type ReceiptSource = ReturnType<typeof useReceiptSource>;

/** The full receipt, or its thumbnail while the full file is loading or unavailable. */
export function useReceiptSource(receiptKey: string) {
  const {t} = useTranslation('expenses');
  const fullImage = useMediaUri(receiptKey);
  const thumbnail = useMediaUri(receiptKey, 'thumb');
  const statusText = t(thumbnail.value ? 'receipts.previewOnly' : 'receipts.notDownloaded');
  return {
    uri: fullImage.value ?? thumbnail.value,
    errorText: fullImage.error ? `${statusText} ${failureText(fullImage.error)}` : undefined,
    retryDownload: fullImage.retry,
  };
}
