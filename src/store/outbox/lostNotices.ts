import type {AnyRecord} from '@leadline/domain';
import {keyOf, type Notice, type OutboxItem, type Reason} from './types';

/** Whether a notice for `laterItem` already shows all the work of `item`. */
function isContainedIn(item: OutboxItem, laterItem: OutboxItem): boolean {
  if (item.entity === 'signatures') {
    return !!laterItem.signedCopy?.signatures.some(({id}) => id === item.record.id);
  }
  // An edit keeps its own notice beside a final PDF's, so that its text can be applied again.
  return keyOf(item) === keyOf(laterItem) && !item.signedCopy && !laterItem.signedCopy;
}

/**
 * The fewest notices that preserve `lostItems`: a write that lost, followed by its dependants.
 * `serverRecord` is the record that the first of them lost to.
 */
export function buildLostNotices(
  lostItems: OutboxItem[],
  reason: Reason,
  serverRecord?: AnyRecord,
): Notice[] {
  const clearedIds = lostItems.flatMap(item => item.clearsSignatureIds ?? []);
  const noticeItems: OutboxItem[] = [];
  for (const item of [...lostItems].reverse()) {
    const isContained = noticeItems.some(laterItem => isContainedIn(item, laterItem));
    if (!isContained && !clearedIds.includes(item.record.id)) {
      noticeItems.unshift(item);
    }
  }
  return noticeItems.map(({id, entity, record, deed, signedCopy}) => {
    const kept = entity === lostItems[0]?.entity ? serverRecord : undefined;
    return {id, kind: 'lost', entity, record, kept, deed, reason, signedCopy} as Notice;
  });
}
