import {ROLES} from '@leadline/domain';
import {canOpenRoute} from './routeAccess';

const getAllowedRoles = (routeName, mustChangePassword = false) =>
  ROLES.filter(role => canOpenRoute({role, mustChangePassword}, routeName));

test.each([
  ['Users', ['admin']],
  ['DeletionRequest', ['admin']],
  ['ProjectEditor', ['manager']],
  ['Expenses', ['engineer', 'manager', 'admin']],
  ['DataDeletion', ['engineer', 'manager', 'admin', 'none']],
])('route %s opens for roles %j', (routeName, expectedRoles) => {
  expect(getAllowedRoles(routeName)).toEqual(expectedRoles);
});

test('a temporary password blocks a route that every role can open', () => {
  expect(getAllowedRoles('Profile', true)).toEqual([]);
});
