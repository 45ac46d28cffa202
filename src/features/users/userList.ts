import {isErased, type Role, type User} from '@leadline/domain';
import {compareText, searchMatcher} from '../../shared/utils';

/** In list order. */
export const USER_STATES = ['awaiting', 'active', 'deactivated', 'erased'] as const;

export type UserState = (typeof USER_STATES)[number];

export interface UserFilters {
  query: string;
  state: UserState | 'all';
  role: Role | 'all';
}

export const DEFAULT_USER_FILTERS: UserFilters = {query: '', state: 'all', role: 'all'};

export function getUserState(user: User): UserState {
  if (isErased(user)) {
    return 'erased';
  }
  if (!user.active) {
    return 'deactivated';
  }
  return user.role === 'none' ? 'awaiting' : 'active';
}

export function sortUsers(users: readonly User[]): User[] {
  const getStateIndex = (user: User) => USER_STATES.indexOf(getUserState(user));
  return [...users].sort(
    (a, b) => getStateIndex(a) - getStateIndex(b) || compareText(a.name, b.name),
  );
}

export function filterUsers(users: readonly User[], {query, state, role}: UserFilters): User[] {
  const matchesQuery = searchMatcher(query);
  return users.filter(
    user =>
      (state === 'all' || getUserState(user) === state) &&
      (role === 'all' || user.role === role) &&
      matchesQuery(user.name, user.email),
  );
}
