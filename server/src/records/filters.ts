import {seesAll, SETTLED_STATUSES, type Actor, type Entity, type PageQuery} from '@leadline/domain';
import {sql} from 'kysely';
import {isAnyOf, type Condition} from '../database/fragments';

// The domain's rules for who sees what and what is archived, in SQL. A test holds the two equal.

const ALL: Condition = sql`true`;
const NONE: Condition = sql`false`;

const onOwnProject = (actor: Actor) => isAnyOf('projectId', actor.projectIds);
const personal = (actor: Actor): Condition => sql`user_id = ${actor.id}`;

const audiences: Record<Entity, (actor: Actor) => Condition> = {
  users: actor => sql`id = ${actor.id}`,
  projects: actor => isAnyOf('id', actor.projectIds),
  'status-changes': onOwnProject,
  reports: actor =>
    sql`(author_id = ${actor.id} or (status <> 'draft' and ${onOwnProject(actor)}))`,
  expenses: personal,
  'card-applications': personal,
  timesheets: onOwnProject,
  signatures: onOwnProject,
  'deletion-requests': personal,
};

function onProject(entity: Entity, projectId: string): Condition {
  if (entity === 'users' || entity === 'deletion-requests') {
    return NONE;
  }
  return entity === 'projects' ? sql`id = ${projectId}` : sql`project_id = ${projectId}`;
}

function buildHorizonFilter(entity: Entity, horizon: string): Condition {
  // Each alternative has an index. PostgreSQL can combine them for `any(array())`, but not for `in`.
  const isRecent: Condition = sql`(stamp >= ${Date.parse(horizon)} or project_id = any(array(
    select id from projects where closed_at is null or closed_at >= ${horizon}
  )))`;
  switch (entity) {
    case 'status-changes':
      return isRecent;
    case 'reports':
    case 'expenses':
    case 'timesheets':
      return sql`(status <> all(${SETTLED_STATUSES[entity]}) or ${isRecent})`;
    case 'signatures':
      return sql`timesheet_id in (
        select id from timesheets where ${buildHorizonFilter('timesheets', horizon)}
      )`;
    default:
      return ALL;
  }
}

export function buildRecordFilter(actor: Actor, entity: Entity, query: PageQuery): Condition {
  return sql`${seesAll(actor.role, entity) ? ALL : audiences[entity](actor)}
    and ${query.projectId ? onProject(entity, query.projectId) : ALL}
    and ${query.horizon ? buildHorizonFilter(entity, query.horizon) : ALL}`;
}

export function buildTombstoneFilter(actor: Actor, entity: Entity, query: PageQuery): Condition {
  const wasInAudience = sql`(
    audience_owner_id = ${actor.id} or ${isAnyOf('audienceProjectId', actor.projectIds)}
  )`;
  return sql`entity = ${entity}
    and ${seesAll(actor.role, entity) ? ALL : wasInAudience}
    and ${query.projectId ? sql`project_id = ${query.projectId}` : ALL}`;
}
