import {execFileSync} from 'node:child_process';
import {formatDay, formatMoment, formatMonth, formatPeriod, formatWeekday, today} from './dates';

beforeAll(() => jest.useFakeTimers({now: new Date(2027, 0, 7, 23, 30)}));

test('days and months read as people write them', () => {
  expect(today()).toBe('2027-01-07');
  expect(formatDay('2027-01-06')).toBe('6 Jan');
  expect(formatDay('2026-12-29')).toBe('29 Dec 2026');
  expect(formatWeekday('2027-01-07')).toBe('Thu 7 Jan');
  expect(formatMonth('2026-12')).toBe('December 2026');
});

test.each([
  ['2026-12-01', '2026-12-01', '1 Dec 2026'],
  ['2026-12-01', '2026-12-28', '1–28 Dec 2026'],
  ['2026-11-20', '2026-12-05', '20 Nov – 5 Dec 2026'],
  ['2026-12-20', '2027-01-05', '20 Dec 2026 – 5 Jan 2027'],
  ['2026-01-20', '2027-01-25', '20 Jan 2026 – 25 Jan 2027'],
])('%s to %s is %s', (start, end, text) => {
  expect(formatPeriod(start, end)).toBe(text);
});

test.each([
  [7, 'today 18:40'],
  [6, 'yesterday 18:40'],
  [5, '5 Jan 18:40'],
])('a moment on day %i is %s', (day, text) => {
  expect(formatMoment(new Date(2027, 0, day, 18, 40).toISOString())).toBe(text);
});

// Jest cannot change its own time zone, so each one gets a process.
test.each([
  ['America/Chicago', '31 Jul 2026'],
  ['Asia/Dubai', '1 Aug 2026'],
])('in %s a calendar date stays put while an instant is local', (TZ, localDay) => {
  const script = `['2026-08-01', '2026-08-01T00:00Z'].map(require('./dates.ts').formatDate).join()`;
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
    cwd: __dirname,
    env: {...process.env, TZ},
    encoding: 'utf8',
  });
  expect(output.trim()).toBe(`1 Aug 2026,${localDay}`);
});
