import type {Erasure} from '@leadline/domain';
import {sql} from 'kysely';
import type {Database} from '../database/connect';
import {insertAll, isAnyOf, together} from '../database/fragments';
import {sha256} from '../hashing';
import {removeUnusedFiles} from '../media/attachments';
import {selectRecords} from '../records/tables';
import type {Author} from './entry';
import {storeErasedTerms} from './erasedTerms';
import {
  buildScrubbedHistory,
  loadErasure,
  searchHistory,
  splitIntoBatches,
  type ErasureSearch,
} from './erasureSearch';
import type {Ledger} from './ledger';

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

/** Without a `previousSearch`, the whole history is searched under the write lock. */
export async function eraseUser(
  ledger: Ledger,
  userId: string,
  author: Author,
  previousSearch?: ErasureSearch,
): Promise<void> {
  const {db} = ledger;
  await ledger.flush();
  const users = await selectRecords(db, 'users', sql`true`);
  const erasure = await loadErasure(db, userId, users, author.at);
  const {matches} = await searchHistory(db, userId, previousSearch);
  await eraseAccess(db, userId, erasure);
  await storeErasedTerms(db, erasure);

  for (const batch of splitIntoBatches(matches)) {
    const historyRows = await buildScrubbedHistory(db, erasure, batch);
    if (historyRows.length > 0) {
      const statements = insertAll('history', historyRows, ['recordId', 'entity', 'stamp']);
      await together(statements).execute(db);
    }
    const records = await ledger.facts.getMany(batch.entity, batch.ids);
    const changes = records.flatMap(record => erasure.getChange(batch.entity, record) ?? []);
    await ledger.add(changes, author);
    await ledger.flush();
  }

  const uploads = await db
    .deleteFrom('uploads')
    .where('userId', '=', userId)
    .returning('key')
    .execute();
  await removeUnusedFiles(db, uploads);
}
