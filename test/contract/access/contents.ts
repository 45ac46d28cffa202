import {admin, colleague, hire, manager, outsider, owner, secondManager} from '../support/firm';
import {
  entityOf,
  newApplication,
  newDeletionRequest,
  newExpense,
  newReport,
  newTimesheet,
  pathOf,
} from '../support/records';
import {syncClock} from '../support/refusals';
import {applicationAt, cancelOpenApplications, timesheetAt} from '../support/work';
import {CALLERS, crewedProject, hireCallers, WAYS} from './callers';

const CREW_AND_OFFICE = ['colleague', 'owner', 'manager', 'admin'];
const OWNER_AND_OFFICE = ['owner', 'manager', 'admin'];

/** Whose list has the record, or its id among the removed. */
const LISTED = [
  ['projects', 'project', CREW_AND_OFFICE],
  ['status-changes', 'status change', CREW_AND_OFFICE],
  ['reports', 'draft report', OWNER_AND_OFFICE],
  ['reports', 'submitted report', CREW_AND_OFFICE],
  ['reports', 'reopened report', CREW_AND_OFFICE],
  ['reports', 'deleted report', OWNER_AND_OFFICE],
  ['expenses', 'draft expense', OWNER_AND_OFFICE],
  ['expenses', 'submitted expense', OWNER_AND_OFFICE],
  ['expenses', 'deleted expense', OWNER_AND_OFFICE],
  ['timesheets', 'timesheet', CREW_AND_OFFICE],
  ['timesheets', 'deleted timesheet', CREW_AND_OFFICE],
  ['signatures', 'signature', CREW_AND_OFFICE],
  ['card-applications', 'card application', ['owner', 'admin']],
  ['card-applications', 'leaver’s erased application', ['admin']],
  ['deletion-requests', 'leaver’s request', ['admin']],
  ['users', 'leaver’s account', ['outsider', ...CREW_AND_OFFICE]],
];

const SHORT_ACCOUNT = ['active', 'id', 'name', 'role', 'updatedAt', 'version'];

async function storeOneOfEach() {
  const project = await crewedProject();
  const submit = async record => owner.save(await owner.save(record), {status: 'submitted'});
  const report = date => newReport(project, {date});
  async function deleted(record) {
    await owner.delete(await owner.save(record));
    return record;
  }
  const {sheet, signatures} = await timesheetAt('prepared', project);
  const leaver = await hire('engineer');
  return {
    project,
    'status change': (await manager.list('status-changes', {projectId: project.id}))[0],
    'draft report': await owner.save(report('2025-03-01')),
    'submitted report': await submit(report('2025-03-02')),
    'reopened report': await manager.save(await submit(report('2025-03-03')), {status: 'reopened'}),
    'deleted report': await deleted(report('2025-03-04')),
    'draft expense': await owner.save(newExpense(project)),
    'submitted expense': await submit(newExpense(project)),
    'deleted expense': await deleted(newExpense(project)),
    timesheet: sheet,
    'deleted timesheet': await deleted(newTimesheet(project)),
    signature: signatures[0],
    'card application': await owner.save(await applicationAt('submitted'), {projectId: project.id}),
    'leaver’s erased application': await leaver.save(newApplication()),
    'leaver’s request': await admin.save(await leaver.save(newDeletionRequest()), {status: 'done'}),
    'leaver’s account': leaver,
  };
}

describe('what each caller is shown', () => {
  let since;
  let stored;

  beforeAll(async () => {
    await hireCallers();
    since = await syncClock();
    stored = await storeOneOfEach();
  });

  describe.each(Object.entries(WAYS))('%s', (_, send) => {
    const get = async (caller, path) => (await send(caller, {method: 'GET', path})).body;

    test.each(LISTED)('/%s has the %s for %j', async (entity, label, expected) => {
      const shownTo = [];
      for (const [name, caller] of Object.entries(CALLERS)) {
        const page = await get(caller, `/${entity}?since=${since}`);
        if (JSON.stringify(page).includes(`"${stored[label].id}"`)) {
          shownTo.push(name);
        }
      }

      expect(shownTo).toEqual(expected);
    });

    test('naming a project shows an unassigned engineer nothing of it', async () => {
      const query = `projectId=${stored.project.id}&since=${since}`;
      for (const [entity] of LISTED.filter(([name]) => name !== 'users')) {
        expect(await get(outsider, `/${entity}?${query}`)).toMatchObject({
          records: [],
          removed: [],
        });
      }
    });

    test('someone awaiting access is the only user that they see', async () => {
      expect((await get(CALLERS.none, '/users')).records).toEqual([await admin.find(CALLERS.none)]);
    });

    test('an account is whole only for its person and administrators, in the history too', async () => {
      async function versionsSeenBy(caller) {
        const {records} = await get(caller, '/users');
        const {entries} = await get(caller, `${pathOf(owner)}/history`);
        return [records.find(({id}) => id === owner.id), ...entries.map(({record}) => record)];
      }

      for (const version of (await Promise.all([colleague, manager].map(versionsSeenBy))).flat()) {
        expect(Object.keys(version).sort()).toEqual(SHORT_ACCOUNT);
      }
      for (const version of (await Promise.all([owner, admin].map(versionsSeenBy))).flat()) {
        expect(version.email).toBe(owner.email);
      }
    });

    test('only its user and administrators see the password events of an account', async () => {
      const callerNames = [];
      for (const [name, caller] of Object.entries(CALLERS)) {
        const {entries = []} = await get(caller, `${pathOf(owner)}/history`);
        if (entries.some(({event}) => event.startsWith('password'))) {
          callerNames.push(name);
        }
      }

      expect(callerNames).toEqual(['owner', 'admin']);
    });

    test('a colleague’s history of a report leaves out its drafts', async () => {
      const path = `${pathOf(stored['reopened report'])}/history`;
      const statuses = async caller =>
        (await get(caller, path)).entries.map(({record}) => record.status);

      expect(await statuses(colleague)).toEqual(['submitted', 'reopened']);
      expect(await statuses(manager)).toEqual(['draft', 'submitted', 'reopened']);
    });

    test('what only the server or another role sets is not taken from a body', async () => {
      const project = await crewedProject();
      await cancelOpenApplications();
      const claims = {
        version: 9,
        projectCode: 'FORGED',
        arrivedLate: true,
        submittedAt: '2025-03-03T08:00:00.000Z',
        reviewerId: secondManager.id,
        rejectReason: 'Forged',
        last4: '1234',
        adminNote: 'Forged',
        revision: 9,
        totalHours: 99,
        pdfKey: await owner.uploadPdf(),
      };

      for (const [record, status] of [
        [newReport(project), 'draft'],
        [newExpense(project), 'draft'],
        [newApplication(), 'submitted'],
        [newTimesheet(project, {status: 'customer_signed'}), 'draft'],
        [{...stored.timesheet, status: 'customer_signed', pdfKey: null}, 'prepared'],
      ]) {
        await send(owner, {method: 'PUT', path: pathOf(record), body: {...claims, ...record}});

        const kept = await owner.find(record);
        const taken = Object.keys(claims).filter(field => kept[field] === claims[field]);
        expect([entityOf(record.id), kept.status, taken]).toEqual([
          entityOf(record.id),
          status,
          [],
        ]);
      }
    });
  });
});
