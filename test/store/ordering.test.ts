import {DAY_MS, shiftDate} from '@leadline/domain';
import {selectDeliveries} from '../../src/store';
import {fakePdf} from '../fakeDevice';
import {anExpense, aReport, aTimesheet} from '../support/firm';
import {signOnServer} from '../support/remoteEdits';
import {settle} from '../support/store';
import {advanceClock, createFixture, failPages, listRequests} from './support';

let app;

const listEvents = (entity, id) => app.api.history(entity, id).map(entry => entry.event);

describe('writes made offline', () => {
  beforeEach(async () => {
    app = await createFixture('tom');
    app.phone.setConnected(false);
  });

  test('edits and their submission merge into one write', async () => {
    await app.save('reports', aReport());
    await app.save('reports', {id: 'report', hours: 9});
    await app.save('reports', {id: 'report', status: 'submitted'});
    await app.reconnect();
    expect(app.api.tables.reports.report).toMatchObject({
      version: 1,
      hours: 9,
      status: 'submitted',
    });
  });

  test('status steps are sent one by one', async () => {
    for (const status of ['on_hold', 'active', 'completed']) {
      await app.save('projects', {id: 'harbour', status});
    }
    await app.reconnect();
    const statuses = app.api.history('projects', 'harbour').map(entry => entry.record.status);
    expect(statuses).toEqual(['active', 'on_hold', 'active', 'completed']);
    expect(app.outbox.notices).toEqual([]);
  });

  test('a draft that is created and deleted is never sent', async () => {
    await app.save('reports', aReport());
    await app.workspace.deleteDraft('reports', 'report');
    expect(app.outbox.items).toEqual([]);
  });

  test('a report can take the date of one that was moved and then deleted', async () => {
    await app.save('reports', aReport());
    await app.reconnect();
    app.phone.setConnected(false);
    await app.save('reports', {id: 'report', date: '2025-03-02'});
    await app.save('reports', aReport({id: 'second'}));
    await app.workspace.deleteDraft('reports', 'report');
    await app.reconnect();
    expect(Object.keys(app.api.tables.reports)).toEqual(['second']);
  });

  test('more writes than one batch holds are all sent', async () => {
    for (let index = 0; index < 210; index++) {
      await app.save('reports', aReport({id: `r${index}`, date: shiftDate('2025-01-01', index)}));
    }
    await app.reconnect();
    expect(Object.keys(app.api.tables.reports)).toHaveLength(210);
  });

  test('a batch that is too large is split until only the oversized write is refused', async () => {
    await app.save('reports', aReport());
    await app.save('timesheets', aTimesheet());
    await app.save('expenses', anExpense());
    app.api.fail(413, {on: 'PUT /timesheets'});
    await app.reconnect();
    expect(selectDeliveries(app.state)).toEqual({'timesheets/sheet': 'refused'});
  });

  test('two signatures and the final PDF arrive in order', async () => {
    await app.api.as('amira').put('timesheets', aTimesheet());
    await signOnServer(app.api, 'amira', 'prepared_by');
    await app.reconnect();
    app.phone.setConnected(false);
    await app.signSheet('approved_by');
    await app.signSheet('customer');
    const pdfKey = await app.keepFile(fakePdf('final'), 'pdf');
    await app.save('timesheets', {id: 'sheet', pdfKey});
    await app.reconnect();
    expect(listEvents('timesheets', 'sheet')).toEqual([
      'created',
      'signed',
      'signed',
      'signed',
      'pdf_attached',
    ]);
  });
});

