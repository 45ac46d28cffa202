import {useTranslation} from 'react-i18next';
import {Callout} from '../../../shared/components';
import {useParams} from '../../../shared/navigation';
import {PdfPreview} from '../pdf/PdfPreview';

export function SupersededPdfScreen() {
  const {t} = useTranslation('timesheets');
  const copy = useParams<'SupersededPdf'>();
  const {revision} = copy.sheet;
  return (
    <PdfPreview title={t('pdf.supersededTitle')} copy={copy}>
      <Callout tone="waiting" icon="history" text={t('pdf.supersededText', {revision})} />
    </PdfPreview>
  );
}
