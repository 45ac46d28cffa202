import type {AnyRecord} from '@leadline/domain';
import {keyOf, type OutboxItem} from './types';

const projectIdOf = (record: AnyRecord) => ('projectId' in record ? record.projectId : null);

function sheetIdOf({entity, record}: OutboxItem): string | undefined {
  if (entity === 'signatures') {
    return record.timesheetId;
  }
  return entity === 'timesheets' ? record.id : undefined;
}

function dependsOnItem(item: OutboxItem, earlier: OutboxItem): boolean {
  if (keyOf(item) === keyOf(earlier)) {
    return true;
  }
  if (earlier.entity === 'projects') {
    return earlier.record.id === projectIdOf(item.record);
  }
  return !!sheetIdOf(item) && sheetIdOf(item) === sheetIdOf(earlier);
}

export interface QueuedWrite {
  item: OutboxItem;
  /** Whether the server is known to hold the item's record. */
  isOnServer: boolean;
  /** Queued items that screens did not show, so that the item cannot depend on them. */
  hiddenIds?: string[];
}

function appendItem(items: OutboxItem[], item: OutboxItem, hiddenIds: string[]): OutboxItem[] {
  const dependsOn = items
    .filter(earlier => dependsOnItem(item, earlier) && !hiddenIds.includes(earlier.id))
    .map(({id}) => id);
  return [...items, {...item, dependsOn}];
}

/** What other records can need or clash with. An edit to it must keep its turn in the queue. */
function slotOf({record}: OutboxItem): string {
  const {projectId, date, code, type}: Record<string, unknown> = record;
  return JSON.stringify([projectId, date, code, type]);
}

function canMerge(earlier: OutboxItem, item: OutboxItem, items: OutboxItem[]): boolean {
  return (
    earlier.attempts === 0 &&
    (earlier.deed === 'created' || earlier.deed === 'edited') &&
    (item.deed === 'edited' || item.deed === 'submitted') &&
    (earlier === items.at(-1) || slotOf(earlier) === slotOf(item))
  );
}

/** The trailing writes of `recordItems` that `item` replaces: as a fix, or by merging. */
function findReplacedItems(recordItems: OutboxItem[], item: OutboxItem, items: OutboxItem[]) {
  const refusedIndex = recordItems.findIndex(other => other.refusal);
  if (refusedIndex >= 0) {
    return recordItems.slice(refusedIndex);
  }
  const lastItem = recordItems.at(-1);
  return lastItem && canMerge(lastItem, item, items) ? [lastItem] : [];
}

/** `item` as the single write that takes over the id and position of `firstItem`. */
function buildReplacement(firstItem: OutboxItem, item: OutboxItem): OutboxItem {
  const isCreation = firstItem.deed === 'created' && item.deed === 'edited';
  const replacement = {...item, id: firstItem.id, deed: isCreation ? firstItem.deed : item.deed};
  if (replacement.entity !== 'timesheets' || firstItem.entity !== 'timesheets') {
    return replacement;
  }
  // Signatures that were given and cleared after `firstItem` are never sent, so they raise no revision.
  return {
    ...replacement,
    record: {...replacement.record, revision: firstItem.record.revision},
    clearsSignatureIds: firstItem.clearsSignatureIds,
  };
}

export function enqueueWrite(items: OutboxItem[], write: QueuedWrite): OutboxItem[] {
  const {isOnServer, hiddenIds = []} = write;
  const recordItems = items.filter(other => keyOf(other) === keyOf(write.item));
  if (write.item.deed === 'deleted') {
    const otherItems = items.filter(other => !recordItems.includes(other));
    const mayBeOnServer =
      isOnServer || write.item.record.version > 0 || recordItems.some(other => other.attempts > 0);
    // A deletion goes first, because a queued report may need the date that it frees.
    return mayBeOnServer ? [write.item, ...otherItems] : otherItems;
  }

  // The record was first saved at the earlier `projectVersion`, when the project may have been open.
  const projectId = projectIdOf(write.item.record);
  const firstSave = recordItems.find(other => projectIdOf(other.record) === projectId);
  const projectVersion = firstSave?.projectVersion ?? write.item.projectVersion;
  const item = {...write.item, projectVersion};

  const replacedItems = findReplacedItems(recordItems, item, items);
  const [firstItem, ...laterItems] = replacedItems;
  if (!firstItem) {
    return appendItem(items, item, hiddenIds);
  }
  const clearedIds = [...laterItems, item].flatMap(other => other.clearsSignatureIds ?? []);
  const index = items.indexOf(firstItem);
  const itemsBefore = items.slice(0, index);
  const itemsAfter = items
    .slice(index)
    .filter(other => !replacedItems.includes(other) && !clearedIds.includes(other.record.id));
  const replacement = buildReplacement(firstItem, item);
  // A fix can move the record to a project whose creation is later in the queue.
  return projectIdOf(firstItem.record) === projectId
    ? [...appendItem(itemsBefore, replacement, hiddenIds), ...itemsAfter]
    : appendItem([...itemsBefore, ...itemsAfter], replacement, hiddenIds);
}

/** The item and all that was built on it. A project's reports stand without its edits. */
export function withFollowers(items: OutboxItem[], item: OutboxItem): OutboxItem[] {
  const ids = new Set([item.id]);
  for (const other of items) {
    const isBuiltOn = item.entity !== 'projects' || other.entity === 'projects';
    if (isBuiltOn && other.dependsOn.some(id => ids.has(id))) {
      ids.add(other.id);
    }
  }
  return items.filter(other => ids.has(other.id));
}

/** The latest signed copy among `item` and the writes that depend on it. */
export function findSignedCopy(items: OutboxItem[], item: OutboxItem) {
  return withFollowers(items, item)
    .flatMap(({signedCopy}) => signedCopy ?? [])
    .at(-1);
}
