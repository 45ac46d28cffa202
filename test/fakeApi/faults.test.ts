import {createFakeApi} from '.';

const PROJECT = {id: 'p1', code: 'MS-001', name: 'Berth', client: 'Port', startDate: '2026-01-05'};

function setUp(settings?) {
  const api = createFakeApi(settings);
  api.addUser({id: 'mia', role: 'manager'});
  const {accessToken, refreshToken} = api.as('mia').signIn();
  const headers = {Authorization: `Bearer ${accessToken}`, 'Content-Type': 'application/json'};
  const send = (method, path, body?, signal?) =>
    api.fetch(api.url + path, {method, headers, body: JSON.stringify(body), signal});
  const refresh = () => send('POST', '/auth/refresh', {refreshToken});
  return {api, headers, send, refresh, save: () => send('PUT', '/projects/p1', PROJECT)};
}

afterEach(() => jest.useRealTimers());

test('with no connection nothing is stored, and with a lost reply it is', async () => {
  const {api, save} = setUp();
  api.fail('no_connection', {times: 1});
  api.fail('lost_reply', {times: 1});

  await expect(save()).rejects.toThrow('Network request failed');
  expect(api.tables.projects).toEqual({});
  await expect(save()).rejects.toThrow('Network request failed');
  expect(api.history('projects', 'p1')).toMatchObject([{event: 'created', byUserId: 'mia'}]);
});

test('a status or a captive portal answers in place of the server until it is healed', async () => {
  const {api, save, send} = setUp();
  api.fail(503, {on: 'PUT /projects'});
  api.fail('captive_portal', {on: 'GET /health'});

  expect((await save()).status).toBe(503);
  expect(await (await send('GET', '/health')).text()).toContain('<!doctype html>');
  expect((await send('GET', '/me')).status).toBe(200);
  api.heal();
  expect((await save()).status).toBe(200);
});

test('a conflict strikes one write of a batch and carries the stored record', async () => {
  const {api, send} = setUp();
  const stored = await api.as('mia').put('projects', PROJECT);
  api.fail('conflict', {times: 1});
  const call = {method: 'PUT', path: '/projects/p1', body: {...PROJECT, baseVersion: 1}};

  const {replies} = await (await send('POST', '/batch', {calls: [call, call]})).json();

  expect(replies).toMatchObject([{status: 409, body: {record: stored}}, {status: 200}]);
});

test('a delay holds a request, and silence holds it until it is aborted', async () => {
  jest.useFakeTimers();
  const {api, save, send} = setUp();
  api.delay(5000);
  const saving = save();
  await jest.advanceTimersByTimeAsync(4999);
  expect(api.tables.projects).toEqual({});
  await jest.advanceTimersByTimeAsync(1);
  expect((await saving).status).toBe(200);

  api.fail('silence');
  const caller = new AbortController();
  const asking = send('GET', '/me', undefined, caller.signal);
  await jest.advanceTimersByTimeAsync(600_000);
  caller.abort();
  await expect(asking).rejects.toMatchObject({name: 'AbortError'});
});

test('transfers carry the same bytes up and down', async () => {
  const {api, headers} = setUp();
  const bytes = Buffer.from('%PDF-1.7');

  const {key} = JSON.parse((await api.upload({url: `${api.url}/media`, headers, bytes})).body);

  expect(api.files.get(key)).toEqual(bytes);
  expect(await api.download({url: `${api.url}/media/${key}`, headers})).toEqual({
    status: 200,
    bytes,
  });
});

test('tokens expire by the given clock, or when told to', async () => {
  let now = Date.parse('2026-01-05T08:00:00Z');
  const {api, send, refresh} = setUp({now: () => now});

  now += 15 * 60_000;
  expect((await send('GET', '/me')).status).toBe(401);
  expect((await refresh()).status).toBe(200);
  api.expireTokens('refresh', 'mia');
  expect((await refresh()).status).toBe(401);
});

test('a restore drops later work, ends sign-ins and names a new epoch', async () => {
  const {api, save, send, refresh} = setUp();
  const {epoch} = await (await send('GET', '/me')).json();
  const backup = api.snapshot();
  await save();

  api.restore(backup);

  expect(api.tables.projects).toEqual({});
  const refusal = await (await refresh()).json();
  expect(refusal).toMatchObject({code: 'signed_out', epoch: expect.any(String)});
  expect(refusal.epoch).not.toBe(epoch);
});
