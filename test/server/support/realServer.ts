import type {SignIn} from '@leadline/domain';
import {createThrowawayDatabase} from '../../../dev/localDatabase';
import {runCommand, spawnServer, type ServerProcess, type Variables} from './processes';

const ADMIN = {email: 'first.admin@leadline.test', password: 'first-admin-password'};

export type RealServer = Awaited<ReturnType<typeof startRealServer>>;

/** As an operator would: the command, a sign-in with what it printed, then a lasting password. */
async function makeFirstAdmin(databaseUrl: string, url: string) {
  const options = ['--email', ADMIN.email, '--name', 'First Admin'];
  const printed = await runCommand(databaseUrl, 'createAdmin', ...options);
  const password = printed.trim().split('\n').at(-1);
  const post = (route: string, body: object, token = '') =>
    fetch(url + route, {
      method: 'POST',
      headers: {'content-type': 'application/json', authorization: `Bearer ${token}`},
      body: JSON.stringify(body),
    });
  const reply = await post('/auth/login', {email: ADMIN.email, password});
  const {user, accessToken, refreshToken} = (await reply.json()) as SignIn;
  const change = {currentPassword: password, newPassword: ADMIN.password};
  await post('/auth/password', change, accessToken);
  return {...ADMIN, id: user.id, accessToken, refreshToken};
}

/** The real server on a throwaway database that holds one administrator, who is signed in. */
export async function startRealServer(variables?: Variables) {
  const database = await createThrowawayDatabase();
  const processes: ServerProcess[] = [];

  async function startProcess(more?: Variables) {
    const started = await spawnServer(database.url, {...variables, ...more});
    processes.push(started);
    return started;
  }

  /** Ends every process and drops the database. */
  async function close() {
    await Promise.all(processes.map(one => one.stop('SIGKILL')));
    await database.drop();
  }

  try {
    const first = await startProcess();
    const admin = await makeFirstAdmin(database.url, first.url);
    return {...first, databaseUrl: database.url, admin, startProcess, close};
  } catch (error) {
    await close();
    throw error;
  }
}
