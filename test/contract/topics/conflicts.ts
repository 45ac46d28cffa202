import {colleague, manager, owner} from '../support/firm';
import {writeOf} from '../support/person';
import {at, march, newExpense, newReport, unique} from '../support/records';
import {attempt, conflictWith, NOT_FOUND, syncClock} from '../support/refusals';
import {activeProject, timesheetAt} from '../support/work';

const keyed = (record, changes?) => ({...writeOf(record, changes), idempotencyKey: unique()});

describe('two edits of one record', () => {
  let original;
  let edited;

  beforeEach(async () => {
    original = await owner.save(newReport(await activeProject()), {updatedAt: at('08:00')});
    edited = await owner.save(original, {hours: 9, updatedAt: at('10:00')});
  });

  test('the server counts versions and keeps the device’s time', async () => {
    const third = await owner.save(edited, {version: 40, updatedAt: '2025-04-01T15:00:00+04:00'});

    expect([original, edited, third]).toMatchObject([
      {version: 1, updatedAt: at('08:00')},
      {version: 2, updatedAt: at('10:00')},
      {version: 3, updatedAt: at('11:00')},
    ]);
  });

  test('one from the current version applies, whatever its clock says', async () => {
    const stored = await owner.save(edited, {hours: 10, updatedAt: '2001-01-01T00:00:00Z'});

    expect(stored).toMatchObject({hours: 10, version: 3});
    expect(stored).not.toHaveProperty('replaced');
  });

  test('a time in the future is capped at now', async () => {
    const {updatedAt} = await owner.save(edited, {updatedAt: '2999-01-01T00:00:00Z'});

    expect(updatedAt <= (await owner.get('/me')).serverTime).toBe(true);
  });

  test('the newer wins, and is given the text that it replaced', async () => {
    const stored = await owner.save(original, {hours: 10, updatedAt: at('10:01')});

    expect(stored).toMatchObject({hours: 10, version: 3, replaced: edited});
    expect((await owner.history(stored)).map(({record}) => record.hours)).toEqual([8, 9, 10]);
  });

  test.each([
    ['older', {updatedAt: at('09:59')}],
    ['tied', {updatedAt: at('10:00')}],
    ['older in another time zone', {updatedAt: '2025-04-01T13:00:00+04:00'}],
    ['older and names no version', {updatedAt: at('09:59'), baseVersion: undefined}],
  ])('one that is %s loses, and is given the server’s record', async (_, basis) => {
    const reply = await attempt(owner, original, {hours: 10, ...basis});

    expect(reply).toMatchObject(conflictWith(edited));
  });

  test('a newer edit does not undo a submission', async () => {
    const submitted = await owner.save(edited, {status: 'submitted', updatedAt: at('11:00')});

    const reply = await attempt(owner, edited, {hours: 10, updatedAt: at('12:00')});

    expect(reply).toMatchObject(conflictWith(submitted));
  });

  test('a winner whose reply was lost still learns what it replaced', async () => {
    const write = keyed(original, {hours: 10});
    await owner.send(write);

    expect((await owner.send(write)).body).toMatchObject({version: 3, replaced: edited});
  });
});

describe('a write with an idempotency key', () => {
  let project;

  beforeEach(async () => {
    project = await activeProject();
  });

  test('gives what it first stored and changes nothing, even after a review', async () => {
    const write = keyed(newExpense(project, {status: 'submitted'}));
    const first = await owner.send(write);
    await manager.save(first.body, {status: 'rejected', rejectReason: 'Not ours'});
    const clock = await syncClock();

    expect(await owner.send(write)).toEqual(first);
    expect(await owner.batch([write])).toEqual([{status: 200, body: first.body}]);
    expect(await syncClock()).toBe(clock);
  });

  test('is stored once when its copies arrive at the same moment', async () => {
    const write = keyed(project, {status: 'on_hold'});

    const replies = await Promise.all([1, 2, 3, 4].map(() => manager.send(write)));

    expect(replies).toMatchObject(Array(4).fill({status: 200, body: {version: 2}}));
    expect(await manager.list('status-changes', {projectId: project.id})).toHaveLength(2);
  });

  test('is judged afresh if it was refused', async () => {
    const inTheWay = await owner.save(newReport(project));
    const write = keyed(newReport(project));
    expect((await owner.send(write)).status).toBe(409);

    await owner.delete(inTheWay);

    expect((await owner.send(write)).status).toBe(200);
  });

  test('is a repeat only for the same person and record', async () => {
    const write = keyed(newReport(project, {status: 'submitted'}));
    await owner.send(write);
    const nextDay = newReport(project, {date: march(4)});

    expect((await colleague.send(write)).status).toBe(403);
    expect((await owner.send({...write, ...writeOf(nextDay)})).body).toMatchObject(nextDay);
  });

  test('shows nothing to someone who can no longer see the record', async () => {
    const write = keyed((await timesheetAt('draft', project)).sheet, {workSummary: 'Rewritten'});
    await owner.send(write);

    await manager.save(project, {assigneeIds: []});

    expect(await owner.send(write)).toMatchObject(NOT_FOUND);
  });

  test('does not bring back a deleted draft', async () => {
    const write = keyed(newExpense(project));
    const {body: draft} = await owner.send(write);

    await owner.delete(draft);

    expect(await owner.send(write)).toMatchObject(NOT_FOUND);
    expect(await attempt(owner, draft)).toMatchObject(NOT_FOUND);
  });
});
