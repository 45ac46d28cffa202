import {randomBytes} from 'node:crypto';
import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';
import {Client, escapeIdentifier} from 'pg';
import {setting, SetupError} from './settings';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];
// Not `new URL`, which refuses the socket form `postgresql://user@/name?host=…`.
const ADDRESS = /^(postgres(?:ql)?:\/\/[^/?]*)\/([^?]+)(.*)$/;
const ADVICE =
  'Set DATABASE_URL, in the environment or .env, to a running server and a role that may create ' +
  'databases, such as postgresql://user:password@localhost:5432/leadline_dev.';

export interface ThrowawayDatabase {
  url: string;
  drop(): Promise<void>;
}

/** DATABASE_URL, or else `leadline_dev` on the local server, reached as psql would reach it. */
export function localDatabaseUrl(): string {
  const port = setting('PGPORT') ?? '5432';
  const socket = SOCKET_FOLDERS.find(folder => existsSync(`${folder}/.s.PGSQL.${port}`));
  const host = setting('PGHOST') ?? socket ?? 'localhost';
  const user = setting('PGUSER') ?? userInfo().username;
  return (
    setting('DATABASE_URL') ??
    `postgresql:///leadline_dev?${new URLSearchParams({host, port, user})}`
  );
}

function parse(url: string) {
  const [, server, name, options] = ADDRESS.exec(url) ?? [];
  if (!name) {
    throw new SetupError(`DATABASE_URL does not name a PostgreSQL database. ${ADVICE}`);
  }
  return {server, name: decodeURI(name), options};
}

export function databaseName(url: string): string {
  return parse(url).name;
}

/** The address of another database on the same server. */
export function withDatabaseName(url: string, name: string): string {
  const {server, options} = parse(url);
  return `${server}/${encodeURI(name)}${options}`;
}

/** Runs a statement in the server's maintenance database, never in the one that `url` names. */
async function administer(url: string, statement: string, values?: string[]) {
  const client = new Client({
    connectionString: withDatabaseName(url, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    return await client.query(statement, values);
  } catch (error) {
    const {message, code} = error as NodeJS.ErrnoException;
    throw new SetupError(`PostgreSQL cannot be used (${message || code}). ${ADVICE}`);
  } finally {
    await client.end();
  }
}

const quotedName = (url: string) => escapeIdentifier(databaseName(url));

export async function createDatabaseIfMissing(url: string): Promise<void> {
  const found = await administer(url, 'select from pg_database where datname = $1', [
    databaseName(url),
  ]);
  if (found.rowCount === 0) {
    await administer(url, `create database ${quotedName(url)}`);
  }
}

/** A new database on the local server: empty, or a copy of one that nobody is connected to. */
export async function createThrowawayDatabase(templateUrl?: string): Promise<ThrowawayDatabase> {
  const name = `leadline_throwaway_${randomBytes(8).toString('hex')}`;
  const url = withDatabaseName(localDatabaseUrl(), name);
  const template = templateUrl ? quotedName(templateUrl) : 'template0';
  await administer(url, `create database ${name} template ${template}`);
  return {
    url,
    async drop() {
      await administer(url, `drop database if exists ${name} with (force)`);
    },
  };
}
