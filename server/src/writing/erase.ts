import {planErasure, type Entity, type Erasure, type RecordOf} from '@leadline/domain';
import {sql} from 'kysely';
import type {Database} from '../database/connect';
import {insertAll, isAnyOf, together} from '../database/fragments';
import {sha256} from '../hashing';
import {removeUnusedFiles} from '../media/attachments';
import {selectRecords} from '../records/tables';
import type {Author} from './entry';
import {storeErasedTerms} from './erasedTerms';
import type {Ledger} from './ledger';

const BATCH_SIZE = 50;

const historyOf = (db: Database, entity: Entity, ids: string[]) =>
  db
    .selectFrom('history')
    .selectAll()
    .where('entity', '=', entity)
    .where(isAnyOf('recordId', ids))
    .execute();

async function everyVersion<E extends Entity>(db: Database, entity: E, ids: string[]) {
  return (await historyOf(db, entity, ids)).map(row => row.record as RecordOf<E>);
}

async function plan({db, facts}: Ledger, userId: string, now: string): Promise<Erasure> {
  const applicationIds = (await facts.find('card-applications', {userId})).map(({id}) => id);
  return planErasure({
    userId,
    accounts: await everyVersion(db, 'users', [userId]),
    applications: await everyVersion(db, 'card-applications', applicationIds),
    users: await selectRecords(db, 'users', sql`true`),
    now,
    sha256,
  });
}

/** Finds a term in JSON text by its letters and digits, in either case whatever the locale. */
function loosePattern(term: string): string {
  const letters = term.match(/[\p{L}\p{N}]/gu) ?? [];
  const casesOf = (letter: string) => new Set([letter, letter.toLowerCase(), letter.toUpperCase()]);
  return letters.map(letter => `[${[...casesOf(letter)].join('')}]`).join('(\\\\.|[^0-9A-Za-z])*');
}

/** The records that may mention the person in any version. The domain decides which do. */
function candidates(db: Database, userId: string, {identity}: Erasure) {
  const terms = [userId, ...identity.names, ...identity.emails, ...identity.registrations];
  return db
    .selectFrom('history')
    .select(['entity', sql<string[]>`array_agg(distinct record_id::text)`.as('ids')])
    .where(sql<boolean>`record::text ~ ${terms.map(loosePattern).join('|')}`)
    .groupBy('entity')
    .execute();
}

async function scrubHistory(db: Database, erasure: Erasure, entity: Entity, ids: string[]) {
  const rows = (await historyOf(db, entity, ids)).flatMap(row => {
    const record = erasure.scrub(entity, row.record);
    return JSON.stringify(record) === JSON.stringify(row.record) ? [] : {...row, record};
  });
  if (rows.length > 0) {
    await together(insertAll('history', rows, ['recordId', 'entity', 'stamp'])).execute(db);
  }
}

async function eraseAccess(db: Database, userId: string, {identity}: Erasure) {
  for (const table of ['passwords', 'activity'] as const) {
    await db.deleteFrom(table).where('userId', '=', userId).execute();
  }
  // The token hashes stay so that the user's devices get `deactivated` and erase their own copies.
  // Resetting `expiresAt` revokes them and removes the time of their last use.
  await db
    .updateTable('tokens')
    .set({expiresAt: sql`'epoch'`})
    .where('signInId', 'in', db.selectFrom('signIns').select('id').where('userId', '=', userId))
    .execute();
  const emailHashes = identity.emails.map(sha256);
  await db.deleteFrom('passwordTries').where(isAnyOf('emailHash', emailHashes)).execute();
}

export async function eraseUser(ledger: Ledger, userId: string, author: Author): Promise<void> {
  const {db} = ledger;
  await ledger.flush();
  const erasure = await plan(ledger, userId, author.at);
  await eraseAccess(db, userId, erasure);
  await storeErasedTerms(db, erasure);

  for (const {entity, ids} of await candidates(db, userId, erasure)) {
    while (ids.length > 0) {
      const batchIds = ids.splice(0, BATCH_SIZE);
      await scrubHistory(db, erasure, entity, batchIds);
      const records = await ledger.facts.getMany(entity, batchIds);
      const changes = records.flatMap(record => erasure.changeTo(entity, record) ?? []);
      await ledger.add(changes, author);
      await ledger.flush();
    }
  }

  const uploads = await db
    .deleteFrom('uploads')
    .where('userId', '=', userId)
    .returning('key')
    .execute();
  await removeUnusedFiles(db, uploads);
}
