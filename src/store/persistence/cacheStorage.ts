import {emptyTables, ENTITIES, type AnyRecord, type Entity} from '@leadline/domain';
import groupBy from 'lodash/groupBy';
import {finishAll} from '../../services/concurrency';
import type {Device} from '../../services/device';
import {isPartKey, orStorageFailure, storedValue} from '../../services/storage';
import {cacheSlice, type Cache} from '../slices/cache';
import {cacheKey} from './keys';

interface Shard {
  entity: Entity;
  records: AnyRecord[];
}

// The large tables are spread over several keys, so that one changed record rewrites few others.
const SHARD_COUNTS: Partial<Record<Entity, number>> = {reports: 13, expenses: 13, timesheets: 13};

const shardOf = (entity: Entity, id: string) =>
  (id.charCodeAt(0) * 31 + id.charCodeAt(id.length - 1)) % (SHARD_COUNTS[entity] ?? 1);

/** The ids of the records that were added, replaced or removed. */
function listChangedIds(previous: Record<string, AnyRecord>, current: Record<string, AnyRecord>) {
  if (previous === current) {
    return [];
  }
  return [
    ...Object.keys(current).filter(id => current[id] !== previous[id]),
    ...Object.keys(previous).filter(id => !current[id]),
  ];
}

export function cacheStorage(device: Device, userId: string) {
  const prefix = `${cacheKey(userId)}/`;
  const progress = storedValue<Omit<Cache, 'tables'>>(device, cacheKey(userId));
  const shards: Record<string, ReturnType<typeof storedValue<Shard>>> = {};
  const shardAt = (key: string) => (shards[key] ??= storedValue<Shard>(device, key));
  // Kept across a failed write, which may have left some of these ahead of what is in memory.
  const unsettled = new Map(ENTITIES.map(entity => [entity, new Set<number>()]));

  /** Rewrites `dirtyShards` of `entity`, after adding the shards whose records have changed. */
  async function writeShards(
    entity: Entity,
    dirtyShards: Set<number>,
    before: Cache,
    after: Cache,
  ) {
    const table = after.tables[entity];
    for (const id of listChangedIds(before.tables[entity], table)) {
      dirtyShards.add(shardOf(entity, id));
    }
    if (dirtyShards.size === 0) {
      return;
    }
    const recordsByShard = groupBy<AnyRecord>(Object.values(table), ({id}) => shardOf(entity, id));
    // One at a time, so that input is handled between the shards instead of after all of them.
    for (const shardIndex of dirtyShards) {
      const records = recordsByShard[shardIndex] ?? [];
      await shardAt(`${prefix}${entity}/${shardIndex}`).write({entity, records});
    }
  }

  return {
    async read(): Promise<Cache> {
      const keys = await orStorageFailure(device.storage.getAllKeys());
      const shardKeys = keys.filter(key => key.startsWith(prefix) && !isPartKey(key));
      const tables = emptyTables();
      for (const shard of await Promise.all(shardKeys.map(key => shardAt(key).read()))) {
        shard?.records.forEach(record => {
          (tables[shard.entity] as Record<string, AnyRecord>)[record.id] = record;
        });
      }
      return {...cacheSlice.getInitialState(), ...(await progress.read()), tables};
    },

    /** Cursors are written last, because records ahead of their cursor are only pulled again. */
    async write(before: Cache, after: Cache): Promise<void> {
      const {tables, ...metadata} = after;
      // A new scope drops records. If the app is killed and the previous scope returns, the previous
      // cursors would never pull those records again.
      if (before.scope !== null && before.scope !== after.scope) {
        await progress.write({...metadata, scope: null, cursors: {}});
      }
      await finishAll(
        [...unsettled].map(([entity, dirtyShards]) =>
          writeShards(entity, dirtyShards, before, after),
        ),
      );
      await progress.write(metadata);
    },

    /** Memory now holds what was last written. */
    settle: () => unsettled.forEach(numbers => numbers.clear()),
  };
}
