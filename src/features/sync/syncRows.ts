import type {Notice, OutboxItem} from '../../store';
import {groupPendingChanges, type PendingChange} from './pendingChanges';

type Section = 'attention' | 'missing' | 'waiting';

export type SyncRow = {id: string} & (
  | {type: 'section'; section: Section}
  | {type: 'refused'; change: PendingChange; refusedItem: OutboxItem}
  | {type: 'notice'; notice: Notice}
  | {type: 'waiting'; change: PendingChange}
);

/** The Sync screen's rows. Each section that has rows starts with a heading row. */
export function buildSyncRows(items: readonly OutboxItem[], notices: readonly Notice[]): SyncRow[] {
  const rows: Record<Section, SyncRow[]> = {attention: [], missing: [], waiting: []};
  for (const change of groupPendingChanges(items)) {
    const {id, refusedItem} = change;
    if (refusedItem) {
      rows.attention.push({id, type: 'refused', change, refusedItem});
    } else {
      rows.waiting.push({id, type: 'waiting', change});
    }
  }
  for (const notice of notices) {
    const section = notice.kind === 'missing' ? 'missing' : 'attention';
    rows[section].push({id: notice.id, type: 'notice', notice});
  }
  return (['attention', 'missing', 'waiting'] as const)
    .filter(section => rows[section].length > 0)
    .flatMap((section): SyncRow[] => [{id: section, type: 'section', section}, ...rows[section]]);
}
