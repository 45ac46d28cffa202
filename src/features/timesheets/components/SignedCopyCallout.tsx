import {useTranslation} from 'react-i18next';
import {Callout} from '../../../shared/components';
import {problemText, reasonText} from '../../../shared/utils';
import type {RejectedCopy} from '../rejectedCopies';

interface SignedCopyCalloutProps {
  copy: RejectedCopy;
  onOpen?(): void;
}

export function SignedCopyCallout({copy, onOpen}: SignedCopyCalloutProps) {
  const {t} = useTranslation('timesheets');
  const reason = copy.reason ? reasonText(copy.reason) : problemText('timesheet_changed');
  const name = copy.signedCopy.signatures.at(-1)?.signerName ?? '';
  return (
    <Callout
      tone="waiting"
      icon="file-alert-outline"
      title={t(copy.cause === 'conflict' ? 'signedCopy.noticeTitle' : 'signedCopy.refusedTitle')}
      text={t('signedCopy.noticeText', {reason, name})}
      action={onOpen && {label: t('signedCopy.open'), onPress: onOpen}}
    />
  );
}
