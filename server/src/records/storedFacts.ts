import type {Entity, Facts, RecordOf} from '@leadline/domain';
import DataLoader from 'dataloader';
import {CompiledQuery, sql, type RawBuilder} from 'kysely';
import type {Database} from '../database/connect';
import {columnList, rowsOf, serializeRows} from '../database/fragments';
import type {Schema} from '../database/schema';
import {recordsFrom, selectRecords, tableOf} from './tables';

export interface StoredFacts extends Facts {
  /** The rows of another table whose columns equal the given values. */
  rows<T extends keyof Schema>(table: T, match: Partial<Schema[T]>): Promise<Schema[T][]>;
}

export type ResultCache = Map<string, Promise<object[]>>;

/** SQL by table and fields. Every write transaction runs several of these. */
const lookupStatements = new Map<string, string>();

function compileLookup(db: Database, table: string, source: RawBuilder<unknown>, fields: string[]) {
  // `offset 0` forces one index probe for each match, whatever the table's statistics.
  return sql`
    select input.ordinality, found.*
    from ${rowsOf(table, [])} with ordinality as input, lateral (
      select ${source} where (${columnList(fields)}) = (${columnList(fields, 'input.')}) offset 0
    ) as found`.compile(db).sql;
}

/** Batches concurrent lookups into one run of `statement`, and caches each result. */
function createMatchLoader(db: Database, statement: string, cacheMap?: ResultCache) {
  async function selectMatches(matches: readonly object[]): Promise<object[][]> {
    const query = CompiledQuery.raw(statement, [serializeRows(matches)]);
    const {rows} = await db.executeQuery<{ordinality: number}>(query);
    const results = matches.map<object[]>(() => []);
    rows.forEach(({ordinality, ...row}) => results[ordinality - 1]?.push(row));
    return results;
  }
  return new DataLoader(selectMatches, {cacheKeyFn: match => JSON.stringify(match), cacheMap});
}

/** Caches its results, in `resultsByTable` for the tables listed there. Discard it after a change. */
export function createStoredFacts(
  db: Database,
  resultsByTable: Record<string, ResultCache> = {},
): StoredFacts {
  const loaders: Record<string, ReturnType<typeof createMatchLoader>> = {};

  function loadRows<Row>(table: string, buildSource: () => RawBuilder<unknown>, match: object) {
    const fields = Object.keys(match);
    const loaderKey = `${table} ${fields}`;
    if (!loaders[loaderKey]) {
      const statement =
        lookupStatements.get(loaderKey) ?? compileLookup(db, table, buildSource(), fields);
      lookupStatements.set(loaderKey, statement);
      loaders[loaderKey] = createMatchLoader(db, statement, resultsByTable[table]);
    }
    return loaders[loaderKey].load(match) as Promise<Row[]>;
  }
  const rows: StoredFacts['rows'] = (table, match) =>
    loadRows(table, () => sql`* from ${sql.table(table)}`, match);
  const find = <E extends Entity>(entity: E, match: object) =>
    loadRows<RecordOf<E>>(tableOf(entity), () => recordsFrom(entity), match);

  return {
    rows,
    find,
    get: async (entity, id) => (await find(entity, {id}))[0],
    getMany: async (entity, ids) =>
      (await Promise.all([...new Set(ids)].map(id => find(entity, {id})))).flatMap(
        records => records,
      ),
    projectWithCode: async code => (await find('projects', {foldedCode: code.toLowerCase()}))[0],
    timesheetsListing: reportIds =>
      selectRecords(db, 'timesheets', sql`report_ids && ${reportIds}`),
    wasRemoved: async (entity, recordId) =>
      (await rows('tombstones', {recordId, entity})).some(({cause}) => cause === 'deleted'),
    hasUploaded: async (userId, key) => (await rows('uploads', {key, userId})).length > 0,
  };
}
