import {fakeJpeg} from '../fakeDevice';
import {aReport, aTimesheet} from '../support/firm';
import {setAssignees} from '../support/remoteEdits';
import {settle} from '../support/store';
import {advanceClock, createFixture} from './support';

let app, backup;

beforeEach(async () => {
  app = await createFixture('amira');
  await app.save('reports', aReport({id: 'backed-up', date: '2025-02-01'}));
  await app.syncNow();
  backup = app.api.snapshot();
  advanceClock(60_000);
});

/** A restore ends every sign-in. */
async function signInAfterRestore() {
  await app.reconnect();
  await settle();
  await app.relaunch();
  await app.signIn();
}

async function restoreBackup() {
  app.api.restore(backup);
  await signInAfterRestore();
}

async function resendMissing() {
  await app.workspace.resendMissing();
  await app.syncNow();
}

test('only the user’s own records that the backup lacks become notices', async () => {
  await app.api.as('joel').put('reports', aReport({id: 'colleague', status: 'submitted'}));
  await app.save('reports', aReport());
  await app.syncNow();
  await restoreBackup();
  expect(Object.keys(app.getTable('reports'))).toEqual(['backed-up']);
  expect(app.outbox.notices).toMatchObject([{kind: 'missing', record: {id: 'report'}}]);
});

test('an edit made after the backup is resent', async () => {
  await app.save('reports', {id: 'backed-up', hours: 11});
  await app.syncNow();
  await restoreBackup();
  await resendMissing();
  expect(app.api.tables.reports['backed-up'].hours).toBe(11);
  expect(app.outbox).toMatchObject({items: [], notices: []});
});

test('an approved expense is resent with its receipt, to be reviewed again', async () => {
  const [key] = await app.saveExpenseWithPhotos(['taxi'], {status: 'submitted'});
  await app.syncNow();
  await app.api.as('tom').put('expenses', {id: 'expense', status: 'approved'});
  await app.syncNow();
  await restoreBackup();
  await resendMissing();
  expect(app.api.tables.expenses.expense.status).toBe('submitted');
  expect(app.api.files.get(key)).toEqual(fakeJpeg('taxi'));
});

test('a timesheet is resent before its signature', async () => {
  await app.save('timesheets', aTimesheet());
  await app.signSheet('prepared_by');
  await app.syncNow();
  await restoreBackup();
  await resendMissing();
  expect(app.api.tables.timesheets.sheet.status).toBe('prepared');
});

test('a file that was uploaded after the backup is uploaded again for its queued record', async () => {
  app.api.fail('no_connection', {on: 'PUT /expenses'});
  const [key] = await app.saveExpenseWithPhotos(['taxi']);
  await app.syncNow();
  expect(app.outbox.uploadedKeys).toEqual([key]);
  app.api.heal();
  await restoreBackup();
  expect(app.api.tables.expenses.expense.receiptKeys).toEqual([key]);
});

test('resending does not overwrite a newer queued edit', async () => {
  await app.save('reports', aReport());
  await app.syncNow();
  app.phone.setConnected(false);
  await app.save('reports', {id: 'report', workSummary: 'Newer text'});
  app.api.restore(backup);
  await setAssignees(app.api, []);
  await signInAfterRestore();
  await resendMissing();
  expect(app.getTable('reports').report.workSummary).toBe('Newer text');
});
