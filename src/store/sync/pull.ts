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
import {sessionUpdated, syncCompleted} from '../slices/session';
import type {RootState, StoredState} from '../state';

// The horizon moves in steps, so that an old project stays on the device for a while once opened.
const HORIZON_STEP_MS = 14 * DAY_MS;

/** `/me`, and one page for each entity. */
export const MAX_PULL_CALLS = 1 + ENTITIES.length;

const hasArchive = (entity: Entity) => ARCHIVED_ENTITIES.some(archived => archived === entity);

interface Pull {
  calls: BatchCall[];
  entities: Entity[];
  horizon: string;
}

interface EntityPage {
  entity: Entity;
  page: Page;
}

export type PullProgress = 'complete' | 'more' | 'failed';

export interface PullResponse {
  me: Me;
  clockOffsetMs: number;
  horizon: string;
  /** In the order received. */
  pages: EntityPage[];
  progress: PullProgress;
}

/** Continues after `bufferedPages`, which have been received but not stored. */
export function planPull(
  {session, cache}: StoredState,
  now: number,
  bufferedPages: EntityPage[] = [],
): Pull {
  const {role, mustChangePassword} = session.user;
  const entities = ENTITIES.filter(entity => !mustChangePassword && reaches(role, entity));
  const horizon = cache.horizon ?? horizonAt(new Date(now).toISOString());
  const cursors = {...cache.cursors};
  for (const {entity, page} of bufferedPages) {
    cursors[entity] = page.cursor;
  }
  const pageCalls = entities.map(entity =>
    pageCall(entity, {since: cursors[entity], horizon: hasArchive(entity) ? horizon : undefined}),
  );
  return {calls: [{method: 'GET', path: '/me'}, ...pageCalls], entities, horizon};
}

export function bodyOf<T>(reply: BatchReply | undefined): T | undefined {
  return reply && isSuccess(reply.status) ? (reply.body as T) : undefined;
}

function getProgress({entities}: Pull, pages: EntityPage[]): PullProgress {
  if (pages.length < entities.length) {
    return 'failed';
  }
  return pages.some(({page}) => page.more) ? 'more' : 'complete';
}

/** Undefined if the `/me` call failed, because the scope of the pages is then unknown. */
export function parsePullReplies(
  pull: Pull,
  [meReply, ...pageReplies]: BatchReply[],
  deviceNow: number,
): PullResponse | undefined {
  const me = bodyOf<Me>(meReply);
  if (!me) {
    return undefined;
  }
  const pages = pull.entities.flatMap((entity, index) => {
    const page = bodyOf<Page>(pageReplies[index]);
    return page ? {entity, page} : [];
  });
  const clockOffsetMs = Date.parse(me.serverTime) - deviceNow;
  return {me, clockOffsetMs, horizon: pull.horizon, pages, progress: getProgress(pull, pages)};
}

export function buildPullActions(
  state: RootState,
  {me, clockOffsetMs, horizon, pages, progress}: PullResponse,
): {actions: UnknownAction[]; progress: PullProgress} {
  const {cache, session} = state.stored;
  const {user, firm, scope, epoch, serverTime} = me;
  const actions: UnknownAction[] = [sessionUpdated({user, firm, clockOffsetMs})];
  const serverHorizon = horizonAt(serverTime);
  const horizonLagMs = Date.parse(serverHorizon) - Date.parse(horizon);
  const isAccessUnchanged =
    user.role === session.user.role && user.mustChangePassword === session.user.mustChangePassword;

  if (scope !== cache.scope) {
    // The first pull has no cursors, so its pages are valid unless the device clock is wrong.
    const arePagesValid =
      cache.scope === null && isAccessUnchanged && Math.abs(horizonLagMs) < DAY_MS;
    const actor = {...selectActor(state), role: user.role};
    actions.push(
      freshPullStarted({actor, scope, epoch, horizon: arePagesValid ? horizon : serverHorizon}),
    );
    if (!arePagesValid) {
      return {actions, progress: 'more'};
    }
  }
  if (!isAccessUnchanged) {
    return {actions, progress: 'more'};
  }

  actions.push(...pages.map(page => pageReceived(page)));
  if (progress !== 'complete') {
    return {actions, progress};
  }
  if (horizonLagMs > HORIZON_STEP_MS) {
    actions.push(horizonMoved(serverHorizon));
  }
  if (!user.mustChangePassword) {
    actions.push(syncCompleted(serverTime));
  }
  return {actions, progress: 'complete'};
}
