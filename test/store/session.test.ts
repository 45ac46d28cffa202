import {DAY_MS} from '@leadline/domain';
import {StorageFailure} from '../../src/services/storage';
import {selectChangeCounts} from '../../src/store';
import {failStorage, interceptRequests} from '../support/deviceSpies';
import {aReport, aTimesheet} from '../support/firm';
import {settle} from '../support/store';
import {advanceClock, createFixture, listRequests} from './support';

let app;

beforeEach(async () => {
  app = await createFixture('amira');
});

describe('signing out with three changes pending', () => {
  beforeEach(async () => {
    app.phone.setConnected(false);
    await app.save('reports', aReport());
    await app.save('timesheets', aTimesheet());
    await app.saveExpenseWithPhotos(['taxi']);
    expect(selectChangeCounts(app.state).pending).toBe(3);
    await app.launcher.signOut();
    app.phone.setConnected(true);
  });

  test('clears the tokens and the cache', () => {
    expect(app.phone.secret).toBeNull();
    expect([...app.phone.stored.keys()].sort()).toEqual(['forms/amira', 'outbox/amira']);
  });

  test('neither shows nor sends them for another user', async () => {
    await app.signIn('joel');
    expect(app.outbox.items).toEqual([]);
    expect(app.api.tables.reports).toEqual({});
    expect(app.api.files.size).toBe(0);
  });

  test('sends them when their user signs in after another', async () => {
    await app.signIn('joel');
    await app.launcher.signOut();
    await app.signIn('amira');
    expect(app.api.tables).toMatchObject({
      reports: {report: {authorId: 'amira'}},
      timesheets: {sheet: {ownerId: 'amira'}},
      expenses: {expense: {userId: 'amira', receiptKeys: [...app.api.files.keys()]}},
    });
  });
});

test('a sign-out that cannot be stored is reported and leaves the user signed in', async () => {
  failStorage(app.phone, 'removeItem');
  await expect(app.launcher.signOut()).rejects.toBeInstanceOf(StorageFailure);
  expect(app.phase.name).toBe('signedIn');
});

describe('five calls that get 401 at once', () => {
  const sendCalls = () => Promise.allSettled(Array.from({length: 5}, () => app.workspace.api.me()));

  beforeEach(() => app.api.expireTokens('access'));

  test('share one refresh and are retried', async () => {
    const results = await sendCalls();
    expect(results.map(result => result.status)).toEqual(Array(5).fill('fulfilled'));
    expect(listRequests(app.api, '/auth/refresh')).toHaveLength(1);
  });

  test('leave the user signed in when the refresh reply is lost', async () => {
    app.api.fail('lost_reply', {times: 1, on: 'POST /auth/refresh'});
    await sendCalls();
    expect(listRequests(app.api, '/auth/refresh')).toHaveLength(1);
    await expect(app.workspace.api.me()).resolves.toMatchObject({user: {id: 'amira'}});
  });
});

test('a refreshed token that expires before its request arrives signs nobody out', async () => {
  app.api.expireTokens('access');
  interceptRequests(app.phone, url => {
    if (url.endsWith('/batch')) {
      advanceClock(20 * 60_000);
    }
  });
  await app.syncNow();
  await settle();
  expect(app.phase.name).toBe('signedIn');
});

test('a keychain failure during a refresh is reported as a storage fault', async () => {
  app.api.expireTokens('access');
  jest.spyOn(app.phone.device.keychain, 'write').mockRejectedValueOnce(new Error('Locked'));
  await app.syncNow();
  expect(app.state.link.fault).toBe('storage');
  await app.syncNow();
  expect(app.state.link.fault).toBeNull();
});

test('tokens are stored in the keychain only', async () => {
  app.api.expireTokens('access');
  await app.syncNow();
  const {accessToken, refreshToken} = JSON.parse(app.phone.secret);
  const storageAndState = JSON.stringify([[...app.phone.stored], app.state]);
  expect(storageAndState).not.toContain(accessToken);
  expect(storageAndState).not.toContain(refreshToken);
});

