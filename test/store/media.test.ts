import {DOWNLOADS_CAP_BYTES} from '../../src/store/media';
import {fakeJpeg, fakePng} from '../fakeDevice';
import {anExpense, aReport, aTimesheet} from '../support/firm';
import {signOnServer} from '../support/remoteEdits';
import {settle} from '../support/store';
import {advanceClock, createFixture, listRequests} from './support';

let app;

beforeEach(async () => {
  app = await createFixture('amira');
});

const listUploadedFiles = () => listRequests(app.api, '/media').map(request => request.file);
const listStoredKeys = () => [...app.phone.kept.keys()].map(name => name.split('/').at(-1));
const sleep = delayMs => new Promise(resolve => setTimeout(resolve, delayMs));

/** Runs `beforeUpload` with each upload request before it reaches the server. */
function interceptUploads(beforeUpload) {
  const {transfers} = app.phone.device;
  const {upload} = transfers;
  transfers.upload = async request => {
    await beforeUpload(request);
    return upload(request);
  };
}

async function addReceiptsOnServer(labels) {
  const receiptKeys = labels.map(label => app.api.as('amira').upload(fakeJpeg(label)));
  await app.api.as('amira').put('expenses', anExpense({id: 'remote', receiptKeys}));
  await app.syncNow();
  return receiptKeys;
}

describe('uploads', () => {
  test('the same bytes arrive after a relaunch, an emptied cache and moved documents', async () => {
    app.phone.setConnected(false);
    const [key] = await app.saveExpenseWithPhotos(['taxi']);
    app.phone.temporary.clear();
    app.phone.moveDocuments();
    await app.relaunch();
    await app.reconnect();
    expect(app.api.files.get(key)).toEqual(fakeJpeg('taxi'));
  });

  test('an upload times out after 90 s without progress and is retried', async () => {
    app.api.fail('silence', {times: 1, on: 'POST /media'});
    await app.saveExpenseWithPhotos(['taxi']);
    await jest.advanceTimersByTimeAsync(89_000);
    expect(listUploadedFiles()).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(2000);
    expect(app.api.tables.expenses.expense).toBeDefined();
  });

  test('a slow upload that keeps making progress does not time out', async () => {
    interceptUploads(async ({onProgress}) => {
      for (let minute = 1; minute <= 10; minute++) {
        await sleep(60_000);
        onProgress(minute / 10);
      }
    });
    await app.saveExpenseWithPhotos(['taxi']);
    await jest.advanceTimersByTimeAsync(601_000);
    expect(app.api.tables.expenses.expense).toBeDefined();
  });

  test('a finished file is not sent again after a relaunch', async () => {
    app.api.fail('silence', {times: 1, on: 'POST /media'});
    await app.saveExpenseWithPhotos(['stalled', 'finished']);
    await settle();
    await app.relaunch();
    await app.syncNow();
    expect(listUploadedFiles()).toEqual(['stalled', 'finished', 'stalled'].map(fakeJpeg));
  });

  test('a report is sent while an earlier expense waits for its photo', async () => {
    app.api.fail('silence', {on: 'POST /media'});
    await app.saveExpenseWithPhotos(['taxi']);
    await settle();
    await app.save('reports', aReport());
    await settle();
    expect(app.outbox.items.map(item => item.entity)).toEqual(['expenses']);
  });

  test('a signature is uploaded before queued photos', async () => {
    interceptUploads(() => sleep(10_000));
    await app.saveExpenseWithPhotos(['1', '2', '3', '4', '5']);
    await settle();
    await app.save('timesheets', aTimesheet());
    await app.signSheet('prepared_by');
    await jest.advanceTimersByTimeAsync(20_000);
    expect(app.api.tables.timesheets.sheet.status).toBe('prepared');
    expect(app.api.tables.expenses).toEqual({});
  });

  test('a file that always fails does not block other files', async () => {
    app.phone.setConnected(false);
    const [failingKey] = await app.saveExpenseWithPhotos(['failing']);
    await app.saveExpenseWithPhotos(['1', '2', '3'], {id: 'other'});
    interceptUploads(({fileName}) =>
      fileName === failingKey ? Promise.reject(new Error('Connection reset')) : sleep(1000),
    );
    app.phone.setConnected(true);
    await jest.advanceTimersByTimeAsync(3500);
    expect(Object.keys(app.api.tables.expenses)).toEqual(['other']);
  });

  test('a captive portal that answers an upload with JSON refuses nothing', async () => {
    const response = {status: 200, body: '{"captive":true}'};
    jest.spyOn(app.phone.device.transfers, 'upload').mockResolvedValueOnce(response);
    await app.saveExpenseWithPhotos(['taxi']);
    await jest.advanceTimersByTimeAsync(1000);
    expect(app.api.tables.expenses.expense).toBeDefined();
  });

  test('a file that the server rejects stops its record with the reason', async () => {
    const key = await app.keepFile(Buffer.from('text'), 'jpg');
    await app.save('expenses', anExpense({receiptKeys: [key]}));
    await app.syncNow();
    expect(app.outbox.items).toMatchObject([{refusal: {code: 'file_type'}}]);
  });

  test('a file that is on neither the device nor the server stops its record', async () => {
    app.phone.setConnected(false);
    await app.saveExpenseWithPhotos(['taxi']);
    app.phone.kept.clear();
    app.phone.setConnected(true);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(app.outbox.items).toMatchObject([{refusal: {code: 'file_missing'}}]);
  });

  test('an edit does not need a local copy of a receipt from another device', async () => {
    await addReceiptsOnServer(['taxi']);
    await app.api.as('amira').put('expenses', {id: 'remote', receiptKeys: []});
    const {version, receiptKeys} = app.getTable('expenses').remote;
    await app.syncNow();
    advanceClock(1000);
    await app.save('expenses', {id: 'remote', version, receiptKeys, amount: 15});
    await app.syncNow();
    expect(app.api.tables.expenses.remote).toMatchObject({receiptKeys, amount: 15});
  });

  test('a pull does not overwrite an edit that waits for its photo', async () => {
    await addReceiptsOnServer([]);
    app.api.fail('no_connection', {on: 'POST /media'});
    await app.saveExpenseWithPhotos(['taxi'], {id: 'remote', amount: 15});
    await app.api.as('amira').put('expenses', {id: 'remote', amount: 18});
    await app.syncNow();
    expect(app.state.stored.cache.tables.expenses.remote.amount).toBe(18);
    expect(app.getTable('expenses').remote.amount).toBe(15);
  });
});

