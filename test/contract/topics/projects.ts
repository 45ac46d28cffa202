import {colleague, manager, owner, secondManager} from '../support/firm';
import {march, newExpense, newProject, newReport} from '../support/records';
import {attempt, conflictWith, errorAt, FORBIDDEN, race, refusal} from '../support/refusals';
import {activeProject, timesheetAt} from '../support/work';

const WAY_TO = {
  planned: [],
  active: ['active'],
  on_hold: ['active', 'on_hold'],
  completed: ['active', 'completed'],
  cancelled: ['cancelled'],
};

async function projectAfter(statuses) {
  let project = await manager.save(newProject());
  for (const status of statuses) {
    project = await manager.save(project, {status});
  }
  return project;
}

describe('projects', () => {
  test('a new project is planned, and its creator comes from the token', async () => {
    const project = newProject({assigneeIds: [owner.id]});

    const stored = await manager.save(project, {status: undefined, createdBy: secondManager.id});

    expect(stored).toMatchObject({...project, createdBy: manager.id, endDate: null, version: 1});
    expect(await owner.find(project)).toEqual(stored);
    expect(await manager.list('status-changes', {projectId: project.id})).toEqual([]);
  });

  test.each([
    ['an end before its start', 'endDate', '2025-02-28'],
    ['a day that does not exist', 'startDate', '2025-02-30'],
    ['a code of 2 characters', 'code', ' AB '],
    ['a code of 21 characters', 'code', 'C'.repeat(21)],
    ['a blank name', 'name', '  '],
    ['a name of 201 characters', 'name', 'n'.repeat(201)],
    ['an assignee with no account', 'assigneeIds', ['nobody']],
    ['a first status of completed', 'status', 'completed'],
  ])('%s is refused', async (_, field, value) => {
    expect(await attempt(manager, newProject({[field]: value}))).toMatchObject(errorAt(field));
  });

  test.each([
    ['an end on the day that it starts', {endDate: march(1)}],
    ['a code of 3 characters', {code: 'ABC'}],
    ['a code of 20 characters', {code: 'C'.repeat(20)}],
    ['a name of 200 characters', {name: 'n'.repeat(200)}],
  ])('%s is accepted', async (_, fields) => {
    expect(await manager.save(newProject(fields))).toMatchObject(fields);
  });

  test('a code is trimmed, and unique whatever its case', async () => {
    const first = await manager.save(newProject({code: ' Ørsted-1 '}));
    const other = await manager.save(newProject());

    expect(first.code).toBe('Ørsted-1');
    expect(await attempt(manager, newProject({code: 'øRSTED-1'}))).toMatchObject(errorAt('code'));
    expect(await attempt(manager, other, {code: 'ØRSTED-1'})).toMatchObject(errorAt('code'));
    expect(await manager.save(first, {code: 'ØRSTED-1'})).toMatchObject({code: 'ØRSTED-1'});
  });

  test('of two projects given one code at the same moment, one is stored', async () => {
    const {code} = newProject();

    const replies = await race([manager, newProject({code})], [secondManager, newProject({code})]);

    expect(replies).toMatchObject([{status: 200}, errorAt('code')]);
  });

  test.each([
    ['planned', ['active', 'cancelled']],
    ['active', ['on_hold', 'completed', 'cancelled']],
    ['on_hold', ['active', 'cancelled']],
    ['completed', []],
    ['cancelled', []],
  ])('from %s a project moves only to %j', async (from, allowed) => {
    for (const status of Object.keys(WAY_TO).filter(other => other !== from)) {
      const project = await projectAfter(WAY_TO[from]);
      if (allowed.includes(status)) {
        expect(await manager.save(project, {status})).toMatchObject({status});
      } else {
        expect(await attempt(manager, project, {status})).toMatchObject(errorAt('status'));
      }
    }
  });

  test('each move, and no other edit, writes a status change', async () => {
    const held = await projectAfter(['active', 'active', 'on_hold']);

    await secondManager.save(held, {status: 'active'});

    expect(await manager.list('status-changes', {projectId: held.id})).toMatchObject([
      {from: 'planned', to: 'active', byUserId: manager.id, at: expect.any(String)},
      {from: 'active', to: 'on_hold', byUserId: manager.id},
      {from: 'on_hold', to: 'active', byUserId: secondManager.id},
    ]);
  });

  test('a late edit does not reopen a completed project', async () => {
    const project = await activeProject();
    const completed = await manager.save(project, {status: 'completed'});

    const reply = await attempt(secondManager, project, {name: 'Renamed at sea'});

    expect(reply).toMatchObject(conflictWith(completed));
  });
});

describe.each(['completed', 'cancelled'])('a %s project', status => {
  const closed = refusal(422, {code: 'project_closed'});

  test.each([newReport, newExpense])('takes %p only if saved while it was open', async build => {
    const open = await activeProject();
    const {version} = await manager.save(open, {status});

    expect(await attempt(owner, build(open))).toMatchObject(closed);
    expect(await attempt(manager, build(open))).toMatchObject(closed);
    expect(await attempt(owner, build(open, {projectVersion: version}))).toMatchObject(closed);
    const late = await owner.save(build(open, {projectVersion: open.version}));
    await owner.save(late, {status: 'submitted', arrivedLate: false});
    expect(await manager.find(late)).toMatchObject({status: 'submitted', arrivedLate: true});
  });

  test('takes no draft moved from another project', async () => {
    const {id: projectId} = await manager.save(await activeProject(), {status});
    const draft = await owner.save(newExpense(await activeProject()));

    expect(await attempt(owner, draft, {projectId})).toMatchObject(closed);
  });

  test('still has its drafts submitted, expenses reviewed and timesheets signed', async () => {
    const project = await activeProject();
    const report = await owner.save(newReport(project));
    const expense = await owner.save(newExpense(project));
    await manager.save(project, {status});

    const claim = await owner.save(expense, {status: 'submitted'});

    expect(await owner.save(report, {status: 'submitted'})).toMatchObject({arrivedLate: false});
    expect(await manager.save(claim, {status: 'approved'})).toMatchObject({status: 'approved'});
    expect((await timesheetAt('customer_signed', project)).sheet.status).toBe('customer_signed');
  });
});

test('someone who leaves a project keeps sight of their own work there, and no more', async () => {
  const project = await activeProject();
  const report = await owner.save(newReport(project, {status: 'submitted'}));
  const expense = await owner.save(newExpense(project));
  await colleague.save(newReport(project, {status: 'submitted'}));
  await timesheetAt('prepared', project);

  await manager.save(project, {assigneeIds: [colleague.id]});

  const seen = entity => owner.list(entity, {projectId: project.id});
  expect(await seen('reports')).toMatchObject([{id: report.id, projectCode: project.code}]);
  expect(await seen('expenses')).toMatchObject([{id: expense.id, projectCode: project.code}]);
  for (const entity of ['projects', 'status-changes', 'timesheets', 'signatures']) {
    expect(await seen(entity)).toEqual([]);
  }
  expect(await attempt(owner, newExpense(project))).toMatchObject(FORBIDDEN);
});
