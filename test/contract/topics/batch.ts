import {gzipSync} from 'node:zlib';
import {expandReplies} from '@leadline/domain';
import {manager, owner} from '../support/firm';
import {writeOf} from '../support/person';
import {newExpense, newProject, newReport, pathOf} from '../support/records';
import {errorAt, NOT_FOUND, refusal} from '../support/refusals';
import {activeProject} from '../support/work';

const reading = path => ({method: 'GET', path});

describe('a batch', () => {
  test('runs its calls in order, each seeing what the earlier ones did', async () => {
    const project = newProject({status: 'active'});
    const [report, expense] = [newReport(project), newExpense(project)];

    const replies = await manager.batch([
      writeOf(project),
      {...writeOf(report), after: [0]},
      writeOf(expense),
      {method: 'DELETE', path: pathOf(expense), after: [0, 2]},
      reading(`/reports?projectId=${project.id}`),
      reading(`${pathOf(report)}/history`),
      reading('/me'),
    ]);

    expect(replies).toMatchObject([
      {status: 200, body: project},
      {status: 200, body: report},
      {status: 200, body: expense},
      {status: 204},
      {status: 200, body: {records: [report]}},
      {status: 200, body: {entries: [{event: 'created', byUserId: manager.id, record: report}]}},
      {status: 200, body: {user: {id: manager.id}}},
    ]);
  });

  test('skips what depends on a failed call, and keeps the rest', async () => {
    const project = await activeProject();
    const expense = (after = []) => ({...writeOf(newExpense(project)), after});

    const replies = await owner.batch([
      expense(),
      writeOf(newExpense(project, {amount: 0})),
      expense([0, 1]),
      expense([2]),
      expense([0]),
    ]);

    const [stored, skipped] = [{status: 200}, refusal(424)];
    expect(replies).toMatchObject([stored, errorAt('amount'), skipped, skipped, stored]);
    const kept = await owner.list('expenses', {projectId: project.id});
    expect(kept).toEqual([replies[0].body, replies[4].body]);
  });

  test('answers a call that makes no sense on its own', async () => {
    const replies = await owner.batch([
      reading('/vessels'),
      reading('/reports?since=yesterday'),
      {method: 'PUT', path: '/reports/r1'},
      {...reading('/me'), after: [9]},
      reading('/me'),
    ]);

    expect(replies).toMatchObject([
      NOT_FOUND,
      errorAt('since'),
      refusal(400),
      refusal(424),
      {status: 200},
    ]);
  });

  describe('with compact set', () => {
    let report, calls, body;

    beforeAll(async () => {
      report = newReport(await activeProject(), {description: 'Ran 14 cross lines'});
      calls = [writeOf(report), reading(`/reports?projectId=${report.projectId}`)];
      ({body} = await owner.post('/batch', {calls, compact: true}));
    });

    test('does not return the text that it wrote', () => {
      expect(JSON.stringify(body)).not.toContain(report.description);
    });

    test('returns replies that expand to the stored record', async () => {
      const [writeReply, pageReply] = expandReplies(calls, body.replies);

      const storedReport = await owner.find(report);
      expect(writeReply.body).toEqual(storedReport);
      expect(pageReply.body.records).toEqual([storedReport]);
    });
  });

  test('of 201 calls is refused whole', async () => {
    const project = newProject();
    const calls = [writeOf(project), ...Array(200).fill(reading('/me'))];

    expect(await manager.post('/batch', {calls})).toMatchObject(errorAt('calls'));
    expect(await manager.find(project)).toBeUndefined();
  });

  test('can be gzipped, up to 5 MB once unpacked', async () => {
    const sendPaddedTo = bytes =>
      owner.fetch('/batch', {
        method: 'POST',
        headers: {'Content-Type': 'application/json', 'Content-Encoding': 'gzip'},
        body: gzipSync(JSON.stringify({calls: [reading('/me')]}).padEnd(bytes)),
      });

    expect((await sendPaddedTo(5_000_000)).body).toMatchObject({replies: [{status: 200}]});
    expect(await sendPaddedTo(5 * 1024 * 1024 + 1)).toMatchObject(refusal(413));
  });
});
