import type {AnyRecord} from '@leadline/domain';
import {keyOf, type OutboxItem} from './types';

const projectIdOf = (record: AnyRecord) => ('projectId' in record ? record.projectId : null);

function sheetIdOf({entity, record}: OutboxItem): string | undefined {
  if (entity === 'signatures') {
    return record.timesheetId;
  }
  return entity === 'timesheets' ? record.id : undefined;
}

function mustFollow(item: OutboxItem, earlier: OutboxItem): boolean {
  if (keyOf(item) === keyOf(earlier)) {
    return true;
  }
  if (earlier.entity === 'projects') {
    return earlier.record.id === projectIdOf(item.record);
  }
  // Screens do not show a refused signature, so nothing done since was built on it.
  const isHidden = earlier.entity === 'signatures' && earlier.refusal;
  return !isHidden && !!sheetIdOf(item) && sheetIdOf(item) === sheetIdOf(earlier);
}

function placed(before: OutboxItem[], item: OutboxItem, after: OutboxItem[] = []): OutboxItem[] {
  const dependsOn = before.filter(earlier => mustFollow(item, earlier)).map(({id}) => id);
  return [...before, {...item, dependsOn}, ...after];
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

/** The queue with a write added. `isOnServer` says whether the server is known to hold its record. */
export function enqueue(items: OutboxItem[], write: OutboxItem, isOnServer: boolean): OutboxItem[] {
  const chain = items.filter(other => keyOf(other) === keyOf(write));
  const outsideChain = (other: OutboxItem) => !chain.includes(other);
  if (write.deed === 'deleted') {
    const rest = items.filter(outsideChain);
    return isOnServer || chain.some(other => other.attempts > 0) ? [...rest, write] : rest;
  }

  // The device knew no more of the project's closing than it did at the first of these saves.
  const firstSave = chain.find(other => projectIdOf(other.record) === projectIdOf(write.record));
  const item = {...write, projectVersion: firstSave?.projectVersion ?? write.projectVersion};

  const [first] = chain;
  const last = chain.at(-1);
  const replaced = first?.refusal ? first : last && canMerge(last, item, items) ? last : undefined;
  if (!replaced) {
    return placed(items, item);
  }
  const deed = replaced.deed === 'created' && item.deed === 'edited' ? 'created' : item.deed;
  const successor = {...item, id: replaced.id, deed};
  const index = items.indexOf(replaced);
  const before = items.slice(0, index);
  const after = items.slice(index + 1).filter(outsideChain);
  // A fix can move the record to a project that is itself still further down the queue.
  return projectIdOf(replaced.record) === projectIdOf(item.record)
    ? placed(before, successor, after)
    : placed([...before, ...after], successor);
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
