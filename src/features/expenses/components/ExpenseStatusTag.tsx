import type {ExpenseStatus} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {StatusTag} from '../../../shared/components';
import {STATUS_TONES} from '../labels';

export function ExpenseStatusTag({status}: {status: ExpenseStatus}) {
  const {t} = useTranslation('expenses');
  return <StatusTag tone={STATUS_TONES[status]} label={t(`status.${status}`)} />;
}
