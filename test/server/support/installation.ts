import {cp, mkdtemp} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {ROOT} from '../../../dev/settings';
import {runNpm} from './npm';

// docs/operations.md lists the same files and the same command.
const SERVER_FILES = [
  'package.json',
  'package-lock.json',
  '.env.example',
  'domain',
  'server',
  'patches',
];
const INSTALL_ARGUMENTS = ['ci', '--omit=dev', '--workspace', 'server'];

/** Installs the server alone in a temporary directory, and returns that directory. */
export async function installServer(): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'leadline-install-'));
  for (const name of SERVER_FILES) {
    await cp(path.join(ROOT, name), path.join(directory, name), {
      recursive: true,
      filter: source => path.basename(source) !== 'node_modules',
    });
  }
  // The root `npm ci` has already put every package in npm's cache.
  const env = {...process.env, npm_config_prefer_offline: 'true', npm_config_audit: 'false'};
  await runNpm(directory, INSTALL_ARGUMENTS, env);
  return directory;
}