describe('writes on an unreliable connection', () => {
  beforeEach(async () => {
    app = await createFixture('amira');
  });

  test('a write and the pull share one request', async () => {
    app.api.requests.length = 0;
    await app.save('reports', aReport());
    await settle();
    expect(app.api.requests.map(request => request.path)).toEqual(['/batch']);
  });

  test('an edit after a lost reply is a second write, based on the first', async () => {
    app.api.fail('lost_reply', {times: 1});
    await app.save('reports', aReport());
    await settle();
    await app.save('reports', {id: 'report', hours: 9});
    await app.syncNow();
    const writes = listRequests(app.api, '/batch').flatMap(({body}) =>
      body.calls.filter(call => call.body),
    );
    expect(writes.map(write => write.body.baseVersion)).toEqual([0, 0, 1]);
    expect(app.outbox).toMatchObject({items: [], notices: []});
  });

  test('a draft deleted after a lost reply is deleted on the server', async () => {
    app.api.fail('lost_reply', {times: 1});
    await app.save('reports', aReport());
    await settle();
    await app.workspace.deleteDraft('reports', 'report');
    await app.syncNow();
    expect(app.api.tables.reports).toEqual({});
  });

  test('a sheet whose signatures were cleared can be signed again before the pull completes', async () => {
    await app.save('timesheets', aTimesheet());
    await app.signSheet('prepared_by');
    await app.syncNow();
    failPages(app, 'signatures');
    await app.save('timesheets', {
      id: 'sheet',
      workSummary: 'Revised',
      clearsSignatureIds: ['prepared_by'],
    });
    await app.syncNow();
    await expect(app.signSheet('prepared_by', 'second')).resolves.toMatchObject({revision: 2});
  });
});

describe('conflicting edits', () => {
  const editOnDevice = workSummary => app.save('reports', {id: 'report', workSummary});

  async function editOnServer(workSummary) {
    advanceClock(1000);
    await app.api.as('amira').put('reports', {id: 'report', workSummary});
    advanceClock(1000);
  }

  describe.each([
    ['correct', 0],
    ['three years behind', 3 * 365 * DAY_MS],
    ['a year ahead', -365 * DAY_MS],
  ])('with a device clock that is %s', (_description, serverOffsetMs) => {
    beforeEach(async () => {
      app = await createFixture('amira', {now: () => Date.now() + serverOffsetMs});
      await app.save('reports', aReport());
      await app.syncNow();
      app.phone.setConnected(false);
    });

    test('an older edit loses and is kept in a notice', async () => {
      await editOnDevice('Older');
      await editOnServer('Newer');
      await app.reconnect();
      expect(app.getTable('reports').report.workSummary).toBe('Newer');
      expect(app.outbox.notices).toMatchObject([{kind: 'lost', record: {workSummary: 'Older'}}]);
    });

    test('a newer edit wins and the replaced text is kept in a notice', async () => {
      await editOnServer('Older');
      await editOnDevice('Newer');
      await app.reconnect();
      expect(app.api.tables.reports.report.workSummary).toBe('Newer');
      expect(app.outbox.notices).toMatchObject([
        {kind: 'replaced', record: {workSummary: 'Older'}},
      ]);
    });
  });

  test('a signature that loses is kept in a notice when the winning one was pulled first', async () => {
    app = await createFixture('tom');
    await app.api.as('amira').put('timesheets', aTimesheet());
    await signOnServer(app.api, 'amira', 'prepared_by');
    await app.syncNow();
    app.api.fail('no_connection', {on: 'POST /media'});
    await app.signSheet('approved_by', 'own-approval');
    await signOnServer(app.api, 'priya', 'approved_by');
    await app.syncNow();
    await app.signSheet('customer');
    app.api.heal();
    await app.syncNow();
    expect(app.outbox.notices.map(notice => notice.record.id)).toEqual([
      'own-approval',
      'customer',
    ]);
  });

  test('an edit that loses is kept in a notice when only a status change follows it', async () => {
    app = await createFixture('tom');
    await app.save('timesheets', aTimesheet());
    await app.syncNow();
    app.phone.setConnected(false);
    await app.save('timesheets', {id: 'sheet', workSummary: 'Older'});
    advanceClock(1000);
    await app.api.as('priya').put('timesheets', {id: 'sheet', workSummary: 'Newer'});
    advanceClock(1000);
    await app.save('timesheets', {id: 'sheet', status: 'void', statusReason: 'Wrong period'});
    await app.reconnect();
    expect(app.outbox.notices).toMatchObject([{kind: 'lost', record: {workSummary: 'Older'}}]);
  });
});
