import type {HistoryEntry} from '@leadline/domain';
import type {TimelineEvent} from '../../shared/components';
import type {GetUserName} from '../../shared/hooks/useNames';
import {i18n} from '../../shared/i18n';
import {STATUS_TONES} from './applications';

const t = i18n.getFixedT(null, 'cards');

/** Takes `entries` oldest first, and returns the events newest first. */
export function buildApplicationTimeline(
  entries: readonly HistoryEntry<'card-applications'>[],
  getUserName: GetUserName,
): TimelineEvent[] {
  const events = entries.map(({at, byUserId, event, record}) => ({
    key: String(record.version),
    title: t(event === 'edited' ? 'detail.edited' : `statuses.${record.status}`),
    author: byUserId ? getUserName(byUserId) : undefined,
    at,
    detail: record.adminNote,
    tone: STATUS_TONES[record.status],
  }));
  return events.reverse();
}
