import {admin, anonymous, resetPassword} from '../../contract/support/firm';
import {Person, writeOf} from '../../contract/support/person';
import {newExpense, newUser} from '../../contract/support/records';
import {activeProject} from '../../contract/support/work';
import {waitUntil} from '../../support/waitUntil';
import {cluster, queryDatabase} from '../support/cluster';

const PERSONAL_TEXT = 'dentist-appointment';

const readOutput = () => cluster.processes.map(process => process.output()).join('');

const parseLogs = () =>
  readOutput()
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));

/** Runs `callback` while PostgreSQL rejects PERSONAL_TEXT, with an error that quotes the row. */
async function withFailingConstraint(callback) {
  await queryDatabase(
    `alter table expenses add constraint injected_error check (description <> '${PERSONAL_TEXT}') not valid`,
  );
  try {
    return await callback();
  } finally {
    await queryDatabase('alter table expenses drop constraint injected_error');
  }
}

describe('logs', () => {
  let user, secrets;

  beforeAll(async () => {
    const account = await admin.save(newUser());
    const temporaryPassword = await resetPassword(account);
    user = await new Person().signIn(account.email, temporaryPassword);
    await user.changePassword('a permanent password');
    const {name, email, password, accessToken, refreshToken} = user;
    secrets = [name, email, temporaryPassword, password, accessToken, refreshToken, PERSONAL_TEXT];

    await anonymous.post('/auth/login', {email, password: PERSONAL_TEXT});
    await anonymous.post('/auth/refresh', {refreshToken});
    await anonymous.fetch('/auth/login', {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: `{"password": ${password}}`,
    });
    await user.fetch(`/reports?since=${PERSONAL_TEXT}`);
    await user.fetch(`/${PERSONAL_TEXT}`);
    await user.fetch(`/reports/${PERSONAL_TEXT}%ff/history`);
    const expense = await user.save(
      newExpense(await activeProject([user]), {description: PERSONAL_TEXT}),
    );
    await withFailingConstraint(() => user.send(writeOf(expense)));
    await waitUntil(() => readOutput().includes('injected_error'));
  });

  test('have one JSON object per line', () => {
    expect(parseLogs().filter(line => !(line.level && line.time && line.msg))).toEqual([]);
  });

  test('record the route, status and user id of a request', () => {
    expect(parseLogs()).toContainEqual(
      expect.objectContaining({
        req: {method: 'PUT', url: '/expenses/:id'},
        status: 200,
        userId: user.id,
      }),
    );
  });

  test('record the code and constraint of a database error', () => {
    expect(parseLogs().map(line => line.err)).toContainEqual(
      expect.objectContaining({code: '23514', constraint: 'injected_error'}),
    );
  });

  test('contain no password, token or personal text', () => {
    expect(secrets.filter(secret => readOutput().includes(secret))).toEqual([]);
  });
});

test('a database error fails only its own write in a shared transaction', async () => {
  const project = await activeProject([admin]);
  const calls = ['Taxi', PERSONAL_TEXT, 'Ferry'].map(description =>
    writeOf(newExpense(project, {description})),
  );

  const replies = await withFailingConstraint(() => admin.batch(calls));

  expect(replies.map(reply => reply.status)).toEqual([200, 500, 200]);
});
