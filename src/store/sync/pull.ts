import {
  ARCHIVED_ENTITIES,
  DAY_MS,
  ENTITIES,
  horizonAt,
  reaches,
  type BatchCall,
  type BatchReply,
  type Entity,
  type Me,
  type Page,
} from '@leadline/domain';
import type {UnknownAction} from '@reduxjs/toolkit';
import {isSuccess, pageCall} from '../../services/api';
import {selectActor} from '../selectors';
import {freshPullStarted, horizonMoved, pageReceived} from '../slices/cache';
import {serverHeard, syncCompleted} from '../slices/session';
import type {RootState, StoredState} from '../state';

// The horizon moves in steps, so that an old project stays on the device for a while once opened.
const HORIZON_STEP_MS = 14 * DAY_MS;

/** `/me`, and one page for each entity. */
export const MAX_PULL_CALLS = 1 + ENTITIES.length;

const hasArchive = (entity: Entity) => ARCHIVED_ENTITIES.some(archived => archived === entity);

export interface Pull {
  calls: BatchCall[];
  entities: Entity[];
  horizon: string;
}

export function planPull({session, cache}: StoredState, now: number): Pull {
  const {role, mustChangePassword} = session.user;
  const entities = ENTITIES.filter(entity => !mustChangePassword && reaches(role, entity));
  const horizon = cache.horizon ?? horizonAt(new Date(now).toISOString());
  const pages = entities.map(entity =>
    pageCall(entity, {
      since: cache.cursors[entity],
      horizon: hasArchive(entity) ? horizon : undefined,
    }),
  );
  return {calls: [{method: 'GET', path: '/me'}, ...pages], entities, horizon};
}

export function bodyOf<T>(reply: BatchReply | undefined): T | undefined {
  return reply && isSuccess(reply.status) ? (reply.body as T) : undefined;
}

export type PullProgress = 'complete' | 'more' | 'failed';

export function readPull(
  state: RootState,
  {entities, horizon}: Pull,
  me: Me,
  pageReplies: BatchReply[],
  deviceNow: number,
): {actions: UnknownAction[]; progress: PullProgress} {
  const {cache, session} = state.stored;
  const {user, firm, scope, epoch, serverTime} = me;
  const actions: UnknownAction[] = [
    serverHeard({user, firm, clockOffsetMs: Date.parse(serverTime) - deviceNow}),
  ];
  const trueHorizon = horizonAt(serverTime);
  const horizonLagMs = Date.parse(trueHorizon) - Date.parse(horizon);
  const isAsAsked =
    user.role === session.user.role && user.mustChangePassword === session.user.mustChangePassword;

  if (scope !== cache.scope) {
    // A very first pull asked for everything already, unless a wrong clock misplaced its horizon.
    const arePagesGood = cache.scope === null && isAsAsked && Math.abs(horizonLagMs) < DAY_MS;
    const actor = {...selectActor(state), role: user.role};
    actions.push(
      freshPullStarted({actor, scope, epoch, horizon: arePagesGood ? horizon : trueHorizon}),
    );
    if (!arePagesGood) {
      return {actions, progress: 'more'};
    }
  }
  if (!isAsAsked) {
    return {actions, progress: 'more'};
  }

  const pages = entities.flatMap((entity, index) => {
    const page = bodyOf<Page>(pageReplies[index]);
    return page ? {entity, page} : [];
  });
  actions.push(...pages.map(page => pageReceived(page)));
  if (pages.length < entities.length) {
    return {actions, progress: 'failed'};
  }
  if (pages.some(({page}) => page.more)) {
    return {actions, progress: 'more'};
  }
  if (horizonLagMs > HORIZON_STEP_MS) {
    actions.push(horizonMoved(trueHorizon));
  }
  if (!user.mustChangePassword) {
    actions.push(syncCompleted(serverTime));
  }
  return {actions, progress: 'complete'};
}
