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
import {joinFacts} from '../../../shared/utils';
import {formatHours} from '../format';
import type {Revision, TimesheetHistoryEntry} from '../revisions';

type EventDescription = Pick<TimelineEvent, 'what' | 'why' | 'tone'>;

export function RevisionCard({revision, isCurrent}: {revision: Revision; isCurrent: boolean}) {
  const {t} = useTranslation('timesheets');
  const navigation = useAppNavigation();
  const getName = useNames();
  const {number, entries, signedCopy} = revision;

  function describeEvent({event, record, signatures}: TimesheetHistoryEntry): EventDescription {
    const signature = signatures?.at(-1);
    if (event === 'signed' && signature) {
      const name = signature.signerName;
      return {what: t(`history.signed.${signature.role}`, {name}), tone: 'done'};
    }
    const hours = formatHours(record.totalHours);
    switch (event) {
      case 'returned':
      case 'voided':
        return {what: t(`history.events.${event}`), why: record.statusReason, tone: 'refused'};
      case 'pdf_attached':
        return {what: t('history.events.pdf_attached'), tone: 'info'};
      case 'created':
      case 'signatures_cleared':
        return {what: joinFacts(t(`history.events.${event}`), hours)};
      default:
        return {what: joinFacts(t('history.events.edited'), hours)};
    }
  }

  const events = entries.map((entry, index) => ({
    ...describeEvent(entry),
    key: String(index),
    at: entry.at,
    who: entry.byUserId ? getName(entry.byUserId) : undefined,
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
