import type {FileUri, Pdf} from '../../../services/device';
import {composeTimesheet, type Caution, type SignedTimesheet} from './composeTimesheet';
import {t} from './words';

const ATTEMPTS: Caution[] = [
  {paper: 1, fill: 1},
  {paper: 1, fill: 0.88},
  {paper: 0.92, fill: 0.8},
  {paper: 0.92, fill: 0.5},
  {paper: 0.74, fill: 0.35},
];

/** Prints the sheet as a temporary PDF file. */
export async function printTimesheet(pdf: Pdf, signed: SignedTimesheet): Promise<FileUri> {
  for (const caution of ATTEMPTS) {
    const planned = composeTimesheet(signed, caution);
    const printed = await pdf.render(planned.html);
    // An overfull page spills onto another rather than clip, so equal counts prove that all fit.
    if (printed.pageCount === planned.pageCount) {
      return printed.uri;
    }
  }
  throw new Error(t('doesNotFit'));
}