describe('downloads', () => {
  test('signature images are prefetched for offline signing', async () => {
    await app.api.as('joel').put('timesheets', aTimesheet());
    const {imageKey} = await signOnServer(app.api, 'joel', 'prepared_by');
    await app.syncNow();
    app.phone.setConnected(false);
    expect(app.phone.bytesAt(await app.workspace.openFile(imageKey))).toEqual(
      fakePng('prepared_by'),
    );
  });

  test('signature images are fetched one at a time', async () => {
    await app.api.as('joel').put('timesheets', aTimesheet());
    await signOnServer(app.api, 'joel', 'prepared_by');
    await signOnServer(app.api, 'tom', 'approved_by');
    app.api.fail('silence', {on: 'GET /media'});
    void app.syncNow();
    await settle();
    expect(app.api.requests.filter(({path}) => path.startsWith('/media/'))).toHaveLength(1);
  });

  test('a captive portal’s page is not stored as a receipt', async () => {
    const [key] = await addReceiptsOnServer(['taxi']);
    app.api.fail('captive_portal', {times: 1});
    await expect(app.workspace.openFile(key)).rejects.toThrow();
    expect(listStoredKeys()).toEqual([]);
  });

  test('the size cap evicts the oldest downloads and never an unsent file', async () => {
    const downloadedKeys = await addReceiptsOnServer(['oldest', 'middle', 'newest']);
    app.api.fail(422, {on: 'POST /media'});
    const unsentKeys = await app.saveExpenseWithPhotos(['1', '2', '3']);
    for (const key of downloadedKeys) {
      await app.workspace.openFile(key);
    }
    const {files} = app.phone.device;
    const {list} = files;
    files.list = async directory =>
      (await list(directory)).map(file => ({...file, size: DOWNLOADS_CAP_BYTES / 2}));
    await app.syncNow();
    expect(listStoredKeys()).toEqual([...unsentKeys, ...downloadedKeys.slice(1)]);
  });

  test('signing out removes downloads and keeps unsent files', async () => {
    const [downloadedKey] = await addReceiptsOnServer(['hotel']);
    await app.workspace.openFile(downloadedKey);
    app.phone.setConnected(false);
    const unsentKeys = await app.saveExpenseWithPhotos(['taxi']);
    await app.launcher.signOut();
    expect(listStoredKeys()).toEqual(unsentKeys);
  });

  test('a sync that outlasts a sign-out does not delete the next sign-in’s photos', async () => {
    await app.api.as('joel').put('timesheets', aTimesheet());
    await signOnServer(app.api, 'joel', 'prepared_by');
    const {transfers} = app.phone.device;
    const {download} = transfers;
    jest.spyOn(transfers, 'download').mockImplementationOnce(async request => {
      await sleep(20_000);
      return download(request);
    });
    void app.syncNow();
    await settle();
    await app.launcher.signOut();
    await app.signIn();
    app.api.fail('no_connection', {on: 'POST /media'});
    const [key] = await app.saveExpenseWithPhotos(['taxi']);
    await jest.advanceTimersByTimeAsync(20_000);
    expect(listStoredKeys()).toContain(key);
  });
});
