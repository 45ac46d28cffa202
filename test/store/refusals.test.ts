import {selectDeliveries} from '../../src/store';
import {fakePdf} from '../fakeDevice';
import {anExpense, aReport, aTimesheet} from '../support/firm';
import {setAssignees, setRole, signOnServer} from '../support/remoteEdits';
import {advanceClock, createFixture} from './support';

let app;

describe('after an engineer is taken off a project', () => {
  beforeEach(async () => {
    app = await createFixture('amira');
    await app.save('expenses', anExpense());
    await app.save('timesheets', aTimesheet());
    await app.syncNow();
    app.phone.setConnected(false);
    await setAssignees(app.api, []);
  });

  async function restoreAssignment() {
    await setAssignees(app.api, ['amira']);
    await app.syncNow();
  }

  test('a refused write stops only itself and its dependants', async () => {
    await app.save('timesheets', {id: 'sheet', workSummary: 'Revised'});
    await app.signSheet('prepared_by');
    await app.save('expenses', {id: 'expense', amount: 15});
    await app.reconnect();
    expect(selectDeliveries(app.state)).toEqual({
      'timesheets/sheet': 'refused',
      'signatures/prepared_by': 'blocked',
    });
  });

  test('a refused write keeps its reason across a relaunch', async () => {
    await app.save('reports', aReport());
    await app.reconnect();
    await app.relaunch();
    expect(app.outbox.items).toMatchObject([{refusal: {code: 'not_assigned'}}]);
  });

  test('a refused write is sent again on Retry', async () => {
    await app.save('reports', aReport());
    await app.reconnect();
    await restoreAssignment();
    await app.workspace.retry([app.outbox.items[0].id]);
    await app.syncNow();
    expect(app.api.tables.reports.report).toBeDefined();
  });

  test('discarding a refused write shows the record as the server has it', async () => {
    await app.save('timesheets', {id: 'sheet', workSummary: 'Revised'});
    await app.reconnect();
    await restoreAssignment();
    await app.workspace.discard(app.outbox.items[0].id);
    expect(app.getTable('timesheets')).toEqual(app.api.tables.timesheets);
  });

  test('a deletion that the server did not perform is reported', async () => {
    await app.workspace.deleteDraft('timesheets', 'sheet');
    await app.reconnect();
    expect(app.outbox.items).toMatchObject([{deed: 'deleted', refusal: {code: 'not_found'}}]);
  });

  describe('a refused sheet that was signed offline', () => {
    beforeEach(async () => {
      await app.save('timesheets', {id: 'sheet', workSummary: 'Revised'});
      await app.signSheet('prepared_by');
      await app.reconnect();
      await restoreAssignment();
    });

    test('is retried with its signature when it is saved unchanged', async () => {
      await app.save('timesheets', {id: 'sheet'});
      await app.syncNow();
      expect(app.api.tables.timesheets.sheet).toMatchObject({
        workSummary: 'Revised',
        status: 'prepared',
      });
    });

    test('can be fixed and signed again without a conflict', async () => {
      app.phone.setConnected(false);
      await app.save('timesheets', {
        id: 'sheet',
        workSummary: 'Fixed',
        clearsSignatureIds: ['prepared_by'],
      });
      await app.signSheet('prepared_by', 'second');
      await app.reconnect();
      expect(app.api.tables.timesheets.sheet).toMatchObject({
        workSummary: 'Fixed',
        status: 'prepared',
      });
      expect(app.outbox).toMatchObject({items: [], notices: []});
    });
  });
});

describe('a refused write to an approved sheet, which screens do not show', () => {
  const clearsSignatureIds = ['prepared_by', 'approved_by'];

  beforeEach(async () => {
    app = await createFixture('tom');
    await app.api.as('amira').put('timesheets', aTimesheet());
    await signOnServer(app.api, 'amira', 'prepared_by');
    await signOnServer(app.api, 'priya', 'approved_by');
    await app.syncNow();
  });

  async function saveWhileDemoted(fields) {
    await setRole(app.api, 'tom', 'engineer');
    await app.save('timesheets', {id: 'sheet', clearsSignatureIds, ...fields});
    await app.syncNow();
    await setRole(app.api, 'tom', 'manager');
    await app.syncNow();
  }

  test('keeps its text in a notice when a new edit replaces it', async () => {
    await saveWhileDemoted({workSummary: 'First'});
    await app.save('timesheets', {id: 'sheet', clearsSignatureIds, workSummary: 'Second'});
    await app.syncNow();
    expect(app.api.tables.timesheets.sheet.workSummary).toBe('Second');
    expect(app.outbox.notices).toMatchObject([{kind: 'lost', record: {workSummary: 'First'}}]);
  });

  test('leaves no notice when it is a decision that is made again', async () => {
    const decision = {status: 'void', statusReason: 'Wrong period'};
    await saveWhileDemoted(decision);
    await app.save('timesheets', {id: 'sheet', clearsSignatureIds, ...decision});
    await app.syncNow();
    expect(app.api.tables.timesheets.sheet.status).toBe('void');
    expect(app.outbox).toMatchObject({items: [], notices: []});
  });

  test('does not block the customer’s signature', async () => {
    await saveWhileDemoted({status: 'void', statusReason: 'Wrong period'});
    await app.signSheet('customer');
    await app.syncNow();
    expect(app.api.tables.timesheets.sheet.status).toBe('customer_signed');
  });
});

test('a sheet is not shown as final when its approval was refused', async () => {
  app = await createFixture('tom');
  await app.api.as('amira').put('timesheets', aTimesheet());
  await signOnServer(app.api, 'amira', 'prepared_by');
  await app.syncNow();
  app.phone.setConnected(false);
  await app.signSheet('approved_by');
  await app.signSheet('customer');
  const pdfKey = await app.keepFile(fakePdf('final'), 'pdf');
  await app.save('timesheets', {id: 'sheet', pdfKey});
  await setRole(app.api, 'tom', 'admin');
  await app.reconnect();

  expect(app.getTable('timesheets').sheet).toMatchObject({status: 'prepared', pdfKey: null});
  expect(Object.keys(app.getTable('signatures'))).toEqual(['prepared_by']);
});

describe('an account edit made offline', () => {
  async function editOnServer(fields) {
    advanceClock(1000);
    await app.api.as('helen').put('users', {id: 'tom', ...fields});
    advanceClock(1000);
  }

  beforeEach(async () => {
    app = await createFixture('helen');
    app.phone.setConnected(false);
  });

  test('does not restore a role that was removed meanwhile', async () => {
    await editOnServer({role: 'engineer'});
    await app.save('users', {id: 'tom', name: 'Thomas Berg'});
    await app.reconnect();
    expect(app.api.tables.users.tom).toMatchObject({name: 'Thomas Berg', role: 'engineer'});
  });

  test('does not reactivate an account that was deactivated meanwhile', async () => {
    await editOnServer({active: false});
    await app.save('users', {id: 'tom', name: 'Thomas Berg'});
    await app.save('users', {id: 'tom', role: 'engineer'});
    await app.reconnect();
    expect(app.api.tables.users.tom).toMatchObject({role: 'engineer', active: false});
  });

  test('does not hide the loss of an earlier deactivation', async () => {
    await app.save('users', {id: 'tom', active: false});
    await editOnServer({role: 'engineer'});
    await app.save('users', {id: 'tom', name: 'Thomas Berg'});
    await app.reconnect();
    expect(app.outbox.notices).toMatchObject([{kind: 'lost', record: {active: false}}]);
  });
});
