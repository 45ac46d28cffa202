import {selectIsOnline} from '../../src/store';
import {interceptRequests} from '../support/deviceSpies';
import {aReport} from '../support/firm';
import {createFixture} from './support';

let app;

beforeEach(async () => {
  app = await createFixture('amira');
});

/** Returns an array that receives the time of each later request, in seconds from now. */
function recordRequestTimes() {
  const startTime = Date.now();
  const times = [];
  interceptRequests(app.phone, () => times.push((Date.now() - startTime) / 1000));
  return times;
}

describe.each(['no_connection', 'captive_portal', 408, 429, 500, 503])('fault %s', fault => {
  beforeEach(() => app.api.fail(fault));

  test('is retried after 1, 5 and 30 s, then once a minute', async () => {
    const times = recordRequestTimes();
    await app.save('reports', aReport());
    await jest.advanceTimersByTimeAsync(160_000);
    expect(times).toEqual([0, 1, 6, 36, 96, 156]);
  });

  test('counts as offline', async () => {
    await app.save('reports', aReport());
    await app.syncNow();
    expect(selectIsOnline(app.state)).toBe(false);
  });

  test('leaves the write queued without a refusal', async () => {
    await app.save('reports', aReport());
    await app.syncNow();
    expect(app.outbox.items.map(item => item.refusal)).toEqual([undefined]);
  });
});

test('reconnecting syncs at once and restarts the retry delays', async () => {
  app.api.fail(503);
  await app.save('reports', aReport());
  await jest.advanceTimersByTimeAsync(40_000);
  const times = recordRequestTimes();
  app.phone.setConnected(false);
  app.phone.setConnected(true);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(times).toEqual([0, 1, 6]);
});

test('a link that returns without a connectivity event is used within a minute', async () => {
  app.api.fail('no_connection');
  await app.save('reports', aReport());
  await jest.advanceTimersByTimeAsync(600_000);
  app.api.heal();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(app.api.tables.reports.report).toBeDefined();
  expect(selectIsOnline(app.state)).toBe(true);
});

test('a request without a response times out after 30 s and is retried', async () => {
  app.api.fail('silence', {times: 1});
  await app.save('reports', aReport());
  await jest.advanceTimersByTimeAsync(30_999);
  expect(app.outbox.items).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(app.outbox.items).toEqual([]);
});

test('a failed write is retried after 1 s while an upload is still running', async () => {
  app.api.fail('silence', {on: 'POST /media'});
  await app.saveExpenseWithPhotos(['taxi']);
  await jest.advanceTimersByTimeAsync(0);
  app.api.fail(503, {times: 1, on: 'PUT /reports'});
  await app.save('reports', aReport());
  await jest.advanceTimersByTimeAsync(1000);
  expect(app.api.tables.reports.report).toBeDefined();
});

test('an idle app makes one request a minute', async () => {
  const times = recordRequestTimes();
  await jest.advanceTimersByTimeAsync(180_000);
  expect(times).toEqual([60, 120, 180]);
});

test('nothing is sent after signing out', async () => {
  await app.launcher.signOut();
  await jest.advanceTimersByTimeAsync(0);
  const times = recordRequestTimes();
  await jest.advanceTimersByTimeAsync(180_000);
  expect(times).toEqual([]);
});
