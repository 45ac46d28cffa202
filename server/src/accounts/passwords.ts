import {randomInt} from 'node:crypto';
import {
  conflict,
  invalidField,
  isErased,
  isSamePassword,
  notFound,
  put,
  type PasswordChange,
} from '@leadline/domain';
import type {Database} from '../database/connect';
import {fromNow} from '../database/fragments';
import type {Author} from '../writing/entry';
import {withLedger, type Ledger} from '../writing/ledger';
import {signedOut, type Caller} from './caller';
import {checkPassword, hashPassword} from './passwordCheck';

const TEMPORARY_LIFETIME = '7 days';

/** With no two that look alike, since a temporary password is read out or copied by hand. */
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';

interface NewPassword {
  userId: string;
  hash: string;
  isTemporary: boolean;
  /** The one sign-in that carries on. */
  signInId?: string;
}

/** It adds to the account's history without raising its version, so no queued edit conflicts. */
export async function setPassword(ledger: Ledger, password: NewPassword, author: Author) {
  const {db, facts} = ledger;
  const {userId, hash, isTemporary, signInId = null} = password;
  const user = await facts.get('users', userId);
  if (!user) {
    throw notFound();
  }
  if (isErased(user)) {
    throw conflict('account_erased', user);
  }
  // The account itself may be new in this ledger.
  await ledger.flush();
  const expiresAt = isTemporary ? fromNow(TEMPORARY_LIFETIME) : null;
  await db
    .insertInto('passwords')
    .values({userId, hash, expiresAt})
    .onConflict(known => known.column('userId').doUpdateSet({hash, expiresAt}))
    .execute();
  await db
    .deleteFrom('signIns')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', signInId)
    .execute();
  const event = isTemporary ? 'password_reset' : 'password_changed';
  await ledger.add([put('users', {...user, mustChangePassword: isTemporary}, event)], author);
}

async function makeTemporaryPassword() {
  const group = () => Array.from({length: 4}, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
  const text = Array.from({length: 4}, group).join('-');
  return {text, hash: await hashPassword(text)};
}

/** `findUserId` runs in the same transaction, and may create the account or refuse. */
export async function resetPassword(
  db: Database,
  byUserId: string | null,
  findUserId: (ledger: Ledger) => Promise<string>,
): Promise<string> {
  const {text, hash} = await makeTemporaryPassword();
  await withLedger(db, async ledger => {
    const password = {userId: await findUserId(ledger), hash, isTemporary: true};
    await setPassword(ledger, password, {byUserId, at: new Date().toISOString()});
  });
  return text;
}

export async function changePassword(
  db: Database,
  {account, signInId}: Caller,
  {currentPassword, newPassword}: PasswordChange,
  address: string,
): Promise<void> {
  const attempt = {email: account.email ?? '', password: currentPassword, address};
  const match = await checkPassword(db, attempt);
  if (!match || match.hasExpired) {
    throw invalidField('currentPassword', match ? 'password_expired' : 'wrong_password');
  }
  if (isSamePassword(account, currentPassword, newPassword)) {
    throw invalidField('newPassword', 'password_unchanged');
  }
  const password = {userId: account.id, hash: await hashPassword(newPassword), isTemporary: false};
  await withLedger(db, async ledger => {
    // A concurrent password reset deletes this sign-in, and this change must not overwrite it.
    const signIn = ledger.db.selectFrom('signIns').select('id').where('id', '=', signInId);
    await signIn.executeTakeFirstOrThrow(signedOut);
    const author = {byUserId: account.id, at: new Date().toISOString()};
    await setPassword(ledger, {...password, signInId}, author);
  });
}
