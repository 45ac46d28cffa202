import {compareVersions} from '../../src/features/sync/notices/compareVersions';
import {explainNotice} from '../../src/features/sync/notices/explainNotice';
import {buildReapplyEdit} from '../../src/features/sync/notices/reapply';
import {createFakePhone, fakeJpeg} from '../fakeDevice';
import {anExpense, aReport, aTimesheet, createFirm} from '../support/firm';
import {signedInStore} from '../support/store';

let firm;
let app;
let nowMs: number;

beforeEach(async () => {
  nowMs = Date.parse('2025-04-01T08:00:00Z');
  firm = await createFirm({now: () => nowMs});
});

const getLookups = () => ({
  currentUserId: app.state.stored.session.user.id,
  projects: app.table('projects'),
  timesheets: app.table('timesheets'),
  getUserName: id => app.table('users')[id].name,
});

async function saveOffline(user, entity, edit) {
  app = await signedInStore(createFakePhone(firm.api), user, () => nowMs);
  app.phone.setConnected(false);
  nowMs += 1000;
  await app.workspace.save(entity, edit);
  nowMs += 1000;
}

async function syncConflict() {
  app.phone.setConnected(true);
  await app.workspace.syncNow();
  const [notice] = app.outbox.notices;
  return {notice, kept: notice.kept && {entity: notice.entity, record: notice.kept}};
}

async function reapplyNotice({notice, kept}) {
  await app.workspace.save(notice.entity, buildReapplyEdit(notice, kept, 'new-id'));
  await app.workspace.syncNow();
}

describe('a lost review', () => {
  beforeEach(async () => {
    await firm.api.as('amira').put('expenses', anExpense({status: 'submitted'}));
    await saveOffline(firm.tom, 'expenses', {id: 'expense', status: 'approved'});
    const rejection = {id: 'expense', status: 'rejected', rejectReason: 'No receipt'};
    await firm.api.as('priya').put('expenses', rejection);
  });

  test('names who decided first', async () => {
    const {notice} = await syncConflict();
    expect(explainNotice(notice, getLookups())).toBe(
      'Priya Nair rejected this expense first. Your change was not applied.',
    );
  });

  test('cannot be reapplied', async () => {
    const {notice, kept} = await syncConflict();
    expect(buildReapplyEdit(notice, kept, 'new-id')).toBeUndefined();
  });
});

test('a replaced version can be restored', async () => {
  await firm.api.as('amira').put('reports', aReport());
  await saveOffline(firm.amira, 'reports', {id: 'report', hours: 9});
  const earlierEdit = {id: 'report', hours: 6, updatedAt: '2025-04-01T08:00:00.500Z'};
  await firm.api.as('amira').put('reports', earlierEdit);

  const conflict = await syncConflict();
  expect(conflict.notice.kind).toBe('replaced');
  await reapplyNotice(conflict);
  expect(firm.api.tables.reports.report.hours).toBe(6);
});

test('an edit of a deleted draft is reapplied as a new record', async () => {
  await firm.api.as('amira').put('reports', aReport());
  await saveOffline(firm.amira, 'reports', {id: 'report', hours: 9});
  await firm.api.as('amira').delete('reports', 'report');

  await reapplyNotice(await syncConflict());
  expect(Object.values(firm.api.tables.reports)).toMatchObject([aReport({id: 'new-id', hours: 9})]);
});

test('a reapplied project edit leaves a completed project completed', async () => {
  await saveOffline(firm.tom, 'projects', {id: 'harbour', site: 'MV Petrel'});
  await firm.api.as('priya').put('projects', {id: 'harbour', status: 'completed'});

  await reapplyNotice(await syncConflict());
  expect(firm.api.tables.projects.harbour).toMatchObject({site: 'MV Petrel', status: 'completed'});
});

test('a timesheet comparison lists only the days that differ', async () => {
  const buildEntries = (secondDayHours: number) => [
    {date: '2025-03-01', hours: 8, summary: 'Block A'},
    {date: '2025-03-02', hours: secondDayHours, summary: 'Block B'},
  ];
  await firm.api.as('amira').put('timesheets', aTimesheet({entries: buildEntries(5)}));
  await saveOffline(firm.amira, 'timesheets', {id: 'sheet', entries: buildEntries(7.5)});
  await firm.api.as('amira').put('timesheets', {id: 'sheet', entries: buildEntries(6)});

  const {notice, kept} = await syncConflict();
  expect(compareVersions(notice, kept, getLookups())).toEqual([
    {label: 'Total hours', losingText: '15.5 h', keptText: '14 h'},
    {
      label: 'Entries for 2 Mar 2025',
      losingText: 'Amira Haddad · Work · 7.5 h · Block B',
      keptText: 'Amira Haddad · Work · 6 h · Block B',
    },
  ]);
});

test('an expense comparison reports different receipts of equal count', async () => {
  const uploadReceipt = (name: string) => firm.api.as('amira').upload(fakeJpeg(name));
  await firm.api.as('amira').put('expenses', anExpense({receiptKeys: [uploadReceipt('a')]}));
  await saveOffline(firm.amira, 'expenses', {id: 'expense', amount: 15});
  await firm.api.as('amira').put('expenses', {id: 'expense', receiptKeys: [uploadReceipt('b')]});

  const {notice, kept} = await syncConflict();
  expect(compareVersions(notice, kept, getLookups())).toContainEqual({
    label: 'Receipts',
    losingText: '1 photo · 1 only here',
    keptText: '1 photo',
  });
});
