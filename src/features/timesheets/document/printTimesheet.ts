import type {Files, FileUri, Pdf} from '../../../services/device';
import {composeTimesheet, type Caution, type SignedTimesheet} from './composeTimesheet';
import {t} from './words';

const ATTEMPTS: Caution[] = [
  {paper: 1, fill: 1},
  {paper: 1, fill: 0.88},
  {paper: 0.92, fill: 0.8},
  {paper: 0.92, fill: 0.5},
  {paper: 0.74, fill: 0.35},
];

interface PrintServices {
  pdf: Pick<Pdf, 'render'>;
  files: Pick<Files, 'discardTemporary'>;
}

/** Every layout in `ATTEMPTS` overflowed a page. `message` is translated, for display. */
export class PageOverflowError extends Error {}

/** Prints the timesheet to a temporary PDF file, which the caller must discard. */
export async function printTimesheet(
  {pdf, files}: PrintServices,
  signedTimesheet: SignedTimesheet,
): Promise<FileUri> {
  for (const attempt of ATTEMPTS) {
    const {html, pageCount: expectedPageCount} = composeTimesheet(signedTimesheet, attempt);
    const {uri, pageCount} = await pdf.render(html);
    // Overflow adds a page instead of clipping, so equal page counts prove that the content fits.
    if (pageCount === expectedPageCount) {
      return uri;
    }
    await files.discardTemporary(uri);
  }
  throw new PageOverflowError(t('doesNotFit'));
}
