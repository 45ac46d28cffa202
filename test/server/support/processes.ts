import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {promisify} from 'node:util';
import {ROOT} from '../../../dev/settings';

const FIRM = {name: 'Fathom Marine Surveys', address: '4 Harbour Road, Aberdeen'};

export type Variables = Record<string, string>;

export interface ServerProcess {
  url: string;
  pid: number;
  /** All that it has printed. */
  output(): string;
  /** Gives the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

const buildNodeArguments = (file: string) => ['--require', 'tsx/cjs', path.join('src', file)];

export const buildSpawnOptions = (
  databaseUrl: string,
  variables?: Variables,
  rootDirectory = ROOT,
) => ({
  cwd: path.join(rootDirectory, 'server'),
  env: {
    ...process.env,
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: '0',
    FIRM_NAME: FIRM.name,
    FIRM_ADDRESS: FIRM.address,
    TRUST_PROXY: '',
    LOG_LEVEL: 'info',
    ...variables,
  },
});

/** Starts `server/src/main.ts` on a free port, and resolves once it is listening. */
export async function spawnServer(
  databaseUrl: string,
  variables?: Variables,
  rootDirectory = ROOT,
): Promise<ServerProcess> {
  const options = buildSpawnOptions(databaseUrl, variables, rootDirectory);
  const child = spawn(process.execPath, buildNodeArguments('main.ts'), options);
  const closed = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => (output += text));
  }
  const listening = new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function findAddress() {
      const address = /listening at (http[^"]+)"/.exec(output)?.[1];
      if (address) {
        child.stdout.off('data', findAddress);
        resolve(address);
      }
    });
    closed.then(() => reject(new Error(`The server did not start: ${output}`)), reject);
  });
  return {
    url: await listening,
    pid: child.pid!,
    output: () => output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await closed)[0];
    },
  };
}

/** Runs `server/src/commands/<name>.ts` and returns its standard output. */
export async function runCommand(databaseUrl: string, name: string, ...options: string[]) {
  const command = [...buildNodeArguments(`commands/${name}.ts`), ...options];
  const spawnOptions = buildSpawnOptions(databaseUrl);
  const {stdout} = await promisify(execFile)(process.execPath, command, spawnOptions);
  return stdout;
}
