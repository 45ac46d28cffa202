import type {Timesheet} from '@leadline/domain';
import {i18n} from '../../../shared/i18n';

export const t = i18n.getFixedT(null, 'document');

/** Always with two decimals, so that a column of them lines up. */
export const printedHours = (hours: number) => hours.toFixed(2);

/** Empty for a final sheet. */
export function watermarkOf(sheet: Timesheet, isFullySigned: boolean): string {
  if (sheet.status === 'void') {
    return t('watermarks.void');
  }
  return isFullySigned ? '' : t('watermarks.notFinal');
}
