import {
  credentialsSchema,
  conflict,
  DAY_MS,
  findVisible,
  forbidden,
  invalidField,
  isErased,
  isSamePassword,
  normalizeTemporaryPassword,
  notFound,
  parseOrRefuse,
  passwordChangeSchema,
  put,
  Refusal,
  signInSchema,
  type Account,
  type Activity,
  type Actor,
  type Me,
  type SignIn,
} from '@leadline/domain';
import type {Database, Token} from './database';

const LIFETIME_MS = {access: 15 * 60_000, refresh: 90 * DAY_MS, temporaryPassword: 7 * DAY_MS};

export function endTokens(db: Database, ends: (token: Token, text: string) => boolean): void {
  for (const [text, token] of Object.entries(db.contents.tokens)) {
    if (ends(token, text)) {
      delete db.contents.tokens[text];
    }
  }
}

function issueTokens(db: Database, origin: Omit<Token, 'kind' | 'expiresAt'>): SignIn {
  const issue = (kind: Token['kind']) => {
    const text = `${kind}-${db.settings.newId()}`;
    db.contents.tokens[text] = {...origin, kind, expiresAt: db.settings.now() + LIFETIME_MS[kind]};
    return text;
  };
  const user = db.account(origin.userId);
  return {accessToken: issue('access'), refreshToken: issue('refresh'), user};
}

export const startSignIn = (db: Database, userId: string) =>
  issueTokens(db, {userId, signInId: db.settings.newId()});

function requireActive(user: Account, epoch?: string): void {
  if (!user.active) {
    throw new Refusal(401, 'deactivated', {user, epoch});
  }
}

export function acceptToken(db: Database, kind: Token['kind'], text = ''): Token {
  const token = db.contents.tokens[text];
  const epoch = kind === 'refresh' ? db.epoch : undefined;
  if (token?.kind === kind) {
    requireActive(db.account(token.userId), epoch);
    if (token.expiresAt > db.settings.now()) {
      return token;
    }
  }
  throw new Refusal(401, 'signed_out', {epoch});
}

function isCorrectPassword(db: Database, userId: string, password: string): boolean {
  const stored = db.contents.passwords[userId];
  return stored?.text === (stored?.expiresAt ? normalizeTemporaryPassword(password) : password);
}

export function login(db: Database, body: unknown): SignIn {
  const {email, password} = parseOrRefuse(credentialsSchema, body);
  const user = Object.values(db.contents.tables.users).find(account => account.email === email);
  if (!user || !isCorrectPassword(db, user.id, password)) {
    throw new Refusal(401, 'wrong_credentials');
  }
  requireActive(db.account(user.id));
  if ((db.contents.passwords[user.id]?.expiresAt ?? Infinity) <= db.settings.now()) {
    throw new Refusal(401, 'password_expired');
  }
  return startSignIn(db, user.id);
}

export function refresh(db: Database, body: unknown): SignIn {
  const {refreshToken: used} = parseOrRefuse(signInSchema.pick({refreshToken: true}), body);
  const {userId, signInId} = acceptToken(db, 'refresh', used);
  endTokens(
    db,
    (token, text) =>
      token.kind === 'refresh' &&
      token.signInId === signInId &&
      text !== used &&
      token.predecessor !== used,
  );
  return issueTokens(db, {userId, signInId, predecessor: used});
}

export function changePassword(db: Database, {userId, signInId}: Token, body: unknown): void {
  const {currentPassword, newPassword} = parseOrRefuse(passwordChangeSchema, body);
  if (!isCorrectPassword(db, userId, currentPassword)) {
    throw invalidField('currentPassword', 'wrong_password');
  }
  if (isSamePassword(db.account(userId), currentPassword, newPassword)) {
    throw invalidField('newPassword', 'password_unchanged');
  }
  db.contents.passwords[userId] = {text: newPassword};
  endTokens(db, token => token.userId === userId && token.signInId !== signInId);
  const user = {...db.account(userId), mustChangePassword: false};
  db.store([put('users', user, 'password_changed')], userId);
}

function requireAdmin(actor: Actor): void {
  if (actor.role !== 'admin') {
    throw forbidden();
  }
}

export async function resetPassword(db: Database, actor: Actor, userId: string) {
  requireAdmin(actor);
  const user = await findVisible('users', userId, {actor, facts: db.facts});
  if (!user) {
    throw notFound();
  }
  if (isErased(user)) {
    throw conflict('account_erased', user);
  }
  const temporaryPassword = `temporary-${db.settings.newId()}`;
  const expiresAt = db.settings.now() + LIFETIME_MS.temporaryPassword;
  db.contents.passwords[userId] = {text: temporaryPassword, expiresAt};
  endTokens(db, token => token.userId === userId);
  db.store([put('users', {...user, mustChangePassword: true}, 'password_reset')], actor.id);
  return {temporaryPassword};
}

export function me(db: Database, {id, role, projectIds}: Actor): Me {
  db.contents.lastSyncedAt[id] = db.now;
  return {
    user: db.account(id),
    scope: [db.epoch, role, ...(role === 'engineer' ? projectIds : [])].join(' '),
    epoch: db.epoch,
    serverTime: db.now,
    firm: db.settings.firm,
  };
}

export function activity(db: Database, actor: Actor): Activity {
  requireAdmin(actor);
  return {lastSyncedAt: db.contents.lastSyncedAt};
}
