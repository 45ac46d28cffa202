import type {Timesheet} from '@leadline/domain';
import {i18n} from '../../shared/i18n';
import {formatPeriod, joinFacts} from '../../shared/utils';

/** "7.5 h" */
export const formatHours = (hours: number) => i18n.t('hours', {ns: 'timesheets', hours});

/** "MS-014 · 1–28 Dec 2026" */
export function formatSheetLabel({heading, periodStart, periodEnd}: Timesheet): string {
  return joinFacts(heading.projectCode, formatPeriod(periodStart, periodEnd));
}
