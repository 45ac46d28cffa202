import {randomBytes} from 'node:crypto';
import {Refusal, type Account, type SignIn} from '@leadline/domain';
import {sql} from 'kysely';
import {inTransaction, type Database} from '../database/connect';
import {fromNow, NOW} from '../database/fragments';
import {sha256} from '../hashing';
import {accountColumns, requireActive, signedOut} from './caller';
import {checkPassword, type Attempt} from './passwordCheck';

const LIFETIME = {access: '15 minutes', refresh: '90 days'};

const wrongCredentials = () => new Refusal(401, 'wrong_credentials');

const newToken = () => randomBytes(32).toString('base64url');

async function issueTokens(
  db: Database,
  user: Account,
  origin: {signInId: string; predecessorHash?: string},
): Promise<SignIn> {
  const tokens = {access: newToken(), refresh: newToken()};
  const rows = (['access', 'refresh'] as const).map(kind => ({
    ...origin,
    kind,
    hash: sha256(tokens[kind]),
    expiresAt: fromNow(LIFETIME[kind]),
  }));
  await db.insertInto('tokens').values(rows).execute();
  return {accessToken: tokens.access, refreshToken: tokens.refresh, user};
}

export async function signIn(db: Database, attempt: Attempt): Promise<SignIn> {
  const checked = await checkPassword(db, attempt);
  if (!checked) {
    throw wrongCredentials();
  }
  const {account, passwordHash, hasExpired} = checked;
  requireActive(account);
  if (hasExpired) {
    throw new Refusal(401, 'password_expired');
  }
  return inTransaction(db, async trx => {
    // If the password was reset while it was being checked, this sign-in must not outlive that.
    const whileUnchanged = trx
      .selectFrom('passwords')
      .select('userId')
      .where(eb => eb.and({userId: account.id, hash: passwordHash}))
      .forShare();
    const {id} = await trx
      .insertInto('signIns')
      .columns(['userId'])
      .expression(whileUnchanged)
      .returning('id')
      .executeTakeFirstOrThrow(wrongCredentials);
    return issueTokens(trx, account, {signInId: id});
  });
}

async function rotate(db: Database, hash: string): Promise<SignIn> {
  const lookup = db
    .selectFrom('tokens')
    .innerJoin('signIns', 'signIns.id', 'tokens.signInId')
    .where(eb => eb.and({hash, kind: 'refresh'}));
  // Locked first and read afterwards, since the refresh that held the lock may retire this token.
  await lookup.select('signInId').forUpdate('signIns').execute();
  const {signInId, isFresh, ...account} = await lookup
    .innerJoin('users', 'users.id', 'signIns.userId')
    .select(accountColumns)
    .select(eb => ['signInId', eb('expiresAt', '>', NOW).as('isFresh')])
    .executeTakeFirstOrThrow(signedOut);
  requireActive(account);
  if (!isFresh) {
    throw signedOut();
  }
  // The reply may be lost, so this token stays good until one of its successors is used.
  await sql`
    delete from tokens where sign_in_id = ${signInId} and case kind
      when 'access' then expires_at < now()
      else hash <> ${hash} and predecessor_hash is distinct from ${hash}
    end`.execute(db);
  await db
    .updateTable('tokens')
    .set({expiresAt: fromNow(LIFETIME.refresh)})
    .where('hash', '=', hash)
    .execute();
  return issueTokens(db, account, {signInId, predecessorHash: hash});
}

export async function refresh(db: Database, refreshToken: string): Promise<SignIn> {
  try {
    return await inTransaction(db, trx => rotate(trx, sha256(refreshToken)));
  } catch (error) {
    if (error instanceof Refusal) {
      const {epoch} = await db.selectFrom('clock').select('epoch').executeTakeFirstOrThrow();
      error.body.epoch = epoch;
    }
    throw error;
  }
}

export async function signOut(db: Database, signInId: string): Promise<void> {
  await db.deleteFrom('signIns').where('id', '=', signInId).execute();
}

/** A deactivated user's stay, so that their phone is told why whenever it comes back. */
export async function removeExpiredSignIns(db: Database): Promise<void> {
  await sql`
    delete from sign_ins
    where user_id in (select id from users where active)
      and not exists (select from tokens where sign_in_id = sign_ins.id and expires_at > now())
  `.execute(db);
  await db.deleteFrom('passwordTries').where('expiresAt', '<', NOW).execute();
}
