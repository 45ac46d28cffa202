import {accountSchema, forbidden, Refusal, type Account, type Actor} from '@leadline/domain';
import DataLoader from 'dataloader';
import {CompiledQuery, sql, type InferResult} from 'kysely';
import type {Database} from '../database/connect';
import {isAnyOf} from '../database/fragments';
import type {Clock} from '../database/schema';
import {sha256} from '../hashing';

/** Who sent a request, with the clock as it stood at that same moment. */
export interface Caller {
  signInId: string;
  account: Account;
  actor: Actor;
  clock: Clock;
  lastSyncedAt: string | null;
}

export const accountColumns = accountSchema.keyof().options.map(name => `users.${name}` as const);

export const signedOut = () => new Refusal(401, 'signed_out');

export function requireActive(user: Account): void {
  if (!user.active) {
    throw new Refusal(401, 'deactivated', {user});
  }
}

export function requireOwnPassword(account: Account): void {
  if (account.mustChangePassword) {
    throw forbidden('password_change_required');
  }
}

export function requireAdmin({role}: Actor): void {
  if (role !== 'admin') {
    throw forbidden();
  }
}

/** The only parameter of the compiled query is the list of token hashes. */
function compileSignInQuery(db: Database) {
  return db
    .selectFrom('tokens')
    .innerJoin('signIns', 'signIns.id', 'tokens.signInId')
    .innerJoin('users', 'users.id', 'signIns.userId')
    .select([
      ...accountColumns,
      'hash',
      'signInId',
      sql<boolean>`expires_at > now()`.as('isFresh'),
      sql<Clock>`(select to_json(clock) from clock)`.as('clock'),
      sql<string | null>`(select last_synced_at from activity where user_id = users.id)`.as(
        'lastSyncedAt',
      ),
      sql<string[]>`array(select project_id::text from assignments where user_id = users.id)`.as(
        'projectIds',
      ),
    ])
    .where(isAnyOf('hash', []))
    .where('kind', '=', sql.lit('access'))
    .compile();
}

export type Authenticate = (authorization?: string) => Promise<Caller>;

/** Requests that arrive in the same event loop iteration share one query. Nothing is cached. */
export function createAuthenticator(db: Database): Authenticate {
  const query = compileSignInQuery(db);

  async function loadSignIns(tokenHashes: readonly string[]) {
    const {rows} = await db.executeQuery<InferResult<typeof query>[number]>(
      CompiledQuery.raw(query.sql, [tokenHashes]),
    );
    const rowsByHash = new Map(rows.map(({hash, ...row}) => [hash, row]));
    return tokenHashes.map(hash => rowsByHash.get(hash));
  }
  const loader = new DataLoader(loadSignIns, {cache: false, batchScheduleFn: setImmediate});

  return async (authorization = '') => {
    const [, token] = /^Bearer +(\S+)$/i.exec(authorization) ?? [];
    const row = token && (await loader.load(sha256(token)));
    if (!row) {
      throw signedOut();
    }
    const {signInId, isFresh, clock, lastSyncedAt, projectIds, ...account} = row;
    requireActive(account);
    if (!isFresh) {
      throw signedOut();
    }
    const actor = {id: account.id, role: account.role, projectIds};
    return {signInId, account, actor, clock, lastSyncedAt};
  };
}
