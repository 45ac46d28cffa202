import {
  canSee,
  emptyTables,
  ENTITIES,
  withSignature,
  type Actor,
  type AnyRecord,
  type Entity,
  type Page,
  type Signature,
  type Tables,
} from '@leadline/domain';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {isArchived} from '../archive';

/** The server's records as last heard. Nothing in it is the only copy. */
export interface Cache {
  tables: Tables;
  cursors: Partial<Record<Entity, string>>;
  /** During a fresh pull: ids held from before, which go unless a page brings them again. */
  unconfirmed: Partial<Record<Entity, string[]>>;
  scope: string | null;
  epoch: string | null;
  horizon: string | null;
  /** Projects from before the horizon whose records were fetched on demand. */
  loadedProjectIds: string[];
}

const initialState: Cache = {
  tables: emptyTables(),
  cursors: {},
  unconfirmed: {},
  scope: null,
  epoch: null,
  horizon: null,
  loadedProjectIds: [],
};

interface TableChange {
  entity: Entity;
  records?: AnyRecord[];
  removed?: string[];
}

function changeTable(cache: Cache, {entity, records = [], removed = []}: TableChange) {
  const table: Record<string, AnyRecord> = cache.tables[entity];
  for (const record of records) {
    table[record.id] = record;
  }
  for (const id of removed) {
    delete table[id];
  }
}

function dropWhere(cache: Cache, shouldGo: (entity: Entity, record: AnyRecord) => boolean) {
  const changes = ENTITIES.map(entity => ({
    entity,
    removed: Object.values<AnyRecord>(cache.tables[entity]).flatMap(record =>
      shouldGo(entity, record) ? record.id : [],
    ),
  }));
  changes.forEach(change => changeTable(cache, change));
}

export const cacheSlice = createSlice({
  name: 'cache',
  initialState,
  reducers: {
    tableChanged: (cache, {payload}: PayloadAction<TableChange>) => changeTable(cache, payload),

    /** Moves the sheet's status at once, since the page that says so may come later. */
    signatureAccepted({tables}, {payload: signature}: PayloadAction<Signature>) {
      const sheet = tables.timesheets[signature.timesheetId];
      if (sheet) {
        tables.timesheets[sheet.id] = withSignature(sheet, signature);
      }
    },

    pageReceived(cache, {payload: {entity, page}}: PayloadAction<{entity: Entity; page: Page}>) {
      const previousIds = cache.cursors[entity]
        ? cache.unconfirmed[entity]
        : Object.keys(cache.tables[entity]);
      changeTable(cache, {entity, ...page});
      cache.cursors[entity] = page.cursor;
      if (!previousIds) {
        return;
      }
      const confirmed = new Set(page.records.map(record => record.id));
      const unconfirmed = previousIds.filter(id => !confirmed.has(id));
      if (page.more) {
        cache.unconfirmed[entity] = unconfirmed;
      } else {
        changeTable(cache, {entity, removed: unconfirmed});
        delete cache.unconfirmed[entity];
        if (unconfirmed.length > 0) {
          // The removed records may belong to an old project that was loaded during this pull.
          cache.loadedProjectIds = [];
        }
      }
    },

    /** What may still be seen stays on screen while it is pulled again, in case the link drops. */
    freshPullStarted(
      cache,
      {payload}: PayloadAction<{actor: Actor; scope: string; epoch: string; horizon: string}>,
    ) {
      const {actor, ...view} = payload;
      dropWhere(cache, (entity, record) => !canSee(actor, entity, record));
      Object.assign(cache, view, {cursors: {}, unconfirmed: {}, loadedProjectIds: []});
    },

    horizonMoved(cache, {payload: horizon}: PayloadAction<string>) {
      dropWhere(cache, (entity, record) => isArchived(entity, record, cache.tables, horizon));
      Object.assign(cache, {horizon, loadedProjectIds: []});
    },

    projectsLoaded(cache, {payload}: PayloadAction<string[]>) {
      cache.loadedProjectIds.push(...payload);
    },
  },
});

export const {
  tableChanged,
  signatureAccepted,
  pageReceived,
  freshPullStarted,
  horizonMoved,
  projectsLoaded,
} = cacheSlice.actions;
