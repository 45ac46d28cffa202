import {
  canSeeHistoryEntry,
  findVisible,
  notFound,
  viewOf,
  type Actor,
  type Entity,
  type HistoryEntry,
} from '@leadline/domain';
import type {Database} from '../database/connect';
import {createStoredFacts} from './storedFacts';

export const versionsOf = (db: Database, entity: Entity, id: string) =>
  db.selectFrom('history').where('entity', '=', entity).where('recordId', '=', id);

/** Returns the history entries that `actor` may see, oldest first. */
export async function readHistory(
  db: Database,
  actor: Actor,
  entity: Entity,
  id: string,
): Promise<HistoryEntry[]> {
  if (!(await findVisible(entity, id, {actor, facts: createStoredFacts(db)}))) {
    throw notFound();
  }
  const entries = await versionsOf(db, entity, id)
    .select(['at', 'byUserId', 'event', 'record', 'signatures'])
    .orderBy('stamp')
    .execute();
  return entries
    .filter(entry => canSeeHistoryEntry(actor, entity, entry))
    .map(entry => ({
      ...entry,
      record: viewOf(actor, entity, entry.record),
      signatures: entry.signatures ?? undefined,
    }));
}
