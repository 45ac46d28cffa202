import {
  closedBefore,
  emptyTables,
  ENTITIES,
  type Actor,
  type Entity,
  type RecordOf,
  type Tables,
} from '@leadline/domain';
import {createSelectorCreator, lruMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {applyOverlay, bearsOn} from './outbox/overlay';
import type {OutboxItem} from './outbox/types';
import type {RootState} from './state';

/** Keeps the last result when a new one is shallowly equal, so that screens do not redraw. */
export const createStableSelector = createSelectorCreator({
  memoize: lruMemoize,
  memoizeOptions: {resultEqualityCheck: shallowEqual},
}).withTypes<RootState>();

const createLastSelector = createSelectorCreator(lruMemoize).withTypes<RootState>();

export const selectAccount = (state: RootState) => state.stored.session.user;
export const selectFirm = (state: RootState) => state.stored.session.firm;
export const selectLastSyncedAt = (state: RootState) => state.stored.session.lastSyncedAt;
export const selectOutboxItems = (state: RootState) => state.stored.outbox.items;
export const selectNotices = (state: RootState) => state.stored.outbox.notices;
export const selectFormDrafts = (state: RootState) => state.stored.forms.drafts;
export const selectLastProjectId = (state: RootState) => state.stored.forms.lastProjectId;
export const selectRecentCurrencies = (state: RootState) => state.stored.forms.recentCurrencies;
export const selectArchiveHorizon = (state: RootState) => state.stored.cache.horizon;
export const selectIsOnline = (state: RootState) => state.link.isOnline;
export const selectIsSyncing = (state: RootState) => state.link.isSyncing;
export const selectSyncFault = (state: RootState) => state.link.fault;

/** The records as the server last sent them, without the outbox applied. */
export const selectServerTables = (state: RootState) => state.stored.cache.tables;

/** True until the first pull since signing in has finished. */
export const selectIsFirstLoad = (state: RootState) => selectLastSyncedAt(state) === null;

/** Sending an item changes only its `attempts`, which must not rebuild the table and its lists. */
function haveSameOverlay(previousItems: OutboxItem[], items: OutboxItem[]): boolean {
  const isUnchanged = (item: OutboxItem, index: number) =>
    shallowEqual({...previousItems[index], attempts: item.attempts}, item);
  return previousItems.length === items.length && items.every(isUnchanged);
}

function createEntitySelectors<E extends Entity>(entity: E) {
  const selectItems = createLastSelector(
    [selectOutboxItems],
    items => items.filter(item => bearsOn(item, entity)),
    {memoizeOptions: {resultEqualityCheck: haveSameOverlay}},
  );
  // Whether a queued signature is shown depends on its timesheet.
  const parentEntity = entity === 'signatures' ? 'timesheets' : entity;
  const table = createLastSelector(
    [
      state => state.stored.cache.tables[entity],
      state => state.stored.cache.tables[parentEntity],
      selectItems,
      selectAccount,
    ],
    (cached, cachedParents, items, {id, role}) => {
      const tables = {...emptyTables(), [parentEntity]: cachedParents, [entity]: cached};
      return applyOverlay(entity, tables, items, {id, role, projectIds: []});
    },
  );
  return {table, list: createLastSelector([table], records => Object.values<RecordOf<E>>(records))};
}

const byEntity = Object.fromEntries(
  ENTITIES.map(entity => [entity, createEntitySelectors(entity)]),
) as {
  [E in Entity]: ReturnType<typeof createEntitySelectors<E>>;
};

/** By id, as screens show them: the server's copy with the outbox laid over it. */
export function selectTable<E extends Entity>(state: RootState, entity: E): Tables[E] {
  return byEntity[entity].table(state);
}

/** The same records, in no particular order. */
export function selectRecords<E extends Entity>(
  state: RootState,
  entity: E,
): readonly RecordOf<E>[] {
  return byEntity[entity].list(state);
}

const selectAssignedProjectIds = createStableSelector(
  [state => selectRecords(state, 'projects'), selectAccount],
  (projects, {id}) =>
    projects.flatMap(project => (project.assigneeIds.includes(id) ? project.id : [])),
);

export const selectActor = createStableSelector(
  [selectAccount, selectAssignedProjectIds],
  ({id, role}, projectIds): Actor => ({id, role, projectIds}),
);

/** Long-closed projects whose settled records are not on this device. */
export const selectUnloadedProjects = createStableSelector(
  [
    state => selectRecords(state, 'projects'),
    state => state.stored.cache.horizon,
    state => state.stored.cache.loadedProjectIds,
  ],
  (projects, horizon, loadedIds) =>
    projects.filter(
      project => horizon && closedBefore(project, horizon) && !loadedIds.includes(project.id),
    ),
);
