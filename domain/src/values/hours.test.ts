import {readHours, sumHours} from './hours';

test.each([
  ['7.5', 7.5],
  ['7,5', 7.5],
  ['7:30', 7.5],
  [' 7.5 ', 7.5],
  ['7h30', 7.5],
  ['07:30 H', 7.5],
  ['7,5 hrs', 7.5],
  ['٧٫٥', 7.5],
  ['７：３０', 7.5],
  ['7:20', 7.33],
  ['.5', 0.5],
  ['0', 0],
  ['24', 24],
])('hours typed as %j are %d', (typed, value) => {
  expect(readHours(typed)).toEqual({ok: true, value});
});

test.each([
  ['7:75', 'hours_minutes'],
  ['7:5', 'hours_minutes'],
  ['24.01', 'hours_range'],
  ['24:01', 'hours_range'],
  ['-1', 'hours_range'],
  ['1e1', 'hours_unreadable'],
  ['7.5.1', 'hours_unreadable'],
  ['7.333', 'hours_decimals'],
  ['  ', 'required'],
])('hours typed as %j are refused as %s', (typed, problem) => {
  expect(readHours(typed)).toEqual({ok: false, problem});
});

test('7.1 and 8.2 make exactly 15.3', () => {
  expect(sumHours([{hours: 7.1}, {hours: 8.2}])).toBe(15.3);
});
