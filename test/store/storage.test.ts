import {shiftDate} from '@leadline/domain';
import {StorageFailure} from '../../src/services/storage';
import {FORMAT_VERSION} from '../../src/services/storage/migrations';
import {selectDeliveries} from '../../src/store';
import {createFakePhone, fakeJpeg, fakePng} from '../fakeDevice';
import {failStorage} from '../support/deviceSpies';
import {aReport, createFirm} from '../support/firm';
import {launchStore} from '../support/store';
import formatVersion1 from './fixtures/formatVersion1.json';
import {createFixture} from './support';

let app;

beforeEach(async () => {
  app = await createFixture('amira');
  app.phone.setConnected(false);
  await app.save('reports', aReport());
});

describe.each(['session', 'outbox/amira', 'forms/amira', 'cache/amira/projects'])(
  'a failed read of %s at launch',
  key => {
    let storedBefore, readSpy;

    beforeEach(async () => {
      storedBefore = new Map(app.phone.stored);
      readSpy = failStorage(app.phone, 'getItem', new RegExp(`^${key}`));
      await app.relaunch();
    });

    test('is reported', () => {
      expect(app.phase).toEqual({name: 'unreadable'});
    });

    test('overwrites nothing', () => {
      expect(app.phone.stored).toEqual(storedBefore);
    });

    test('leaves the outbox intact after Retry', async () => {
      readSpy.mockRestore();
      await app.launcher.start();
      await app.reconnect();
      expect(app.api.tables.reports.report).toBeDefined();
    });
  },
);

test('a save that cannot be stored rejects and changes nothing', async () => {
  failStorage(app.phone, 'setItem');
  await expect(app.save('reports', {id: 'report', hours: 9})).rejects.toBeInstanceOf(
    StorageFailure,
  );
  expect(app.getTable('reports').report.hours).toBe(8);
});

test('an acceptance that cannot be stored is replayed without a duplicate', async () => {
  const writeSpy = failStorage(app.phone, 'setItem', /^cache/);
  await app.reconnect();
  expect(app.state.link.fault).toBe('storage');
  writeSpy.mockRestore();
  await app.syncNow();
  expect(app.outbox).toMatchObject({items: [], notices: []});
  expect(app.api.history('reports', 'report')).toHaveLength(1);
});

describe('an outbox of more than 1 MB', () => {
  const text = '測深儀🌊'.repeat(1000);
  const buildLongReport = index =>
    aReport({
      id: `long-${index}`,
      date: shiftDate('2025-04-01', index),
      description: text,
      workSummary: text,
      recommendations: text,
    });

  beforeEach(async () => {
    for (let index = 0; index < 30; index++) {
      await app.save('reports', buildLongReport(index));
    }
  });

  test('is stored in values well below 1 MB', () => {
    const sizes = [...app.phone.stored.values()].map(value => Buffer.byteLength(value));
    expect(sizes.reduce((sum, size) => sum + size)).toBeGreaterThan(1_000_000);
    expect(Math.max(...sizes)).toBeLessThan(610_000);
  });

  test('is read back unchanged', async () => {
    const {outbox} = app;
    await app.relaunch();
    expect(app.outbox).toEqual(outbox);
  });

  test('is left as it was when storage fills up during a write', async () => {
    const storedBefore = new Map(app.phone.stored);
    const {setItem} = app.phone.device.storage;
    jest
      .spyOn(app.phone.device.storage, 'setItem')
      .mockImplementationOnce(setItem)
      .mockRejectedValue(new Error('Full'));
    await expect(app.save('reports', buildLongReport(30))).rejects.toBeInstanceOf(StorageFailure);
    expect([...app.phone.stored.keys()]).toEqual([...storedBefore.keys()]);
  });
});

test('every stored value carries the format version', () => {
  const versions = [...app.phone.stored.values()].map(value => JSON.parse(value)._persist.version);
  expect(new Set(versions)).toEqual(new Set([FORMAT_VERSION]));
});

test('a value from a newer release is reported as unreadable', async () => {
  const value = {_persist: {version: FORMAT_VERSION + 1}, renamedItems: []};
  app.phone.stored.set('outbox/amira', JSON.stringify(value));
  await app.relaunch();
  expect(app.phase).toEqual({name: 'unreadable'});
});

// Phones hold this format. Never regenerate the fixture: add a migration instead.
describe('state stored in format version 1', () => {
  let api, phone, store;

  beforeEach(async () => {
    ({api} = await createFirm());
    phone = createFakePhone(api);
    phone.isConnected = false;
    for (const [key, value] of Object.entries(formatVersion1.storage)) {
      phone.stored.set(key, value);
    }
    for (const [name, base64] of Object.entries(formatVersion1.files)) {
      phone.kept.set(name, {bytes: Buffer.from(base64, 'base64'), keptAt: 0});
    }
    const {accessToken, refreshToken} = api.as('amira').signIn();
    phone.secret = JSON.stringify({...formatVersion1.keychain, accessToken, refreshToken});
    store = await launchStore(phone);
  });

  test('opens with its cache', () => {
    expect(store.table('projects').harbour.code).toBe('MS-014');
  });

  test('opens with its outbox', () => {
    expect(selectDeliveries(store.state)).toEqual({
      'reports/refused': 'refused',
      'expenses/expense': 'waiting',
      'timesheets/sheet': 'waiting',
      'signatures/prepared_by': 'waiting',
    });
  });

  test('opens with its notices', () => {
    expect(store.outbox.notices).toMatchObject([
      {kind: 'lost', record: {workSummary: 'Written at sea'}},
    ]);
  });

  test('opens with its form drafts', () => {
    expect(store.state.stored.forms.drafts['report/new'].values).toEqual({hours: '7,5'});
  });

  test('sends its queued records and files', async () => {
    phone.setConnected(true);
    await store.workspace.syncNow();
    expect(api.tables.expenses.expense.status).toBe('submitted');
    expect(api.tables.timesheets.sheet.status).toBe('prepared');
    expect([...api.files.values()]).toEqual([fakePng('prepared_by'), fakeJpeg('taxi')]);
  });
});
