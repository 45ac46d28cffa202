import type {UnknownAction} from '@reduxjs/toolkit';
import {selectActor} from '../selectors';
import {writeDiscarded, writeLost, writeQueued, writesRetried} from '../slices/outbox';
import type {RootState} from '../state';
import {withFollowers} from './enqueue';
import {findHiddenItemIds} from './overlay';
import {isContentWrite, keyOf, type OutboxItem} from './types';

function findRefusedWrite(state: RootState, recordKey: string) {
  const {outbox, cache} = state.stored;
  const hiddenIds = findHiddenItemIds(outbox.items, cache.tables, selectActor(state));
  const refused = outbox.items.find(item => item.refusal && keyOf(item) === recordKey);
  return {refused, hiddenIds};
}

/**
 * Queues `item`, in place of a refused write to the same record if there is one. Refused work that
 * `item` does not contain moves to a notice.
 */
export function buildQueueActions(state: RootState, item: OutboxItem): UnknownAction[] {
  const {refused, hiddenIds} = findRefusedWrite(state, keyOf(item));
  const cached = state.stored.cache.tables[item.entity][item.record.id];
  const queueAction = writeQueued({item, isOnServer: !!cached, hiddenIds: [...hiddenIds]});
  if (!refused?.refusal || (isContentWrite(item) && !hiddenIds.has(refused.id))) {
    return [queueAction];
  }
  const replacedItems = withFollowers(state.stored.outbox.items, refused);
  const hasUnsentWork = replacedItems.some(other => isContentWrite(other) || other.signedCopy);
  const removeAction = hasUnsentWork
    ? writeLost({id: refused.id, reason: refused.refusal, kept: cached})
    : writeDiscarded(refused.id);
  return [removeAction, queueAction];
}

/** Saving a form unchanged retries the refused write that the form shows. */
export function buildRetryActions(state: RootState, recordKey: string): UnknownAction[] {
  const {refused, hiddenIds} = findRefusedWrite(state, recordKey);
  return refused && !hiddenIds.has(refused.id) ? [writesRetried([refused.id])] : [];
}
