import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  Row,
  StatusTag,
  Text,
  Timeline,
  type TimelineEvent,
} from '../../../shared/components';
import {useNames} from '../../../shared/hooks/useNames';
import {useAppNavigation} from '../../../shared/navigation';
import {formatHours, joinFacts} from '../../../shared/utils';
import type {Revision, TimesheetHistoryEntry} from '../revisions';

type EventDescription = Pick<TimelineEvent, 'title' | 'detail' | 'tone'>;

export function RevisionCard({revision, isCurrent}: {revision: Revision; isCurrent: boolean}) {
  const {t} = useTranslation('timesheets');
  const navigation = useAppNavigation();
  const getUserName = useNames();
  const {number, entries, signedCopy} = revision;

  function describeEvent({event, record, signatures}: TimesheetHistoryEntry): EventDescription {
    const signature = signatures?.at(-1);
    if (event === 'signed' && signature) {
      const name = signature.signerName;
      return {title: t(`history.signed.${signature.role}`, {name}), tone: 'done'};
    }
    const hours = formatHours(record.totalHours);
    switch (event) {
      case 'returned':
      case 'voided':
        return {title: t(`history.events.${event}`), detail: record.statusReason, tone: 'refused'};
      case 'pdf_attached':
        return {title: t('history.events.pdf_attached'), tone: 'info'};
      case 'created':
      case 'signatures_cleared':
        return {title: joinFacts(t(`history.events.${event}`), hours)};
      default:
        return {title: joinFacts(t('history.events.edited'), hours)};
    }
  }

  const events = entries.map((entry, index) => ({
    ...describeEvent(entry),
    key: String(index),
    at: entry.at,
    author: entry.byUserId ? getUserName(entry.byUserId) : undefined,
  }));

  return (
    <Card>
      <Row wrap justify="space-between">
        <Text variant="heading" level={2}>
          {t('revision', {revision: number})}
        </Text>
        <StatusTag
          tone={isCurrent ? 'info' : 'neutral'}
          label={t(isCurrent ? 'history.current' : 'history.superseded')}
        />
      </Row>
      <Timeline events={events} />
      {!isCurrent && signedCopy && (
        <Button
          variant="outline"
          icon="file-pdf-box"
          label={t('history.openPdf', {revision: number})}
          onPress={() => navigation.navigate('SupersededPdf', signedCopy)}
        />
      )}
    </Card>
  );
}
