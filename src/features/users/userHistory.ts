import type {HistoryEntry, HistoryEvent, Role, User} from '@leadline/domain';
import type {TimelineEvent} from '../../shared/components';
import type {GetUserName} from '../../shared/hooks/useNames';
import {i18n} from '../../shared/i18n';
import type {Tone} from '../../theme';

const EVENT_TONES = {
  created: 'done',
  edited: 'neutral',
  role_changed: 'info',
  deactivated: 'refused',
  reactivated: 'done',
  password_reset: 'waiting',
  password_changed: 'neutral',
  erased: 'refused',
} satisfies Partial<Record<HistoryEvent, Tone>>;

type UserEvent = keyof typeof EVENT_TONES;

const isUserEvent = (event: HistoryEvent): event is UserEvent => event in EVENT_TONES;

const formatRole = (role: Role) => i18n.t(`roles.${role}`, {ns: 'app'});

/** One line for each field that differs between the two versions. */
function describeChanges(previous: User, current: User): string {
  const changes = [
    {previous: formatRole(previous.role), current: formatRole(current.role)},
    {previous: previous.name, current: current.name},
    {previous: previous.email ?? '', current: current.email ?? ''},
  ];
  return changes
    .filter(change => change.previous !== change.current)
    .map(change => i18n.t('history.change', {ns: 'users', ...change}))
    .join('\n');
}

/** Takes `entries` oldest first, and returns the events newest first. */
export function buildUserTimeline(
  entries: readonly HistoryEntry<'users'>[],
  getUserName: GetUserName,
): TimelineEvent[] {
  const events = entries.map(({at, byUserId, event, record}, index) => {
    const userEvent = isUserEvent(event) ? event : 'edited';
    const previous = entries[index - 1]?.record;
    return {
      key: String(index),
      at,
      tone: EVENT_TONES[userEvent],
      title: i18n.t(`history.${userEvent}`, {ns: 'users'}),
      author: byUserId ? getUserName(byUserId) : i18n.t('history.serverCommand', {ns: 'users'}),
      detail: previous ? describeChanges(previous, record) : formatRole(record.role),
    };
  });
  return events.reverse();
}
