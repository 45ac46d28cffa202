import {digestIdentity, type Erasure} from '@leadline/domain';
import type {Database} from '../database/connect';
import {fromNow, NOW} from '../database/fragments';
import {sha256} from '../hashing';

/** Twice the lifetime of a refresh token, so that every device has synced by then. */
const RETENTION = '180 days';

export async function storeErasedTerms(db: Database, {identity}: Erasure): Promise<void> {
  const expiresAt = fromNow(RETENTION);
  const rows = digestIdentity(identity, sha256).map(digest => ({...digest, expiresAt}));
  await db.insertInto('erasedTerms').values(rows).execute();
}

export async function removeExpiredTerms(db: Database): Promise<void> {
  await db.deleteFrom('erasedTerms').where('expiresAt', '<', NOW).execute();
}
