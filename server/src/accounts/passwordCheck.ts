import {normalizeTemporaryPassword, Refusal} from '@leadline/domain';
import {hash, verify} from '@node-rs/argon2';
import {sql} from 'kysely';
import pLimit from 'p-limit';
import type {Database} from '../database/connect';
import {fromNow, NOW} from '../database/fragments';
import {sha256} from '../hashing';
import {accountColumns} from './caller';

const MOST_TRIES = 10;
const TRY_WINDOW = '15 minutes';

/** Argon2 takes 19 MB a try. This also keeps right passwords that arrive together from adding up. */
const limitConcurrency = pLimit(2);

export interface Attempt {
  email: string;
  password: string;
  /** The network address that it came from. */
  address: string;
}

/** Keyboards differ in how they compose an accented letter. */
const composed = (password: string) => password.normalize('NFKC');

/** Argon2id, at the library's defaults. */
export const hashPassword = (password: string) => hash(composed(password));

/** A try is counted before it is checked, so that simultaneous ones cannot slip past the limit. */
async function countTry(db: Database, emailHash: string, address: string): Promise<void> {
  const isRunning = sql`password_tries.expires_at > now()`;
  const {tries} = await db
    .insertInto('passwordTries')
    .values({emailHash, address, tries: 1, expiresAt: fromNow(TRY_WINDOW)})
    .onConflict(known =>
      known.columns(['emailHash', 'address']).doUpdateSet({
        tries: sql`case when ${isRunning} then password_tries.tries + 1 else 1 end`,
        expiresAt: sql`(case when ${isRunning} then password_tries else excluded end).expires_at`,
      }),
    )
    .returning('tries')
    .executeTakeFirstOrThrow();
  if (tries > MOST_TRIES) {
    throw new Refusal(429, 'too_many_tries');
  }
}

async function verifyAttempt(db: Database, {email, password, address}: Attempt) {
  const emailHash = sha256(email);
  await countTry(db, emailHash, address);
  const row = await db
    .selectFrom('users')
    .innerJoin('passwords', 'passwords.userId', 'users.id')
    .select(accountColumns)
    .select(eb => [
      'hash as passwordHash',
      eb('expiresAt', 'is not', null).as('isTemporary'),
      eb('expiresAt', '<=', NOW).as('hasExpired'),
    ])
    .where('email', '=', email)
    .executeTakeFirst();
  if (!row) {
    // Hashes anyway, so that the response time does not reveal whether `email` has an account.
    await hashPassword(password);
    return undefined;
  }
  const {passwordHash, isTemporary, hasExpired, ...account} = row;
  const candidate = isTemporary ? normalizeTemporaryPassword(password) : password;
  if (!(await verify(passwordHash, composed(candidate)))) {
    return undefined;
  }
  await db
    .deleteFrom('passwordTries')
    .where(eb => eb.and({emailHash, address}))
    .execute();
  return {account, passwordHash, hasExpired};
}

/** Returns undefined for wrong credentials. Failed attempts are throttled per email and address. */
export const checkPassword = (db: Database, attempt: Attempt) =>
  limitConcurrency(verifyAttempt, db, attempt);
