import type {Timesheet} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {StatusTag} from '../../../shared/components';

const STATUS_TONES = {
  draft: 'neutral',
  returned: 'refused',
  prepared: 'waiting',
  approved: 'info',
  customer_signed: 'done',
  void: 'refused',
} as const;

export function TimesheetStatusTag({sheet}: {sheet: Timesheet}) {
  const {t} = useTranslation('timesheets');
  const status = sheet.status === 'draft' && sheet.statusReason ? 'returned' : sheet.status;
  return <StatusTag tone={STATUS_TONES[status]} label={t(`status.${status}`)} />;
}
