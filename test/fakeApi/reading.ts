import {
  canSee,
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

  function isSent(id: string): boolean {
    const record = tables[entity][id];
    if (!record) {
      const gone = tombstones[entity][id]!;
      return !!since && isAskedFor(gone.projectId) && isInAudience(actor, entity, gone.audience);
    }
    return (
      isAskedFor(projectIdOf(record)) &&
      canSee(actor, entity, record) &&
      !(horizon && isArchived(db, entity, id, horizon))
    );
  }

  const after = since ? Date.parse(since) : -Infinity;
  const rows = Object.entries(stamps[entity])
    .filter(([id, stamp]) => stamp > after && isSent(id))
    .sort(([, a], [, b]) => a - b);
  const page = rows.slice(0, db.settings.pageSize);
  const ids = page.map(([id]) => id);
  const more = rows.length > page.length;
  return {
    records: ids.flatMap(id => tables[entity][id] ?? []).map(one => viewOf(actor, entity, one)),
    removed: ids.filter(id => id in tombstones[entity]),
    cursor: instantOf(more ? page.at(-1)![1] : lastStamp),
    more,
  };
}

export async function readHistory(db: Database, actor: Actor, entity: Entity, id: string) {
  if (!(await findVisible(entity, id, {actor, facts: db.facts}))) {
    throw notFound();
  }
  const entries = (db.contents.history[entity][id] ?? [])
    .filter(({record}) => canSee(actor, entity, record))
    .map(entry => ({...entry, record: viewOf(actor, entity, entry.record)}));
  return {entries};
}
