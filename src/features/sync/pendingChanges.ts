import {keyOf, type OutboxItem} from '../../store';

/** All outbox items of one record. */
export interface PendingChange {
  /** The record's key. */
  id: string;
  items: OutboxItem[];
  /** The last item, whose record includes every earlier edit. */
  latestItem: OutboxItem;
  refusedItem?: OutboxItem;
  /** Another record's item that must be sent first: the refused one, if any blocks this change. */
  dependency?: OutboxItem;
}

/** Groups `items` by record, in queue order. */
export function groupPendingChanges(items: readonly OutboxItem[]): PendingChange[] {
  const itemsById = new Map(items.map(item => [item.id, item]));
  // Maps an item id to the refused item that blocks it, directly or transitively.
  const blockersById = new Map<string, OutboxItem>();
  const changesByKey = new Map<string, PendingChange>();

  for (const item of items) {
    const dependencies = item.dependsOn.flatMap(id => itemsById.get(id) ?? []);
    const [refusedDependency] = item.dependsOn.flatMap(id => blockersById.get(id) ?? []);
    const refusedItem = item.refusal ? item : undefined;
    const blocker = refusedItem ?? refusedDependency;
    if (blocker) {
      blockersById.set(item.id, blocker);
    }

    const key = keyOf(item);
    const change = changesByKey.get(key);
    if (change) {
      change.items.push(item);
      change.latestItem = item;
      change.refusedItem ??= refusedItem;
    } else {
      const dependency = refusedDependency ?? dependencies.at(-1);
      changesByKey.set(key, {id: key, items: [item], latestItem: item, refusedItem, dependency});
    }
  }
  return [...changesByKey.values()];
}
