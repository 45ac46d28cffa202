import {buildUserTimeline} from './userHistory';

const buildEntry = (event, fields = {}, byUserId = 'helen') => ({
  at: '2025-03-01T08:00:00.000Z',
  byUserId,
  event,
  record: {name: 'Joel Santos', email: 'joel@leadline.test', role: 'engineer', ...fields},
});

const buildTimeline = (...entries) => buildUserTimeline(entries, () => 'Helen Okafor');

test('events are listed newest first', () => {
  const events = buildTimeline(buildEntry('created'), buildEntry('deactivated'));
  expect(events.map(event => event.title)).toEqual(['Deactivated', 'Account created']);
});

test('a role change names the previous and the current role', () => {
  const [event] = buildTimeline(
    buildEntry('created'),
    buildEntry('role_changed', {role: 'manager'}),
  );
  expect(event.detail).toBe('From Field engineer to Project manager');
});

test('an edit lists only the changed fields', () => {
  const [event] = buildTimeline(buildEntry('created'), buildEntry('edited', {name: 'Joel Reyes'}));
  expect(event.detail).toBe('From Joel Santos to Joel Reyes');
});

test('an entry with no author is attributed to the server', () => {
  const [event] = buildTimeline(buildEntry('created', {}, null));
  expect(event.author).toBe('On the server');
});
