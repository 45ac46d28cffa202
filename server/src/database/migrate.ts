import {Migrator, sql} from 'kysely';
import type {Database} from './connect';
import {records} from './migrations/0001_records';
import {sync} from './migrations/0002_sync';
import {signIns} from './migrations/0003_sign_ins';
import {media} from './migrations/0004_media';
import {erasedTerms} from './migrations/0005_erased_terms';
import {scaleIndexes} from './migrations/0006_scale_indexes';

/** A released migration never changes: add another. */
const MIGRATIONS = {
  '0001_records': records,
  '0002_sync': sync,
  '0003_sign_ins': signIns,
  '0004_media': media,
  '0005_erased_terms': erasedTerms,
  '0006_scale_indexes': scaleIndexes,
};

const migrations = Object.fromEntries(
  Object.entries(MIGRATIONS).map(([name, statements]) => [
    name,
    {
      async up(db: Database) {
        await sql.raw(statements).execute(db);
      },
    },
  ]),
);

/** All pending migrations in one transaction, under a lock that other processes wait for. */
export async function migrate(db: Database): Promise<void> {
  const provider = {getMigrations: async () => migrations};
  const {error} = await new Migrator({db, provider}).migrateToLatest();
  if (error) {
    throw error;
  }
}
