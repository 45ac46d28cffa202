import {Socket} from 'node:net';
import {CamelCasePlugin, Kysely, PostgresDialect} from 'kysely';
import {Pool, TypeOverrides, types} from 'pg';
import type {Schema} from './schema';

/** The pool, or an open transaction. */
export type Database = Kysely<Schema>;

// The timeout releases the write lock if the process that holds it freezes or loses its connection.
const SESSION_SETTINGS = `
  set time zone 'UTC';
  set datestyle = iso;
  set jit = off;
  set default_transaction_isolation = 'read committed';
  set idle_in_transaction_session_timeout = '20s'`;

const UTC_TIMESTAMP = /^(\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d\.\d{3})\d*\+00$/;

/** Most values need only reformatting, which is several times faster than a round trip to `Date`. */
function parseTimestamp(text: string): string {
  const match = UTC_TIMESTAMP.exec(text);
  return match ? `${match[1]}T${match[2]}Z` : new Date(text).toISOString();
}

/** Parses columns into the types of the domain's records, so that a row needs no conversion. */
function createTypeOverrides() {
  const overrides = new TypeOverrides();
  overrides.setTypeParser(types.builtins.DATE, String);
  overrides.setTypeParser(types.builtins.NUMERIC, Number);
  overrides.setTypeParser(types.builtins.INT8, Number);
  overrides.setTypeParser(types.builtins.TIMESTAMPTZ, parseTimestamp);
  return overrides;
}

/** A lost connection also rejects its query. An `error` event with no handler ends the process. */
const ignoreError = () => {};

/** Unlike pg's `query_timeout`, this also removes the unresponsive connection from the pool. */
function createSocket(timeoutMs: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(timeoutMs, () => {
    const error = new Error(`PostgreSQL sent nothing for timeoutMs=${timeoutMs}.`);
    socket.destroy(Object.assign(error, {code: 'ETIMEDOUT'}));
  });
}

/** A query rejects once its connection has been inactive for `timeoutMs`. 0 means no limit. */
export function connect(databaseUrl: string, timeoutMs = 0): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    application_name: 'leadline',
    connectionTimeoutMillis: 30_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    stream: () => createSocket(timeoutMs),
    types: createTypeOverrides(),
    // Not Kysely's `onCreateConnection`, which never releases a client whose setup query fails.
    async onConnect(client) {
      client.on('error', ignoreError);
      await client.query(SESSION_SETTINGS);
    },
  });
  pool.on('error', ignoreError);

  return new Kysely<Schema>({
    dialect: new PostgresDialect({pool}),
    plugins: [new CamelCasePlugin({maintainNestedObjectKeys: true})],
  });
}

/** Joins the transaction that `db` already is, or opens one. */
export function inTransaction<T>(db: Database, work: (trx: Database) => Promise<T>): Promise<T> {
  return db.isTransaction ? work(db) : db.transaction().execute(work);
}
