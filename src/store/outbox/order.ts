import {mediaKeysOf, type Tables} from '@leadline/domain';
import {keyOf, type Outbox, type OutboxItem} from './types';

/** The item's files that the server does not have yet. */
export function unsentFilesOf(item: OutboxItem, outbox: Outbox, tables: Tables): string[] {
  // A review names the claimant's receipts, which are not the reviewer's to send.
  if (item.deed === 'deleted' || item.deed === 'approved' || item.deed === 'rejected') {
    return [];
  }
  const stored = tables[item.entity][item.record.id];
  const attached = stored ? mediaKeysOf(stored) : [];
  return mediaKeysOf(item.record).filter(
    key => !attached.includes(key) && !outbox.uploadedKeys.includes(key),
  );
}

/** The queue without the items that `isHeld` picks and those that depend on them. */
export function itemsFreeOf(items: OutboxItem[], isHeld: (item: OutboxItem) => boolean) {
  const held = new Set<string>();
  for (const item of items) {
    if (isHeld(item) || item.dependsOn.some(id => held.has(id))) {
      held.add(item.id);
    }
  }
  return items.filter(item => !held.has(item.id));
}

/** The files to upload, in order: receipts let signatures and PDFs go first. */
export function filesToSend(outbox: Outbox, tables: Tables): string[] {
  const items = itemsFreeOf(outbox.items, item => !!item.refusal);
  return [
    ...items.filter(item => item.entity !== 'expenses'),
    ...items.filter(item => item.entity === 'expenses'),
  ].flatMap(item => unsentFilesOf(item, outbox, tables));
}

/** The writes that can go in one batch, in the order that they were made. */
export function itemsToSend(outbox: Outbox, tables: Tables, skipped: Set<string>): OutboxItem[] {
  const ready = itemsFreeOf(
    outbox.items,
    item =>
      !!item.refusal || skipped.has(item.id) || unsentFilesOf(item, outbox, tables).length > 0,
  );
  // A second write to a record needs the version from the first one's reply.
  const records = new Set<string>();
  const firstRepeat = ready.findIndex(item => records.size === records.add(keyOf(item)).size);
  return firstRepeat < 0 ? ready : ready.slice(0, firstRepeat);
}
