import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {readFile, rm, writeFile} from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import {createThrowawayDatabase, withDatabaseName} from '../../dev/localDatabase';
import {connectTo, Person} from '../contract/support/person';
import {waitUntil} from '../support/waitUntil';
import {installServer} from './support/installation';
import {getLoginStatus} from './support/login';
import {getLastLine, runNpm} from './support/npm';
import {buildSpawnOptions, runCommand, spawnServer} from './support/processes';

// These tests run a server-only installation outside the checkout, as docs/operations.md describes.

let directory, database, server, secondServer;

function runScript(name, options) {
  const {env} = buildSpawnOptions(database.url);
  return runNpm(directory, ['run', name, '--', ...options], env);
}

const getHealthStatus = ({url}) =>
  fetch(`${url}/health`).then(
    response => response.status,
    () => 'unreachable',
  );

beforeAll(async () => {
  [directory, database] = await Promise.all([installServer(), createThrowawayDatabase()]);
  const example = await readFile(path.join(directory, '.env.example'), 'utf8');
  await writeFile(
    path.join(directory, '.env'),
    example.replace(/^FIRM_NAME=.*/m, 'FIRM_NAME=Moray Surveys'),
  );
  const startProcess = () => spawnServer(database.url, {FIRM_NAME: undefined}, directory);
  [server, secondServer] = await Promise.all([startProcess(), startProcess()]);
  connectTo((route, init) => fetch(server.url + route, init));
}, 180_000);

afterAll(async () => {
  await Promise.all([server?.stop('SIGKILL'), secondServer?.stop('SIGKILL')]);
  await database.drop();
  await rm(directory, {recursive: true});
});

test.each(['react', 'react-native', 'typescript', 'jest'])('the installation has no %s', name => {
  expect(existsSync(path.join(directory, 'node_modules', name))).toBe(false);
});

test('two processes that migrate an empty database together both start', async () => {
  expect(await Promise.all([server, secondServer].map(getHealthStatus))).toEqual([200, 200]);
});

describe('the first administrator', () => {
  const email = 'sean@example.com';
  let admin;

  beforeAll(async () => {
    const options = ['--email', ' Sean@Example.com ', '--name', "Seán O'Brien"];
    const output = await runScript('create-admin', options);
    admin = await new Person().signIn(email, getLastLine(output));
  });

  test('signs in with the last line of create-admin as a temporary password', async () => {
    expect((await admin.get('/me')).user).toMatchObject({
      name: "Seán O'Brien",
      email,
      role: 'admin',
      mustChangePassword: true,
    });
  });

  test('receives the firm name from .env', async () => {
    expect((await admin.get('/me')).firm.name).toBe('Moray Surveys');
  });

  test('is the only account', async () => {
    await admin.changePassword('a permanent password');

    expect(await admin.list('users')).toMatchObject([{email}]);
  });

  test('cannot be created twice', async () => {
    const options = ['--email', email, '--name', 'Helen Okafor'];

    await expect(runCommand(database.url, 'createAdmin', ...options)).rejects.toThrow(
      '--email: Another account has this email.',
    );
  });

  test('gets a new temporary password from reset-password', async () => {
    const output = await runScript('reset-password', ['--email', email]);

    expect(await new Person().signIn(email, getLastLine(output))).toMatchObject({id: admin.id});
  });
});

describe('startup fails and names the setting', () => {
  test('when DATABASE_URL is not set', async () => {
    await expect(spawnServer('', {}, directory)).rejects.toThrow('DATABASE_URL: Give an address');
  });

  test('when the database does not exist', async () => {
    const databaseUrl = withDatabaseName(database.url, 'leadline_throwaway_absent');

    await expect(spawnServer(databaseUrl, {}, directory)).rejects.toThrow('Check DATABASE_URL.');
  });

  test('when the port is in use', async () => {
    const variables = {PORT: new URL(server.url).port};

    await expect(spawnServer(database.url, variables, directory)).rejects.toThrow(
      'Check HOST and PORT.',
    );
  });
});

test('X-Forwarded-For does not affect the sign-in throttle without TRUST_PROXY', async () => {
  const credentials = {email: 'unknown@example.com', password: 'wrong password'};
  const statuses = [];
  for (let index = 1; index <= 11; index++) {
    statuses.push(await getLoginStatus(credentials, `203.0.113.${index}`));
  }

  expect(statuses.slice(-2)).toEqual([401, 429]);
});

test('on SIGTERM the server finishes an open request, then exits with code 0', async () => {
  const request = http.request(`${secondServer.url}/auth/login`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json', Expect: '100-continue'},
  });
  await once(request, 'continue');

  const exitCode = secondServer.stop('SIGTERM');
  await waitUntil(async () => (await getHealthStatus(secondServer)) === 'unreachable');
  request.end(JSON.stringify({email: 'late@example.com', password: 'wrong password'}));

  // A 401 takes a database query, so the pool was still open.
  const [response] = await once(request, 'response');
  expect(response.resume().statusCode).toBe(401);
  expect(await exitCode).toBe(0);
});

test('SIGTERM to `npm run server` reaches the server', async () => {
  const {env} = buildSpawnOptions(database.url);
  const npm = spawn('npm', ['run', '--silent', 'server'], {cwd: directory, env});
  await once(npm.stdout, 'data');

  npm.kill('SIGTERM');

  // `close` waits for every process that shares npm's stdout.
  const [exitCode] = await once(npm, 'close');
  expect(exitCode).toBe(0);
});

test('/health returns 503 once the database is gone', async () => {
  await database.drop();

  expect(await getHealthStatus(server)).toBe(503);
});
