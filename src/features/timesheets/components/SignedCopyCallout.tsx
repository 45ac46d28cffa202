import {useTranslation} from 'react-i18next';
import {Callout} from '../../../shared/components';
import {problemText, reasonText} from '../../../shared/utils';
import type {Notice} from '../../../store';

interface SignedCopyCalloutProps {
  /** A notice that has a `signedCopy`. */
  notice: Notice;
  onOpen?(): void;
}

export function SignedCopyCallout({notice, onOpen}: SignedCopyCalloutProps) {
  const {t} = useTranslation('timesheets');
  const reason = notice.reason ? reasonText(notice.reason) : problemText('timesheet_changed');
  const name = notice.signedCopy?.signatures.at(-1)?.signerName ?? '';
  return (
    <Callout
      tone="waiting"
      icon="file-alert-outline"
      title={t('signedCopy.noticeTitle')}
      text={t('signedCopy.noticeText', {reason, name})}
      action={onOpen && {label: t('signedCopy.open'), onPress: onOpen}}
    />
  );
}
