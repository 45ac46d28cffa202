import {admin} from '../support/firm';
import {refusal, syncClock} from '../support/refusals';
import {CALLERS, hireCallers, WAYS} from './callers';
import {arrange} from './calls';
import {ACCESS} from './table';

const NAMES = Object.keys(CALLERS);

const fitsInBatch = route => !/^POST|^GET \/(health|activity|media)/.test(route);

async function collectStatuses(route, subject, send) {
  const statuses = {};
  let call;
  let clock;
  for (const [name, caller] of Object.entries(CALLERS)) {
    if (!call) {
      call = await arrange(route, subject);
      clock = await syncClock();
    }
    const {status, body} = await call(caller, send);
    statuses[name] = status;

    if (status >= 400) {
      expect({name, hasRecord: 'record' in body}).toEqual({name, hasRecord: status === 409});
      expect(body.code === 'deactivated').toBe(name === 'deactivated');
    }
    if (status === 409) {
      const visibleRecords = await caller.list(route.split('/')[1]);
      expect(visibleRecords).toContainEqual(body.record);
    }
    if (!route.startsWith('GET') && (await syncClock()) !== clock) {
      statuses[name] = status < 400 ? status : `${status} with a stored change`;
      call = undefined;
    }
  }
  return statuses;
}

describe('the access table', () => {
  beforeAll(hireCallers);

  describe.each(Object.entries(WAYS))('%s', (way, send) => {
    const rows = ACCESS.filter(([route]) => way === 'directly' || fitsInBatch(route));

    test.each(rows)('%s %s', async (route, subject, ...statuses) => {
      const expected = Object.fromEntries(NAMES.map((name, column) => [name, statuses[column]]));

      expect(await collectStatuses(route, subject, send)).toEqual(expected);
    });
  });

  test('a batch carries no other route, even for an administrator', async () => {
    const calls = ACCESS.map(([route]) => route)
      .filter(route => !fitsInBatch(route))
      .map(route => route.replace(/{\w+}/, admin.id).split(' '))
      .map(([method, path]) => ({method, path}));

    expect(await admin.batch(calls)).toMatchObject(calls.map(() => refusal(404)));
  });
});
