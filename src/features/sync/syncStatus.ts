import {
  createStableSelector,
  keyOf,
  selectDeliveries,
  selectIsFirstLoad,
  selectIsOnline,
  selectOutboxItems,
  selectSyncFault,
  type RootState,
} from '../../store';

export type SyncStatus =
  'offline' | 'storageError' | 'serverError' | 'firstSync' | 'sending' | 'synced';

/** Outbox items that are neither refused nor blocked by a refused item. */
export const selectSendableItems = createStableSelector(
  [selectOutboxItems, selectDeliveries],
  (items, deliveries) => items.filter(item => deliveries[keyOf(item)] === 'waiting'),
);

/** Counts records, not items: a draft and its submission are one change. */
export const selectSendableCount = createStableSelector(
  [selectSendableItems],
  items => new Set(items.map(keyOf)).size,
);

export function selectSyncStatus(state: RootState): SyncStatus {
  // A storage failure ends a sync before it can reset `isOnline`, so it takes precedence.
  if (selectSyncFault(state) === 'storage') {
    return 'storageError';
  }
  if (!selectIsOnline(state)) {
    return 'offline';
  }
  if (selectSyncFault(state)) {
    return 'serverError';
  }
  if (selectIsFirstLoad(state)) {
    return 'firstSync';
  }
  return selectSendableCount(state) > 0 ? 'sending' : 'synced';
}
