import {selectChangeCounts, selectDeliveries} from '../../src/store';
import {createFakePhone, fakeJpeg} from '../fakeDevice';
import {anExpense, aReport, createFirm} from '../support/firm';
import {launchStore, signedInStore} from '../support/store';

let firm, api, phone, app;

async function startOffline(person) {
  firm = await createFirm();
  api = firm.api;
  phone = createFakePhone(api);
  app = await signedInStore(phone, firm[person]);
  phone.setConnected(false);
}

async function reconnect() {
  phone.setConnected(true);
  await app.workspace.syncNow();
}

async function claimWithPhoto() {
  const key = await app.workspace.keepFile(phone.addTemporary(fakeJpeg('taxi')), 'jpg');
  await app.workspace.save('expenses', anExpense({receiptKeys: [key]}));
  await app.workspace.save('expenses', {id: 'expense', status: 'submitted'});
  return key;
}

test('an expense, its photo and its submission are one change that survives a relaunch', async () => {
  await startOffline('amira');
  const key = await claimWithPhoto();
  await app.launcher.stop();
  phone.temporary.clear();
  app = await launchStore(phone);
  expect(selectChangeCounts(app.state).pending).toBe(1);

  await reconnect();
  expect(selectChangeCounts(app.state)).toEqual({pending: 0, needingAttention: 0});
  expect(api.tables.expenses.expense).toMatchObject({status: 'submitted', version: 1});
  expect(api.files.get(key)).toEqual(fakeJpeg('taxi'));
});

test.each(['POST /media', 'PUT /expenses'])('a lost reply to %s duplicates nothing', async on => {
  await startOffline('amira');
  await claimWithPhoto();
  api.fail('lost_reply', {times: 1, on});
  await reconnect();
  await app.workspace.syncNow();

  expect(app.outbox).toMatchObject({items: [], notices: []});
  expect(api.history('expenses', 'expense')).toHaveLength(1);
  expect(api.files.size).toBe(1);
});

test('a form left open while its own save is accepted saves again without a conflict', async () => {
  await startOffline('amira');
  const {version} = await app.workspace.save('reports', aReport());
  await reconnect();
  await app.workspace.save('reports', {id: 'report', version, hours: 9});
  await app.workspace.syncNow();

  expect(api.tables.reports.report.hours).toBe(9);
  expect(app.outbox.notices).toEqual([]);
});

test('an edit that loses to a submission keeps its text in a notice', async () => {
  await startOffline('amira');
  await app.workspace.save('reports', aReport());
  await reconnect();
  phone.setConnected(false);
  await api.as('amira').put('reports', {id: 'report', status: 'submitted'});
  await app.workspace.save('reports', {id: 'report', workSummary: 'Written at sea'});
  await reconnect();

  expect(app.table('reports').report.status).toBe('submitted');
  expect(app.outbox.notices).toMatchObject([
    {kind: 'lost', record: {workSummary: 'Written at sea'}},
  ]);
});

test('a project whose code was taken holds its reports until it gets a new one', async () => {
  await startOffline('tom');
  const project = {
    code: 'MS-020',
    name: 'Cable route',
    client: 'Nordlink',
    startDate: '2025-01-01',
  };
  await app.workspace.save('projects', {...project, id: 'cable'});
  await app.workspace.save('reports', aReport({projectId: 'cable'}));
  await app.workspace.save('expenses', anExpense());
  await api.as('priya').put('projects', {...project, id: 'other', code: 'ms-020'});
  await reconnect();
  expect(selectDeliveries(app.state)).toEqual({
    'projects/cable': 'refused',
    'reports/report': 'blocked',
  });

  await app.workspace.save('projects', {id: 'cable', code: 'MS-021'});
  await app.workspace.syncNow();
  expect(app.outbox.items).toEqual([]);
  expect(api.tables.reports.report.projectCode).toBe('MS-021');
});
