import {useTranslation} from 'react-i18next';
import {UnavailableScreen} from '../../../shared/components';
import {useParams} from '../../../shared/navigation';
import {selectNotices, useAppSelector} from '../../../store';
import {SignedCopyCallout} from '../components/SignedCopyCallout';
import {PdfPreview} from '../pdf/PdfPreview';

/** A timesheet as it was signed on this device, after the server rejected the signature. */
export function SignedCopyScreen() {
  const {t} = useTranslation('timesheets');
  const {noticeId} = useParams<'SignedCopy'>();
  const notice = useAppSelector(selectNotices).find(({id}) => id === noticeId);
  if (!notice?.signedCopy) {
    return <UnavailableScreen />;
  }
  return (
    <PdfPreview key={noticeId} title={t('signedCopy.title')} copy={notice.signedCopy}>
      <SignedCopyCallout notice={notice} />
    </PdfPreview>
  );
}
