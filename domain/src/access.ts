import type {Role, User} from './entities/user';
import type {Entity, RecordOf} from './records';
import {forbidden} from './refusal';
import type {HistoryEvent} from './writing/change';

/** Who is asking, with the projects that they are assigned to. */
export interface Actor {
  id: string;
  role: Role;
  projectIds: readonly string[];
}

/** Who sees a record besides the roles that see them all: its owner, and a project's assignees. */
export interface Audience {
  ownerId?: string;
  projectId?: string;
}

interface Visibility<R> {
  allSeenBy: readonly Role[];
  audience(record: R): Audience;
}

const OFFICE = ['manager', 'admin'] as const;

const ofProject: Visibility<{projectId: string}> = {
  allSeenBy: OFFICE,
  audience: ({projectId}) => ({projectId}),
};

const personal: Visibility<{userId: string}> = {
  allSeenBy: ['admin'],
  audience: ({userId}) => ({ownerId: userId}),
};

const visibility: {[E in Entity]: Visibility<RecordOf<E>>} = {
  users: {allSeenBy: ['engineer', ...OFFICE], audience: ({id}) => ({ownerId: id})},
  projects: {allSeenBy: OFFICE, audience: ({id}) => ({projectId: id})},
  'status-changes': ofProject,
  reports: {
    allSeenBy: OFFICE,
    audience: ({authorId, projectId, status}) =>
      status === 'draft' ? {ownerId: authorId} : {ownerId: authorId, projectId},
  },
  expenses: {...personal, allSeenBy: OFFICE},
  'card-applications': personal,
  timesheets: ofProject,
  signatures: ofProject,
  'deletion-requests': personal,
};

/** Someone awaiting access reaches only their own profile and deletion request. */
export function reaches(role: Role, entity: Entity): boolean {
  return role !== 'none' || entity === 'users' || entity === 'deletion-requests';
}

export function requireReach(actor: Actor, entity: Entity): void {
  if (!reaches(actor.role, entity)) {
    throw forbidden('awaiting_access');
  }
}

export function seesAll(role: Role, entity: Entity): boolean {
  return visibility[entity].allSeenBy.includes(role);
}

export function audienceOf<E extends Entity>(entity: E, record: RecordOf<E>): Audience {
  return visibility[entity].audience(record);
}

export function isInAudience(
  actor: Actor,
  entity: Entity,
  {ownerId, projectId}: Audience,
): boolean {
  return (
    reaches(actor.role, entity) &&
    (seesAll(actor.role, entity) ||
      ownerId === actor.id ||
      (projectId !== undefined && actor.projectIds.includes(projectId)))
  );
}

export function canSee<E extends Entity>(actor: Actor, entity: E, record: RecordOf<E>): boolean {
  return isInAudience(actor, entity, audienceOf(entity, record));
}

/** Password events are private to the account's owner and administrators. */
export function canSeeHistoryEntry<E extends Entity>(
  actor: Actor,
  entity: E,
  {event, record}: {event: HistoryEvent; record: RecordOf<E>},
): boolean {
  if (event === 'password_reset' || event === 'password_changed') {
    return actor.role === 'admin' || actor.id === record.id;
  }
  return canSee(actor, entity, record);
}

/** The part of a visible record that this actor is shown: colleagues' accounts are cut short. */
export function viewOf<E extends Entity>(
  actor: Actor,
  entity: E,
  record: RecordOf<E>,
): RecordOf<E> {
  if (entity !== 'users' || actor.role === 'admin' || record.id === actor.id) {
    return record;
  }
  const {id, name, role, active, version, updatedAt} = record as User;
  return {id, name, role, active, version, updatedAt} as RecordOf<E>;
}

/** Managers work on any project; engineers and administrators on those they are assigned to. */
export function worksOn(actor: Actor, projectId: string): boolean {
  return (
    actor.role === 'manager' || (actor.role !== 'none' && actor.projectIds.includes(projectId))
  );
}
