import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

/** Returns npm's standard output. Rejects if the exit code is not 0. */
export async function runNpm(directory: string, npmArguments: string[], env: NodeJS.ProcessEnv) {
  const {stdout} = await promisify(execFile)('npm', npmArguments, {cwd: directory, env});
  return stdout;
}

/** `create-admin` and `reset-password` print the temporary password on their last line. */
export const getLastLine = (output: string) => output.trimEnd().split('\n').at(-1)!;
