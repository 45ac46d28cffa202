import type {Expense} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {Callout} from '../../../shared/components';
import {useNames} from '../../../shared/hooks/useNames';

export function RejectionCallout({expense: {reviewerId, rejectReason}}: {expense: Expense}) {
  const {t} = useTranslation('expenses');
  const getUserName = useNames();
  if (!reviewerId || !rejectReason) {
    return null;
  }
  return (
    <Callout
      tone="refused"
      icon="close-circle-outline"
      title={t('rejectedBy', {name: getUserName(reviewerId)})}
      text={rejectReason}
      announce={false}
    />
  );
}
