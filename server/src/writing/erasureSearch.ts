import {
  ENTITIES,
  planErasure,
  type Entity,
  type Erasure,
  type RecordOf,
  type User,
} from '@leadline/domain';
import {sql} from 'kysely';
import type {Database} from '../database/connect';
import {isAnyOf} from '../database/fragments';
import type {Stamp} from '../database/schema';
import {sha256} from '../hashing';
import {createStoredFacts} from '../records/storedFacts';

/** Bounds memory use, because one timesheet can be several megabytes. */
const RECORDS_PER_BATCH = 50;

/** Keeps each statement far below the database timeout, however long the history is. */
const VERSIONS_PER_STATEMENT = 50_000;

interface RecordBatch {
  entity: Entity;
  ids: string[];
}

/** The records that an erasure may change, as of `stamp`. */
export interface ErasureSearch {
  pattern: string;
  stamp: Stamp;
  matches: {entity: Entity; recordId: string}[];
}

function selectHistory(db: Database, {entity, ids}: RecordBatch) {
  return db
    .selectFrom('history')
    .selectAll()
    .where('entity', '=', entity)
    .where(isAnyOf('recordId', ids))
    .execute();
}

async function selectVersions<E extends Entity>(db: Database, entity: E, ids: string[]) {
  const rows = await selectHistory(db, {entity, ids});
  return rows.map(row => row.record as RecordOf<E>);
}

export async function loadErasure(db: Database, userId: string, users: User[], now: string) {
  const applications = await createStoredFacts(db).find('card-applications', {userId});
  const applicationIds = applications.map(({id}) => id);
  return planErasure({
    userId,
    accounts: await selectVersions(db, 'users', [userId]),
    applications: await selectVersions(db, 'card-applications', applicationIds),
    users,
    now,
    sha256,
  });
}

/** The history rows of `batch` that `erasure` changes, in their new form. */
export async function buildScrubbedHistory(db: Database, erasure: Erasure, batch: RecordBatch) {
  return (await selectHistory(db, batch)).flatMap(row => {
    const record = erasure.scrub(batch.entity, row.record);
    return JSON.stringify(record) === JSON.stringify(row.record) ? [] : {...row, record};
  });
}

export function splitIntoBatches(matches: ErasureSearch['matches']): RecordBatch[] {
  const batches: RecordBatch[] = [];
  for (const entity of ENTITIES) {
    const entityMatches = matches.filter(match => match.entity === entity);
    const ids = [...new Set(entityMatches.map(match => match.recordId))];
    for (let start = 0; start < ids.length; start += RECORDS_PER_BATCH) {
      batches.push({entity, ids: ids.slice(start, start + RECORDS_PER_BATCH)});
    }
  }
  return batches;
}

/** Matches `term` in JSON text by its letters and digits, in either case whatever the locale. */
function buildTermPattern(term: string): string {
  const letters = term.match(/[\p{L}\p{N}]/gu) ?? [];
  const characterClasses = letters.map(letter => {
    const variants = new Set([letter, letter.toLowerCase(), letter.toUpperCase()]);
    return `[${[...variants].join('')}]`;
  });
  return characterClasses.join('(\\\\.|[^0-9A-Za-z])*');
}

/** An id has no character that is special in a pattern. */
function buildPattern(userId: string, {identity}: Erasure): string {
  const terms = [...identity.names, ...identity.emails, ...identity.registrations];
  return [userId, ...terms.map(buildTermPattern)].join('|');
}

/** Yields the records that have a version between `after` and `until` that matches `pattern`. */
async function* findCandidates(db: Database, pattern: string, after: Stamp, until: Stamp) {
  let start = after;
  while (start < until) {
    const versions = db.selectFrom('history').where('stamp', '>', start);
    const boundary = await versions
      .select('stamp')
      .orderBy('stamp')
      .offset(VERSIONS_PER_STATEMENT)
      .limit(1)
      .executeTakeFirst();
    const end = boundary?.stamp ?? until;
    const matches = await versions
      .select(['entity', 'recordId'])
      .where('stamp', '<=', end)
      .where(sql<boolean>`record::text ~ ${pattern}`)
      .execute();
    yield* splitIntoBatches(matches);
    start = end;
  }
}

/** The records of `batch` that `erasure` changes, in their current version or an earlier one. */
async function selectAffected(db: Database, erasure: Erasure, batch: RecordBatch) {
  const {entity, ids} = batch;
  const scrubbedRows = await buildScrubbedHistory(db, erasure, batch);
  const scrubbedIds = new Set(scrubbedRows.map(row => row.recordId));
  const records = await createStoredFacts(db).getMany(entity, ids);
  return records
    .filter(record => scrubbedIds.has(record.id) || erasure.getChange(entity, record))
    .map(record => ({entity, recordId: record.id}));
}

/**
 * Needs no lock. With a `previous` search for the same names, emails and registrations, it reads
 * only the versions written since.
 */
export async function searchHistory(
  db: Database,
  userId: string,
  previous?: ErasureSearch,
): Promise<ErasureSearch> {
  const {stamp} = await db.selectFrom('clock').select('stamp').executeTakeFirstOrThrow();
  // With no `users`, no shared name is exempt, so the result stays valid if a user is renamed.
  const erasure = await loadErasure(db, userId, [], new Date().toISOString());
  const pattern = buildPattern(userId, erasure);
  const start = previous?.pattern === pattern ? previous : {stamp: 0, matches: []};

  const matches = [...start.matches];
  for await (const batch of findCandidates(db, pattern, start.stamp, stamp)) {
    matches.push(...(await selectAffected(db, erasure, batch)));
  }
  return {pattern, stamp, matches};
}

/** Undefined unless `adminId` is an administrator and `requestId` is an open deletion request. */
export async function searchForRequest(db: Database, adminId: string, requestId: string) {
  const facts = createStoredFacts(db);
  const admin = await facts.get('users', adminId);
  const request = await facts.get('deletion-requests', requestId);
  const canErase = admin?.role === 'admin' && request?.status === 'open';
  return canErase ? searchHistory(db, request.userId) : undefined;
}
