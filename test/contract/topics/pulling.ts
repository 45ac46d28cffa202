import {manager, owner} from '../support/firm';
import {writeOf} from '../support/person';
import {at, idsOf, march, newExpense, newReport, pathOf} from '../support/records';
import {NOT_FOUND, syncClock} from '../support/refusals';
import {activeProject, timesheetAt} from '../support/work';

const justAfter = instant => new Date(Date.parse(instant) + 1).toISOString();

describe('pulling', () => {
  let project;

  beforeEach(async () => {
    project = await activeProject();
  });

  test('a cursor brings what arrived after it, however long ago that was written', async () => {
    await owner.save(newReport(project));
    const {cursor: since} = await manager.pull('reports');
    const fromSea = await owner.save(newReport(project), {date: march(4), updatedAt: at('08:00')});

    const page = await manager.pull('reports', {since});

    expect(page).toEqual({
      records: [fromSea],
      removed: [],
      more: false,
      cursor: expect.any(String),
    });
    expect(await manager.pull('reports', {since: page.cursor})).toEqual({...page, records: []});
  });

  test('the last page’s cursor moves past writes that it did not list', async () => {
    const before = await syncClock();

    await owner.save(newReport(project));

    expect((await syncClock()) > before).toBe(true);
  });

  test('a deletion can be repeated, and reaches only those who pull since before it', async () => {
    const draft = await owner.save(newReport(project));
    const since = await syncClock();

    const statuses = [(await owner.delete(draft)).status, (await owner.delete(draft)).status];

    expect(statuses).toEqual([204, 204]);
    const {records, removed, cursor} = await owner.pull('reports', {since});
    expect([records, removed]).toEqual([[], [draft.id]]);
    expect((await owner.pull('reports', {since: cursor})).removed).toEqual([]);
    expect((await owner.pull('reports')).removed).toEqual([]);
    expect(await owner.fetch(`${pathOf(draft)}/history`)).toMatchObject(NOT_FOUND);
  });

  test('projectId narrows a list to one project', async () => {
    const report = await owner.save(newReport(project));
    await owner.save(newReport(await activeProject()));

    expect(await manager.list('reports', {projectId: project.id})).toEqual([report]);
    expect(await manager.list('projects', {projectId: project.id})).toEqual([project]);
  });

  test('a horizon leaves out what is settled on projects closed before it', async () => {
    const submit = record => owner.save(record, {status: 'submitted'});
    const draft = await owner.save(newReport(project));
    const submitted = await submit(newReport(project, {date: march(4)}));
    await manager.save(await submit(newExpense(project)), {status: 'approved'});
    const waiting = await submit(newExpense(project));
    await timesheetAt('customer_signed', project);
    const {sheet, signatures} = await timesheetAt('approved', project);
    const beforeClosing = (await owner.get('/me')).serverTime;
    await manager.save(project, {status: 'completed'});
    const afterClosing = justAfter(await syncClock());
    const loaded = async (entity, horizon = afterClosing) =>
      idsOf(await owner.list(entity, {projectId: project.id, horizon}));

    expect(await loaded('reports', beforeClosing)).toEqual(idsOf([draft, submitted]));
    expect(await loaded('projects')).toEqual([project.id]);
    expect(await loaded('status-changes')).toEqual([]);
    expect(await loaded('reports')).toEqual([draft.id]);
    expect(await loaded('timesheets')).toEqual([sheet.id]);
    expect(await loaded('signatures')).toEqual(idsOf(signatures));
    expect(await loaded('expenses')).toEqual([waiting.id]);
    await manager.save(waiting, {status: 'approved'});
    expect(await loaded('expenses')).toEqual([waiting.id]);
  });

  test('a page holds 500, and the next has the rest with what changed meanwhile', async () => {
    const since = await syncClock();
    const writes = Array.from({length: 501}, () => writeOf(newExpense(project)));
    await Promise.all([0, 200, 400].map(start => manager.batch(writes.slice(start, start + 200))));

    const first = await manager.get(`/expenses?since=${since}`);
    const edited = await manager.save(first.records[0], {amount: 1});
    await manager.delete(first.records[1]);
    const second = await manager.get(`/expenses?since=${first.cursor}`);

    expect([first.records.length, first.more]).toEqual([500, true]);
    expect(second).toMatchObject({
      records: [{}, edited],
      removed: [first.records[1].id],
      more: false,
    });
    expect(idsOf([...first.records, second.records[0]])).toEqual(
      idsOf(writes.map(({body}) => body)),
    );
  });
});
