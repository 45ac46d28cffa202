import {admin, colleague, hire, manager, owner, secondManager} from '../../contract/support/firm';
import {writeOf} from '../../contract/support/person';
import {entryFor, newApplication, newExpense, newReport} from '../../contract/support/records';
import {conflictWith, FORBIDDEN, race, refusal} from '../../contract/support/refusals';
import {activeProject, signatureBy, timesheetAt} from '../../contract/support/work';
import {cluster, overlapTransactions} from '../support/cluster';

const raceAcrossProcesses = (...writes) => overlapTransactions(() => race(...writes));

describe('overlapping transactions in two processes', () => {
  test('store one signature per role', async () => {
    const {sheet} = await timesheetAt('approved');

    const [accepted, rejected] = await raceAcrossProcesses(
      [owner, await signatureBy(owner, sheet, 'customer')],
      [colleague, await signatureBy(colleague, sheet, 'customer')],
    );

    expect(rejected).toMatchObject(conflictWith(accepted.body));
  });

  test('never store both a signature and an edit of the signed content', async () => {
    const {sheet} = await timesheetAt('draft');

    const responses = await raceAcrossProcesses(
      [owner, await signatureBy(owner, sheet, 'prepared_by')],
      [manager, sheet, {workSummary: 'Rewritten'}],
    );

    expect(responses).toMatchObject([{status: 200}, {status: 409}]);
  });

  test('bill a report once', async () => {
    const project = await activeProject();
    const entries = [entryFor(await owner.save(newReport(project, {status: 'submitted'})))];
    const first = await timesheetAt('prepared', project, {entries});
    const second = await timesheetAt('prepared', project, {entries});

    const responses = await raceAcrossProcesses(
      [manager, await signatureBy(manager, first.sheet, 'approved_by')],
      [secondManager, await signatureBy(secondManager, second.sheet, 'approved_by')],
    );

    expect(responses).toMatchObject([{status: 200}, refusal(422, {code: 'report_billed'})]);
  });

  test('keep the first review of an expense and return it to the second reviewer', async () => {
    const expense = await owner.save(newExpense(await activeProject(), {status: 'submitted'}));

    const [accepted, rejected] = await raceAcrossProcesses(
      [manager, expense, {status: 'approved'}],
      [secondManager, expense, {status: 'rejected', rejectReason: 'Personal'}],
    );

    expect(rejected).toMatchObject(refusal(409, {code: 'already_reviewed', record: accepted.body}));
  });

  test('store one open card application per type', async () => {
    const [accepted, rejected] = await raceAcrossProcesses(
      [colleague, newApplication()],
      [colleague, newApplication()],
    );

    expect(rejected).toMatchObject(conflictWith(accepted.body));
  });

  test('let only one of two administrators demote the other', async () => {
    const [first, second] = await Promise.all([hire('admin'), hire('admin')]);

    const responses = await raceAcrossProcesses(
      [first, await admin.find(second), {role: 'manager'}],
      [second, await admin.find(first), {role: 'manager'}],
    );

    expect(responses).toMatchObject([{status: 200}, FORBIDDEN]);
  });
});

test('a process that has cached a project sees another process close it', async () => {
  const project = await activeProject();
  const saveOnEachProcess = () =>
    Promise.all(cluster.processes.map(() => owner.batch([writeOf(newExpense(project))])));
  await saveOnEachProcess();

  await manager.save(project, {status: 'completed'});

  expect(await saveOnEachProcess()).toMatchObject([[{status: 422}], [{status: 422}]]);
});
