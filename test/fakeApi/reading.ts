import {
  canSee,
  canSeeHistoryEntry,
  closedBefore,
  findVisible,
  isInAudience,
  notFound,
  pageQuerySchema,
  parseOrRefuse,
  requireReach,
  SETTLED_STATUSES,
  viewOf,
  type Actor,
  type Entity,
  type Page,
} from '@leadline/domain';
import {instantOf, projectIdOf, type Database} from './database';

const settledStatuses: Partial<Record<Entity, string[]>> = SETTLED_STATUSES;

function isArchived(db: Database, entity: Entity, id: string, horizon: string): boolean {
  const {tables, stamps} = db.contents;
  const record = tables[entity][id]!;
  if ('timesheetId' in record) {
    return isArchived(db, 'timesheets', record.timesheetId, horizon);
  }
  const project = tables.projects[projectIdOf(record) ?? ''];
  const isSettled =
    entity === 'status-changes' ||
    ('status' in record && !!settledStatuses[entity]?.includes(record.status));
  const isUnchanged = stamps[entity][id]! < Date.parse(horizon);
  return isSettled && isUnchanged && !!project && closedBefore(project, horizon);
}

export function pull(db: Database, actor: Actor, entity: Entity, query: unknown): Page {
  requireReach(actor, entity);
  const {since, projectId, horizon} = parseOrRefuse(pageQuerySchema, query);
  const {tables, tombstones, stamps, lastStamp} = db.contents;
  const isAskedFor = (id: string | null) => !projectId || id === projectId;

  const after = since ? Date.parse(since) : -Infinity;
  const isVisible = (id: string) =>
    id in tables[entity] && canSee(actor, entity, tables[entity][id]!);

  const changed = Object.entries(stamps[entity])
    .filter(([id, stamp]) => stamp > after && isVisible(id))
    .filter(([id]) => !horizon || !isArchived(db, entity, id, horizon))
    .map(([id, stamp]) => ({stamp, record: viewOf(actor, entity, tables[entity][id]!)}))
    .filter(({record}) => isAskedFor(projectIdOf(record)));
  const gone = (since ? tombstones[entity] : [])
    .filter(tombstone => tombstone.stamp > after && isAskedFor(tombstone.projectId))
    .filter(({id, audience}) => isInAudience(actor, entity, audience) && !isVisible(id));

  const rows = [...changed, ...gone].sort((a, b) => a.stamp - b.stamp);
  const page = rows.slice(0, db.settings.pageSize);
  const more = rows.length > page.length;
  return {
    records: page.flatMap(row => ('record' in row ? row.record : [])),
    removed: page.flatMap(row => ('record' in row ? [] : row.id)),
    cursor: instantOf(more ? page.at(-1)!.stamp : lastStamp),
    more,
  };
}

export async function readHistory(db: Database, actor: Actor, entity: Entity, id: string) {
  if (!(await findVisible(entity, id, {actor, facts: db.facts}))) {
    throw notFound();
  }
  const entries = db
    .historyOf(entity, id)
    .filter(entry => canSeeHistoryEntry(actor, entity, entry))
    .map(entry => ({...entry, record: viewOf(actor, entity, entry.record)}));
  return {entries};
}
