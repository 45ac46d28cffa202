import {removeExpiredSignIns} from './accounts/signIns';
import {addRoutes, createApp} from './app';
import {connect, type Database} from './database/connect';
import {migrate} from './database/migrate';
import type {Api} from './http/api';
import {removeAbandonedFiles} from './media/attachments';
import type {Settings} from './settings';
import {removeExpiredTerms} from './writing/erasedTerms';
import {withLedger} from './writing/ledger';

const CLEANUP_INTERVAL_MS = 6 * 3_600_000;
const DATABASE_TIMEOUT_MS = 20_000;

export interface RunningServer {
  url: string;
  /** Takes no new request, finishes the open ones, and lets go of the database. */
  close(): Promise<void>;
}

async function removeExpiredData(app: Api, db: Database): Promise<void> {
  try {
    await removeExpiredSignIns(db);
    await removeExpiredTerms(db);
    await withLedger(db, ledger => removeAbandonedFiles(ledger.db));
  } catch (err) {
    app.log.error({err}, 'removing expired data failed');
  }
}

/** Building an index, or waiting for another process to, can exceed `DATABASE_TIMEOUT_MS`. */
async function migrateWithoutTimeout(databaseUrl: string): Promise<void> {
  const db = connect(databaseUrl);
  try {
    await migrate(db);
  } finally {
    await db.destroy();
  }
}

function throwListenError(error: Error): never {
  throw new Error(`The server cannot listen (${error.message}). Check HOST and PORT.`);
}

/** Migrates the database and serves the API. */
export async function startServer(settings: Settings): Promise<RunningServer> {
  const {databaseUrl, firm, host, port} = settings;
  const db = connect(databaseUrl, DATABASE_TIMEOUT_MS);
  const app = createApp(settings);
  const cleanupTimer = setInterval(removeExpiredData, CLEANUP_INTERVAL_MS, app, db);

  async function close() {
    clearInterval(cleanupTimer);
    // Node closes only the connections that are idle now, and would wait out the others' keep-alive.
    const idleConnectionTimer = setInterval(() => app.server.closeIdleConnections(), 100);
    await app.close();
    clearInterval(idleConnectionTimer);
    await db.destroy();
  }

  try {
    await migrateWithoutTimeout(databaseUrl);
    await removeExpiredData(app, db);
    await addRoutes(app, db, firm);
    if (!firm.name) {
      app.log.warn('FIRM_NAME is not set, so timesheets will name no firm');
    }
    return {url: await app.listen({host, port}).catch(throwListenError), close};
  } catch (error) {
    await close();
    throw error;
  }
}
