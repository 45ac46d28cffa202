import fc from 'fast-check';
import {createReplyCompactor, expandReplies} from './batchCompaction';

const buildCalls = requestBody => [
  {method: 'PUT', path: '/reports/r1', body: requestBody},
  {method: 'GET', path: '/reports'},
];

const buildReplies = (writtenRecord, pageRecords) => [
  {status: 200, body: writtenRecord},
  {status: 200, body: {records: pageRecords, more: false}},
];

/** The compact replies after JSON serialization, as a client receives them. */
const compactReplies = (calls, replies) =>
  JSON.parse(JSON.stringify(replies.map(createReplyCompactor(calls))));

const CALLS = buildCalls({description: 'Ran 14 lines', workSummary: ' Survey ', baseVersion: 0});
const REPORT = {id: 'r1', version: 1, description: 'Ran 14 lines', workSummary: 'Survey'};

test('a write reply keeps only the fields that differ from the request', () => {
  const [reply] = compactReplies(CALLS, buildReplies(REPORT, []));

  expect(reply).toEqual({
    status: 200,
    body: {id: 'r1', version: 1, workSummary: 'Survey'},
    unchangedFields: ['description'],
  });
});

test('a page refers to a written record by the index of its reply', () => {
  const [, page] = compactReplies(CALLS, buildReplies(REPORT, [{id: 'r2'}, REPORT]));

  expect(page.body.records).toEqual([{id: ['r2']}, 0]);
});

test('a page keeps a record that changed after its write, even at the same version', () => {
  const changedReport = {...REPORT, projectCode: 'MS-002'};

  const [, page] = compactReplies(CALLS, buildReplies(REPORT, [changedReport]));

  expect(page.body.records).toMatchObject([{id: ['r1'], projectCode: ['MS-002']}]);
});

test('consecutive records share columns only if they have the same fields', () => {
  const users = [{id: 'u1'}, {id: 'u2'}, {id: 'u3', email: null}, {id: 'u4'}];

  const [, page] = compactReplies(CALLS, buildReplies(REPORT, users));

  expect(page.body.records).toEqual([
    {id: ['u1', 'u2']},
    {id: ['u3'], email: [null]},
    {id: ['u4']},
  ]);
});

test('an error reply is not compacted', () => {
  const replies = [{status: 422, body: {code: 'invalid', message: 'Check the code.'}}];

  expect(compactReplies(buildCalls({code: 'invalid'}), replies)).toEqual(replies);
});

test('expansion restores any compacted replies', () => {
  const value = fc.constantFrom(null, 0, 1, '', 'text', [], ['key'], {hours: 8});
  const record = fc.record(
    {id: fc.constantFrom('r1', 'r2'), entries: value, replaced: value},
    {requiredKeys: ['id']},
  );

  fc.assert(
    fc.property(record, record, fc.array(record), (requestBody, writtenRecord, pageRecords) => {
      const calls = buildCalls(requestBody);
      const replies = buildReplies(writtenRecord, [...pageRecords, writtenRecord]);

      expect(expandReplies(calls, compactReplies(calls, replies))).toEqual(replies);
    }),
    {seed: 1, numRuns: 300},
  );
});
