import {useTranslation} from 'react-i18next';
import {UnavailableScreen} from '../../../shared/components';
import {useParams} from '../../../shared/navigation';
import {useAppSelector} from '../../../store';
import {SignedCopyCallout} from '../components/SignedCopyCallout';
import {PdfPreview} from '../pdf/PdfPreview';
import {selectRejectedCopies} from '../rejectedCopies';

/** A timesheet as it was signed on this device, after the server rejected the signature. */
export function SignedCopyScreen() {
  const {t} = useTranslation('timesheets');
  const {id} = useParams<'SignedCopy'>();
  const copy = useAppSelector(selectRejectedCopies).find(candidate => candidate.id === id);
  if (!copy) {
    return <UnavailableScreen />;
  }
  return (
    <PdfPreview key={id} title={t('signedCopy.title')} copy={copy.signedCopy}>
      <SignedCopyCallout copy={copy} />
    </PdfPreview>
  );
}
