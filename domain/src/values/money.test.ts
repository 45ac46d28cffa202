import fc from 'fast-check';
import {CURRENCIES, decimalsOf, formatAmount, totalsByCurrency} from './money';
import {readAmount} from './readAmount';

test.each([
  ['EUR', '12,50', 12.5],
  ['EUR', '1,234.50', 1234.5],
  ['EUR', '1.234,50', 1234.5],
  ['EUR', '1 234,50', 1234.5],
  ['EUR', '1\u202f234,50', 1234.5],
  ['CHF', '1’234.50', 1234.5],
  ['EUR', ' € 12, 50 ', 12.5],
  ['AED', 'aed 84.5', 84.5],
  ['AED', '٨٤٫٥٠', 84.5],
  ['EUR', '1,234', 1234],
  ['EUR', '0.250', 0.25],
  ['INR', '1,00,000', 100000],
  ['KWD', '12.345', 12.345],
  ['KWD', '0,750', 0.75],
  ['JPY', '1,250', 1250],
  ['JPY', '1.250', 1250],
])('%s %j is %d', (currency, typed, value) => {
  expect(readAmount(typed, currency)).toEqual({ok: true, value});
});

test.each([
  ['KWD', '1,250', [1.25, 1250]],
  ['EUR', '1.250', [1.25, 1250]],
  ['EUR', '1,250', [1.25, 1250]],
  ['EUR', '12.345', [12345]],
])('%s %j is ambiguous', (currency, typed, readings) => {
  expect(readAmount(typed, currency)).toEqual({ok: false, problem: 'amount_ambiguous', readings});
});

test.each([
  ['JPY', '1500.5', 'amount_whole'],
  ['EUR', '1234.567', 'amount_decimals'],
  ['EUR', '0', 'amount_range'],
  ['EUR', '-5', 'amount_range'],
  ['EUR', '100000.01', 'amount_range'],
  ['EUR', '1e3', 'amount_unreadable'],
  ['EUR', '12 50', 'amount_unreadable'],
  ['EUR', '1,2,3', 'amount_unreadable'],
  ['EUR', 'USD 5', 'amount_unreadable'],
  ['EUR', '.', 'amount_unreadable'],
  ['EUR', '', 'required'],
])('%s %j is refused as %s', (currency, typed, problem) => {
  expect(readAmount(typed, currency)).toEqual({ok: false, problem});
});

test('every amount that the app prints reads back as itself', () => {
  const money = fc.constantFrom(...CURRENCIES).chain(({code}) => {
    const units = 10 ** decimalsOf(code);
    return fc.integer({min: 1, max: 100000 * units}).map(minor => [minor / units, code]);
  });
  fc.assert(
    fc.property(money, ([value, code]) => {
      expect(readAmount(formatAmount(value, code), code)).toEqual({ok: true, value});
    }),
    {seed: 4217, numRuns: 1000},
  );
});

test('totals are exact and never mix currencies', () => {
  const claims = [
    {amount: 0.1, currency: 'EUR'},
    {amount: 12.345, currency: 'KWD'},
    {amount: 0.2, currency: 'EUR'},
  ];
  expect(totalsByCurrency(claims)).toEqual([
    {amount: 0.3, currency: 'EUR'},
    {amount: 12.345, currency: 'KWD'},
  ]);
});