test('60 days of offline work sync without another sign-in', async () => {
  app.phone.setConnected(false);
  for (let day = 1; day <= 60; day++) {
    const date = new Date().toISOString().slice(0, 10);
    advanceClock(DAY_MS);
    await app.relaunch();
    await app.save('reports', aReport({id: `report-${day}`, date}));
  }
  await app.reconnect();
  expect(Object.keys(app.api.tables.reports)).toHaveLength(60);
  expect(listRequests(app.api, '/auth/login')).toHaveLength(1);
});

describe.each([
  ['ended', api => api.expireTokens('refresh')],
  ['deactivated', api => api.as('helen').put('users', {id: 'amira', active: false})],
])('a sign-in that the server reports as %s', (reason, endSignIn) => {
  beforeEach(async () => {
    await endSignIn(app.api);
    await app.save('reports', aReport());
    await settle();
  });

  test('signs the user out with that reason', () => {
    expect(app.phase).toEqual({name: 'signedOut', reason});
  });

  test('clears the tokens and the cache', () => {
    expect(app.phone.secret).toBeNull();
    expect([...app.phone.stored.keys()].sort()).toEqual(['forms/amira', 'outbox/amira']);
  });

  test('keeps unsent work for the next sign-in', async () => {
    await app.api.as('helen').put('users', {id: 'amira', active: true});
    await app.signIn();
    expect(app.api.tables.reports.report).toBeDefined();
  });
});

describe('an erased user’s unsent work', () => {
  const listKeysAndFiles = () => [...app.phone.stored.keys(), ...app.phone.kept.keys()];

  beforeEach(async () => {
    await app.api.as('amira').put('deletion-requests', {id: 'request'});
    app.phone.setConnected(false);
    await app.saveExpenseWithPhotos(['taxi']);
    // This length makes storage split the value into part keys.
    await app.workspace.keepFormDraft('reports/new', {values: 'x'.repeat(250_000), mediaKeys: []});
    await app.api.as('helen').put('deletion-requests', {id: 'request', status: 'done'});
  });

  test('is deleted from their device at its next sync', async () => {
    await app.reconnect();
    await settle();

    expect(app.phase).toEqual({name: 'signedOut', reason: 'erased'});
    expect(listKeysAndFiles()).toEqual([]);
  });

  test('is deleted on retry after a storage failure', async () => {
    jest.spyOn(app.phone.device.files, 'remove').mockRejectedValueOnce(new Error('EIO'));

    await app.reconnect();
    await settle();

    expect(listKeysAndFiles()).toEqual([]);
  });

  test('is deleted from a shared device when another user syncs', async () => {
    await app.launcher.signOut();
    app.phone.setConnected(true);

    await app.signIn('joel');

    expect(listKeysAndFiles().join()).not.toContain('amira');
  });
});

test('a deactivated user’s unsent work survives another user’s sync', async () => {
  await app.api.as('helen').put('users', {id: 'amira', active: false});
  await app.save('reports', aReport());
  await settle();

  await app.signIn('joel');

  expect(app.phone.stored.get('outbox/amira')).toContain(aReport().description);
});

test('queued work waits without a refusal until a temporary password is changed', async () => {
  const {accessToken} = app.api.as('helen').signIn();
  const response = await app.api.fetch(`${app.api.url}/users/amira/password-reset`, {
    method: 'POST',
    headers: {Authorization: `Bearer ${accessToken}`},
  });
  const {temporaryPassword} = await response.json();
  await app.saveExpenseWithPhotos(['taxi']);
  await settle();
  await app.launcher.signIn({email: 'amira@leadline.test', password: temporaryPassword});
  await app.syncNow();

  const newPassword = 'a much longer password';
  await app.workspace.api.changePassword({currentPassword: temporaryPassword, newPassword});
  await app.syncNow();
  expect(app.api.tables.expenses.expense).toBeDefined();
});
