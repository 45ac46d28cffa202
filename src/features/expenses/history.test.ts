import {buildExpense, getUserName} from '../../../test/support/expenses';
import {buildTimeline} from './history';

const buildEntry = (event, byUserId, fields = {}) => ({
  event,
  byUserId,
  at: '2025-03-02T09:00:00.000Z',
  record: buildExpense({status: event, ...fields}),
});

const timeline = buildTimeline(
  [
    buildEntry('submitted', 'amira'),
    buildEntry('rejected', 'tom', {rejectReason: 'The tip is not claimable.'}),
    buildEntry('submitted', 'amira', {amount: 79.5, receiptKeys: ['new.jpg']}),
  ],
  getUserName,
);

test('events are listed newest first, each with its user', () => {
  expect(timeline).toMatchObject([
    {what: 'Resubmitted', who: 'Amira Haddad'},
    {what: 'Rejected', who: 'Tom Berg'},
    {what: 'Submitted', who: 'Amira Haddad'},
  ]);
});

test('a rejection keeps its reason after a resubmission', () => {
  expect(timeline[1].why).toBe('The tip is not claimable.');
});

test('a resubmission lists the changed fields', () => {
  expect(timeline[0].why).toBe('Changed: Amount (was AED 84.50), Receipts');
});
