import {ENTITIES, mediaKeysOf, type Entity} from '@leadline/domain';
import {itemsFreeOf, unsentFilesOf} from '../outbox/order';
import {keyOf, recordKey, type OutboxItem} from '../outbox/types';
import {createStableSelector, selectNotices, selectOutboxItems, selectRecords} from '../selectors';
import type {RootState} from '../state';

/** `blocked` waits for something else that was refused. */
type Delivery = 'waiting' | 'blocked' | 'refused';

/** By `recordKey`, for each record that has not reached the server. */
export const selectDeliveries = createStableSelector([selectOutboxItems], items => {
  const free = new Set(itemsFreeOf(items, item => !!item.refusal));
  const deliveries: Record<string, Delivery> = {};
  for (const item of items) {
    deliveries[keyOf(item)] ??= item.refusal ? 'refused' : free.has(item) ? 'waiting' : 'blocked';
  }
  return deliveries;
});

/** The record's first queued write, if the server refused it. */
export function selectRefusedItem(state: RootState, entity: Entity, id: string) {
  const firstItem = selectOutboxItems(state).find(item => keyOf(item) === recordKey(entity, id));
  return firstItem?.refusal ? firstItem : undefined;
}

/** Counts records: an expense with its photos and its submission is one change. */
export const selectChangeCounts = createStableSelector(
  [selectDeliveries, selectNotices],
  (deliveries, notices) => {
    const all = Object.values(deliveries);
    const refused = all.filter(delivery => delivery === 'refused').length;
    return {pending: all.length, needingAttention: refused + notices.length};
  },
);

/** How far these items' files have got. `share` runs from 0 to 1. */
export function selectUploadProgress({stored, link}: RootState, items: readonly OutboxItem[]) {
  const {outbox, cache} = stored;
  const keys = new Set(items.flatMap(item => mediaKeysOf(item.record)));
  const unsent = [...new Set(items.flatMap(item => unsentFilesOf(item, outbox, cache.tables)))];
  const sent = outbox.uploadedKeys.filter(key => keys.has(key)).length;
  const total = sent + unsent.length;
  const done = unsent.reduce((sum, key) => sum + (link.uploads[key] ?? 0), sent);
  return {sent, total, share: total > 0 ? done / total : 0};
}

export const selectRecordCount = (state: RootState) =>
  ENTITIES.reduce((count, entity) => count + selectRecords(state, entity).length, 0);
