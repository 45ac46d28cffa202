import {manager} from '../../contract/support/firm';
import {idsOf} from '../../contract/support/records';
import {activeProject} from '../../contract/support/work';
import {waitUntil} from '../../support/waitUntil';
import {cluster, queryDatabase} from '../support/cluster';
import {startWriters} from '../support/writers';

const WRITER_COUNT = 16;

/** Ends only the server processes' connections to the cluster's own database. */
const terminateConnections = () =>
  queryDatabase(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and application_name = 'leadline'`,
  );

describe('with 16 writers on two processes', () => {
  let project, writers, replacement;

  beforeAll(async () => {
    replacement = await cluster.server.startProcess();
  });

  beforeEach(async () => {
    project = await activeProject();
    writers = startWriters(project, WRITER_COUNT);
  });

  afterEach(() => writers.stop());

  async function expectEveryWriteStoredOnce() {
    const expenses = await manager.list('expenses', {projectId: project.id});
    expect(idsOf(expenses)).toEqual(writers.acknowledgedIds.sort());
    expect(expenses.filter(expense => expense.version !== 1)).toEqual([]);
    expect(writers.errorStatuses.filter(status => status < 500)).toEqual([]);
  }

  test('a paging reader receives every row once', async () => {
    const received = [];
    let since = new Date(0).toISOString();
    async function pullChanges() {
      const {records, cursor} = await manager.pull('expenses', {projectId: project.id, since});
      received.push(...records);
      since = cursor;
    }

    // More than one page is waiting when the reader starts.
    await writers.waitForWrites(600);
    while (writers.acknowledgedIds.length < 1200) {
      await pullChanges();
    }
    await writers.stop();
    await pullChanges();

    expect(idsOf(received)).toEqual(writers.acknowledgedIds.sort());
  });

  test('terminating the database connections loses no acknowledged write', async () => {
    for (let round = 0; round < 2; round++) {
      const previousErrorCount = writers.errorStatuses.length;
      await waitUntil(async () => {
        await terminateConnections();
        return writers.errorStatuses.length > previousErrorCount;
      });
      await writers.waitForWrites(100);
    }
    await writers.stop();

    await expectEveryWriteStoredOnce();
  });

  test('killing both processes loses no acknowledged write', async () => {
    await writers.waitForWrites(100);

    await Promise.all(cluster.processes.map(process => process.stop('SIGKILL')));
    cluster.processes = [replacement];
    await writers.waitForWrites(100);
    await writers.stop();

    expect(writers.errorStatuses).toContain(503);
    await expectEveryWriteStoredOnce();
  });
});
