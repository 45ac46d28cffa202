import {listAssigneeChoices, MAX_CANDIDATE_COUNT} from './assignees';

const buildUser = (id, fields = {}) => ({id, name: id, role: 'engineer', active: true, ...fields});

const listVisibleIds = (...args) => listAssigneeChoices(...args).visibleUsers.map(user => user.id);

const manyUsers = Array.from({length: 40}, (_, index) => buildUser(`engineer-${index + 10}`));

test('deactivated users and users without a role are not offered', () => {
  const users = [
    buildUser('amira'),
    buildUser('joel', {active: false}),
    buildUser('omar', {role: 'none'}),
  ];
  expect(listVisibleIds(users, [], '')).toEqual(['amira']);
});

test('a deactivated assignee stays listed, so that they can be removed', () => {
  expect(listVisibleIds([buildUser('joel', {active: false})], ['joel'], '')).toEqual(['joel']);
});

test('users past the limit are counted as hidden', () => {
  expect(listAssigneeChoices(manyUsers, [], '').hiddenCount).toBe(40 - MAX_CANDIDATE_COUNT);
});

test('a search reaches a user past the limit', () => {
  expect(listVisibleIds(manyUsers, [], '49')).toEqual(['engineer-49']);
});

test('a selected user stays listed during a search', () => {
  expect(listVisibleIds(manyUsers, ['engineer-10'], '49')).toEqual(['engineer-10', 'engineer-49']);
});
