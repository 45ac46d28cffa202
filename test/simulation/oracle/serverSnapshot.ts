import {mediaKeysOf, type HistoryEntry, type Tables} from '@leadline/domain';
import type {Environment} from '../environment';
import {TEXT_FIELDS} from './journal';

export interface ServerSnapshot {
  tables: Tables;
  /** By id, for the records of this seed. */
  histories: Map<string, {entity: string; entries: HistoryEntry[]}>;
  /** Keys that a record refers to and the server cannot serve. */
  missingFileKeys: string[];
}

export async function readServerSnapshot({backend, idPrefix}: Environment) {
  const tables = await backend.readTables();
  const snapshot: ServerSnapshot = {tables, histories: new Map(), missingFileKeys: []};
  for (const [entity, table] of Object.entries(tables)) {
    for (const record of Object.values(table).filter(({id}) => id.startsWith(idPrefix))) {
      if (entity in TEXT_FIELDS) {
        const entries = await backend.readHistory(entity, record.id);
        snapshot.histories.set(record.id, {entity, entries});
      }
      for (const key of mediaKeysOf(record)) {
        if (!(await backend.hasFile(key))) {
          snapshot.missingFileKeys.push(key);
        }
      }
    }
  }
  return snapshot;
}
