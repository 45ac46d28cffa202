import {
  emptyTables,
  recordFacts,
  type AnyRecord,
  type Change,
  type Entity,
  type Facts,
  type RecordOf,
} from '@leadline/domain';
import type {StoredFacts} from '../records/storedFacts';

export interface PendingFacts extends StoredFacts {
  projectIdsOf(userId: string): Promise<string[]>;
  apply(change: Change): void;
}

/** What the database will hold once the changes applied so far are stored. */
export function pendingFacts(stored: StoredFacts): PendingFacts {
  const written = emptyTables();
  const removed = emptyTables();
  const pending = recordFacts(entity => written[entity]);
  const isChanged = (entity: Entity, id: string) => id in written[entity] || id in removed[entity];

  async function merged<E extends Entity>(
    entity: E,
    ask: (facts: Omit<Facts, 'wasRemoved' | 'hasUploaded'>) => Promise<RecordOf<E>[]>,
  ) {
    const unchanged = (await ask(stored)).filter(record => !isChanged(entity, record.id));
    return [...unchanged, ...(await ask(pending))];
  }

  return {
    ...stored,
    get: (entity, id) => (isChanged(entity, id) ? pending : stored).get(entity, id),
    getMany: (entity, ids) => merged(entity, facts => facts.getMany(entity, ids)),
    find: (entity, match) => merged(entity, facts => facts.find(entity, match)),
    timesheetsListing: ids => merged('timesheets', facts => facts.timesheetsListing(ids)),
    wasRemoved: async (entity, id) => id in removed[entity] || stored.wasRemoved(entity, id),

    async projectWithCode(code) {
      const holder = await stored.projectWithCode(code);
      return holder && !isChanged('projects', holder.id) ? holder : pending.projectWithCode(code);
    },

    async projectIdsOf(userId) {
      const assigned = (await stored.rows('assignments', {userId})).map(row => row.projectId);
      const joined = Object.values(written.projects).filter(one =>
        one.assigneeIds.includes(userId),
      );
      return [...assigned.filter(id => !isChanged('projects', id)), ...joined.map(({id}) => id)];
    },

    apply({op, entity, record}) {
      delete written[entity][record.id];
      const table: Record<string, AnyRecord> = (op === 'put' ? written : removed)[entity];
      table[record.id] = record;
    },
  };
}
