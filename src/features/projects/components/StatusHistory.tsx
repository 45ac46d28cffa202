import type {Project} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {Card, Note, Text, Timeline} from '../../../shared/components';
import {useNames} from '../../../shared/hooks/useNames';
import {useStatusHistory} from '../hooks/useStatusHistory';
import {STATUS_TONES} from './ProjectStatusTag';

interface StatusHistoryProps {
  project: Project;
}

export function StatusHistory({project}: StatusHistoryProps) {
  const {t} = useTranslation('projects');
  const getUserName = useNames();
  const {changes, hasUnsentChange} = useStatusHistory(project);
  const events = changes.map(({id, from, to, byUserId, at}) => ({
    key: id,
    title: t('detail.statusChange', {from: t(`status.${from}`), to: t(`status.${to}`)}),
    author: getUserName(byUserId),
    at,
    tone: STATUS_TONES[to],
  }));
  const isEmpty = events.length === 0 && !hasUnsentChange;

  return (
    <Card>
      {hasUnsentChange && <Note icon="cloud-upload-outline" text={t('detail.unsentStatus')} />}
      {events.length > 0 && <Timeline events={events} />}
      {isEmpty && <Text tone="secondary">{t('detail.noHistory')}</Text>}
    </Card>
  );
}
