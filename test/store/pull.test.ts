import {DAY_MS, shiftDate} from '@leadline/domain';
import {selectIsFirstLoad, selectUnloadedProjects} from '../../src/store';
import {fakeJpeg} from '../fakeDevice';
import {failStorage, interceptRequests, readStoredText} from '../support/deviceSpies';
import {anExpense, aReport, aTimesheet} from '../support/firm';
import {setAssignees, setRole, signOnServer} from '../support/remoteEdits';
import {settle} from '../support/store';
import {advanceClock, createFixture, failPages, listRequests} from './support';

let app;

const listIds = entity => Object.keys(app.getTable(entity)).sort();

async function addSubmittedReports(count: number) {
  for (let index = 0; index < count; index++) {
    const fields = {id: `r${index}`, date: shiftDate('2025-04-01', index), status: 'submitted'};
    await app.api.as('joel').put('reports', aReport(fields));
  }
}

/** Lets `batchCount` more batches through. Later ones fail until the returned spy is restored. */
function failAfterBatches(batchCount: number) {
  let remainingCount = batchCount;
  return interceptRequests(app.phone, url => {
    if (url.endsWith('/batch') && remainingCount-- <= 0) {
      throw new TypeError('Network request failed');
    }
  });
}

test('an interrupted first sync resumes from its last page after a relaunch', async () => {
  app = await createFixture('amira', {pageSize: 2});
  await app.launcher.signOut();
  await addSubmittedReports(8);
  const fetchSpy = failAfterBatches(3);
  await app.signIn();
  expect(selectIsFirstLoad(app.state)).toBe(true);

  fetchSpy.mockRestore();
  app.api.requests.length = 0;
  await app.relaunch();
  await settle();
  expect(listRequests(app.api, '/batch')).toHaveLength(1);
  expect(listIds('reports')).toHaveLength(8);
  expect(selectIsFirstLoad(app.state)).toBe(false);
});

describe('a first sync of four pages', () => {
  /** Returns the number of stored reports at the start of each batch. */
  async function signInWithLatency(latencyMs: number) {
    app = await createFixture('amira', {pageSize: 2});
    await app.launcher.signOut();
    await addSubmittedReports(8);
    const reportCounts = [];
    interceptRequests(app.phone, url => {
      if (url.endsWith('/batch')) {
        reportCounts.push(listIds('reports').length);
        advanceClock(latencyMs);
      }
    });
    await app.signIn();
    return reportCounts.slice(0, 4);
  }

  test('stores each page before the next request on a slow link', async () => {
    expect(await signInWithLatency(5000)).toEqual([0, 2, 4, 6]);
  });

  test('stores the pages together on a fast link', async () => {
    expect(await signInWithLatency(10)).toEqual([0, 0, 0, 0]);
    expect(listIds('reports')).toHaveLength(8);
  });
});

test('a promotion between two pages of a first sync pulls the older records too', async () => {
  app = await createFixture('amira', {pageSize: 2});
  await app.launcher.signOut();
  await app.api.as('joel').put('expenses', anExpense());
  await addSubmittedReports(4);
  const {network} = app.phone.device;
  const {fetch} = network;
  let batchCount = 0;
  jest.spyOn(network, 'fetch').mockImplementation(async (url, init) => {
    if (url.endsWith('/batch') && ++batchCount === 2) {
      await setRole(app.api, 'amira', 'manager');
    }
    return fetch(url, init);
  });

  await app.signIn();

  expect(listIds('expenses')).toEqual(['expense']);
});

test('returning a sheet whose signatures have not been pulled is refused', async () => {
  app = await createFixture('tom');
  await app.api.as('amira').put('timesheets', aTimesheet());
  await signOnServer(app.api, 'amira', 'prepared_by');
  failPages(app, 'signatures');
  await app.syncNow();
  const decision = {id: 'sheet', status: 'draft', statusReason: 'Wrong hours'};
  await expect(app.save('timesheets', decision)).rejects.toMatchObject({status: 409});
});

describe('a change of scope', () => {
  beforeEach(async () => {
    app = await createFixture('amira');
    await addSubmittedReports(1);
    await app.api.as('joel').put('expenses', anExpense());
    await app.save('reports', aReport({id: 'own'}));
    await app.syncNow();
  });

  test('a promotion pulls the older records that became visible', async () => {
    await setRole(app.api, 'amira', 'manager');
    await app.syncNow();
    expect(listIds('expenses')).toEqual(['expense']);
  });

  test('leaving a project drops all of its records except the user’s own', async () => {
    await setAssignees(app.api, ['joel']);
    await app.syncNow();
    await app.relaunch();
    expect(listIds('projects')).toEqual([]);
    expect(listIds('reports')).toEqual(['own']);
  });

  test('losing every role drops the cache', async () => {
    await setRole(app.api, 'amira', 'none');
    await app.save('reports', {id: 'own', hours: 9});
    await app.syncNow();
    expect(app.state.stored.cache.tables.reports).toEqual({});
    expect(listIds('users')).toEqual(['amira']);
  });

  test('losing every role keeps the outbox', async () => {
    await setRole(app.api, 'amira', 'none');
    await app.save('reports', {id: 'own', hours: 9});
    await app.syncNow();
    expect(app.outbox.items).toMatchObject([
      {record: {hours: 9}, refusal: {code: 'awaiting_access'}},
    ]);
  });

  test('records return when a scope change is interrupted and then reverted', async () => {
    await setRole(app.api, 'amira', 'none');
    const writeSpy = failStorage(app.phone, 'setItem', /users/);
    await app.syncNow();
    writeSpy.mockRestore();
    await setRole(app.api, 'amira', 'engineer');
    await app.relaunch();
    await app.syncNow();
    expect(listIds('reports')).toEqual(['own', 'r0']);
  });
});

