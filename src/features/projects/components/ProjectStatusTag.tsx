import type {ProjectStatus} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {StatusTag} from '../../../shared/components';
import type {Tone} from '../../../theme';

export const STATUS_TONES: Record<ProjectStatus, Tone> = {
  planned: 'info',
  active: 'done',
  on_hold: 'waiting',
  completed: 'neutral',
  cancelled: 'refused',
};

interface ProjectStatusTagProps {
  status: ProjectStatus;
}

export function ProjectStatusTag({status}: ProjectStatusTagProps) {
  const {t} = useTranslation('projects');
  return <StatusTag tone={STATUS_TONES[status]} label={t(`status.${status}`)} />;
}
