import type {Entity, HistoryEntry} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {useHistory} from '../../hooks/useHistory';
import {useNames, type GetUserName} from '../../hooks/useNames';
import {Card} from '../ui/Card';
import {Note} from '../ui/Note';
import {SectionTitle} from '../ui/SectionTitle';
import {Timeline, type TimelineEvent} from '../ui/Timeline';
import {WhenLoaded} from './WhenLoaded';

interface RecordHistoryProps<E extends Entity> {
  entity: E;
  id: string;
  /** Takes `entries` oldest first, and returns the events in display order. */
  buildEvents(entries: readonly HistoryEntry<E>[], getUserName: GetUserName): TimelineEvent[];
  /** Shown while the server has no entries. Without it, the section is then hidden. */
  emptyText?: string;
}

/** The "History" section of a record's screen. */
export function RecordHistory<E extends Entity>({
  entity,
  id,
  buildEvents,
  emptyText,
}: RecordHistoryProps<E>) {
  const {t} = useTranslation();
  const history = useHistory(entity, id);
  const getUserName = useNames();

  if (history.value?.length === 0 && !emptyText) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('history')} />
      <WhenLoaded loaded={history}>
        {entries => (
          <Card>
            {entries.length === 0 && emptyText ? (
              <Note text={emptyText} />
            ) : (
              <Timeline events={buildEvents(entries, getUserName)} />
            )}
          </Card>
        )}
      </WhenLoaded>
    </>
  );
}