describe('an erasure', () => {
  async function eraseJoel() {
    await app.api.as('joel').put('deletion-requests', {id: 'request'});
    await app.api.as('helen').put('deletion-requests', {id: 'request', status: 'done'});
    await app.syncNow();
  }

  beforeEach(async () => {
    app = await createFixture('helen');
    const card = {id: 'card', type: 'petrol', requestedLimit: 300, justification: 'Site visits'};
    await app.api.as('joel').put('card-applications', {...card, vehicleReg: 'SV21 XYZ'});
    await app.syncNow();
  });

  test('removes the user’s details from storage', async () => {
    expect(readStoredText(app.phone)).toContain('SV21 XYZ');
    await eraseJoel();
    expect(readStoredText(app.phone)).not.toMatch(/Joel Santos|joel@|SV21 XYZ/);
  });

  test('removes the downloaded receipts of erased expenses', async () => {
    const key = app.api.as('joel').upload(fakeJpeg('taxi'));
    await app.api.as('joel').put('expenses', anExpense({receiptKeys: [key]}));
    await app.syncNow();
    await app.workspace.openFile(key);
    await eraseJoel();
    expect(app.phone.kept.size).toBe(0);
  });

  test('removes the notices that hold the user’s records', async () => {
    await app.api.as('joel').put('card-applications', {id: 'card', status: 'cancelled'});
    await app.save('card-applications', {id: 'card', status: 'under_review'});
    await app.syncNow();
    expect(app.outbox.notices).toHaveLength(1);
    await eraseJoel();
    expect(readStoredText(app.phone)).not.toContain('SV21 XYZ');
  });

  test('removes the refused writes that hold the user’s records', async () => {
    app.api.addUser({role: 'engineer', email: 'taken@leadline.test'});
    await app.save('users', {id: 'joel', email: 'taken@leadline.test'});
    await app.syncNow();
    expect(app.outbox.items).toMatchObject([{refusal: {code: 'email_taken'}}]);
    await eraseJoel();
    expect(readStoredText(app.phone)).not.toContain('Joel Santos');
  });
});

test('the first role starts a first sync, which lasts until every page has arrived', async () => {
  app = await createFixture('amira');
  await setRole(app.api, 'amira', 'none');
  await app.syncNow();
  await setRole(app.api, 'amira', 'engineer');
  failPages(app, 'reports');

  await app.syncNow();

  expect(selectIsFirstLoad(app.state)).toBe(true);
});

describe('a project closed more than 90 days ago', () => {
  const listUnloadedIds = () => selectUnloadedProjects(app.state).map(project => project.id);

  beforeEach(async () => {
    app = await createFixture('tom', {pageSize: 2});
    await addSubmittedReports(3);
    await app.api.as('joel').put('expenses', anExpense({status: 'submitted'}));
    await app.save('projects', {id: 'harbour', status: 'completed'});
    await app.syncNow();
    for (let month = 0; month < 4; month++) {
      advanceClock(30 * DAY_MS);
      await app.syncNow();
    }
  });

  test('keeps only the records that await action on a signed-in device', () => {
    expect([listIds('reports'), listIds('expenses')]).toEqual([[], ['expense']]);
    expect(listUnloadedIds()).toEqual(['harbour']);
  });

  test('brings only the records that await action in a first sync', async () => {
    await app.launcher.signOut();
    await app.signIn();
    expect([listIds('reports'), listIds('expenses')]).toEqual([[], ['expense']]);
  });

  test('loads its other records on demand', async () => {
    await app.workspace.loadOldProjects(['harbour']);
    await app.syncNow();
    expect(listIds('reports')).toEqual(['r0', 'r1', 'r2']);
    expect(listUnloadedIds()).toEqual([]);
  });

  test('still counts as unloaded after an interrupted load', async () => {
    failAfterBatches(1);
    await expect(app.workspace.loadOldProjects(['harbour'])).rejects.toThrow();
    expect(listUnloadedIds()).toEqual(['harbour']);
  });

  test('counts as unloaded again when a resumed fresh pull drops its records', async () => {
    await setRole(app.api, 'tom', 'admin');
    const fetchSpy = failAfterBatches(1);
    await app.syncNow();
    fetchSpy.mockRestore();
    await app.workspace.loadOldProjects(['harbour']);
    await app.syncNow();
    expect(listIds('reports')).toEqual([]);
    expect(listUnloadedIds()).toEqual(['harbour']);
  });
});
