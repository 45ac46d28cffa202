import {buildExpense, getUserName} from '../../../test/support/expenses';
import {buildExpenseTimeline} from './expenseHistory';

const buildEntry = (event, byUserId, fields = {}) => ({
  event,
  byUserId,
  at: '2025-03-02T09:00:00.000Z',
  record: buildExpense({status: event, ...fields}),
});

const timeline = buildExpenseTimeline(
  [
    buildEntry('submitted', 'amira'),
    buildEntry('rejected', 'tom', {rejectReason: 'The tip is not claimable.'}),
    buildEntry('submitted', 'amira', {amount: 79.5, receiptKeys: ['new.jpg']}),
  ],
  getUserName,
);

test('events are listed newest first', () => {
  expect(timeline.map(event => event.title)).toEqual(['Resubmitted', 'Rejected', 'Submitted']);
});

test('each event names its author', () => {
  expect(timeline.map(event => event.author)).toEqual(['Amira Haddad', 'Tom Berg', 'Amira Haddad']);
});

test('a rejection keeps its reason after a resubmission', () => {
  expect(timeline[1].detail).toBe('The tip is not claimable.');
});

test('a resubmission lists the changed fields', () => {
  expect(timeline[0].detail).toBe('Changed: Amount (was AED 84.50), Receipts');
});
