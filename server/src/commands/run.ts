import {Refusal} from '@leadline/domain';
import {connect, type Database} from '../database/connect';
import {migrate} from '../database/migrate';
import {readSettings} from '../settings';
import {DatabaseError} from 'pg';

function formatError(error: NodeJS.ErrnoException): string {
  if (error instanceof Refusal && error.body.fields) {
    const fieldErrors = Object.entries(error.body.fields);
    return fieldErrors.map(([option, message]) => `--${option}: ${message}`).join('\n');
  }
  if (error instanceof DatabaseError || error instanceof AggregateError || error.syscall) {
    return `PostgreSQL cannot be used (${error.message || error.code}). Check DATABASE_URL.`;
  }
  return error.message;
}

/** Prints `error` without its stack trace, and sets a failing exit code. */
export function explainFailure(error: Error): void {
  console.error(formatError(error));
  process.exitCode = 1;
}

/** Runs an operator's command on the migrated database, and prints what it gives. */
export function runCommand(command: (db: Database) => Promise<string>): void {
  async function run() {
    const db = connect(readSettings().databaseUrl);
    try {
      await migrate(db);
      console.log(await command(db));
    } finally {
      await db.destroy();
    }
  }
  run().catch(explainFailure);
}

/** The password has the last line to itself, for scripts. */
export const temporaryPasswordNotice = (email: string, password: string) =>
  `${email} can sign in with this temporary password for seven days:\n${password}`;
