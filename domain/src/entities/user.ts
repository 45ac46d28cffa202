import {z} from 'zod';
import {conflict, forbidden, invalidField} from '../refusal';
import * as field from '../values/fields';
import {put, type Change, type HistoryEvent} from '../writing/change';
import type {Facts} from '../writing/facts';
import {isStale, nextVersion, type Write} from '../writing/write';

export const ROLES = ['engineer', 'manager', 'admin', 'none'] as const;

export const FORMER_STAFF_NAME = 'Former staff member';

/** A user as they and administrators see it. */
export const accountSchema = z.object({
  ...field.stored,
  name: field.requiredName,
  role: z.enum(ROLES),
  active: z.boolean(),
  /** Null once the account is erased. */
  email: field.email.nullable(),
  createdAt: field.instant,
  mustChangePassword: z.boolean(),
});

export const userSchema = accountSchema.partial({
  email: true,
  createdAt: true,
  mustChangePassword: true,
});

export const userInput = z.object({
  ...field.written,
  name: field.requiredName,
  email: field.orNull(field.email),
  role: z.enum(ROLES).optional(),
  active: z.boolean().optional(),
});

export type Role = (typeof ROLES)[number];
export type Account = z.infer<typeof accountSchema>;
export type User = z.infer<typeof userSchema>;

export const isErased = (user: User) => user.email === null;

/** A temporary password has no capital letter or space, but retyping or pasting it can add them. */
export const normalizeTemporaryPassword = (text: string) => text.trim().toLowerCase();

export function isSamePassword(account: Account, currentPassword: string, newPassword: string) {
  return account.mustChangePassword
    ? normalizeTemporaryPassword(currentPassword) === normalizeTemporaryPassword(newPassword)
    : currentPassword === newPassword;
}

const isActiveAdmin = (user: Pick<User, 'role' | 'active'>) => user.role === 'admin' && user.active;

/** True when no user other than `userId` is an active administrator. */
export function isLastAdmin(userId: string, users: readonly User[]): boolean {
  return !users.some(user => user.id !== userId && isActiveAdmin(user));
}

export async function hasOtherAdmin(userId: string, facts: Facts): Promise<boolean> {
  const admins = await facts.find('users', {role: 'admin', active: true});
  return !isLastAdmin(userId, admins);
}

function eventOf(before: User | undefined, after: User): HistoryEvent {
  if (!before) {
    return 'created';
  }
  if (before.active !== after.active) {
    return after.active ? 'reactivated' : 'deactivated';
  }
  return before.role === after.role ? 'edited' : 'role_changed';
}

export async function judgeUser(write: Write<User, z.infer<typeof userInput>>): Promise<Change[]> {
  const {id, actor, input, current, facts} = write;
  if (actor.role !== 'admin') {
    throw forbidden();
  }
  if (current && isErased(current)) {
    throw conflict('account_erased', current);
  }
  const email = input.email ?? current?.email;
  if (!email) {
    throw invalidField('email', 'required');
  }
  if ((await facts.find('users', {email})).some(other => other.id !== id)) {
    throw invalidField('email', 'email_taken');
  }
  const access = {
    role: input.role ?? current?.role ?? 'none',
    active: input.active ?? current?.active ?? true,
  };
  // A role change queued before a deactivation must not let the person back in.
  if (current && !current.active && access.active && isStale(write)) {
    throw conflict('stale', current);
  }
  const stepsDown = current && isActiveAdmin(current) && !isActiveAdmin(access);
  if (stepsDown && !(await hasOtherAdmin(id, facts))) {
    throw invalidField('role', 'last_admin');
  }
  const account: Account = {
    ...nextVersion(write),
    ...access,
    name: input.name,
    email,
    createdAt: current?.createdAt ?? write.now,
    mustChangePassword: current?.mustChangePassword ?? true,
  };
  return [put('users', account, eventOf(current, account))];
}
