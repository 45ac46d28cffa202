import {
  canSee,
  Limits,
  requireReach,
  viewOf,
  type Actor,
  type AnyRecord,
  type Entity,
  type Page,
  type PageQuery,
} from '@leadline/domain';
import {sql} from 'kysely';
import type {Caller} from '../accounts/caller';
import type {Database} from '../database/connect';
import {isAnyOf} from '../database/fragments';
import type {Schema, Stamp} from '../database/schema';
import {buildRecordFilter, buildTombstoneFilter} from './filters';
import {recordsFrom, selectRecords} from './tables';

/** One timesheet can run to megabytes, so a page of them also ends at about this many characters. */
const TIMESHEET_PAGE_LENGTH = 2_000_000;

/** The changes that one page is taken from. */
interface Pull {
  db: Database;
  actor: Actor;
  entity: Entity;
  query: PageQuery;
  after: Stamp;
  until: Stamp;
}

type Tombstone = Pick<Schema['tombstones'], 'stamp' | 'recordId'>;

/** Selects one row more than a page holds, which tells whether another page follows. */
function buildPageRange({after, until, query}: Pull) {
  // Before the horizon, a scan in stamp order would read the whole archive to skip it. Ordering by
  // an expression makes PostgreSQL use the horizon filter's indexes and sort the result.
  const order = query.horizon ? sql`stamp + 0` : sql`stamp`;
  return sql`stamp > ${after} and stamp <= ${until} order by ${order} limit ${Limits.pageRecords + 1}`;
}

async function selectChangedRecords(pull: Pull) {
  const {db, actor, entity, query} = pull;
  const {rows} = await sql<AnyRecord & {stamp: Stamp}>`
    select stamp, ${recordsFrom(entity)}
    where ${buildRecordFilter(actor, entity, query)} and ${buildPageRange(pull)}`.execute(db);
  return rows;
}

async function selectTombstones(pull: Pull) {
  const {db, actor, entity, query} = pull;
  const {rows} = await sql<Tombstone>`
    select stamp, record_id from tombstones
    where ${buildTombstoneFilter(actor, entity, query)} and ${buildPageRange(pull)}`.execute(db);
  return rows;
}

async function limitTimesheetPage(pull: Pull): Promise<Pull> {
  const {db, actor, query} = pull;
  const {rows} = await sql<{stamp: Stamp; jsonLength: number}>`
    select stamp, json_length from timesheets
    where ${buildRecordFilter(actor, 'timesheets', query)} and ${buildPageRange(pull)}`.execute(db);
  let totalLength = 0;
  for (const {stamp, jsonLength} of rows) {
    totalLength += jsonLength;
    if (totalLength > TIMESHEET_PAGE_LENGTH) {
      return {...pull, until: stamp};
    }
  }
  return pull;
}

/** A record that moved is not removed for those who see it where it is now. */
async function removedIds({db, actor, entity}: Pull, tombstones: Tombstone[]): Promise<string[]> {
  const ids = new Set(tombstones.map(tombstone => tombstone.recordId));
  const moved = ids.size > 0 ? await selectRecords(db, entity, isAnyOf('id', [...ids])) : [];
  moved.filter(record => canSee(actor, entity, record)).forEach(({id}) => ids.delete(id));
  return [...ids];
}

const cursorAt = (stamp: Stamp) => new Date(stamp).toISOString();

/**
 * Reads up to `clock.stamp`, which was loaded with the caller. Every change up to that stamp is
 * committed, so the cursor skips none.
 */
export async function readPage(
  db: Database,
  {actor, clock}: Caller,
  entity: Entity,
  query: PageQuery,
): Promise<Page> {
  requireReach(actor, entity);
  const after = query.since ? Date.parse(query.since) : 0;
  if ((clock.latest[entity] ?? 0) <= after) {
    return {records: [], removed: [], cursor: cursorAt(clock.stamp), more: false};
  }
  // No change after the horizon is archived, so a later cursor needs no horizon filter.
  const horizon = query.horizon && after < Date.parse(query.horizon) ? query.horizon : undefined;
  const fullPull = {db, actor, entity, query: {...query, horizon}, after, until: clock.stamp};
  const pull = entity === 'timesheets' ? await limitTimesheetPage(fullPull) : fullPull;
  const [rows, tombstones] = await Promise.all([
    selectChangedRecords(pull),
    query.since ? selectTombstones(pull) : [],
  ]);

  const stamps = [...rows, ...tombstones].map(row => row.stamp).sort((a, b) => a - b);
  const nextPageStamp = stamps[Limits.pageRecords];
  const end = nextPageStamp ? nextPageStamp - 1 : pull.until;
  const isOnPage = ({stamp}: {stamp: Stamp}) => stamp <= end;
  return {
    records: rows.filter(isOnPage).map(({stamp, ...record}) => viewOf(actor, entity, record)),
    removed: await removedIds(pull, tombstones.filter(isOnPage)),
    cursor: cursorAt(end),
    more: end < clock.stamp,
  };
}
