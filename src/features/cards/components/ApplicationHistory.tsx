import type {HistoryEntry} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {
  Card,
  SectionTitle,
  Timeline,
  WhenLoaded,
  type TimelineEvent,
} from '../../../shared/components';
import {useHistory} from '../../../shared/hooks/useHistory';
import {useNames} from '../../../shared/hooks/useNames';
import {STATUS_TONES} from '../applications';

export function ApplicationHistory({id}: {id: string}) {
  const {t} = useTranslation('cards');
  const history = useHistory('card-applications', id);
  const getName = useNames();

  function buildEvent(entry: HistoryEntry<'card-applications'>): TimelineEvent {
    const {version, status, adminNote} = entry.record;
    return {
      key: String(version),
      what: t(entry.event === 'edited' ? 'detail.edited' : `statuses.${status}`),
      who: entry.byUserId ? getName(entry.byUserId) : undefined,
      at: entry.at,
      why: adminNote,
      tone: STATUS_TONES[status],
    };
  }

  if (history.value?.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('detail.history')} />
      <WhenLoaded loaded={history}>
        {entries => (
          <Card>
            <Timeline events={entries.map(buildEvent).reverse()} />
          </Card>
        )}
      </WhenLoaded>
    </>
  );
}
