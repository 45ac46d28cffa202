import type {Entity, Facts, RecordOf} from '@leadline/domain';
import DataLoader from 'dataloader';
import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../database/connect';
import {columnList, rowsOf} from '../database/fragments';
import type {Schema} from '../database/schema';
import {recordsFrom, selectRecords, tableOf} from './tables';

export interface StoredFacts extends Facts {
  /** The rows of another table whose columns equal the given values. */
  rows<T extends keyof Schema>(table: T, match: Partial<Schema[T]>): Promise<Schema[T][]>;
}

/** Answers like questions that are asked together with one query, and each question only once. */
function matchLoader(db: Database, table: string, source: RawBuilder<unknown>, fields: string[]) {
  const keyOf = (row: object) => fields.map(field => Reflect.get(row, field)).join('\0');
  return new DataLoader<object, object[], string>(
    async matches => {
      // `offset 0` keeps it to one index probe a question, whatever the planner thinks of the table.
      const {rows} = await sql<{ordinality: number}>`
        select asked.ordinality, found.*
        from ${rowsOf(table, [...matches])} with ordinality as asked, lateral (
          select ${source} where (${columnList(fields)}) = (${columnList(fields, 'asked.')}) offset 0
        ) as found`.execute(db);
      const answers = matches.map<object[]>(() => []);
      rows.forEach(({ordinality, ...row}) => answers[ordinality - 1]?.push(row));
      return answers;
    },
    {cacheKeyFn: keyOf},
  );
}

/** What the database holds. It remembers its answers, so it must not outlive a change. */
export function storedFacts(db: Database): StoredFacts {
  const loaders: Record<string, ReturnType<typeof matchLoader>> = {};

  function ask<Row>(table: string, source: () => RawBuilder<unknown>, match: object) {
    const fields = Object.keys(match);
    const loader = (loaders[`${table} ${fields}`] ??= matchLoader(db, table, source(), fields));
    return loader.load(match) as Promise<Row[]>;
  }
  const rows: StoredFacts['rows'] = (table, match) =>
    ask(table, () => sql`* from ${sql.table(table)}`, match);
  const find = <E extends Entity>(entity: E, match: object) =>
    ask<RecordOf<E>>(tableOf(entity), () => recordsFrom(entity), match);

  return {
    rows,
    find,
    get: async (entity, id) => (await find(entity, {id}))[0],
    getMany: async (entity, ids) =>
      (await Promise.all([...new Set(ids)].map(id => find(entity, {id})))).flatMap(found => found),
    projectWithCode: async code => (await find('projects', {foldedCode: code.toLowerCase()}))[0],
    timesheetsListing: reportIds =>
      selectRecords(db, 'timesheets', sql`report_ids && ${reportIds}`),
    wasRemoved: async (entity, recordId) =>
      (await rows('tombstones', {recordId, entity})).some(({cause}) => cause === 'deleted'),
    hasUploaded: async (userId, key) => (await rows('uploads', {key, userId})).length > 0,
  };
}
