import type {User} from '@leadline/domain';
import deburr from 'lodash/deburr';
import sortBy from 'lodash/sortBy';
import {i18n} from '../../shared/i18n';
import {searchMatcher} from '../../shared/utils';

/** The form is not virtualised, so unselected users past this limit are reached by searching. */
export const MAX_CANDIDATE_COUNT = 12;

export function sortUsers(users: readonly User[]): User[] {
  return sortBy(users, user => deburr(user.name).toLowerCase());
}

export function formatUserRole({active, role}: User): string {
  return active ? i18n.t(`roles.${role}`, {ns: 'app'}) : i18n.t('deactivated', {ns: 'projects'});
}

export const isAssignable = (user: User) => user.active && user.role !== 'none';

/** Every user in `pinnedIds`, and the first assignable users whose name matches `query`. */
export function listAssigneeChoices(
  sortedUsers: readonly User[],
  pinnedIds: readonly string[],
  query: string,
) {
  const matchesQuery = searchMatcher(query);
  const matches = sortedUsers.filter(user => isAssignable(user) && matchesQuery(user.name));
  const candidateIds = matches.slice(0, MAX_CANDIDATE_COUNT).map(user => user.id);
  const visibleIds = new Set([...pinnedIds, ...candidateIds]);
  return {
    visibleUsers: sortedUsers.filter(user => visibleIds.has(user.id)),
    matchCount: matches.length,
    hiddenCount: matches.filter(user => !visibleIds.has(user.id)).length,
  };
}
