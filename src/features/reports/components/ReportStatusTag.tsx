import type {ReportStatus} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {StatusTag} from '../../../shared/components';
import type {Tone} from '../../../theme';

const STATUS_TONES: Record<ReportStatus, Tone> = {
  draft: 'neutral',
  submitted: 'done',
  reopened: 'waiting',
};

interface ReportStatusTagProps {
  status: ReportStatus;
}

export function ReportStatusTag({status}: ReportStatusTagProps) {
  const {t} = useTranslation('reports');
  return <StatusTag tone={STATUS_TONES[status]} label={t(`status.${status}`)} />;
}
