import {Pool} from 'pg';
import {runAgainst} from '../../contract/support/firm';
import {waitUntil} from '../../support/waitUntil';
import type {ServerProcess} from './processes';
import {startRealServer, type RealServer} from './realServer';

/** Two server processes on one database. Consecutive requests alternate between `processes`. */
export const cluster = {} as {server: RealServer; processes: ServerProcess[]; pool: Pool};

/** Starts the cluster for a test file, with the contract suite's users signed in. */
export function setUpCluster() {
  let requestCount = 0;

  runAgainst(async () => {
    const server = await startRealServer({TRUST_PROXY: 'loopback'});
    cluster.server = server;
    cluster.processes = [server, await server.startProcess()];
    cluster.pool = new Pool({connectionString: server.databaseUrl});
    return {
      admin: server.admin,
      fetch(path, init) {
        const {url} = cluster.processes[requestCount++ % cluster.processes.length];
        return fetch(url + path, init);
      },
      async stop() {
        await cluster.pool.end();
        await server.close();
      },
    };
  });
}

export async function queryDatabase(statement: string, values?: unknown[]) {
  return (await cluster.pool.query(statement, values)).rows;
}

async function countLockWaiters() {
  const waiters = await queryDatabase(
    `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return waiters.length;
}

/** Holds the write lock until `sendRequests` has an open transaction in every process. */
export async function overlapTransactions<T>(sendRequests: () => Promise<T>): Promise<T> {
  const client = await cluster.pool.connect();
  await client.query('begin; select from clock for update');
  const responses = sendRequests();
  try {
    await waitUntil(async () => (await countLockWaiters()) === cluster.processes.length);
  } finally {
    await client.query('rollback');
    client.release();
  }
  return responses;
}
