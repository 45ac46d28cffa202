import {buildExpense} from '../../../test/support/expenses';
import {buildDuplicateIndex, findDuplicates, getFlags} from './duplicates';

const original = buildExpense({id: 'original', receiptKeys: ['a.jpg']});
const index = buildDuplicateIndex([original]);

test('the same date, amount and currency match, also across claimants', () => {
  const candidate = buildExpense({userId: 'lukasz'});

  expect(findDuplicates([original], candidate)).toEqual([{expense: original, match: 'amount'}]);
});

test('a shared receipt file matches whatever the amount', () => {
  const candidate = buildExpense({amount: 1, receiptKeys: ['b.jpg', 'a.jpg']});

  expect(findDuplicates([original], candidate)).toEqual([{expense: original, match: 'receipt'}]);
});

test('an expense that matches on both criteria is listed once', () => {
  expect(findDuplicates([original], {...original, id: 'copy'})).toHaveLength(1);
});

test.each([{date: '2025-03-02'}, {amount: 84.51}, {currency: 'EUR'}])(
  'a difference of %j is no match',
  difference => {
    expect(findDuplicates([original], buildExpense(difference))).toEqual([]);
  },
);

test('an expense is not its own duplicate', () => {
  expect(getFlags(index, original)).toEqual([]);
});

test('a late arrival is flagged', () => {
  expect(getFlags(index, {...original, arrivedLate: true})).toEqual(['late']);
});
