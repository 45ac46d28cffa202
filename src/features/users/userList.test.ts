import {DEFAULT_USER_FILTERS, filterUsers, sortUsers} from './userList';

const buildUser = (name, fields = {}) => ({
  id: name,
  name,
  email: 'crew@leadline.test',
  role: 'engineer',
  active: true,
  ...fields,
});

const users = [
  buildUser('Former staff member', {email: null, active: false}),
  buildUser('Tom Berg', {role: 'manager', email: 'pm@leadline.test'}),
  buildUser('Anna Lind', {role: 'none', active: false}),
  buildUser('Łukasz Nowak'),
  buildUser('Zara Omar', {role: 'none'}),
];

const getMatchingNames = filters =>
  filterUsers(users, {...DEFAULT_USER_FILTERS, ...filters}).map(user => user.name);

test('users are sorted by state, awaiting access first, and then by name', () => {
  expect(sortUsers(users).map(user => user.name)).toEqual([
    'Zara Omar',
    'Łukasz Nowak',
    'Tom Berg',
    'Anna Lind',
    'Former staff member',
  ]);
});

test('the query ignores case, accents, word order and extra spaces', () => {
  expect(getMatchingNames({query: ' NOWAK  lukasz '})).toEqual(['Łukasz Nowak']);
});

test('the query matches an email', () => {
  expect(getMatchingNames({query: 'pm@'})).toEqual(['Tom Berg']);
});

test.each([
  ['awaiting', ['Zara Omar']],
  ['active', ['Tom Berg', 'Łukasz Nowak']],
  ['deactivated', ['Anna Lind']],
  ['erased', ['Former staff member']],
])('state filter %s matches only users in that state', (state, expectedNames) => {
  expect(getMatchingNames({state})).toEqual(expectedNames);
});

test('the role and state filters combine', () => {
  expect(getMatchingNames({role: 'engineer', state: 'active'})).toEqual(['Łukasz Nowak']);
});
