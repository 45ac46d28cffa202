import {getDayPeriod} from './greeting';

test.each([
  [3, 'evening'],
  [4, 'morning'],
  [11, 'morning'],
  [12, 'afternoon'],
  [17, 'afternoon'],
  [18, 'evening'],
])('hour %d is in the %s', (hour, expectedPeriod) => {
  expect(getDayPeriod(hour)).toBe(expectedPeriod);
});
