import {admin, colleague, manager, owner} from '../support/firm';
import {march, newReport} from '../support/records';
import {attempt, conflictWith, errorAt, FORBIDDEN, race, syncClock} from '../support/refusals';
import {activeProject} from '../support/work';

const dateInHours = hours => new Date(Date.now() + hours * 3_600_000).toISOString().slice(0, 10);

describe('reports', () => {
  let project;
  const submitted = () => owner.save(newReport(project, {status: 'submitted'}));
  const reopened = async () => manager.save(await submitted(), {status: 'reopened'});

  beforeEach(async () => {
    project = await activeProject();
  });

  test('text, date and hours come back exactly as written', async () => {
    const report = newReport(project, {
      date: '2025-08-01',
      description: `<b>depth</b> & "tide" < 2 m'; --\\n\nمحمد 佐藤 🌊`,
      recommendations: 'r'.repeat(5000),
      conditions: 'Sea state 4',
      hours: 7.33,
    });

    await owner.save(report);

    const stored = await manager.find(report);
    expect(stored).toMatchObject({...report, authorId: owner.id, submittedAt: null});
  });

  test.each(['description', 'workSummary'])('submitting needs 10 characters of %s', async field => {
    const draft = await owner.save(newReport(project, {[field]: 'Short'}));
    const submission = text => ({status: 'submitted', [field]: text});

    for (const text of ['Short', '123456789', '   Short     ']) {
      expect(await attempt(owner, draft, submission(text))).toMatchObject(errorAt(field, /10/));
    }
    expect(await owner.save(draft, submission('1234567890'))).toMatchObject({
      status: 'submitted',
      submittedAt: expect.any(String),
    });
  });

  test('hours run from 0 to 24, with at most two decimals', async () => {
    for (const hours of [-1, 24.01, 7.333, '8', null]) {
      expect(await attempt(owner, newReport(project, {hours}))).toMatchObject(errorAt('hours'));
    }
    const idle = await owner.save(newReport(project, {hours: 0}));
    expect([idle.hours, (await owner.save(idle, {hours: 24})).hours]).toEqual([0, 24]);
  });

  test('the latest date is today at UTC+14', async () => {
    const [today, tomorrow] = [dateInHours(14), dateInHours(14.1 + 24)];

    const refused = await attempt(owner, newReport(project, {date: tomorrow}));

    expect(refused).toMatchObject(errorAt('date', /future/));
    expect(await owner.save(newReport(project, {date: today}))).toMatchObject({date: today});
  });

  test('a second report for one author, project and day is answered with the first', async () => {
    const first = await owner.save(newReport(project));
    const nextDay = await owner.save(newReport(project, {date: march(4)}));
    await colleague.save(newReport(project));
    await owner.save(newReport(await activeProject()));

    expect(await attempt(owner, newReport(project))).toMatchObject(conflictWith(first));
    expect(await attempt(owner, nextDay, {date: first.date})).toMatchObject(conflictWith(first));
  });

  test('of two reports for one day sent at the same moment, one is stored', async () => {
    const [won, lost] = await race([owner, newReport(project)], [owner, newReport(project)]);

    expect(lost).toMatchObject(conflictWith(won.body));
  });

  test('deleting a draft frees its day', async () => {
    await owner.delete(await owner.save(newReport(project)));

    const second = await owner.save(newReport(project));

    expect(await owner.list('reports', {projectId: project.id})).toEqual([second]);
  });

  test('a submitted report is read-only for its author', async () => {
    const report = await submitted();

    expect(await attempt(owner, report, {hours: 9})).toMatchObject(conflictWith(report));
    expect(await attempt(owner, report, {status: 'draft'})).toMatchObject(conflictWith(report));
    expect(await owner.delete(report)).toMatchObject(conflictWith(report));
  });

  test('a reopened report can be edited and resubmitted, but is never a draft again', async () => {
    const edited = await owner.save(await reopened(), {hours: 9, status: 'draft'});

    expect(edited).toMatchObject({hours: 9, status: 'reopened'});
    expect(await owner.delete(edited)).toMatchObject(conflictWith(edited));
    expect(await owner.save(edited, {status: 'submitted'})).toMatchObject({status: 'submitted'});
  });

  test('a late edit does not undo a resubmission', async () => {
    const report = await reopened();
    const resubmitted = await owner.save(report, {status: 'submitted'});

    expect(await attempt(owner, report, {hours: 9})).toMatchObject(conflictWith(resubmitted));
  });

  test('a manager reopens only a submitted report, and changes nothing else', async () => {
    const draft = await owner.save(newReport(project, {date: march(4)}));
    const status = 'reopened';

    expect(await attempt(manager, draft, {status})).toMatchObject(errorAt('status'));
    expect(await attempt(manager, await submitted(), {status, hours: 1})).toMatchObject(FORBIDDEN);
  });

  test('a draft moves only to a project of its author’s', async () => {
    const draft = await owner.save(newReport(project));
    const [theirs, other] = [await activeProject(), await activeProject([colleague])];

    expect(await attempt(owner, draft, {projectId: other.id})).toMatchObject(FORBIDDEN);
    expect((await owner.save(draft, {projectId: theirs.id})).projectCode).toBe(theirs.code);
  });

  test('a report moved to another project is removed for just those who lose sight of it', async () => {
    const report = await reopened();
    const {id: projectId} = await activeProject([owner]);
    const since = await syncClock();
    const news = person => person.pull('reports', {since});

    const moved = await owner.save(report, {projectId});

    expect(await news(colleague)).toMatchObject({records: [], removed: [report.id]});
    expect(await news(manager)).toMatchObject({records: [moved], removed: []});
    const back = await owner.save(moved, {projectId: project.id});
    expect(await news(colleague)).toMatchObject({records: [back], removed: []});
  });

  test('a report needs a project that exists', async () => {
    expect(await attempt(manager, newReport({id: 'nowhere'}))).toMatchObject(errorAt('projectId'));
  });

  test('an assigned administrator reports as an engineer does', async () => {
    const assigned = await activeProject([admin]);

    const report = await admin.save(newReport(assigned, {status: 'submitted'}));

    expect(report.authorId).toBe(admin.id);
    expect(await attempt(admin, report, {status: 'reopened'})).toMatchObject(FORBIDDEN);
  });
});
