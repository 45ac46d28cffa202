import {emptyTables, ENTITIES, type AnyRecord, type Entity} from '@leadline/domain';
import groupBy from 'lodash/groupBy';
import {finishAll} from '../../services/concurrency';
import type {Device} from '../../services/device';
import {createStoredValue, isPartKey, orStorageFailure} from '../../services/storage';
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

export function createCacheStorage(device: Device, userId: string) {
  const prefix = `${cacheKey(userId)}/`;
  const storedMetadata = createStoredValue<Omit<Cache, 'tables'>>(device, cacheKey(userId));
  const storedShards: Record<string, ReturnType<typeof createStoredValue<Shard>>> = {};
  const getStoredShard = (key: string) =>
    (storedShards[key] ??= createStoredValue<Shard>(device, key));
  // Kept after a failed write, which may have stored shards that are newer than the state.
  const dirtyShardsByEntity = new Map(ENTITIES.map(entity => [entity, new Set<number>()]));

  /** Rewrites `dirtyShards` of `entity`, after adding the shards whose records have changed. */
  async function writeShards(
    entity: Entity,
    dirtyShards: Set<number>,
    previous: Cache,
    current: Cache,
  ) {
    const table = current.tables[entity];
    for (const id of listChangedIds(previous.tables[entity], table)) {
      dirtyShards.add(shardOf(entity, id));
    }
    if (dirtyShards.size === 0) {
      return;
    }
    const recordsByShard = groupBy<AnyRecord>(Object.values(table), ({id}) => shardOf(entity, id));
    // One at a time, so that input is handled between the shards instead of after all of them.
    for (const shardIndex of dirtyShards) {
      const records = recordsByShard[shardIndex] ?? [];
      await getStoredShard(`${prefix}${entity}/${shardIndex}`).write({entity, records});
    }
  }

  return {
    async read(): Promise<Cache> {
      const keys = await orStorageFailure(device.storage.getAllKeys());
      const shardKeys = keys.filter(key => key.startsWith(prefix) && !isPartKey(key));
      const tables = emptyTables();
      for (const shard of await Promise.all(shardKeys.map(key => getStoredShard(key).read()))) {
        shard?.records.forEach(record => {
          (tables[shard.entity] as Record<string, AnyRecord>)[record.id] = record;
        });
      }
      return {...cacheSlice.getInitialState(), ...(await storedMetadata.read()), tables};
    },

    /** Cursors are written last, because records ahead of their cursor are only pulled again. */
    async write(previous: Cache, current: Cache): Promise<void> {
      const {tables, ...metadata} = current;
      // A new scope drops records. If the app is killed and the previous scope returns, the previous
      // cursors would never pull those records again.
      if (previous.scope !== null && previous.scope !== current.scope) {
        await storedMetadata.write({...metadata, scope: null, cursors: {}});
      }
      await finishAll(
        [...dirtyShardsByEntity].map(([entity, dirtyShards]) =>
          writeShards(entity, dirtyShards, previous, current),
        ),
      );
      await storedMetadata.write(metadata);
    },

    /** Call it once the whole transaction is stored. */
    clearDirtyShards: () => dirtyShardsByEntity.forEach(dirtyShards => dirtyShards.clear()),
  };
}
