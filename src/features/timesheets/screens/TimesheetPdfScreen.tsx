import type {Timesheet} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {Callout, DeliveryNote} from '../../../shared/components';
import {useActor} from '../../../store';
import {TimesheetSteps} from '../components/TimesheetSteps';
import {useSignatures} from '../hooks/useSignatures';
import {PdfPreview} from '../pdf/PdfPreview';
import {withTimesheet} from './withTimesheet';

function TimesheetPdf({sheet}: {sheet: Timesheet}) {
  const {t} = useTranslation('timesheets');
  const actor = useActor();
  const signatures = useSignatures(sheet);
  const customerSignature = signatures.find(signature => signature.role === 'customer');
  // Only the user who met the customer attaches the PDF, so the office gets the customer's file.
  const shouldAttach = customerSignature?.capturedById === actor.id;
  const isOriginalPending = !!customerSignature && !shouldAttach && !sheet.pdfKey;
  return (
    <PdfPreview
      key={[
        sheet.contentHash,
        sheet.revision,
        sheet.status,
        signatures.length,
        isOriginalPending,
      ].join()}
      title={t(customerSignature ? 'pdf.finalTitle' : 'pdf.previewTitle')}
      copy={{sheet, signatures}}
      shouldAttach={shouldAttach}>
      <TimesheetSteps current="pdf" />
      {isOriginalPending && <Callout icon="information-outline" text={t('pdf.originalPending')} />}
      <DeliveryNote entity="timesheets" id={sheet.id} />
    </PdfPreview>
  );
}

export const TimesheetPdfScreen = withTimesheet(TimesheetPdf);
