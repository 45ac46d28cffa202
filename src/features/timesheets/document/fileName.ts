import {timesheetReference, type Timesheet} from '@leadline/domain';
import {t, watermarkOf} from './words';

// File systems allow 255 bytes, and a letter takes up to four.
const LONGEST_REFERENCE = 48;

/** Such as `Timesheet-MS-014-20261201-7F3A-r2.pdf`. A copy that is not final says so. */
export function timesheetFileName(sheet: Timesheet): string {
  const reference = Array.from(timesheetReference(sheet)).slice(-LONGEST_REFERENCE).join('');
  const watermark = watermarkOf(sheet, sheet.status === 'customer_signed');
  const name = `${t('title')} ${reference} r${sheet.revision} ${watermark}`.trim();
  return `${name.replace(/[^\p{L}\p{M}\p{N}]+/gu, '-')}.pdf`;
}
